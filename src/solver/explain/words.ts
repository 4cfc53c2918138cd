import { gaps } from '../catalogue/hops'
import { toFraction } from '../numbers/fractions'
import { type Notation, formatFraction } from '../numbers/show'
import { type Formula, leavesOf, type Operator } from '../rules/formula'
import { hasSigns, isGrouped, type Working } from './working'

const EARLIER = ['', 'the one before', 'the one two back', 'the one three back']
export const COUNTS = ['', 'one', 'two', 'three', 'four']

const VERBS: Record<Operator, string> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '/': 'over',
  '^': 'to the power of',
  '|': 'followed by',
}

/** `1, 2 and 3` */
export function listed(items: string[]): string {
  const last = items.length - 1
  return last < 1 ? items.join('') : `${items.slice(0, last).join(', ')} and ${items[last]}`
}

export function capitalised(text: string): string {
  return text[0].toUpperCase() + text.slice(1)
}

export function fixedText(value: number, notation: Notation): string {
  return formatFraction(toFraction(value), notation).text
}

/** "the sum of the two before it", for a formula that joins the last few terms in one way. */
function runOfTerms(formula: Formula): string | null {
  if (formula.kind !== 'pair' || (formula.op !== '+' && formula.op !== '×')) return null
  let count = 1
  let rest: Formula = formula
  for (; rest.kind === 'pair' && rest.op === formula.op; rest = rest.left, count++) {
    if (rest.right.kind !== 'earlier' || rest.right.value !== count) return null
  }
  if (rest.kind !== 'earlier' || rest.value !== count) return null
  return `the ${formula.op === '+' ? 'sum' : 'product'} of the ${COUNTS[count]} before it`
}

/** In "a plus b divided by 4" it is unclear what is divided, so the quotient becomes "1/4 of b". */
function describeRightOperand(operand: Formula, notation: Notation): string {
  if (operand.kind !== 'pair' || operand.op !== '÷' || operand.right.kind !== 'number') {
    return describeFormula(operand, notation)
  }
  const share = operand.right.value === 2 ? 'half' : `1/${operand.right.value}`
  return `${share} of ${describeFormula(operand.left, notation)}`
}

function describeFormula(formula: Formula, notation: Notation): string {
  if (formula.kind === 'move')
    return formula.move.words.replace('#', describeFormula(formula.of, notation))
  if (formula.kind !== 'pair') {
    if (formula.kind === 'earlier') return EARLIER[formula.value]
    return formula.kind === 'part' ? 'a changing number' : fixedText(formula.value, notation)
  }
  const run = runOfTerms(formula)
  if (run) return run

  const { op } = formula
  const left = describeFormula(formula.left, notation)
  const right = describeRightOperand(formula.right, notation)
  const isLong = formula.left.kind === 'pair' && !runOfTerms(formula.left)
  if (op === '^' && (right === '2' || right === '3')) {
    const power = right === '2' ? 'square' : 'cube'
    if (formula.left.kind === 'part') return `a ${power}`
    return isLong ? `${left}, all ${power}d` : `the ${power} of ${left}`
  }
  if (op === '^' && formula.right.kind === 'part') {
    return formula.left.kind === 'part' ? 'a power' : `a power of ${left}`
  }
  if (op === '×' && formula.right.kind === 'number' && !isLong) return `${right} times ${left}`
  const again = leavesOf(formula.left, 'part').length > 0 && left.includes('changing')
  const second = again ? right.replace('a changing', 'another changing') : right
  if (formula.left.kind !== 'pair') return `${left} ${VERBS[op]} ${second}`
  const all = isLong && op !== '+' && op !== '−' && formula.left.op !== '^' ? 'all ' : ''
  return `${left}, ${all}${VERBS[op]} ${second}`
}

const ORDERS: Partial<Record<Operator, string>> = {
  '+': 'add',
  '−': 'subtract',
  '×': 'multiply by',
  '÷': 'divide by',
  '^': 'raise to the power',
}

/** One turn's operation as an order: "add 3", or just "add" when the number changes. */
function asOrder(formula: Formula, notation: Notation): string {
  if (formula.kind !== 'pair') return 'repeat the number'
  const number =
    formula.right.kind === 'number' ? describeFormula(formula.right, notation) : 'a number'
  return `${ORDERS[formula.op]} ${number}`
}

/** How each value is made, as a sentence without its full stop. */
export function method(working: Working): string {
  const { rule, formulas, noun, notation } = working
  if (hasSigns(rule)) return `Plus and minus signs take turns among the ${noun}s`
  const last = formulas[formulas.length - 1]
  if (isGrouped(working)) {
    const size = COUNTS[formulas.length]
    return `Cut the ${noun}s into groups of ${size}. The last of each group is ${describeFormula(last, notation)}`
  }
  if (formulas.length > 1 && last.kind !== 'move') {
    return `From one ${noun} to the next, take turns to ${formulas.map((formula) => asOrder(formula, notation)).join(', then ')}`
  }
  if (rule.kind === 'chain' && rule.shape === gaps && last.kind === 'pair') {
    if (describeFormula(last.right, notation) === '1')
      return `They count ${last.op === '+' ? 'up' : 'down'} in ones`
    const way = last.op === '+' ? 'more' : 'less'
    return `Each ${noun} is ${describeFormula(last.right, notation)} ${way} than the one before`
  }
  const ways = formulas.map((formula) => describeFormula(formula, notation))
  return `Each ${noun} is${ways.length > 1 ? ', in turn,' : ''} ${ways.join(' and ')}`
}
