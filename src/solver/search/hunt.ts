import { operatorOn } from '../rules/formula'
import type { Rule } from '../rules/rule'
import { T } from '../tune'
import type { Survey } from './survey'

/** Terms that may still be examined. Counting work, not time, makes every phone answer alike. */
export type Effort = { left: number }

export type Bounds = {
  /** Only rules cheaper than this are wanted. */
  limit: number
  /** How far behind the cheapest rule another may be and still be kept. */
  slack: number
  /** The shape cost that may still be spent: only plain shapes go inside unusual ones. */
  room: number
  /** How many side series down from the typed terms this is. */
  depth: number
  /** The spare terms that a rule must have. */
  spare: number
  /** Whether part of a rule may go unchecked, like a strand of two terms. */
  lenient: boolean
  effort: Effort
}

/** The search of one series. */
export type Hunt = Bounds & { series: Survey; found: Rule[] }

function isZero(rule: Rule): boolean {
  return rule.kind === 'strands'
    ? rule.strands.some(isZero)
    : rule.kind === 'constant' && !rule.value
}

/** Multiplying by a fixed zero lets any term lead to the next, so it explains none. */
function wipesOut(rule: Rule): boolean {
  if (rule.kind !== 'chain') return false
  const { formulas } = rule.shape
  return rule.parts.some(
    (side, i) => isZero(side) && formulas.some((formula) => operatorOn(formula, i) === '×'),
  )
}

/** Adds a rule in order of cost, and lowers the limit for the rest of the hunt. */
export function keep(hunt: Hunt, rule: Rule | null): void {
  if (rule?.spare === 0 && hunt.depth === 0) rule = { ...rule, cost: rule.cost + T.noSpare }
  if (!rule || !(rule.cost < hunt.limit) || wipesOut(rule)) return
  if (rule.spare < hunt.spare && !hunt.lenient) return
  let at = hunt.found.length
  while (at > 0 && hunt.found[at - 1].cost > rule.cost) at--
  hunt.found.splice(at, 0, rule)
  hunt.limit = Math.min(hunt.limit, rule.cost + hunt.slack)
}
