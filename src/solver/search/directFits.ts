import { lastThreeAdded, lastTwoAdded } from '../catalogue/combined'
import { digitShapes } from '../catalogue/digits'
import {
  fitArithmetic,
  fitConstant,
  fitFirstOrder,
  fitGeometric,
  fitPolynomial,
  fitSecondOrder,
  fitShape,
} from '../detect/basics'
import { fitRun, RUNS } from '../detect/specialSeries'
import { interleaveRules, type Rule, strandOf } from '../rules/rule'
import { addRule, type SearchState } from './searchState'

const CYCLE_COST_PER_VALUE = 1.5
const INCOMPLETE_CYCLE_COST = 2

const MIN_BUDGET_FOR_CYCLE = 2
const MIN_BUDGET_FOR_RECURRENCE = 4

/** A cycle that occurs twice in `terms`, or lacks only the last term of its second period. */
export function fitCycle(terms: number[]): Rule | null {
  for (let period = 2; 2 * period - 1 <= terms.length; period++) {
    if (Math.abs(terms[period] - terms[0]) >= 1) continue
    const strands: Rule[] = []
    for (let strand = 0; strand < period; strand++) {
      const rule = fitConstant(strandOf(terms, strand, period))
      if (!rule) break
      strands.push(rule)
    }
    if (strands.length < period) continue
    const penalty = 2 * period > terms.length ? INCOMPLETE_CYCLE_COST : 0
    return interleaveRules(strands, period * CYCLE_COST_PER_VALUE + penalty)
  }
  return null
}

/** For rules that fit any series which is short enough, so `allowsUnconfirmed` does not apply. */
function addConfirmedRule(state: SearchState, rule: Rule | null): void {
  if (rule && rule.spare >= state.limits.minSpare) addRule(state, rule)
}

/** Adds the rules that are solved without recursion, as far as the shape budget allows. */
export function addDirectFits(state: SearchState): void {
  const { terms, knownCount, allIntegers } = state.stats
  const { shapeBudget, minSpare } = state.limits
  addConfirmedRule(state, fitConstant(terms))
  if (knownCount < 2 + minSpare) return
  addRule(state, fitArithmetic(terms))
  addRule(state, fitGeometric(terms))
  if (shapeBudget < MIN_BUDGET_FOR_CYCLE || knownCount < 3) return
  addRule(state, fitCycle(terms))
  for (let i = 0; i < RUNS.length; i++) {
    if (allIntegers && RUNS[i].shape.cost <= shapeBudget) addRule(state, fitRun(terms, RUNS[i]))
  }
  if (shapeBudget < MIN_BUDGET_FOR_RECURRENCE) return
  if (terms.length > 3) addRule(state, fitShape(terms, lastTwoAdded))
  if (knownCount >= 3 + minSpare) addRule(state, fitFirstOrder(terms))
}

/** Adds the non-recursive rules that apply to the typed terms but not to a side series. */
export function addTopLevelFits(state: SearchState): void {
  const { terms, knownCount, allIntegers, maxMagnitude } = state.stats
  addConfirmedRule(state, fitSecondOrder(terms))
  // The recursive search finds these too, but a blank can hide all their side values.
  if (knownCount < terms.length) {
    addConfirmedRule(state, fitPolynomial(terms, 2) ?? fitPolynomial(terms, 3))
    addConfirmedRule(state, fitShape(terms, lastThreeAdded))
  }
  if (allIntegers && (maxMagnitude > 9 || knownCount > 5)) {
    for (const shape of digitShapes) {
      if (shape.cost <= state.limits.shapeBudget) addRule(state, fitShape(terms, shape))
    }
  }
}
