import { minusFirst, plusFirst, createTurnsShape } from '../catalogue/hops'
import { isBlank } from '../numbers/compare'
import type { Operator } from '../rules/formula'
import { createGuess, type Guess } from './candidates'
import type { SeriesStats } from './seriesStats'

const MAX_PERIOD = 4

const PLUS_FIRST_GUESS = createGuess(plusFirst)
const MINUS_FIRST_GUESS = createGuess(minusFirst)

export function guessSigns({ terms, peakIndex }: SeriesStats): Guess[] {
  const startsPositive = terms[peakIndex] > 0 === (peakIndex % 2 === 0)
  for (let i = 0; i < terms.length; i++) {
    const expectsPositive = startsPositive === (i % 2 === 0)
    if (expectsPositive ? terms[i] < 0 : terms[i] > 0) return []
  }
  return [startsPositive ? PLUS_FIRST_GUESS : MINUS_FIRST_GUESS]
}

/** The operators that could make every hop of one turn. `×` and `÷` must leave no remainder. */
function findOperators(terms: number[], turn: number, period: number): Operator[] {
  let falls = true
  let multiplies = true
  let divides = true
  let squares = true
  for (let i = turn + 1; i < terms.length; i += period) {
    const previous = terms[i - 1]
    const term = terms[i]
    if (isBlank(term) || isBlank(previous)) continue
    squares &&= term > 1 && term === previous * previous
    falls &&= term < previous
    multiplies &&= Math.abs(term) >= Math.abs(previous) && Number.isInteger((2 * term) / previous)
    divides &&= previous !== 0 && Number.isInteger(previous / term)
  }
  const operators: Operator[] = [falls ? '−' : '+']
  if (multiplies || divides) operators.push(multiplies ? '×' : '÷')
  if (squares) operators.push('^')
  return operators
}

/** Every possible cycle of `period` operators, each as a string such as `×−`. */
function listOperatorCycles(terms: number[], period: number): string[] {
  let cycles = ['']
  for (let turn = 0; turn < period; turn++) {
    const extended: string[] = []
    for (const operator of findOperators(terms, turn, period)) {
      for (const cycle of cycles) extended.push(cycle + operator)
    }
    cycles = extended
  }
  return cycles
}

const guessCache = new Map<string, Guess | null>()

/** Returns null for a cycle such as `++` or `×−×−`, which repeats a shorter one. */
function getCycleGuess(cycle: string): Guess | null {
  let guess = guessCache.get(cycle)
  if (guess === undefined) {
    const isRepetition = /^(.+)\1+$/.test(cycle)
    guess = isRepetition ? null : createGuess(createTurnsShape(cycle.split('') as Operator[]))
    guessCache.set(cycle, guess)
  }
  return guess
}

/** Two to four operations that are applied in turn. */
export function guessTurns({ terms }: SeriesStats): Guess[] {
  const guesses: Guess[] = []
  for (let period = 2; period <= MAX_PERIOD && period + 2 <= terms.length; period++) {
    for (const cycle of listOperatorCycles(terms, period)) {
      const guess = getCycleGuess(cycle)
      if (guess) guesses.push(guess)
    }
  }
  return guesses
}
