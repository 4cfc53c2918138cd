import type { Formula } from '../rules/formula'
import { workOut } from './exact'
import { bracketed, GRIP, numberPiece, printSum } from './print'
import { opposite } from './simplify'
import { formulaAt, scopeAt, sidePlace, type Working } from './working'

/** A side value that is a power says more as `3²` than as `9`. */
function operandText(working: Working, operand: Formula, index: number): string {
  const { text } = workOut(operand, scopeAt(working, index))
  if (operand.kind !== 'part' || text[0] === '−') return text
  const side = working.sides[operand.value]
  const [formula] = side.formulas
  const isPower = side.order === 0 && formula?.kind === 'pair' && formula.op === '^'
  return isPower ? printSum(formula, scopeAt(side, sidePlace(working, operand.value, index))) : text
}

function listOperations(working: Working, formula: Formula, index: number): string[] | null {
  if (formula.kind === 'earlier') return formula.value === working.order ? [] : null
  if (formula.kind === 'move') return formula.move.label ? [formula.move.label] : null
  if (formula.kind !== 'pair') return null
  const before = listOperations(working, formula.left, index)
  if (!before) return null
  const { op } = formula
  const text = operandText(working, formula.right, index)
  if (op === '^') return [...before, text === '2' ? 'square' : `power ${text}`]
  if (op === '−' && /^0(?![.\d])/.test(text)) return [...before, `+${text}`]
  if (text[0] === '−' && (op === '+' || op === '−'))
    return [...before, opposite(op) + text.slice(1)]
  return [...before, op + bracketed(numberPiece(text), op === '÷' ? GRIP.whole : 0, false)]
}

/** What one hop does to reach the value at `at`, such as `×2 +1`. Null if it is not a hop. */
export function hopLabel(working: Working, index: number): string | null {
  const { rule, order } = working
  if (rule.kind === 'constant') return '+0'
  if (rule.kind !== 'chain' || order === 0) return null
  const { measure, nouns = [] } = rule.shape.idea
  if (order > 1 && !measure) return null
  const done = listOperations(working, formulaAt(working, index), index)
  if (done) return done.join(' ') || '+0'
  return measure ? `${nouns[0]} ${workOut(measure, scopeAt(working, index)).text}` : null
}
