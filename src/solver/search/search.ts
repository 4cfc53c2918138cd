import { groupShapes } from '../catalogue/groups'
import { fitConstant } from '../detect/basics'
import { countKnown, isBlank } from '../numbers/compare'
import { getPrefixCosts, getStrandsCost } from '../rules/cost'
import { solveFor } from '../rules/formula'
import {
  fitChain,
  free,
  generateTerms,
  getJointCost,
  interleaveRules,
  type Rule,
  strandOf,
} from '../rules/rule'
import { createGuess, type Guess, type Split } from './candidates'
import { addDirectFits, addTopLevelFits } from './directFits'
import { GUESS_GENERATORS, guessHops, SPLIT_GENERATORS } from './generators'
import { addRule, consumeWork, type SearchLimits, type SearchState } from './searchState'
import { getSeriesStats } from './seriesStats'
import { solveSideSeries } from './sideSeries'

/** The shape budget used by stepping from a series to its side series. */
const NESTING_BUDGET = 2

/** With a smaller shape budget or cost limit, only rules that need no recursion are tried. */
const MIN_COMPOSITE_BUDGET = 3
const MIN_COMPOSITE_COST = 8

/** A side series may cost this much more to list than the terms that it replaces. */
const LISTING_COST_TOLERANCE = 3

/** A side series' rule may cost this much more than listing its values. */
const SIDE_COST_TOLERANCE = 2

/** Around a blank the cheapest side rule may not fit the terms, so costlier ones are kept too. */
const BLANK_COST_SLACK = 8

const UNCONFIRMED_STRAND_COST = 3
const GROUPING_COST = 2

const GROUP_GUESSES = groupShapes.map((shape) => createGuess(shape))

function tryGuess(state: SearchState, guess: Guess, prefixCosts: number[], budget: number): void {
  const { stats, limits } = state
  const { shape, fixedParts } = guess
  const seedCost = prefixCosts[shape.order]
  const maxCost = limits.maxCost - guess.cost - seedCost
  if (stats.knownCount - shape.order < 2 || maxCost <= 0) return
  if (!consumeWork(limits, 1)) return
  const values = solveSideSeries(stats, guess)
  if (!values) return

  // One blank term hides several side values, and the terms around it can still confirm the rule.
  const hiddenCount = stats.knownCount - shape.order - countKnown(values)
  const sideRules = searchSeries(values, {
    maxCost,
    costSlack: hiddenCount > 0 ? BLANK_COST_SLACK : 0,
    maxListingCost: prefixCosts[stats.terms.length] - seedCost + LISTING_COST_TOLERANCE,
    shapeBudget: Math.min(limits.shared.maxSideBudget, budget - shape.cost - NESTING_BUDGET),
    isTopLevel: false,
    minSpare: hiddenCount > 0 ? 0 : limits.minSpare,
    allowsUnconfirmed: limits.isTopLevel && shape.order === 1 && fixedParts.length === 0,
    shared: limits.shared,
  })
  for (let i = 0; i < sideRules.length; i++) {
    const spare = Math.max(0, sideRules[i].spare + hiddenCount - Math.min(1, fixedParts.length))
    if (spare < limits.minSpare && !limits.isTopLevel) continue
    addRule(state, fitChain(stats.terms, shape, fixedParts.concat(sideRules[i]), spare))
  }
}

/** Applies the method of a confirmed rule in `earlierRules` to `side`, with its own seeds. */
function fitSharedMethod(side: number[], earlierRules: Rule[]): Rule | null {
  for (const earlier of earlierRules) {
    if (earlier.kind !== 'chain' || earlier.spare === 0) continue
    const spare = countKnown(side) - earlier.shape.order
    const rule = spare > 0 && fitChain(side, earlier.shape, earlier.parts, spare)
    if (rule) return rule
  }
  return null
}

/** A rule for each of `sides`, or null if one of them has none within the limits. */
function findRuleForEach(
  { limits }: SearchState,
  sides: number[][],
  outerCost: number,
  shapeBudget: number,
): Rule[] | null {
  const allowsShortSide = limits.allowsUnconfirmed || limits.minSpare === 0
  const rules: Rule[] = []
  for (const side of sides) {
    const rule =
      fitSharedMethod(side, rules) ??
      searchSeries(side, {
        maxCost: limits.maxCost - outerCost - getJointCost(rules),
        costSlack: 0,
        maxListingCost: Infinity,
        shapeBudget: Math.min(limits.shared.maxStrandBudget, shapeBudget),
        isTopLevel: false,
        minSpare: allowsShortSide && countKnown(side) <= 2 ? 0 : 1,
        allowsUnconfirmed: false,
        shared: limits.shared,
      })[0]
    if (!rule) return null
    rules.push(rule)
  }
  return rules.some((rule) => rule.spare >= limits.minSpare) ? rules : null
}

function trySplit(state: SearchState, { shape, sides }: Split, budget: number): void {
  if (shape.cost > budget) return
  const rules = findRuleForEach(state, sides, shape.cost, budget - shape.cost)
  if (!rules) return
  const spare = Math.min(...rules.map((rule) => rule.spare))
  addRule(state, fitChain(state.stats.terms, shape, rules, spare))
}

