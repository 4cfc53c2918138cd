import { Fraction } from 'fraction.js'

import { toFraction } from '../numbers/fractions'
import { type Notation, formatFraction } from '../numbers/show'
import type { Formula, Leaf, Operator } from '../rules/formula'
import { applyMove } from '../rules/moves'

/** An exact number, with how it is written. */
export type Exact = { value: Fraction; text: string; rounded: boolean }

/** What a formula's leaves stand for at one place in a series. */
export type Scope = { notation: Notation; lookUp: (leaf: Leaf) => Exact }

export function exact(value: Fraction, notation: Notation): Exact {
  const { text, rounded } = formatFraction(value, notation)
  return { value, text, rounded }
}

const OPERATIONS: Record<Operator, (left: Fraction, right: Fraction) => Fraction> = {
  '+': (left, right) => left.add(right),
  '−': (left, right) => left.sub(right),
  '×': (left, right) => left.mul(right),
  '÷': (left, right) => left.div(right),
  '/': (left, right) => left.div(right),
  '^': (left, right) => left.pow(right),
  '|': (left, right) => new Fraction(`${left.n}${right.n}`),
}

function valueOf(formula: Formula, scope: Scope): Fraction {
  switch (formula.kind) {
    case 'pair':
      return OPERATIONS[formula.op](valueOf(formula.left, scope), valueOf(formula.right, scope))
    case 'move':
      return toFraction(applyMove(formula.move, valueOf(formula.of, scope).valueOf()))
    case 'number':
      return toFraction(formula.value)
    default:
      return scope.lookUp(formula).value
  }
}

/** The search works in plain numbers for speed. Whatever is shown is worked again exactly. */
export function workOut(formula: Formula, scope: Scope): Exact {
  return formula.kind === 'earlier' || formula.kind === 'part'
    ? scope.lookUp(formula)
    : exact(valueOf(formula, scope), scope.notation)
}
