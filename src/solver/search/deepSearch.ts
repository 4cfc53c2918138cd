import { agrees } from '../numbers/compare'
import { getPrefixCosts } from '../rules/cost'
import { generateTerms, type Rule } from '../rules/rule'
import { SEARCH_WINDOW } from './candidates'
import { fitCycle } from './directFits'
import { findRules, type SearchEffort } from './search'

const FULL_EFFORT: SearchEffort = {
  shapeBudget: 11,
  maxSideBudget: 6,
  maxStrandBudget: 6,
  maxWork: 6000,
}

/** A rule may cost this share of listing the terms after the first, plus `ACCEPTANCE_OFFSET`. */
const ACCEPTANCE_SHARE = 0.7
const ACCEPTANCE_OFFSET = 3.5

/** The cost below which a rule is clearly simpler than listing `terms`. */
export function getMaxAcceptedCost(terms: number[]): number {
  const prefixCosts = getPrefixCosts(terms)
  const firstTermCost = prefixCosts[1]
  const laterTermsCost = prefixCosts[terms.length] - firstTermCost
  return firstTermCost + ACCEPTANCE_SHARE * laterTermsCost + ACCEPTANCE_OFFSET
}

/** Runs `findRules` at full effort on the first `SEARCH_WINDOW` terms, and verifies the rest. */
export function runDeepSearch(terms: number[], maxCost: number, costSlack: number): Rule[] {
  const rules = findRules(terms.slice(0, SEARCH_WINDOW), maxCost, costSlack, FULL_EFFORT)
  if (terms.length <= SEARCH_WINDOW) return rules

  const verified = rules
    .filter((rule) => agrees(terms, generateTerms(rule, terms.length)))
    .map((rule) => ({ ...rule, spare: rule.spare + terms.length - SEARCH_WINDOW }))
  const longCycle = verified.length === 0 && fitCycle(terms)
  return longCycle ? [longCycle] : verified
}
