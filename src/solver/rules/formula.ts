import { getDifference, isBlank, TOLERANCE } from '../numbers/compare'
import { applyMove, type Move } from './moves'

/** `/` is a fraction bar, and `|` writes two numbers side by side. */
export type Operator = '+' | '−' | '×' | '÷' | '/' | '^' | '|'

/** A fixed number, the term `value` places back, or the current value of side series `value`. */
export type Leaf = { kind: 'number' | 'earlier' | 'part'; value: number }

/** How one term is made. Searching, predicting, wording and drawing all read this one tree. */
export type Formula =
  | Leaf
  | { kind: 'pair'; op: Operator; left: Formula; right: Formula }
  | { kind: 'move'; move: Move; of: Formula }

/** A formula is evaluated for `terms[termIndex]`, with each side series at `partIndex`. */
export type EvaluationContext = {
  terms: number[]
  termIndex: number
  parts: number[][]
  partIndex: number
}

export const fixed = (value: number): Leaf => ({ kind: 'number', value })
export const earlier = (back: number): Leaf => ({ kind: 'earlier', value: back })
export const part = (index: number): Leaf => ({ kind: 'part', value: index })
export const moved = (move: Move, of: Formula): Formula => ({ kind: 'move', move, of })

export function pair(left: Formula, op: Operator, right: Formula | number): Formula {
  return { kind: 'pair', op, left, right: typeof right === 'number' ? fixed(right) : right }
}

/** The `value` of every leaf of one kind, from left to right. */
export function leavesOf(formula: Formula, kind: Leaf['kind']): number[] {
  if (formula.kind === 'move') return leavesOf(formula.of, kind)
  if (formula.kind !== 'pair') return formula.kind === kind ? [formula.value] : []
  return leavesOf(formula.left, kind).concat(leavesOf(formula.right, kind))
}

/** The operator that brings side series `index` into the formula, if one does. */
export function operatorOn(formula: Formula, index: number): Operator | null {
  if (formula.kind !== 'pair') return null
  const { left, op, right } = formula
  if (right.kind === 'part' && right.value === index) return op
  return operatorOn(left, index) ?? operatorOn(right, index)
}

/** By repeated multiplication, because `**` rounds differently from one engine to the next. */
export function raise(base: number, exponent: number): number {
  if (isBlank(exponent)) return exponent
  const factorCount = exponent < 0 ? -exponent : exponent
  if (factorCount % 1 !== 0 || factorCount > 64) return Infinity
  if (base === Infinity || base === -Infinity || (base === 0 && exponent === 0)) return Infinity
  let power = 1
  for (let i = 0; i < factorCount; i++) power *= base
  return exponent < 0 ? 1 / power : power
}

/** Non-finite if `divisor` is undefined (infinite), zero, or the rounding residue of a zero. */
function divide(dividend: number, divisor: number): number {
  const magnitude = Math.abs(divisor)
  return magnitude < TOLERANCE || magnitude === Infinity ? Infinity : dividend / divisor
}

function applyOperator(left: number, op: Operator, right: number): number {
  switch (op) {
    case '+':
      return getDifference(left, -right)
    case '−':
      return getDifference(left, right)
    case '×':
      return left * right
    case '^':
      return raise(left, right)
    case '|': {
      const joined = Number(`${left}${right}`)
      return Number.isSafeInteger(joined) && left >= 0 ? joined : Infinity
    }
    default:
      return divide(left, right)
  }
}

export function evaluate(formula: Formula, context: EvaluationContext): number {
  switch (formula.kind) {
    case 'earlier':
      return context.terms[context.termIndex - formula.value]
    case 'pair':
      return applyOperator(
        evaluate(formula.left, context),
        formula.op,
        evaluate(formula.right, context),
      )
    case 'part':
      return formula.value < context.parts.length
        ? context.parts[formula.value][context.partIndex]
        : NaN
    case 'number':
      return formula.value
    case 'move':
      return applyMove(formula.move, evaluate(formula.of, context))
  }
}

/** What the formula's one unknown must be for it to give `result`. Blank if two are unknown. */
export function solveFor(formula: Formula, result: number, context: EvaluationContext): number {
  if (formula.kind !== 'pair') return formula.kind === 'move' ? NaN : result
  const left = evaluate(formula.left, context)
  const onLeft = isBlank(left)
  const other = onLeft ? evaluate(formula.right, context) : left
  const unknown = onLeft ? formula.left : formula.right
  switch (formula.op) {
    case '+':
      return solveFor(unknown, getDifference(result, other), context)
    case '×':
      return solveFor(unknown, result / other, context)
    case '−':
      return solveFor(unknown, getDifference(other, onLeft ? -result : result), context)
    case '÷':
      return solveFor(unknown, onLeft ? result * other : other / result, context)
    case '^': {
      const rough = onLeft ? result ** (1 / other) : Math.log(result) / Math.log(Math.abs(other))
      return solveFor(unknown, Math.round(rough), context)
    }
    default:
      return NaN
  }
}
