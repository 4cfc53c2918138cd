import { superscript } from '../numbers/show'
import { type Formula, type Operator, pair } from '../rules/formula'
import { factorial } from '../rules/moves'
import { type Exact, type Scope, workOut } from './exact'
import { opposite } from './simplify'

/** Text, with how tightly it holds together: a looser piece needs brackets inside a tighter one. */
export type Piece = { text: string; grip: number }

export const GRIP = { sum: 1, product: 2, power: 3, whole: 4 }

const GRIPS: Record<Operator, number> = { '|': 0, '+': 1, '−': 1, '×': 2, '÷': 2, '/': 2, '^': 3 }

export function numberPiece(text: string): Piece {
  return { text, grip: text.includes('/') || text.includes('×') ? GRIP.product : GRIP.whole }
}

export function bracketed({ text, grip }: Piece, needed: number, leads: boolean): string {
  return grip < needed || (!leads && text[0] === '−') ? `(${text})` : text
}

export function joinPieces(left: Piece, op: Operator, right: Piece, sign = ` ${op} `): Piece {
  const grip = GRIPS[op]
  if (op === '^')
    return { text: bracketed(left, GRIP.whole, false) + superscript(right.text), grip }
  const between = op === '/' || op === '|' ? op : sign
  const rightText = bracketed(right, op === '×' || op === '+' ? grip : grip + 1, false)
  return { text: bracketed(left, grip, true) + between + rightText, grip }
}

function joinNumbers(left: Piece, op: Operator, right: Piece): Piece {
  const turnsRound = op === '+' && right.text[0] === '−' && !right.text.includes(' ')
  return turnsRound
    ? joinPieces(left, opposite(op), numberPiece(right.text.slice(1)))
    : joinPieces(left, op, right)
}

function sumPiece(formula: Formula, scope: Scope): Piece {
  if (formula.kind === 'pair') {
    return joinNumbers(sumPiece(formula.left, scope), formula.op, sumPiece(formula.right, scope))
  }
  if (formula.kind === 'move' && formula.move.spell) {
    const text = formula.move.spell(workOut(formula.of, scope).value.valueOf())
    return { text, grip: text.includes(' ') ? 0 : GRIP.whole }
  }
  return numberPiece(workOut(formula, scope).text)
}

/** A formula with the learner's numbers in it: `63 × 2 + 1`. */
export function printSum(formula: Formula, scope: Scope): string {
  return sumPiece(formula, scope).text
}

/** The line between a sum and its result, where going straight there would skip a step. */
function halfway(formula: Formula, scope: Scope): string | null {
  if (formula.kind === 'move' && formula.move === factorial) {
    const n = workOut(formula.of, scope).value.valueOf()
    return n > 2 ? `${factorial.on(n - 1)} × ${n}` : null
  }
  if (formula.kind !== 'pair') return null
  const left = workOut(formula.left, scope)
  const right = workOut(formula.right, scope)
  if (left.rounded || right.rounded) return null
  const times = right.value.valueOf()
  if (formula.op === '^' && times < 0) {
    const { text } = workOut(pair(formula.left, '^', -times), scope)
    return joinPieces(numberPiece('1'), '÷', numberPiece(text)).text
  }
  if (formula.op === '^' && times >= 2 && times <= 5) {
    return Array(times)
      .fill(bracketed(numberPiece(left.text), GRIP.whole, false))
      .join(' × ')
  }
  return joinNumbers(numberPiece(left.text), formula.op, numberPiece(right.text)).text
}

/** `63 × 2 + 1 = 127`, or in full `63 × 2 + 1 = 126 + 1 = 127`. A digit move is `123 → 12`. */
export function printEquation(
  formula: Formula,
  scope: Scope,
  result: Exact,
  inFull: boolean,
): string {
  if (formula.kind === 'move' && !formula.move.spell) {
    return `${printEquation(formula.of, scope, workOut(formula.of, scope), false)} → ${result.text}`
  }
  const sum = printSum(formula, scope)
  if (sum === result.text) return sum
  if (result.rounded) return `${sum} ≈ ${result.text}`
  const middle = inFull ? halfway(formula, scope) : null
  return middle === null || middle === sum
    ? `${sum} = ${result.text}`
    : `${sum} = ${middle} = ${result.text}`
}
