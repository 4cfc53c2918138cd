import { plusFirst } from '../catalogue/hops'
import { toFraction } from '../numbers/fractions'
import type { Notation } from '../numbers/show'
import { fixed, type Formula, leavesOf, type Operator, operatorOn, part } from '../rules/formula'
import { type Chain, interleave, type Rule, strandOf, generateTerms } from '../rules/rule'
import { type Exact, exact, type Scope, workOut } from './exact'
import { simplify } from './simplify'

/** A value can be read from the typed terms, is hidden by the blank, or is predicted. */
export type Standing = 'seen' | 'hidden' | 'ahead'

export type Brief = {
  /** What one value is called: "term", "gap", "multiplier". */
  noun: string
  standings: Standing[]
  /** The values that the learner typed, which are shown as typed. */
  typed: (Exact | null)[]
  notation: Notation
}

/** A rule worked through for one series. Name, rule, steps and drawing are all read from it. */
export type Working = Brief & {
  rule: Rule
  values: Exact[]
  /** How many values come before the formulas begin. */
  order: number
  /** One for each turn, with fixed numbers written in. Their parts are indexes into `sides`. */
  formulas: Formula[]
  /** The side series that change, or the strands. */
  sides: Working[]
  /** For each side series, how many terms pass for each of its values. */
  strides: number[]
}

const NOUNS: Partial<Record<Operator, string>> = {
  '+': 'adjustment',
  '−': 'subtracted number',
  '×': 'multiplier',
  '÷': 'divisor',
  '^': 'exponent',
}

export const ORDINALS = ['first', 'second', 'third', 'fourth']

export function hasSigns(rule: Rule): boolean {
  return rule.kind === 'chain' && rule.shape.idea === plusFirst.idea
}

export function isCycle({ rule, sides }: Working): boolean {
  return rule.kind === 'strands' && sides.every((side) => side.rule.kind === 'constant')
}

export function isGrouped({ rule, formulas, order }: Working): boolean {
  return formulas.length > 1 && order === 0 && !hasSigns(rule)
}

export function formulaAt({ formulas, order }: Working, at: number): Formula {
  return formulas[(at - order) % formulas.length]
}

/** The place in a side series that feeds the value at `at`. */
export function sidePlace({ order, strides }: Working, side: number, at: number): number {
  return Math.floor((at - order) / strides[side])
}

export function scopeAt(working: Working, at: number): Scope {
  return {
    notation: working.notation,
    lookUp({ kind, value }) {
      if (kind === 'earlier') return working.values[at - value]
      return working.sides[value].values[sidePlace(working, value, at)]
    },
  }
}

/** A sum is hidden when its result is, or any term that it uses. */
export function sumStanding(standings: Standing[], formula: Formula, at: number): Standing {
  if (standings[at] !== 'seen' || !standings.includes('hidden')) return standings[at]
  const usesBlank = leavesOf(formula, 'earlier').some((back) => standings[at - back] === 'hidden')
  return usesBlank ? 'hidden' : 'seen'
}

/** The gaps between gaps need a name of their own. */
function below(outer: string, noun: string): string {
  if (outer === noun) return `second-level ${noun}`
  return outer === `second-level ${noun}` ? `third-level ${noun}` : noun
}

/** Gives each turn its formula. Strands in step with the turns become one side series a turn. */
function settleFormulas(working: Working, { shape, parts }: Chain): void {
  const { formulas, order, idea } = shape
  const turns = formulas.length
  const fed = working.standings
    .slice(order)
    .map((_, i) => sumStanding(working.standings, formulas[i % turns], i + order))

  working.formulas = formulas.map((formula, turn) =>
    simplify(formula, (index) => {
      const whole = parts[index]
      const inStep =
        whole.kind === 'strands' && whole.strands.length === turns && !hasSigns(working.rule)
      const rule = inStep ? whole.strands[turn] : whole
      if (rule.kind === 'constant') return fixed(rule.value)
      if (turn > 0 && !inStep) return part(working.sides.findIndex((side) => side.rule === rule))

      const op = operatorOn(formula, index)
      const byRole = formula.kind === 'part' ? `${ORDINALS[turn]} number` : 'total'
      const noun = below(
        working.noun,
        (!inStep && idea.nouns?.[index]) || (op && NOUNS[op]) || byRole,
      )
      const standings = inStep ? strandOf(fed, turn, turns) : fed
      working.sides.push(
        workThrough(rule, { noun, standings, typed: [], notation: working.notation }),
      )
      working.strides.push(inStep ? turns : 1)
      return part(working.sides.length - 1)
    }),
  )
}

export function workThrough(rule: Rule, { noun, standings, typed, notation }: Brief): Working {
  const { length } = standings
  const order = rule.kind === 'chain' ? Math.min(rule.shape.order, length) : length
  const working: Working = {
    noun,
    standings,
    typed,
    notation,
    rule,
    values: [],
    order,
    formulas: [],
    sides: [],
    strides: [],
  }

  if (rule.kind === 'strands') {
    working.sides = rule.strands.map((strand, i, all) =>
      workThrough(strand, {
        noun: 'number',
        standings: strandOf(standings, i, all.length),
        typed: strandOf(typed, i, all.length),
        notation,
      }),
    )
    working.values = interleave(
      working.sides.map((side) => side.values),
      length,
    )
    return working
  }

  working.values = generateTerms(rule, order).map(
    (seed, i) => typed[i] ?? exact(toFraction(seed), notation),
  )
  if (rule.kind === 'chain') settleFormulas(working, rule)
  for (let at = order; at < length; at++) {
    working.values.push(typed[at] ?? workOut(formulaAt(working, at), scopeAt(working, at)))
  }
  return working
}
