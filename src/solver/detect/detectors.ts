import { lastThreeAdded, lastTwoAdded } from '../catalogue/combined'
import { addDigitSum } from '../catalogue/digits'
import { minusFirst, plusFirst, ratios } from '../catalogue/hops'
import { getDifference, same } from '../numbers/compare'
import { getStrandsCost } from '../rules/cost'
import { chain, constant, type Rule, strandOf, generateTerms, interleaveRules } from '../rules/rule'
import {
  fitArithmetic,
  fitConstant,
  fitFirstOrder,
  fitGeometric,
  fitPolynomial,
  fitSecondOrder,
  fitShape,
} from './basics'
import {
  fitExactPowers,
  fitFactorials,
  fitFibonacci,
  fitPowers,
  fitPowersOfTwo,
  fitRun,
  fitTriangular,
  PRIMES,
} from './specialSeries'

export type Detector = {
  id: string
  /** Left out where the name comes from the fitted numbers: "Squares + 1". */
  name?: string
  /** Opens the steps, where the name needs explaining. */
  note?: string
  /** On this many terms it fits by chance so often that any other rule may overrule it. */
  thinOn?: number
  /** The earlier detector that shadows it, under whose answer its name is still worth showing. */
  aliasOf?: string
}

function fitAlternatingSign(terms: number[]): Rule | null {
  if (!terms.every((term, i) => i === 0 || term * terms[i - 1] < 0)) return null
  const fits = detect(terms.map(Math.abs))
  const sizes = (fits.find((fit) => fit.rule.spare > 0) ?? fits[0])?.rule
  return sizes ? chain(terms[0] > 0 ? plusFirst : minusFirst, [], [sizes], sizes.spare) : null
}

function fitDualArithmetic(terms: number[]): Rule | null {
  // Any four numbers would fit.
  if (terms.length < 5) return null
  const [odd, even] = [0, 1]
    .map((strand) => strandOf(terms, strand, 2))
    .map((strand) => fitArithmetic(strand) ?? fitConstant(strand))
  return odd && even && interleaveRules([odd, even], getStrandsCost(2))
}

function fitLinearRecurrence(terms: number[]): Rule | null {
  const rule = fitFirstOrder(terms)
  return rule?.parts.every((side) => Number.isInteger(generateTerms(side, 1)[0])) ? rule : null
}

/** Any two gaps or factors differ by a fixed step, so with only two it must be exactly 1. */
function growing(rule: Rule | null, termCount: number): Rule | null {
  if (rule?.kind !== 'chain') return null
  const [first, second] = generateTerms(rule.parts[0], 2)
  if (termCount > 3) return second > first ? rule : null
  return same(getDifference(second, first), 1) ? { ...rule, spare: 1 } : null
}

function fitGrowingFactor(terms: number[]): Rule | null {
  const factors = terms.includes(0)
    ? null
    : fitArithmetic(terms.slice(1).map((term, i) => term / terms[i]))
  return growing(factors && chain(ratios, [terms[0]], [factors], factors.spare), terms.length)
}

function fitShiftedSquares(terms: number[]): Rule | null {
  const base = (getDifference(terms[1], terms[0]) - 1) / 2
  const fits = Number.isInteger(base) && base >= 0 && base <= 1e7 && base * base !== terms[0]
  return fits ? fitPowers(terms, 2, base) : null
}

/** In order of precedence. */
export const DETECTORS: (Detector & { fit: (terms: number[]) => Rule | null })[] = [
  {
    id: 'constant',
    name: 'Constant',
    fit: (terms) =>
      terms.every((term) => term === terms[0]) ? constant(terms[0], terms.length - 1) : null,
  },
  { id: 'arithmetic', name: 'Arithmetic', fit: fitArithmetic },
  { id: 'geometric', name: 'Geometric', fit: fitGeometric },
  { id: 'squares', name: 'Squares', fit: (terms) => fitExactPowers(terms, 2) },
  { id: 'cubes', name: 'Cubes', fit: (terms) => fitExactPowers(terms, 3) },
  {
    id: 'triangular',
    name: 'Triangular numbers',
    note: 'A triangular number adds up the counting numbers, as in 1 + 2 + 3 + 4 = 10.',
    fit: fitTriangular,
  },
  { id: 'primes', name: 'Primes', fit: (terms) => fitRun(terms, PRIMES) },
  { id: 'factorials', name: 'Factorials', fit: fitFactorials },
  { id: 'powers-of-2', name: 'Powers of 2', fit: fitPowersOfTwo, aliasOf: 'geometric' },
  { id: 'fibonacci', name: 'Fibonacci', fit: fitFibonacci },
  { id: 'fibonacci-like', name: 'Fibonacci-like', fit: (terms) => fitShape(terms, lastTwoAdded) },
  {
    id: 'tribonacci',
    name: 'Tribonacci',
    fit: (terms) => (terms.length > 3 ? fitShape(terms, lastThreeAdded) : null),
    thinOn: 4,
  },
  { id: 'alternating-sign', name: 'Alternating sign', fit: fitAlternatingSign },
  { id: 'dual-arithmetic', name: 'Dual arithmetic', fit: fitDualArithmetic, thinOn: 5 },
  {
    id: 'quadratic',
    name: 'Quadratic',
    fit: (terms) => (terms.length >= 4 ? fitPolynomial(terms, 2) : null),
  },
  {
    id: 'cubic',
    name: 'Cubic',
    fit: (terms) => (terms.length >= 5 ? fitPolynomial(terms, 3) : null),
  },
  { id: 'linear-recurrence', name: 'Linear recurrence', fit: fitLinearRecurrence, thinOn: 3 },
  {
    id: 'second-order-recurrence',
    name: 'Second-order recurrence',
    fit: (terms) => (terms.length >= 6 ? fitSecondOrder(terms) : null),
  },
  { id: 'digit-sum', name: 'Add the digit sum', fit: (terms) => fitShape(terms, addDigitSum) },
  {
    id: 'add-increasing-difference',
    name: 'Growing gaps',
    fit: (terms) => growing(fitPolynomial(terms, 2), terms.length),
    aliasOf: 'quadratic',
  },
  { id: 'multiply-by-increasing-factor', name: 'Growing multipliers', fit: fitGrowingFactor },
  { id: 'squares-plus-constant', fit: fitShiftedSquares, aliasOf: 'quadratic' },
]

/** A rule that fits, with the detector that found it, if one did. */
export type Fit = { rule: Rule; detector: Detector | null }

/** Every detector's fit to a series with no blank, in order. A thin fit has no spare term. */
export function detect(terms: number[]): Fit[] {
  const fits: Fit[] = []
  for (const detector of DETECTORS) {
    const rule = detector.fit(terms)
    if (!rule) continue
    fits.push({ rule: terms.length === detector.thinOn ? { ...rule, spare: 0 } : rule, detector })
  }
  return fits
}
