import { fitArithmetic } from './detect/basics'
import { detect, DETECTORS, type Fit } from './detect/detectors'
import { difference, isBlank, same } from './numbers/compare'
import { chain, constant, type Rule, termAt } from './rules/rule'
import { acceptableCost, deepSearch } from './search/deepSearch'
import { splitRoots } from './search/guessSpecial'
import { findMends } from './search/mends'
import { survey } from './search/survey'
import { T } from './tune'

function precedence({ detector }: Fit): number {
  return DETECTORS.findIndex((each) => each === detector)
}

/** The named detectors need every term, so they try each value that the search suggests. */
function detectAround(terms: number[], blank: number, suggestions: Rule[]): Fit[] {
  const values = new Set(suggestions.map((rule) => difference(termAt(rule, blank), 0)))
  return Array.from(values)
    .flatMap((value) => detect(terms.map((term, i) => (i === blank ? value : term))))
    .filter(({ rule, detector }) => rule.spare > 1 || detector?.thinOn === terms.length - 1)
    .map(({ rule, detector }) => {
      const spare = detector?.thinOn === terms.length - 1 ? 0 : rule.spare - 1
      return { rule: { ...rule, spare }, detector }
    })
    .sort((a, b) => precedence(a) - precedence(b) || a.rule.cost - b.rule.cost)
}

/** A quadratic or cubic may be better known as powers: 4, 11, 30, 67, 128 is also "Cubes + 3". */
function asPowers(terms: number[], { detector }: Fit): Fit[] {
  if (detector?.id !== 'quadratic' && detector?.id !== 'cubic') return []
  return splitRoots(survey(terms)).flatMap(({ shape, sides: [bases, [exponent], [shift]] }) => {
    const steady = fitArithmetic(bases)
    if (!steady) return []
    const rule = chain(shape, [], [steady, constant(exponent), constant(shift)], steady.spare)
    return { rule, detector: { id: shape.idea.id, aliasOf: detector.id } }
  })
}

/**
 * Every rule that fits, the winner first. The first named detector with a spare term wins.
 * Failing that, the cheapest rule does, and a thin fit keeps its name wherever it agrees with it.
 */
export function findFits(terms: number[]): Fit[] {
  const blank = terms.findIndex(isBlank)
  const asked = blank < 0 ? terms.length : blank
  const limit = acceptableCost(terms)
  const suggestions = blank < 0 ? null : deepSearch(terms, limit + T.lax, T.lax)
  const named = suggestions ? detectAround(terms, blank, suggestions) : detect(terms)
  const firm = named.filter((fit) => fit.rule.spare > 0)
  const thin = named.filter((fit) => fit.rule.spare === 0)
  if (firm.length > 0) return [...firm, ...asPowers(terms, firm[0]), ...thin]

  const rules = suggestions ?? deepSearch(terms, limit, T.rival)
  const deep = rules
    .filter((rule) => rule.cost < Math.min(limit, rules[0].cost + T.rival))
    .map((rule) => ({ rule, detector: null }))
  // A far simpler rule with one wrong term is likelier than an involved rule with none.
  if (blank < 0 && thin.length === 0 && deep.length > 0) {
    if (findMends(terms, deep[0].rule.cost - T.typo).length > 0) return []
  }
  const overruled =
    thin.length > 0 &&
    deep.length > 0 &&
    deep[0].rule.cost < thin[0].rule.cost + T.thin &&
    !same(termAt(deep[0].rule, asked), termAt(thin[0].rule, asked))
  return overruled ? [...deep, ...thin] : [...thin, ...deep]
}
