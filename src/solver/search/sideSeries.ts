import { divisors, ratios } from '../catalogue/hops'
import { isBlank } from '../numbers/compare'
import { type Place, solveFor } from '../rules/formula'
import { unroll } from '../rules/rule'
import { T } from '../tune'
import type { Guess, Survey } from './survey'

/** Divisible by every number up to 12, so it clears the denominator of any simple ratio. */
const SIMPLE_RATIOS = 27720

/**
 * The values that a guess's last side series must take to make the terms. Null when they are too
 * large or untidy to be simpler than the terms themselves, which is where most guesses end.
 */
export function sideSeries(series: Survey, { shape, guides }: Guess): number[] | null {
  const { terms, whole, largest } = series
  const { formulas, order } = shape
  const count = terms.length - order
  const ceiling = shape.idea.measure || formulas.length > 1 ? 1e15 : T.floor + largest * T.shrink
  const grain = shape === ratios || shape === divisors ? SIMPLE_RATIOS : 2
  const parts = guides.map((guide) => unroll(guide, count))
  const place: Place = { terms, at: terms.length - 1, parts, partsAt: count - 1 }
  const values: number[] = []
  for (; place.at >= order; place.at--, place.partsAt--) {
    const value = solveFor(formulas[place.partsAt % formulas.length], terms[place.at], place)
    if (Math.abs(value) > ceiling) return null
    if (whole && !isBlank(value) && Math.abs(value * grain - Math.round(value * grain)) > 1e-6) {
      return null
    }
    values.push(value)
  }
  return values.reverse()
}
