import { lastThreeAdded, lastTwoAdded } from '../catalogue/combined'
import { gaps } from '../catalogue/hops'
import { primesUp } from '../catalogue/special'
import { exact, type Scope, workOut } from '../explain/exact'
import { hopLabel } from '../explain/hopLabel'
import { printSum } from '../explain/print'
import { opposite } from '../explain/simplify'
import { formulaAt, hasSigns, isGrouped, scopeAt, type Working } from '../explain/working'
import { toNumber } from '../numbers/fractions'
import { fixed, type Formula, pair } from '../rules/formula'
import { LAST, type Shape, THIRD_LAST } from '../rules/shape'
import { acceptsAnyInput, type Mistake } from './mistake'

// Mistakes in applying the right rule.

/** The calculation of the value at `index`. `text` is the calculation as the steps print it. */
type Step = { working: Working; index: number; formula: Formula; scope: Scope; text: string }

/** The mistake of calculating `wrongFormula`. `correction` leads into the right calculation. */
function createMistake(
  { scope, text }: Step,
  kind: Mistake['kind'],
  wrongFormula: Formula,
  correction: string,
): Mistake {
  const explanation = `is ${printSum(wrongFormula, scope)}. ${correction} ${text}.`
  return { kind, result: workOut(wrongFormula, scope), explanation }
}

function hasShape({ working: { rule } }: Step, shape: Shape): boolean {
  return rule.kind === 'chain' && rule.shape === shape
}

function findRepeatedTurn({ working, index, scope }: Step): Mistake[] {
  if (working.formulas.length === 1 || isGrouped(working) || index === working.order) return []
  const previousFormula = formulaAt(working, index - 1)
  if (!acceptsAnyInput(previousFormula)) return []
  const result = workOut(previousFormula, {
    ...scope,
    lookUp: (leaf) => scopeAt(working, leaf.kind === 'part' ? index - 1 : index).lookUp(leaf),
  })
  const explanation = `repeats the last hop, ${hopLabel(working, index - 1)}. It is the turn of ${hopLabel(working, index)}.`
  return [{ kind: 'wrong-turn', result, explanation }]
}

function findOmittedOperation({ formula, scope, text }: Step): Mistake[] {
  if (formula.kind !== 'pair' || !'+−×'.includes(formula.op)) return []
  const result = workOut(formula.left, scope)
  if (formula.left.kind === 'pair') {
    const explanation = `stops at ${printSum(formula.left, scope)}. The whole sum is ${text}.`
    return [{ kind: 'unfinished', result, explanation }]
  }
  if (formula.left.kind !== 'part' || formula.op !== '−') return []
  const explanation = `is what the two neighbours add up to. The term itself is ${text}.`
  return [{ kind: 'unfinished', result, explanation }]
}

function findWrongOperator(step: Step): Mistake[] {
  if (step.formula.kind !== 'pair') return []
  const { left, op, right } = step.formula
  switch (op) {
    case '×':
      return [createMistake(step, 'operator', pair(left, '+', right), 'This step multiplies:')]
    case '÷':
      return [createMistake(step, 'operator', pair(left, '−', right), 'This step divides:')]
    case '^':
      return [createMistake(step, 'operator', pair(left, '×', right), 'This term is a power:')]
    case '+':
    case '−': {
      const hasBothSigns = step.working.sides.some(
        (side) => new Set(side.values.map(({ value }) => value.s)).size > 1,
      )
      if (left.kind !== 'pair' && !hasBothSigns) return []
      const flipped = pair(left, opposite(op), right)
      return [createMistake(step, 'sign', flipped, 'The sign goes the other way:')]
    }
    default:
      return []
  }
}

/** Adding the wrong earlier terms in a Fibonacci-like series. */
function findWrongAddends(step: Step): Mistake[] {
  if (!hasShape(step, lastTwoAdded)) return []
  const wrongFormulas = [pair(LAST, '+', LAST)]
  if (step.index > 2) wrongFormulas.push(pair(THIRD_LAST, '+', LAST), ...lastThreeAdded.formulas)
  return wrongFormulas.map((formula) =>
    createMistake(step, 'wrong-terms', formula, 'Add the two terms just before it:'),
  )
}

/** Odd composite numbers close to the expected prime. */
function findNonPrimes(step: Step): Mistake[] {
  if (!hasShape(step, primesUp)) return []
  const prime = toNumber(step.working.values[step.index].value)
  return [-4, -2, 2, 4].flatMap((offset): Mistake[] => {
    const value = prime + offset
    const factor = [3, 5, 7].find((divisor) => value > divisor && value % divisor === 0)
    if (!factor) return []
    const explanation = `is not a prime: it is ${factor} × ${value / factor}.`
    return [{ kind: 'not-prime', result: workOut(fixed(value), step.scope), explanation }]
  })
}

/** The right calculation with the rule's own number off by one or two. */
function findWrongOperand(step: Step): Mistake[] {
  if (step.formula.kind !== 'pair' || step.formula.right.kind === 'earlier') return []
  const { left, op, right } = step.formula
  const isSquare = op === '^' && right.kind === 'number' && right.value === 2
  if (!isSquare && !'+−×÷'.includes(op)) return []
  const operand = toNumber(workOut(isSquare ? left : right, step.scope).value)
  const offsets = hasShape(step, gaps) ? [1, -1, 2, -2] : [1, -1]
  return offsets
    .filter((offset) => operand * (operand + offset) > 0)
    .map((offset) => pair(left, isSquare ? '×' : op, operand + offset))
    .map((formula) => createMistake(step, 'miscount', formula, 'This step is'))
}

function findMissedCarry({ working, index, formula, scope, text }: Step): Mistake[] {
  if (formula.kind !== 'pair' || !'+−'.includes(formula.op)) return []
  const before = toNumber(workOut(formula.left, scope).value)
  const after = toNumber(working.values[index].value)
  const rises = after > before
  const crossesTen = rises ? after % 10 < before % 10 : after % 10 > before % 10
  if (!crossesTen || Math.min(before, after) <= 10) return []
  const result = exact(working.values[index].value.add(rises ? -10 : 10), working.notation)
  const explanation = `is ten out. Mind the ${rises ? 'carry' : 'borrow'} in ${text}.`
  return [{ kind: 'miscount', result, explanation }]
}

function runFinders(
  finders: ((step: Step) => Mistake[])[],
  working: Working,
  index: number,
): Mistake[] {
  const formula = formulaAt(working, index)
  const scope = scopeAt(working, index)
  const step = { working, index, formula, scope, text: printSum(formula, scope) }
  return finders.flatMap((findMistakes) => findMistakes(step))
}

export function findMethodMistakes(working: Working, index: number): Mistake[] {
  if (hasSigns(working.rule)) {
    const result = exact(working.values[index].value.neg(), working.notation)
    const explanation = 'has the right size but the wrong sign. The signs take turns.'
    return [{ kind: 'sign', result, explanation }]
  }
  return runFinders(
    [findRepeatedTurn, findOmittedOperation, findWrongOperator, findWrongAddends, findNonPrimes],
    working,
    index,
  )
}

export function findArithmeticMistakes(working: Working, index: number): Mistake[] {
  if (hasSigns(working.rule)) return []
  return runFinders([findWrongOperand, findMissedCarry], working, index)
}
