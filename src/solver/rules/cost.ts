import { getDifference, isBlank } from '../numbers/compare'
import { toLowestTerms } from '../numbers/fractions'

// Every cost is a description length, roughly in bits.

const TERM_BASE_COST = 1.5
const NEGATIVE_TERM_COST = 1
const CONSTANT_BIT_WEIGHT = 1.8
const CONSTANT_DISCOUNT = 1.5
const NEGATIVE_CONSTANT_COST = 0.5
const FRACTION_COST = 0.5
const IRREGULAR_DECIMAL_COST = 40
const GAP_ENCODING_COST = 1

function countBits(value: number): number {
  if (value === Math.floor(value)) return Math.log2(1 + Math.abs(value))
  const ratio = toLowestTerms(value)
  if (!ratio) return IRREGULAR_DECIMAL_COST
  return Math.log2(Math.abs(ratio.top) * (1 + ratio.bottom)) + FRACTION_COST
}

/** The cost of a literal term, such as a rule's seed. */
export function getTermCost(value: number): number {
  return TERM_BASE_COST + countBits(value) + (value < 0 ? NEGATIVE_TERM_COST : 0)
}

/** The cost of a rule's constant. Exam setters choose small ones, so magnitude weighs more here. */
export function getConstantCost(value: number): number {
  const magnitudeCost = Math.max(0, CONSTANT_BIT_WEIGHT * countBits(value) - CONSTANT_DISCOUNT)
  return magnitudeCost + (value < 0 ? NEGATIVE_CONSTANT_COST : 0)
}

/** Element `n` is the cost of listing the first `n` terms, each as itself or as a gap if cheaper. */
export function getPrefixCosts(terms: number[]): number[] {
  const costs = [0]
  let total = 0
  let previous = 0
  for (let i = 0; i < terms.length; i++) {
    if (!isBlank(terms[i])) {
      const gapCost = GAP_ENCODING_COST + getTermCost(getDifference(terms[i], previous))
      total += Math.min(getTermCost(terms[i]), gapCost)
      previous = terms[i]
    }
    costs.push(total)
  }
  return costs
}

/** The cost of listing every known term, which is the baseline that a rule must beat. */
export function getListingCost(terms: number[]): number {
  return getPrefixCosts(terms)[terms.length]
}

export function getStrandsCost(strandCount: number): number {
  return 2 * strandCount - 1
}
