import { operatorOn } from '../rules/formula'
import { generateTerms, getPartsCost, type Rule } from '../rules/rule'
import type { Shape } from '../rules/shape'

/** The search reads this many terms. Later terms only verify the rules that it finds. */
export const SEARCH_WINDOW = 16

/** A shape with every side series fixed except the last, which is solved from the terms. */
export type Guess = {
  shape: Shape
  fixedParts: Rule[]
  /** The first values of each of `fixedParts`. */
  fixedValues: number[][]
  /** Whether the solved series multiplies or divides in every formula of `shape`. */
  solvesFactor: boolean
  /** The cost of `shape` and `fixedParts`. */
  cost: number
}

/** A shape whose side series are all read from the terms, like numerators and denominators. */
export type Split = { shape: Shape; sides: number[][] }

export function createGuess(shape: Shape, fixedParts: Rule[] = [], length = SEARCH_WINDOW): Guess {
  const operators = shape.formulas.map((formula) => operatorOn(formula, fixedParts.length))
  return {
    shape,
    fixedParts,
    fixedValues: fixedParts.map((part) => generateTerms(part, length)),
    solvesFactor: operators.every((operator) => operator === '×' || operator === '÷'),
    cost: shape.cost + getPartsCost(fixedParts),
  }
}
