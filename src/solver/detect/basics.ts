import { lastTwoMixed } from '../catalogue/combined'
import { divisors, gaps, multiplyThenAdd, ratios } from '../catalogue/hops'
import { countKnown, getDifference, isBlank, knownFrom, same } from '../numbers/compare'
import { convertBigInt } from '../numbers/fractions'
import { evaluate, type EvaluationContext } from '../rules/formula'
import { type Chain, chain, fitChain, constant, type Rule } from '../rules/rule'
import type { Shape } from '../rules/shape'

// Rules whose numbers can be solved from the terms directly. The named detectors and the deeper
// search both use them, and each copes with blanks.

export function counting(start: number, step: number, spare = 0): Rule {
  return step === 0 ? constant(start, spare) : chain(gaps, [start], [constant(step)], spare)
}

export function multiplying(start: number, ratio: number, spare = 0): Rule {
  const divisor = Math.round(1 / ratio)
  return Math.abs(divisor) > 1 && same(divisor, 1 / ratio)
    ? chain(divisors, [start], [constant(divisor)], spare)
    : chain(ratios, [start], [constant(ratio)], spare)
}

export function fitConstant(terms: number[]): Rule | null {
  const first = knownFrom(terms, 0)
  for (let i = first + 1; i < terms.length; i++) {
    if (!same(terms[i], terms[first]) && !isBlank(terms[i])) return null
  }
  return first < terms.length ? constant(terms[first], countKnown(terms) - 1) : null
}

export function fitArithmetic(terms: number[]): Rule | null {
  const first = knownFrom(terms, 0)
  const second = knownFrom(terms, first + 1)
  if (second >= terms.length || terms[first] === terms[second]) return null
  const step = getDifference(terms[second], terms[first]) / (second - first)
  for (let i = second + 1, last = second; i < terms.length; i++) {
    if (isBlank(terms[i])) continue
    if (!same(getDifference(terms[i], terms[last]), step * (i - last))) return null
    last = i
  }
  return counting(getDifference(terms[first], step * first), step, countKnown(terms) - 2)
}

export function fitGeometric(terms: number[]): Rule | null {
  let first = 0
  while (first + 2 < terms.length && isBlank(terms[first] + terms[first + 1])) first++
  const ratio = terms[first + 1] / terms[first]
  if (!Number.isFinite(ratio) || ratio === 0 || ratio === 1) return null
  let start = terms[first]
  for (let i = first; i > 0; i--) start /= ratio
  for (let i = 1, last = isBlank(terms[0]) ? start : terms[0]; i < terms.length; i++) {
    if (!isBlank(terms[i]) && !same(terms[i] / last, ratio)) return null
    last = isBlank(terms[i]) ? last * ratio : terms[i]
  }
  return multiplying(start, ratio, countKnown(terms) - 2)
}

/** Fills the blanks from the curve through the first `degree + 1` known terms. */
function interpolate(terms: number[], degree: number): number[] {
  const points = terms.flatMap((term, i) => (isBlank(term) ? [] : [i])).slice(0, degree + 1)
  return terms.map((term, at) => {
    if (!isBlank(term)) return term
    const level = points.map((i) => terms[i])
    for (let span = 1; span <= degree; span++) {
      for (let i = 0; i + span <= degree; i++) {
        const [from, to] = [points[i], points[i + span]]
        level[i] += (getDifference(level[i + 1], level[i]) * (at - from)) / (to - from)
      }
    }
    return getDifference(level[0], 0)
  })
}

/** Gaps of gaps that become constant after exactly `degree` rounds. */
export function fitPolynomial(terms: number[], degree: number): Rule | null {
  if (degree === 1) return fitArithmetic(terms)
  const known = countKnown(terms)
  if (known <= degree) return null
  const filled = known < terms.length ? interpolate(terms, degree) : terms
  const steps = filled.slice(1).map((term, i) => getDifference(term, filled[i]))
  const inner = fitPolynomial(steps, degree - 1)
  return inner && chain(gaps, [filled[0]], [inner], known - degree - 1)
}

/** A shape whose side series, if it has any, are already settled. */
export function fitShape(terms: number[], shape: Shape, numbers: number[] = []): Chain | null {
  const { formulas, order } = shape
  const context: EvaluationContext = {
    terms,
    termIndex: order,
    parts: numbers.map((value) => [value]),
    partIndex: 0,
  }
  for (; context.termIndex < terms.length; context.termIndex++) {
    const made = evaluate(formulas[(context.termIndex - order) % formulas.length], context)
    if (!same(terms[context.termIndex], made) && !isBlank(terms[context.termIndex] + made))
      return null
  }
  const spare = countKnown(terms) - order - numbers.length
  const sides = numbers.map((value) => constant(value))
  return spare < 0 ? null : fitChain(terms, shape, sides, spare)
}

/** Solves `term = x·last + y·other` from the first two places that settle x and y. */
function solveTwo(terms: number[], order: 1 | 2): number[] | null {
  let first = -1
  for (let i = order; i < terms.length; i++) {
    const other = order === 1 ? 1 : terms[i - 2]
    if (isBlank(terms[i] + terms[i - 1] + other)) continue
    if (first < 0) first = i
    const firstOther = order === 1 ? 1 : terms[first - 2]
    const determinant = getDeterminant(terms[first - 1], other, terms[i - 1], firstOther)
    if (determinant === 0) continue
    return [
      getDifference(getDeterminant(terms[first], other, terms[i], firstOther) / determinant, 0),
      getDifference(
        getDeterminant(terms[first - 1], terms[i], terms[i - 1], terms[first]) / determinant,
        0,
      ),
    ]
  }
  return null
}

/** `a·b − c·d`, kept exact when whole products outgrow a plain number. */
function getDeterminant(a: number, b: number, c: number, d: number): number {
  if (Math.abs(a * b) > Number.MAX_SAFE_INTEGER && [a, b, c, d].every(Number.isInteger)) {
    return convertBigInt(BigInt(a) * BigInt(b) - BigInt(c) * BigInt(d))
  }
  return getDifference(a * b, c * d)
}

export function fitFirstOrder(terms: number[]): Chain | null {
  const numbers = solveTwo(terms, 1)
  return numbers && fitShape(terms, multiplyThenAdd, numbers)
}

export function fitSecondOrder(terms: number[]): Chain | null {
  const numbers = solveTwo(terms, 2)
  return numbers && fitShape(terms, lastTwoMixed, numbers)
}
