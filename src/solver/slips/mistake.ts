import type { Exact } from '../explain/exact'
import type { Formula } from '../rules/formula'
import type { Slip } from '../types'

/** A wrong value. `explanation` completes a sentence that begins with the value. */
export type Mistake = { kind: Slip['kind']; result: Exact; explanation: string }

/** False if other inputs could make `formula` divide by zero or take a fractional exponent or digit. */
export function acceptsAnyInput(formula: Formula): boolean {
  if (formula.kind !== 'pair') return formula.kind !== 'move'
  if (formula.op === '|') return false
  const hasSafeOperator = '+−×'.includes(formula.op) || formula.right.kind === 'number'
  return hasSafeOperator && acceptsAnyInput(formula.left) && acceptsAnyInput(formula.right)
}
