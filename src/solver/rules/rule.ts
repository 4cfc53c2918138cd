import { agrees, isBlank } from '../numbers/compare'
import { getConstantCost, getListingCost } from './cost'
import { evaluate, leavesOf, type EvaluationContext, solveFor } from './formula'
import type { Shape } from './shape'

/** Added for each side series that is not a constant. */
const NESTING_COST = 1

/** Replaces the cost of a method that an earlier parallel series has already paid for. */
const SHARED_METHOD_COST = 1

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
  return { kind: 'constant', cost: getConstantCost(value), spare, value }
}

export function free(values: number[]): Rule {
  return { kind: 'free', cost: getListingCost(values), spare: 0, values }
}

export function getPartsCost(parts: Rule[]): number {
  let cost = getJointCost(parts)
  for (let i = 0; i < parts.length; i++) if (parts[i].kind !== 'constant') cost += NESTING_COST
  return cost
}

export function chain(shape: Shape, seeds: number[], parts: Rule[], spare = 0): Chain {
  const cost = shape.cost + getListingCost(seeds) + getPartsCost(parts)
  return { kind: 'chain', cost, spare, shape, seeds, parts }
}

function hasSameMethod(a: Rule, b: Rule): boolean {
  if (a.kind !== 'chain' || b.kind !== 'chain' || a.shape !== b.shape) return false
  return a.parts.every((side, i) => agrees(generateTerms(side, 4), generateTerms(b.parts[i], 4)))
}

/** Series that stand side by side pay only once for a method that they share, like "add 7". */
export function getJointCost(rules: Rule[]): number {
  let cost = 0
  for (let i = 0; i < rules.length; i++) {
    const rule = rules[i]
    const shares = i > 0 && (hasSameMethod(rule, rules[0]) || hasSameMethod(rule, rules[i - 1]))
    cost +=
      shares && rule.kind === 'chain' ? SHARED_METHOD_COST + getListingCost(rule.seeds) : rule.cost
  }
  return cost
}

/** One strand that nothing checked leaves the whole unconfirmed. */
export function interleaveRules(strands: Rule[], ownCost: number): Rule {
  const cost = ownCost + getJointCost(strands)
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
export function generateTerms(rule: Rule, length: number): number[] {
  if (rule.kind === 'free') return Array.from({ length }, (_, i) => rule.values[i] ?? NaN)
  if (rule.kind === 'strands') {
    const each = Math.ceil(length / rule.strands.length)
    return interleave(
      rule.strands.map((strand) => generateTerms(strand, each)),
      length,
    )
  }
  const terms = rule.kind === 'chain' ? rule.seeds.slice(0, length) : []
  if (rule.kind === 'constant') {
    while (terms.length < length) terms.push(rule.value)
    return terms
  }
  const { formulas } = rule.shape
  const parts = rule.parts.map((side) => generateTerms(side, length - terms.length))
  const context: EvaluationContext = { terms, termIndex: terms.length, parts, partIndex: 0 }
  for (; context.termIndex < length; context.termIndex++, context.partIndex++) {
    terms.push(evaluate(formulas[context.partIndex % formulas.length], context))
  }
  return terms
}

export function getTermAt(rule: Rule, index: number): number {
  return generateTerms(rule, index + 1)[index]
}

/** The chain that makes `terms`, if one does. A blank among its seeds is worked out backwards. */
export function fitChain(
  terms: number[],
  shape: Shape,
  sides: Rule[],
  spare: number,
): Chain | null {
  const { order, formulas } = shape
  const filled = terms.slice()
  for (let seedIndex = order - 1; seedIndex >= 0; seedIndex--) {
    for (
      let termIndex = Math.min(seedIndex + order, terms.length - 1);
      isBlank(filled[seedIndex]);
      termIndex--
    ) {
      if (termIndex < order) return null
      const formula = formulas[(termIndex - order) % formulas.length]
      if (!leavesOf(formula, 'earlier').includes(termIndex - seedIndex)) continue
      const parts = sides.map((side) => generateTerms(side, termIndex - order + 1))
      filled[seedIndex] = solveFor(formula, filled[termIndex], {
        terms: filled,
        termIndex,
        parts,
        partIndex: termIndex - order,
      })
    }
  }
  const rule = chain(shape, filled.slice(0, order), sides, spare)
  return agrees(terms, generateTerms(rule, terms.length)) ? rule : null
}
