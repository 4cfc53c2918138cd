import { agrees, isBlank } from '../numbers/compare'
import { constantCost, listingCost } from './cost'
import { evaluate, leavesOf, type Place, solveFor } from './formula'
import { T } from '../tune'
import type { Shape } from './shape'

type Fitted = {
  /** What ranks all rules: see cost.ts. */
  cost: number
  /** How many terms checked the rule, beyond those needed to find it. */
  spare: number
}

type Constant = Fitted & { kind: 'constant'; value: number }

/** Terms that follow no rule, like those that open each group in 3, 5, 15, 7, 2, 14. */
type Free = Fitted & { kind: 'free'; values: number[] }

/** Several series that take turns. A cycle is strands of constants. */
type Strands = Fitted & { kind: 'strands'; strands: Rule[] }

/** Starting terms, then a shape's formulas, fed by side series that follow rules of their own. */
export type Chain = Fitted & { kind: 'chain'; shape: Shape; seeds: number[]; parts: Rule[] }

/** The one description of a fitted rule. */
export type Rule = Constant | Free | Strands | Chain

export function constant(value: number, spare = 0): Rule {
  return { kind: 'constant', cost: constantCost(value), spare, value }
}

export function free(values: number[]): Rule {
  return { kind: 'free', cost: listingCost(values), spare: 0, values }
}

export function chain(shape: Shape, seeds: number[], parts: Rule[], spare = 0): Chain {
  let cost = shape.cost + listingCost(seeds) + jointCost(parts)
  for (let i = 0; i < parts.length; i++) if (parts[i].kind !== 'constant') cost += T.nest
  return { kind: 'chain', cost, spare, shape, seeds, parts }
}

function sameMethod(a: Rule, b: Rule): boolean {
  if (a.kind !== 'chain' || b.kind !== 'chain' || a.shape !== b.shape) return false
  return a.parts.every((side, i) => agrees(unroll(side, 4), unroll(b.parts[i], 4)))
}

/** Series that stand side by side pay only once for a method that they share, like "add 7". */
function jointCost(rules: Rule[]): number {
  let cost = 0
  for (let i = 0; i < rules.length; i++) {
    const rule = rules[i]
    const shares = i > 0 && (sameMethod(rule, rules[0]) || sameMethod(rule, rules[i - 1]))
    cost += shares && rule.kind === 'chain' ? T.shared + listingCost(rule.seeds) : rule.cost
  }
  return cost
}

/** One strand that nothing checked leaves the whole unconfirmed. */
export function weave(strands: Rule[], ownCost: number): Rule {
  const cost = ownCost + jointCost(strands)
  const checked = strands.every((strand) => strand.spare > 0)
  const spare = checked ? strands.reduce((sum, strand) => sum + strand.spare, 0) : 0
  return { kind: 'strands', cost, spare, strands }
}

export function strandOf<T>(items: T[], strand: number, count: number): T[] {
  const picked: T[] = []
  for (let i = strand; i < items.length; i += count) picked.push(items[i])
  return picked
}

export function interleave<T>(strands: T[][], length: number): T[] {
  const items: T[] = []
  for (let i = 0; i < length; i++) {
    items.push(strands[i % strands.length][Math.floor(i / strands.length)])
  }
  return items
}

/** The rule's first terms, in plain numbers. Where it cannot go on, they are not finite. */
export function unroll(rule: Rule, length: number): number[] {
  if (rule.kind === 'free') return Array.from({ length }, (_, i) => rule.values[i] ?? NaN)
  if (rule.kind === 'strands') {
    const each = Math.ceil(length / rule.strands.length)
    return interleave(
      rule.strands.map((strand) => unroll(strand, each)),
      length,
    )
  }
  const terms = rule.kind === 'chain' ? rule.seeds.slice(0, length) : []
  if (rule.kind === 'constant') {
    while (terms.length < length) terms.push(rule.value)
    return terms
  }
  const { formulas } = rule.shape
  const parts = rule.parts.map((side) => unroll(side, length - terms.length))
  const place: Place = { terms, at: terms.length, parts, partsAt: 0 }
  for (; place.at < length; place.at++, place.partsAt++) {
    terms.push(evaluate(formulas[place.partsAt % formulas.length], place))
  }
  return terms
}

export function termAt(rule: Rule, place: number): number {
  return unroll(rule, place + 1)[place]
}

/** The chain that makes `terms`, if one does. A blank among its seeds is worked out backwards. */
export function chainThrough(
  terms: number[],
  shape: Shape,
  sides: Rule[],
  spare: number,
): Chain | null {
  const { order, formulas } = shape
  const filled = terms.slice()
  for (let seed = order - 1; seed >= 0; seed--) {
    for (let at = Math.min(seed + order, terms.length - 1); isBlank(filled[seed]); at--) {
      if (at < order) return null
      const formula = formulas[(at - order) % formulas.length]
      if (!leavesOf(formula, 'earlier').includes(at - seed)) continue
      const parts = sides.map((side) => unroll(side, at - order + 1))
      filled[seed] = solveFor(formula, filled[at], {
        terms: filled,
        at,
        parts,
        partsAt: at - order,
      })
    }
  }
  const rule = chain(shape, filled.slice(0, order), sides, spare)
  return agrees(terms, unroll(rule, terms.length)) ? rule : null
}
