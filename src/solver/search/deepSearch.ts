import { agrees } from '../numbers/compare'
import { listingCost } from '../rules/cost'
import { type Rule, unroll } from '../rules/rule'
import { T } from '../tune'
import { fitCycle } from './directFits'
import { WINDOW } from './guessSpecial'
import { findRules } from './search'

const EFFORT = 30_000

/** The most that a rule may cost: clearly less than listing the terms. */
export function acceptableCost(terms: number[]): number {
  return (
    listingCost(terms) * T.share + (1 - T.share) * listingCost(terms.slice(0, T.head)) - T.margin
  )
}

/** The cheapest rule under `limit` that makes every known term, then its close rivals. */
export function deepSearch(terms: number[], limit: number, slack: number): Rule[] {
  const rules = findRules(terms.slice(0, WINDOW), limit, slack, T.room, { left: EFFORT })
  if (terms.length <= WINDOW) return rules

  const lasting = rules
    .filter((rule) => agrees(terms, unroll(rule, terms.length)))
    .map((rule) => ({ ...rule, spare: rule.spare + terms.length - WINDOW }))
  const longCycle = lasting.length === 0 && fitCycle(terms)
  return longCycle ? [longCycle] : lasting
}
