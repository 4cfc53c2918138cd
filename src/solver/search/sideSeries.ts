import { divisors, ratios } from '../catalogue/hops'
import { solveFor } from '../rules/formula'
import type { Shape } from '../rules/shape'
import type { Guess } from './candidates'
import type { SeriesStats } from './seriesStats'

/** The least common multiple of 1 to 12, which clears the denominator of any simple ratio. */
const RATIO_DENOMINATOR = 27720

/** Other side series of integer terms may hold halves at most. */
const DEFAULT_DENOMINATOR = 2

/** A remainder may be this large, plus this share of the largest term. */
const REMAINDER_BASE = 6
const REMAINDER_SHARE = 0.4

/** A remainder must be clearly smaller than the terms. Gaps, ratios and the like are exempt. */
function getMaxSideMagnitude({ idea, formulas }: Shape, maxMagnitude: number): number {
  return idea.measure || formulas.length > 1
    ? 1e15
    : REMAINDER_BASE + REMAINDER_SHARE * maxMagnitude
}

/**
 * The values that the last side series of `guess` must take to produce the terms. Returns null when
 * a value is too large or has an unusual denominator, which rejects most guesses in one step.
 */
export function solveSideSeries(stats: SeriesStats, guess: Guess): number[] | null {
  const { terms, allIntegers, maxMagnitude } = stats
  const { shape, fixedValues } = guess
  const { formulas, order } = shape
  const maxSideMagnitude = getMaxSideMagnitude(shape, maxMagnitude)
  const isRatio = shape === ratios || shape === divisors
  const denominator = isRatio ? RATIO_DENOMINATOR : DEFAULT_DENOMINATOR
  const checksDenominator = allIntegers || guess.solvesFactor

  // The last terms are usually the largest, so they reject a wrong guess soonest.
  const values: number[] = []
  for (let termIndex = terms.length - 1; termIndex >= order; termIndex--) {
    const partIndex = termIndex - order
    const context = { terms, termIndex, parts: fixedValues, partIndex }
    const value = solveFor(formulas[partIndex % formulas.length], terms[termIndex], context)
    const scaled = value * denominator
    if (Math.abs(value) > maxSideMagnitude) return null
    if (checksDenominator && Math.abs(scaled - Math.round(scaled)) > 1e-6) return null
    values.push(value)
  }
  return values.reverse()
}
