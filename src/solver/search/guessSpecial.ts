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
import { nearestFactorial, nearestRoot } from '../detect/specialSeries'
import { isBlank } from '../numbers/compare'
import { commonDivisor } from '../numbers/fractions'
import { raise } from '../rules/formula'
import { chain, constant, type Rule, unroll, weave } from '../rules/rule'
import { besidePeak, type Guess, type Split, type Survey } from './survey'

/** The search reads this many terms; the rest only check what it finds. */
export const WINDOW = 16

/** How far from a power a term may be and still suggest it. */
const NEAR = 12

/** Bases and exponents that are fixed, count or take turns, anchored on a power near the largest term. */
export function guessPowers(series: Survey): Guess[] {
  const { terms, peak, largest } = series
  const anchors: number[][] = []
  for (let exponent = 2; exponent <= 8; exponent++) {
    anchors.push([nearestRoot(terms[peak], exponent), exponent])
  }
  for (const base of [2, 3, 5]) {
    const exponent = Math.round(Math.log(largest) / Math.log(base))
    if (exponent > 8) anchors.push([base, exponent])
  }
  if (!series.whole && terms[peak] % 1 === 0) anchors.push([terms[peak], 1])

  const guesses: Guess[] = []
  const away = besidePeak(series) - peak
  const near = Math.min(NEAR, largest / 4)
  for (const [base, exponent] of anchors) {
    if (Math.abs(base) < 2 || Math.abs(terms[peak] - raise(base, exponent)) > near) continue
    for (let climb = -1; climb <= 1; climb++) {
      for (let step = -2; step <= 2; step++) {
        const beside = raise(base + step * away, exponent + climb * away)
        if (!(Math.abs(terms[peak + away] - beside) <= near)) continue
        if (climb === 0 && (step === 0 || exponent === 1)) continue
        const guides = [
          counting(base - step * peak, step),
          counting(exponent - climb * peak, climb),
        ]
        guesses.push({ shape: powerPlus, guides })
      }
    }
    const other = 5 - exponent
    if (other > 1 && other < 4 && Math.abs(terms[peak - 1] - raise(base - 1, other) || 0) <= near) {
      const inTurn = peak % 2 === 0 ? [exponent, other] : [other, exponent]
      const exponents = weave(
        inTurn.map((value) => constant(value)),
        0,
      )
      guesses.push({ shape: powerPlus, guides: [counting(base - peak, 1), exponents] })
    }
  }
  return guesses
}

/** Squares or cubes of any series, all shifted alike. */
export function splitRoots({ terms, peak, whole, largest }: Survey): Split[] {
  const splits: Split[] = []
  for (let exponent = 2; exponent <= 3 && whole && largest > NEAR; exponent++) {
    const shift = terms[peak] - raise(nearestRoot(terms[peak], exponent), exponent)
    const bases = terms.map((term) => nearestRoot(term - shift, exponent))
    if (bases.every((base, i) => isBlank(base) || raise(base, exponent) + shift === terms[i])) {
      splits.push({
        shape: powerPlus,
        sides: [bases, terms.map(() => exponent), terms.map(() => shift)],
      })
    }
  }
  return splits
}

const PRIME_GUIDES = [2, 3, 5].map((start) => chain(primesUp, [start], []))

export function guessShifts({ terms, peak, whole, largest }: Survey): Guess[] {
  if (!whole || peak < terms.length - 2) return []
  const guesses: Guess[] = []
  const first = nearestFactorial(terms[peak]) - peak
  if (first >= 0) guesses.push({ shape: factorialPlus, guides: [counting(first, 1)] })
  if (largest < 100) {
    for (const primes of PRIME_GUIDES) guesses.push({ shape: primesPlus, guides: [primes] })
  }
  return guesses
}

function countingFrom(starts: number[], step: number): Rule[] {
  return starts.map((start) => counting(start, step))
}

/** Series that setters like to multiply another by, or to use as denominators. */
export const COMMON_FACTORS: (Guess & { values: number[] })[] = [
  ...[
    ...countingFrom([-3, -2, -1, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11], 1),
    ...countingFrom([-1, 1, 3, 5], 2),
    ...PRIME_GUIDES,
    ...[2, 3].flatMap((ratio) => [multiplying(1, ratio), multiplying(ratio, ratio)]),
  ].map((guide) => ({ shape: factors, guides: [guide] })),
  ...countingFrom([0, 1, 2, 3], 1).flatMap((bases) =>
    [2, 3].map((exponent) => ({ shape: powerTimes, guides: [bases, constant(exponent)] })),
  ),
].map(({ shape, guides }) => ({
  shape,
  guides,
  values: unroll(chain(shape, [], [...guides, constant(1)]), WINDOW),
}))

/** Whether each known one of `multiples` is a whole multiple of the `divisors` entry beside it. */
export function divideEvenly(multiples: number[], divisors: number[]): boolean {
  for (let i = Math.min(multiples.length, divisors.length) - 1; i >= 0; i--) {
    if (multiples[i] === 0 || isBlank(multiples[i] + divisors[i])) continue
    if (multiples[i] % divisors[i] !== 0) return false
  }
  return true
}

export function guessFactors({ terms, whole }: Survey): Guess[] {
  if (!whole) return []
  const guesses: Guess[] = COMMON_FACTORS.filter((factor) => divideEvenly(terms, factor.values))
  const shared = terms.reduce((all, term) => commonDivisor(all, term || 0), 0)
  if (shared > 1) guesses.push({ shape: scaled, guides: [constant(shared)] })
  return guesses
}
