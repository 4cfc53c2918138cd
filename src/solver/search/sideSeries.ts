import { divisors, ratios } from '../catalogue/hops'
import { solveFor } from '../rules/formula'
import type { Guess } from './candidates'
import type { SeriesStats } from './seriesStats'

/** The least common multiple of 1 to 12, which clears the denominator of any simple ratio. */
const RATIO_DENOMINATOR = 27720

/** Other side series may hold halves at most. */
const DEFAULT_DENOMINATOR = 2

/** A remainder may be this large, plus this share of the largest term. */
const REMAINDER_BASE = 6
const REMAINDER_SHARE = 0.4

/** The limit for gaps, ratios and other side series that are not remainders. */
const MAX_MAGNITUDE = 1e15

/** An addend of non-integer terms may have any denominator. A blank `value` passes too. */
function hasUnusualDenominator(value: number, stats: SeriesStats, guess: Guess): boolean {
  if (!stats.allIntegers && !guess.solvesFactor) return false
  const isRatio = guess.shape === ratios || guess.shape === divisors
  const scaled = value * (isRatio ? RATIO_DENOMINATOR : DEFAULT_DENOMINATOR)
  return Math.abs(scaled - Math.round(scaled)) > 1e-6
}

/**
 * The values that the last side series of `guess` must take to produce the terms. Returns null when
 * a value is too large or has an unusual denominator, which rejects most guesses in one step.
 */
export function solveSideSeries(stats: SeriesStats, guess: Guess): number[] | null {
  const { terms } = stats
  const { formulas, order, idea } = guess.shape
  const isRemainder = !idea.measure && formulas.length === 1
  const limit = isRemainder ? REMAINDER_BASE + REMAINDER_SHARE * stats.maxMagnitude : MAX_MAGNITUDE
  const context = { terms, termIndex: 0, parts: guess.fixedValues, partIndex: 0 }
  const values = new Array<number>(terms.length - order)

  // The last terms are usually the largest, so they reject a wrong guess soonest.
  for (let i = values.length - 1; i >= 0; i--) {
    context.termIndex = i + order
    context.partIndex = i
    const value = solveFor(formulas[i % formulas.length], terms[i + order], context)
    if (value > limit || value < -limit) return null
    if (value % 1 !== 0 && hasUnusualDenominator(value, stats, guess)) return null
    values[i] = value
  }
  return values
}
