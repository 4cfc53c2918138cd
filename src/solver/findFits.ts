import { fitArithmetic } from './detect/basics'
import { detect, DETECTORS, type Fit } from './detect/detectors'
import { getDifference, isBlank, same } from './numbers/compare'
import { chain, constant, type Rule, getTermAt } from './rules/rule'
import { isLikelyTypo } from './search/corrections'
import { getMaxAcceptedCost, runDeepSearch } from './search/deepSearch'
import { splitRoots } from './search/guessPowers'
import { getSeriesStats } from './search/seriesStats'

/** A rule within this cost of the winner is reported as a rival. */
const RIVAL_COST_SLACK = 3

/** Rules this far over the accepted cost still suggest a blank's value to the named detectors. */
const SUGGESTION_COST_SLACK = 6

/** Added to a thin fit's cost when it is compared with a rule from the deeper search. */
const THIN_FIT_COST = 1

function getPrecedence({ detector }: Fit): number {
  return DETECTORS.findIndex((candidate) => candidate === detector)
}

/** The named detectors need every term, so they run on each value that `suggestions` give the blank. */
function detectWithBlank(terms: number[], blankIndex: number, suggestions: Rule[]): Fit[] {
  const knownCount = terms.length - 1
  const values = new Set(suggestions.map((rule) => getDifference(getTermAt(rule, blankIndex), 0)))
  return Array.from(values)
    .flatMap((value) => detect(terms.map((term, i) => (i === blankIndex ? value : term))))
    .filter(({ rule, detector }) => rule.spare > 1 || detector?.thinOn === knownCount)
    .map(({ rule, detector }) => {
      const spare = detector?.thinOn === knownCount ? 0 : rule.spare - 1
      return { rule: { ...rule, spare }, detector }
    })
    .sort((a, b) => getPrecedence(a) - getPrecedence(b) || a.rule.cost - b.rule.cost)
}

/** A quadratic or cubic may be better known as powers: 4, 11, 30, 67, 128 is also "Cubes + 3". */
function findPowerAliases(terms: number[], { detector }: Fit): Fit[] {
  if (detector?.id !== 'quadratic' && detector?.id !== 'cubic') return []
  return splitRoots(getSeriesStats(terms)).flatMap(({ shape, sides }) => {
    const [bases, [exponent], [shift]] = sides
    const baseRule = fitArithmetic(bases)
    if (!baseRule) return []
    const rule = chain(shape, [], [baseRule, constant(exponent), constant(shift)], baseRule.spare)
    return { rule, detector: { id: shape.idea.id, aliasOf: detector.id } }
  })
}

/**
 * Every rule that fits `terms`, the winner first. The first named detector with a spare term wins.
 * Otherwise the cheapest rule wins, and a thin fit keeps its name if it predicts the same value.
 */
export function findFits(terms: number[]): Fit[] {
  const blankIndex = terms.findIndex(isBlank)
  const hasBlank = blankIndex >= 0
  const maxCost = getMaxAcceptedCost(terms)
  const suggestions = hasBlank
    ? runDeepSearch(terms, maxCost + SUGGESTION_COST_SLACK, SUGGESTION_COST_SLACK)
    : null
  const namedFits = suggestions ? detectWithBlank(terms, blankIndex, suggestions) : detect(terms)
  const confirmedFits = namedFits.filter((fit) => fit.rule.spare > 0)
  const thinFits = namedFits.filter((fit) => fit.rule.spare === 0)
  if (confirmedFits.length > 0) {
    return [...confirmedFits, ...findPowerAliases(terms, confirmedFits[0]), ...thinFits]
  }

  const rules = suggestions ?? runDeepSearch(terms, maxCost, RIVAL_COST_SLACK)
  const deepFits = rules
    .filter((rule) => rule.cost < Math.min(maxCost, rules[0].cost + RIVAL_COST_SLACK))
    .map((rule) => ({ rule, detector: null }))
  if (deepFits.length === 0) return thinFits
  const deepRule = deepFits[0].rule
  if (thinFits.length === 0) return !hasBlank && isLikelyTypo(terms, deepRule) ? [] : deepFits

  const thinRule = thinFits[0].rule
  const answerIndex = hasBlank ? blankIndex : terms.length
  const isOverruled =
    deepRule.cost < thinRule.cost + THIN_FIT_COST &&
    !same(getTermAt(deepRule, answerIndex), getTermAt(thinRule, answerIndex))
  return isOverruled ? [...deepFits, ...thinFits] : [...thinFits, ...deepFits]
}
