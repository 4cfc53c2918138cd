import { operatorOn } from '../rules/formula'
import { type Rule, getTermAt } from '../rules/rule'
import type { SeriesStats } from './seriesStats'

/** Added to a top-level rule that continues integer terms with a fraction. */
const FRACTIONAL_PREDICTION_COST = 1.5

/** The limits that a search shares with all its nested searches. */
type SharedLimits = {
  /** Counts examined terms rather than time, so every device returns the same result. */
  remainingWork: number
  /** The largest shape budget of a solved side series. */
  maxSideBudget: number
  /** The largest shape budget of a strand, or of a side series of a split. */
  maxStrandBudget: number
}

export type SearchLimits = {
  /** Only rules cheaper than this are returned. It falls as rules are found. */
  maxCost: number
  /** How much costlier than the cheapest rule another may be and still be returned. */
  costSlack: number
  /** A side series that costs more than this to list is no simpler than its parent. */
  maxListingCost: number
  /** The shape cost still available, so that only simple shapes nest inside unusual ones. */
  shapeBudget: number
  /** True for the typed terms, and false for a side series or strand. */
  isTopLevel: boolean
  /** The number of spare terms that must confirm a rule. */
  minSpare: number
  /** Whether part of a rule may be unconfirmed, like a strand of two terms. */
  allowsUnconfirmed: boolean
  shared: SharedLimits
}

/** The search of one series. `rules` is sorted by cost. */
export type SearchState = { limits: SearchLimits; stats: SeriesStats; rules: Rule[] }

/** Deducts `amount` from the remaining work, and returns whether there was enough. */
export function consumeWork({ shared }: SearchLimits, amount: number): boolean {
  shared.remainingWork -= amount
  return shared.remainingWork >= 0
}

function hasZeroConstant(rule: Rule): boolean {
  if (rule.kind === 'strands') return rule.strands.some(hasZeroConstant)
  return rule.kind === 'constant' && rule.value === 0
}

/** Multiplying by a constant zero maps any term to the same value, so it explains nothing. */
function multipliesByZero(rule: Rule): boolean {
  if (rule.kind !== 'chain') return false
  const { formulas } = rule.shape
  return rule.parts.some(
    (part, i) =>
      hasZeroConstant(part) && formulas.some((formula) => operatorOn(formula, i) === '×'),
  )
}

function predictsFractionFromIntegers({ terms, allIntegers }: SeriesStats, rule: Rule): boolean {
  return allIntegers && Math.abs(getTermAt(rule, terms.length) % 1) > 0
}

/** Inserts `candidate` if it meets the limits, and lowers `maxCost` for the rest of the search. */
export function addRule({ limits, stats, rules }: SearchState, candidate: Rule | null): void {
  if (!candidate || candidate.cost >= limits.maxCost) return
  if (candidate.spare < limits.minSpare && !limits.allowsUnconfirmed) return
  const rule =
    limits.isTopLevel && predictsFractionFromIntegers(stats, candidate)
      ? { ...candidate, cost: candidate.cost + FRACTIONAL_PREDICTION_COST }
      : candidate
  const isAffordable = rule.cost < limits.maxCost
  if (!isAffordable || multipliesByZero(rule)) return

  let index = rules.length
  while (index > 0 && rules[index - 1].cost > rule.cost) index--
  rules.splice(index, 0, rule)
  limits.maxCost = Math.min(limits.maxCost, rule.cost + limits.costSlack)
}
