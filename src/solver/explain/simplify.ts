import { same } from '../numbers/compare'
import { type Formula, moved, type Operator, pair } from '../rules/formula'

export function opposite(op: '+' | '−'): Operator {
  return op === '+' ? '−' : '+'
}

/** A sum as a person would write it: no `+ 0` or `× 1`, `− 3` for `+ −3`, `÷ 3` for `× 1/3`. */
function simplifyPair(left: Formula, op: Operator, right: Formula): Formula {
  const adds = op === '+' || op === '−'
  if (op === '+' && left.kind === 'number' && left.value === 0) return right
  if (adds && right.kind === 'pair' && right.right.kind === 'number' && right.right.value < 0) {
    if (right.op === '×' || right.op === '÷') {
      const size = { ...right.right, value: -right.right.value }
      return pair(left, opposite(op), simplifyPair(right.left, right.op, size))
    }
  }
  if (right.kind !== 'number') return pair(left, op, right)
  const { value } = right
  if (adds) return value === 0 ? left : pair(left, value < 0 ? opposite(op) : op, Math.abs(value))
  if (op !== '×' && op !== '÷') return pair(left, op, right)
  if (value === 1) return left
  const divisor = Math.round(1 / value)
  const divides = op === '×' && value !== 0 && Math.abs(divisor) > 1 && same(divisor, 1 / value)
  return divides ? pair(left, '÷', divisor) : pair(left, op, right)
}

/** The formula with each side series replaced as told, then tidied. */
export function simplify(formula: Formula, replace: (part: number) => Formula): Formula {
  switch (formula.kind) {
    case 'pair':
      return simplifyPair(
        simplify(formula.left, replace),
        formula.op,
        simplify(formula.right, replace),
      )
    case 'move':
      return moved(formula.move, simplify(formula.of, replace))
    case 'part':
      return replace(formula.value)
    default:
      return formula
  }
}
