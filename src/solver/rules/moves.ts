import { isBlank } from '../numbers/compare'
import { isComposite, isPrime, neighbour } from '../numbers/primes'

/** Something done to one whole number that plain arithmetic cannot express. */
export type Move = {
  on: (n: number) => number
  /** In a sentence, with `#` for what it is done to. */
  words: string
  /** In a formula, with `#` likewise. */
  symbol: string
  /** The sum that a learner writes for it, if there is one. */
  spell?: (n: number) => string
  /** On its hop, when there is no sum. */
  label?: string
  /** Its results are known by heart or looked up, so the steps only list them. */
  isLookUp?: boolean
}

function digitsOf(n: number): number[] {
  const digits = [n % 10]
  for (let rest = Math.floor(n / 10); rest > 0; rest = Math.floor(rest / 10)) digits.push(rest % 10)
  return digits.reverse()
}

function factorialOf(n: number): number {
  if (n > 22) return Infinity
  return n < 2 ? 1 : n * factorialOf(n - 1)
}

/** A blank stays blank, and a number that the move cannot take gives Infinity. */
export function applyMove(move: Move, n: number): number {
  if (isBlank(n)) return n
  return Number.isSafeInteger(n) && n >= 0 ? move.on(n) : Infinity
}

/** Returns Infinity when `digits` is empty or too long for a safe integer. */
function parseDigits(digits: string): number {
  const value = Number(digits)
  return digits !== '' && Number.isSafeInteger(value) ? value : Infinity
}

function rotateDigits(n: number, startIndex: number): number {
  const digits = String(n)
  return parseDigits(digits.slice(startIndex) + digits.slice(0, startIndex))
}

/** The look-and-say step: each run of equal digits becomes its length and then its digit. */
function encodeRuns(n: number): number {
  const digits = String(n)
  let encoded = ''
  let runStart = 0
  for (let i = 1; i <= digits.length; i++) {
    if (digits.charAt(i) === digits[runStart]) continue
    encoded += String(i - runStart) + digits[runStart]
    runStart = i
  }
  return parseDigits(encoded)
}

export const digitSum: Move = {
  on: (n) => digitsOf(n).reduce((sum, digit) => sum + digit),
  words: 'the digit sum of #',
  symbol: 'digitsum(#)',
  spell: (n) => digitsOf(n).join(' + '),
}

export const digitProduct: Move = {
  on: (n) => digitsOf(n).reduce((product, digit) => product * digit),
  words: 'the digit product of #',
  symbol: 'digitproduct(#)',
  spell: (n) => digitsOf(n).join(' × '),
}

export const digitSquares: Move = {
  on: (n) => digitsOf(n).reduce((sum, digit) => sum + digit * digit, 0),
  words: 'the sum of the squared digits of #',
  symbol: 'the squared digits of #, added',
  spell: (n) => `${digitsOf(n).join('² + ')}²`,
}

export const lastDigit: Move = {
  on: (n) => n % 10,
  words: 'the last digit of #',
  symbol: 'the last digit of #',
}

export const reversed: Move = {
  on: (n) => Number(digitsOf(n).reverse().join('')),
  words: '# written backwards',
  symbol: 'reverse(#)',
}

export const withoutFirstDigit: Move = {
  on: (n) => parseDigits(String(n).slice(1)),
  words: '# without its first digit',
  symbol: '# without its first digit',
  label: 'cut first',
}

export const withoutLastDigit: Move = {
  on: (n) => parseDigits(String(n).slice(0, -1)),
  words: '# without its last digit',
  symbol: '# without its last digit',
  label: 'cut last',
}

export const roundedTenth: Move = {
  on: (n) => Math.round(n / 10),
  words: 'a tenth of #, rounded',
  symbol: '# ÷ 10, rounded',
  label: '÷10',
}

export const firstDigitLast: Move = {
  on: (n) => rotateDigits(n, 1),
  words: '# with its first digit moved to the end',
  symbol: '# with its first digit moved last',
  label: 'rotate',
}

export const lastDigitFirst: Move = {
  on: (n) => rotateDigits(n, -1),
  words: '# with its last digit moved to the front',
  symbol: '# with its last digit moved first',
  label: 'rotate',
}

export const readAloud: Move = {
  on: encodeRuns,
  words: '# read aloud, so that "one 2, one 1" is written 1211',
  symbol: '# read aloud',
  label: 'say it',
}

export const afterPoint: Move = {
  on: (n) => Number(`0.${n}`),
  words: '# written after the point',
  symbol: '0.#',
}

export const factorial: Move = {
  on: factorialOf,
  words: 'the factorial of #',
  symbol: '#!',
  spell: (n) => `${n}!`,
}

export const nextPrime: Move = {
  on: (n) => neighbour(isPrime, n, 1),
  words: 'the next prime after #',
  symbol: 'the next prime after #',
  label: 'prime',
  isLookUp: true,
}

export const previousPrime: Move = {
  on: (n) => neighbour(isPrime, n, -1),
  words: 'the nearest prime below #',
  symbol: 'the prime below #',
  label: 'prime',
  isLookUp: true,
}

export const nextPrimeButOne: Move = {
  on: (n) => neighbour(isPrime, neighbour(isPrime, n, 1), 1),
  words: 'the second prime after #',
  symbol: 'the second prime after #',
  label: 'skip 1',
  isLookUp: true,
}

export const nextComposite: Move = {
  on: (n) => neighbour(isComposite, n, 1),
  words: 'the next composite number after #',
  symbol: 'the next non-prime after #',
  label: 'next',
  isLookUp: true,
}
