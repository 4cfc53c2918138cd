import { plusFirst } from '../catalogue/hops'
import { type Formula, type Leaf, leavesOf } from '../rules/formula'
import { hopLabel } from './hopLabel'
import { knownNumbers } from './naming'
import { degreeOf, polynomialIn } from './polynomial'
import { bracketed, GRIP, joinPieces, numberPiece, type Piece } from './print'
import { capitalised, fixedText } from './words'
import { hasSigns, isCycle, isGrouped, ORDINALS, type Working } from './working'

const TERMS = ['aₙ', 'aₙ₋₁', 'aₙ₋₂', 'aₙ₋₃']
const SIDES = ['k', 'm', 'p', 'r']
const MEMBERS = ['a', 'b', 'c', 'd']

const symbol = (text: string): Piece => ({ text, grip: GRIP.whole })

function inSymbols(formula: Formula, name: (leaf: Leaf) => Piece): Piece {
  if (formula.kind === 'move') {
    return symbol(
      formula.move.symbol.replace('#', bracketed(inSymbols(formula.of, name), GRIP.whole, true)),
    )
  }
  if (formula.kind !== 'pair') return name(formula)
  const left = inSymbols(formula.left, name)
  const right = inSymbols(formula.right, name)
  // By custom the nearest term comes first in a sum, and a number first in a product.
  const isNearer =
    formula.right.kind === 'earlier' && !leavesOf(formula.left, 'earlier').includes(1)
  if (formula.op === '+' && isNearer) return joinPieces(right, '+', left)
  if (formula.op !== '×') return joinPieces(left, formula.op, right)
  const leads =
    formula.right.kind === 'number' ||
    (formula.left.kind === 'earlier' && formula.right.kind === 'part')
  return leads ? joinPieces(right, '×', left, '·') : joinPieces(left, '×', right, '·')
}

function firstValues({ values }: Working): string {
  return `${values
    .slice(0, 4)
    .map((value) => value.text)
    .join(', ')}, …`
}

function firstHops(working: Working, count: number): string | null {
  const labels = working.values.slice(1, count + 1).map((_, i) => hopLabel(working, i + 1))
  return labels.includes(null) ? null : `${labels.join(', ')}, …`
}

function describeStrand(strand: Working): string {
  if (strand.rule.kind === 'constant') return `always ${strand.values[0].text}`
  const hop =
    strand.order === 1 &&
    strand.sides.length === 0 &&
    strand.rule.kind === 'chain' &&
    strand.rule.parts.length > 0 &&
    hopLabel(strand, 1)
  if (hop) return `${hop} each time`
  const known = knownNumbers(strand.rule, strand.notation)?.toLowerCase()
  return known || (strand.order === 1 && firstHops(strand, 3)) || firstValues(strand)
}

/** `aₙ = 2·aₙ₋₁ + k, where k = 1, 2, 3, …`. In a formula of position alone, k is put as n. */
function equation(working: Working, formula: Formula, terms: string[]): string {
  const { sides, order, formulas, notation } = working
  const where: string[] = []
  const { text } = inSymbols(formula, ({ kind, value }) => {
    if (kind === 'earlier') return symbol(terms[value])
    if (kind === 'number') return numberPiece(fixedText(value, notation))
    const side = sides[value]
    const counts = degreeOf(side.rule) === 1 && side.values.every((each) => each.value.d === 1n)
    if (counts && order === 0 && formulas.length === 1) return polynomialIn(side)
    where.push(`${SIDES[where.length]} = ${firstValues(side)}`)
    return symbol(SIDES[where.length - 1])
  })
  return `${terms[0]} = ${text}${where.length > 0 ? `, where ${where.join(' and ')}` : ''}`
}

/** The rule in one line. n = 1 is the first term typed. */
export function writeRule(working: Working): string {
  const { rule, formulas, sides, values } = working
  if (rule.kind === 'strands') {
    if (isCycle(working)) return `Repeat ${sides.map((side) => side.values[0].text).join(', ')}`
    const places = sides.length === 2 ? ['odd places', 'even places'] : ORDINALS
    return capitalised(sides.map((side, i) => `${places[i]}: ${describeStrand(side)}`).join('; '))
  }
  if (rule.kind !== 'chain') return `aₙ = ${values[0].text}`
  if (hasSigns(rule)) {
    const sizes = firstValues(working).replace(/−/g, '')
    return `aₙ = (−1)${rule.shape === plusFirst ? 'ⁿ⁺¹' : 'ⁿ'}·k, where k = ${sizes}`
  }

  const last = formulas[formulas.length - 1]
  if (isGrouped(working)) {
    const members = MEMBERS.slice(0, formulas.length)
    return `In each group ${members.join(', ')}: ${equation(working, last, members.reverse())}`
  }
  if (formulas.length > 1) return `In turn: ${firstHops(working, formulas.length + 2)}`

  const degree = degreeOf(rule)
  if (degree > 1 && degree < values.length) return `aₙ = ${polynomialIn(working).text}`
  const [step] = rule.parts
  const difference =
    degree === 1 && step.kind === 'constant'
      ? ` (d = ${fixedText(step.value, working.notation)})`
      : ''
  return equation(working, last, TERMS) + difference
}
