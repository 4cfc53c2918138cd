import {
  factorialPlus,
  factors,
  powerPlus,
  powerTimes,
  primesPlus,
  primesUp,
  scaled,
} from '../catalogue/special'
import { counting, multiplying } from '../detect/basics'
import { nearestFactorial } from '../detect/specialSeries'
import { isBlank } from '../numbers/compare'
import { commonDivisor } from '../numbers/fractions'
import { createRange } from '../numbers/range'
import { chain, constant, generateTerms } from '../rules/rule'
import { createGuess, type Guess, SEARCH_WINDOW } from './candidates'
import type { SeriesStats } from './seriesStats'

// Guesses that divide the terms by a well-known series, or subtract one from them.

const PRIME_RULES = [2, 3, 5].map((start) => chain(primesUp, [start], []))

const PRIME_OFFSET_GUESSES = PRIME_RULES.map((rule) => createGuess(primesPlus, [rule]))

/** Indexed by the number whose factorial the first term is near. */
const FACTORIAL_OFFSET_GUESSES = createRange(0, 6).map((start) =>
  createGuess(factorialPlus, [counting(start, 1)]),
)

const POWER_OFFSET_GUESSES = [2, 3].map((base) =>
  createGuess(powerPlus, [constant(base), counting(1, 1)]),
)

const FACTOR_GUESSES: Guess[] = [
  ...[
    ...createRange(-3, 11).map((start) => counting(start, 1)),
    ...[-1, 1, 3, 5].map((start) => counting(start, 2)),
    ...PRIME_RULES,
    ...[2, 3].flatMap((ratio) => [multiplying(1, ratio), multiplying(ratio, ratio)]),
  ].map((rule) => createGuess(factors, [rule])),
  ...createRange(0, 3).flatMap((start) =>
    [2, 3].map((exponent) => createGuess(powerTimes, [counting(start, 1), constant(exponent)])),
  ),
]

/** Series that exam setters often use as a factor or as denominators. */
export const COMMON_FACTORS: { guess: Guess; values: number[] }[] = FACTOR_GUESSES.map((guess) => ({
  guess,
  values: generateTerms(chain(guess.shape, [], [...guess.fixedParts, constant(1)]), SEARCH_WINDOW),
}))

/** Whether each known element of `dividends` is a multiple of the same element of `divisors`. */
export function areDivisible(dividends: number[], divisors: number[]): boolean {
  for (let i = Math.min(dividends.length, divisors.length) - 1; i >= 0; i--) {
    if (dividends[i] === 0 || isBlank(dividends[i] + divisors[i])) continue
    if (!Number.isInteger(dividends[i] / divisors[i])) return false
  }
  return true
}

export function guessFactors({ terms, allIntegers }: SeriesStats): Guess[] {
  if (!allIntegers) return []
  const guesses: Guess[] = []
  for (const { guess, values } of COMMON_FACTORS) {
    if (areDivisible(terms, values)) guesses.push(guess)
  }
  const divisor = terms.reduce((gcd, term) => (isBlank(term) ? gcd : commonDivisor(gcd, term)), 0)
  if (divisor > 1) guesses.push(createGuess(scaled, [constant(divisor)], terms.length))
  return guesses
}

/** Factorials, primes or powers plus another series. All rise, so the peak must be near the end. */
export function guessOffsets(stats: SeriesStats): Guess[] {
  const { terms, peakIndex, allIntegers, maxMagnitude } = stats
  if (!allIntegers || peakIndex < terms.length - 2) return []
  const guesses = POWER_OFFSET_GUESSES.concat(maxMagnitude < 100 ? PRIME_OFFSET_GUESSES : [])
  const start = nearestFactorial(terms[peakIndex]) - peakIndex
  const isInRange = start >= 0 && start < FACTORIAL_OFFSET_GUESSES.length
  return isInRange ? [FACTORIAL_OFFSET_GUESSES[start], ...guesses] : guesses
}
