import { difference, isBlank } from '../numbers/compare'
import { lowestTerms } from '../numbers/fractions'
import { T } from '../tune'

// Every cost is roughly in bits: how much must be written down to rebuild the series.

function size(value: number): number {
  if (value === Math.floor(value)) return Math.log2(1 + Math.abs(value))
  const ratio = lowestTerms(value)
  return ratio ? Math.log2(Math.abs(ratio.top) * (1 + ratio.bottom)) + T.frac : 40
}

/** A term that is simply written down, such as the one a rule starts from. */
export function termCost(value: number): number {
  return T.termBase + size(value) + (value < 0 ? T.termNeg : 0)
}

/** A rule's own number. Setters choose small ones, so size counts for more than in a term. */
export function constantCost(value: number): number {
  return Math.max(0, T.constSlope * size(value) - T.constBase) + (value < 0 ? T.constNeg : 0)
}

/** The cost of having no rule: each known term written down, or its gap where that is shorter. */
export function listingCost(terms: number[]): number {
  let cost = 0
  let last = 0
  for (const term of terms) {
    if (isBlank(term)) continue
    cost += Math.min(termCost(term), T.gapList + termCost(difference(term, last)))
    last = term
  }
  return cost
}

export function strandsCost(count: number): number {
  return T.strands2 + (count - 2) * T.strands3
}