function tryStrands(state: SearchState, strandCount: number): void {
  const { terms } = state.stats
  const { shapeBudget, allowsUnconfirmed } = state.limits
  const cost = getStrandsCost(strandCount)
  const minTermCount = 2 * strandCount + (allowsUnconfirmed ? -1 : 1)
  if (cost > shapeBudget || terms.length < minTermCount) return
  const strands: number[][] = []
  for (let i = 0; i < strandCount; i++) strands.push(strandOf(terms, i, strandCount))
  const rules = findRuleForEach(state, strands, cost, shapeBudget - cost)
  if (!rules) return
  const unconfirmedCount = rules.filter((rule) => rule.spare === 0).length
  addRule(state, interleaveRules(rules, cost + unconfirmedCount * UNCONFIRMED_STRAND_COST))
}

/** The side value in each group's last formula must follow a rule. The other members need not. */
function tryGroups(state: SearchState, guess: Guess): void {
  const { shape } = guess
  const { terms } = state.stats
  const groupSize = shape.formulas.length
  if (terms.length < 2 * groupSize + 2 || !consumeWork(state.limits, terms.length)) return
  const values = solveSideSeries(state.stats, guess)
  if (!values) return
  const findMemberRule = (series: number[], memberIndex: number): Rule | undefined =>
    searchSeries(strandOf(series, memberIndex, groupSize), {
      maxCost: state.limits.maxCost - shape.cost,
      costSlack: 0,
      maxListingCost: Infinity,
      shapeBudget: MIN_COMPOSITE_BUDGET,
      isTopLevel: false,
      minSpare: 1,
      allowsUnconfirmed: false,
      shared: state.limits.shared,
    })[0]
  const link = findMemberRule(values, groupSize - 1)
  if (!link) return

  const parts = [generateTerms(link, terms.length)]
  const filled = terms.map((term, i) => {
    if (!isBlank(term)) return term
    const groupIndex = Math.floor(i / groupSize)
    const termIndex = (groupIndex + 1) * groupSize - 1
    const context = { terms, termIndex, parts, partIndex: groupIndex }
    return solveFor(shape.formulas[groupSize - 1], terms[termIndex], context)
  })
  const members = shape.formulas
    .slice(1)
    .map((_, i) => findMemberRule(terms, i) ?? free(strandOf(filled, i, groupSize)))
  const side = interleaveRules([...members, link], GROUPING_COST)
  addRule(state, fitChain(terms, shape, [side], link.spare))
}

function addCompositeFits(state: SearchState): void {
  const { stats, limits } = state
  const { shapeBudget, isTopLevel } = limits
  const prefixCosts = getPrefixCosts(stats.terms)
  const listingCost = prefixCosts[stats.terms.length]
  if (listingCost > limits.maxListingCost) return
  if (!isTopLevel) limits.maxCost = Math.min(limits.maxCost, listingCost + SIDE_COST_TOLERANCE)

  // Common kinds go first, so that they are tried even if the work runs out.
  for (const guess of guessHops(stats)) tryGuess(state, guess, prefixCosts, shapeBudget)
  tryStrands(state, 2)
  tryStrands(state, 3)
  for (const { minBudget, extraBudget, generate } of GUESS_GENERATORS) {
    if (minBudget > shapeBudget || !consumeWork(limits, stats.terms.length)) continue
    const guesses = generate(stats)
    const budget = shapeBudget - extraBudget
    for (let i = 0; i < guesses.length; i++) {
      if (guesses[i].shape.cost <= budget) tryGuess(state, guesses[i], prefixCosts, budget)
    }
  }
  if (isTopLevel) for (const guess of GROUP_GUESSES) tryGroups(state, guess)
  for (const { minBudget, extraBudget, generate } of SPLIT_GENERATORS) {
    if (minBudget > shapeBudget || !consumeWork(limits, stats.terms.length)) continue
    for (const split of generate(stats)) trySplit(state, split, shapeBudget - extraBudget)
  }
}

function searchSeries(terms: number[], limits: SearchLimits): Rule[] {
  if (limits.maxCost <= 0 || !consumeWork(limits, terms.length)) return []
  const state: SearchState = { limits, stats: getSeriesStats(terms), rules: [] }
  addDirectFits(state)
  const canRecurse =
    state.stats.knownCount >= 3 &&
    limits.shapeBudget >= MIN_COMPOSITE_BUDGET &&
    limits.maxCost >= MIN_COMPOSITE_COST &&
    fitConstant(terms) === null
  if (canRecurse && limits.isTopLevel) addTopLevelFits(state)
  if (canRecurse) addCompositeFits(state)
  return state.rules
}

/** How much a search may try. See `SearchLimits` for the meaning of each budget. */
export type SearchEffort = {
  shapeBudget: number
  maxSideBudget: number
  maxStrandBudget: number
  maxWork: number
}

/**
 * The cheapest rule under `maxCost` that produces `terms`, then those within `costSlack` of it.
 * A blank term is NaN.
 */
export function findRules(
  terms: number[],
  maxCost: number,
  costSlack: number,
  { shapeBudget, maxSideBudget, maxStrandBudget, maxWork }: SearchEffort,
): Rule[] {
  return searchSeries(terms, {
    maxCost,
    costSlack,
    maxListingCost: Infinity,
    shapeBudget,
    isTopLevel: true,
    minSpare: 1,
    allowsUnconfirmed: true,
    shared: { remainingWork: maxWork, maxSideBudget, maxStrandBudget },
  })
}
