import { difference, same } from '../numbers/compare'
import { listingCost, termCost } from '../rules/cost'
import { unroll } from '../rules/rule'
import { T } from '../tune'
import { WINDOW } from './guessSpecial'
import { findRules } from './search'

const EFFORT = 30_000

export type Mend = { index: number; value: number; cost: number }

/** Single changes that would give a series a rule, the likeliest first. */
export function findMends(terms: number[], ceiling: number): Mend[] {
  const window = terms.slice(0, WINDOW)
  // One try more, with nothing blanked, finds a wrong term beyond the window.
  const tries = Math.min(terms.length, WINDOW + 1)
  const mends: Mend[] = []
  let cheapest = ceiling
  for (let place = 0; place < tries; place++) {
    const rest = window.map((term, i) => (i === place ? NaN : term))
    const limit = Math.min(cheapest, listingCost(rest) - T.suspect)
    const effort = { left: EFFORT / tries }
    for (const rule of findRules(rest, limit, 1, T.suspectRoom, effort)) {
      const made = unroll(rule, terms.length)
      const wrong = terms.flatMap((term, i) => (same(term, made[i]) ? [] : [i]))
      const [index] = wrong
      if (wrong.length !== 1 || rule.spare === 0 || !Number.isFinite(made[index])) continue
      // A slip of the pen usually lands near the right number.
      const cost = rule.cost + T.near * termCost(difference(terms[index], made[index]))
      mends.push({ index, value: made[index], cost })
      cheapest = Math.min(cheapest, cost)
    }
  }
  return mends.sort((a, b) => a.cost - b.cost || a.index - b.index)
}
