import { getDifference, same } from '../numbers/compare'
import { getListingCost, getTermCost } from '../rules/cost'
import { generateTerms, type Rule } from '../rules/rule'
import { findRules, type SearchEffort } from './search'

/** Each of this many first terms is blanked in turn. The work is divided among the attempts. */
const CORRECTION_WINDOW = 12

const SUSPECT_EFFORT: SearchEffort = {
  shapeBudget: 11,
  maxSideBudget: 4,
  maxStrandBudget: 3,
  maxWork: 5500,
}
const TYPO_CHECK_EFFORT: SearchEffort = { ...SUSPECT_EFFORT, shapeBudget: 6, maxWork: 1500 }

/** How much cheaper than listing the other terms a rule must be to imply a wrong term. */
const MIN_SAVING = 6

/** How much cheaper than an exact rule a corrected one must be to replace it. */
const MIN_TYPO_SAVING = 9

/** An exact rule with this many spare terms is never put down to a typing error. */
const CONCLUSIVE_SPARE_COUNT = 4

/** A typing error is usually near the right value, so the distance adds to a correction's cost. */
const DISTANCE_WEIGHT = 0.5

type Correction = { index: number; value: number; cost: number }

/** Returns null unless `rule` is confirmed and differs from `terms` at exactly one index. */
function toCorrection(terms: number[], rule: Rule): Correction | null {
  const expected = generateTerms(rule, terms.length)
  const mismatches = terms.flatMap((term, i) => (same(term, expected[i]) ? [] : [i]))
  const [index] = mismatches
  if (mismatches.length !== 1 || rule.spare === 0 || !Number.isFinite(expected[index])) return null
  const distanceCost = DISTANCE_WEIGHT * getTermCost(getDifference(terms[index], expected[index]))
  return { index, value: expected[index], cost: rule.cost + distanceCost }
}

function searchCorrections(terms: number[], maxCost: number, effort: SearchEffort): Correction[] {
  const window = terms.slice(0, CORRECTION_WINDOW)
  // The extra attempt blanks nothing, which finds a wrong term beyond the window.
  const attemptCount = Math.min(terms.length, CORRECTION_WINDOW + 1)
  const attemptEffort = { ...effort, maxWork: Math.floor(effort.maxWork / attemptCount) }
  const corrections: Correction[] = []
  let bestCost = maxCost
  for (let blankIndex = 0; blankIndex < attemptCount; blankIndex++) {
    const blanked = window.map((term, i) => (i === blankIndex ? NaN : term))
    const maxRuleCost = Math.min(bestCost, getListingCost(blanked) - MIN_SAVING)
    for (const rule of findRules(blanked, maxRuleCost, 1, attemptEffort)) {
      const correction = toCorrection(terms, rule)
      if (!correction) continue
      corrections.push(correction)
      bestCost = Math.min(bestCost, correction.cost)
    }
  }
  return corrections.sort((a, b) => a.cost - b.cost || a.index - b.index)
}

/** Changes to one term that give `terms` a rule, the cheapest first. */
export function findCorrections(terms: number[]): Correction[] {
  return searchCorrections(terms, Infinity, SUSPECT_EFFORT)
}

/** Whether a far simpler rule than `exactRule` fits once one term is corrected. */
export function isLikelyTypo(terms: number[], exactRule: Rule): boolean {
  const maxCost = exactRule.cost - MIN_TYPO_SAVING
  if (exactRule.spare >= CONCLUSIVE_SPARE_COUNT || maxCost <= 0) return false
  return searchCorrections(terms, maxCost, TYPO_CHECK_EFFORT).length > 0
}
