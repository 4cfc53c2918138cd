import { lastTwoAdded } from '../catalogue/combined'
import { gaps } from '../catalogue/hops'
import {
  composites,
  everyOtherPrime,
  factorialPlus,
  powerPlus,
  primesDown,
  primesUp,
} from '../catalogue/special'
import { agrees, countKnown, isBlank, knownFrom } from '../numbers/compare'
import { isComposite, isPrime, neighbour } from '../numbers/primes'
import { factorial } from '../rules/moves'
import { chain, fitChain, constant, type Rule, generateTerms } from '../rules/rule'
import type { Shape } from '../rules/shape'
import { counting, fitShape } from './basics'

// Well-known series, from any offset.

/** The whole number whose power is nearest. Only an odd power keeps a minus sign. */
export function nearestRoot(value: number, exponent: number): number {
  if (value < 0 && exponent % 2 === 0) return 0
  return Math.sign(value) * Math.round(Math.abs(value) ** (1 / exponent))
}

export function fitPowers(terms: number[], exponent: number, firstBase: number): Rule | null {
  const shift = terms[0] - firstBase ** exponent
  const parts = [counting(firstBase, 1), constant(exponent), constant(shift)]
  return fitChain(terms, powerPlus, parts, terms.length - (shift === 0 ? 1 : 2))
}

export function fitExactPowers(terms: number[], exponent: number): Rule | null {
  const base = nearestRoot(terms[0], exponent)
  return base ** exponent === terms[0] ? fitPowers(terms, exponent, base) : null
}

export function fitPowersOfTwo(terms: number[]): Rule | null {
  if (terms[0] < 1 || terms[1] !== terms[0] * 2) return null
  const exponents = counting(Math.round(Math.log2(terms[0])), 1)
  return fitChain(terms, powerPlus, [constant(2), exponents, constant(0)], terms.length - 1)
}

export function fitTriangular(terms: number[]): Rule | null {
  const gap = terms[1] - terms[0]
  if (gap < 1 || !Number.isInteger(gap) || terms[0] !== (gap * (gap - 1)) / 2) return null
  return fitChain(terms, gaps, [counting(gap, 1)], terms.length - 1)
}

/** The n, from 1 up, whose factorial is nearest. */
export function nearestFactorial(value: number): number {
  let n = 1
  while (factorial.on(n) * (n + 2) < 2 * value) n++
  return n
}

export function fitFactorials(terms: number[]): Rule | null {
  // The second term places the series, because 1 is both 0! and 1!.
  const second = nearestFactorial(terms[1])
  if (factorial.on(second) !== terms[1]) return null
  const parts = [counting(second - 1, 1), constant(0)]
  return fitChain(terms, factorialPlus, parts, terms.length - 1)
}

export function fitFibonacci(terms: number[]): Rule | null {
  for (let a = 0, b = 1; a <= terms[0]; b += a, a = b - a) {
    if (a === terms[0] && b === terms[1]) return fitShape(terms, lastTwoAdded)
  }
  return null
}

/** Numbers of one kind in order; `stride` is how many of them each term moves on. */
type Run = { shape: Shape; includes: (n: number) => boolean; stride: number }

export const PRIMES: Run = { shape: primesUp, includes: isPrime, stride: 1 }

export const RUNS: Run[] = [
  PRIMES,
  { shape: primesDown, includes: isPrime, stride: -1 },
  { shape: everyOtherPrime, includes: isPrime, stride: 2 },
  { shape: composites, includes: isComposite, stride: 1 },
]

/** Wider than two gaps between primes below 10¹², which are at most 540 each. */
const WIDEST_GAP = 1100

export function fitRun(terms: number[], run: Run): Rule | null {
  for (let i = 1; i < terms.length; i++) {
    const gap = (terms[i] - terms[i - 1]) * Math.sign(run.stride)
    if (gap <= 0 || gap > WIDEST_GAP) return null
  }
  if (!terms.every((term) => isBlank(term) || run.includes(term))) return null
  const first = knownFrom(terms, 0)
  let start = terms[first]
  for (let back = first * Math.abs(run.stride); back > 0; back--) {
    start = neighbour(run.includes, start, run.stride > 0 ? -1 : 1)
  }
  const rule = chain(run.shape, [start], [], countKnown(terms) - 1)
  return agrees(terms, generateTerms(rule, terms.length)) ? rule : null
}
