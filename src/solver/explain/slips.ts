import { gaps } from '../catalogue/hops'
import { type Formula, type Leaf, pair } from '../rules/formula'
import { LAST, SECOND_LAST } from '../rules/shape'
import type { Slip } from '../types'
import { type Exact, exact, type Scope, workOut } from './exact'
import { hopLabel } from './hopLabel'
import { printSum } from './print'
import { opposite } from './simplify'
import {
  formulaAt,
  hasSigns,
  isCycle,
  isGrouped,
  scopeAt,
  sidePlace,
  type Working,
} from './working'

/** A wrong value, and the rest of a sentence that begins with it. */
type Mistake = { kind: Slip['kind']; result: Exact; why: string }

/** A changed divisor may be zero, and a changed exponent or digit may not be a whole number. */
function isSafeToVary(formula: Formula): boolean {
  if (formula.kind !== 'pair') return formula.kind !== 'move'
  const isTouchy = !'+−×'.includes(formula.op) && formula.right.kind !== 'number'
  return (
    !isTouchy && formula.op !== '|' && isSafeToVary(formula.left) && isSafeToVary(formula.right)
  )
}

/** Carrying on from the last two values as if the series were simpler than it is. */
function shortcuts(working: Working, at: number): Mistake[] {
  if (at < 2) return []
  const scope = scopeAt(working, at)
  const gap = workOut(pair(LAST, '−', SECOND_LAST), scope)
  const size = gap.text.replace('−', '')
  const mistakes: Mistake[] = [
    {
      kind: 'last-gap',
      result: workOut(pair(LAST, '+', pair(LAST, '−', SECOND_LAST)), scope),
      why: `${size === gap.text ? 'adds' : 'subtracts'} the last gap, ${size}, again. Here the gap changes.`,
    },
  ]
  if (working.values[at - 2].value.n === 0n) return mistakes
  const ratio = workOut(pair(LAST, '÷', SECOND_LAST), scope)
  if (ratio.value.d !== 1n) return mistakes
  return mistakes.concat({
    kind: 'last-ratio',
    result: workOut(pair(LAST, '×', pair(LAST, '÷', SECOND_LAST)), scope),
    why: `multiplies by ${ratio.text} again. That fits the last hop, but not all of them.`,
  })
}

function wrongPlace(working: Working, at: number): Mistake[] {
  const { values, standings, rule, notation } = working
  if (standings[at + 1] === 'ahead') {
    return rule.kind === 'strands'
      ? [
          {
            kind: 'other-strand',
            result: values[at + 1],
            why: 'continues another of the series that take turns. Its turn comes next.',
          },
        ]
      : [
          {
            kind: 'too-far',
            result: values[at + 1],
            why: 'goes one step too far. It is the term after the answer.',
          },
        ]
  }
  if (at === 0 || standings[at + 1] !== 'seen') return []
  const result = exact(values[at - 1].value.add(values[at + 1].value).div(2), notation)
  const why = `is halfway between ${values[at - 1].text} and ${values[at + 1].text}. Here the gaps are not equal.`
  return [{ kind: 'halfway', result, why }]
}

/** Half of a two-part sum, its sign turned round, or the operation whose turn it is not. */
function wrongSum(working: Working, at: number): Mistake[] {
  const formula = formulaAt(working, at)
  const scope = scopeAt(working, at)
  const sum = printSum(formula, scope)
  const instead = (kind: Slip['kind'], other: Formula, verb: string, because: string): Mistake => ({
    kind,
    result: workOut(other, scope),
    why: `${verb} ${printSum(other, scope)}. ${because} ${sum}.`,
  })
  if (hasSigns(working.rule)) {
    const result = exact(working.values[at].value.neg(), working.notation)
    return [
      { kind: 'sign', result, why: 'has the right size but the wrong sign. The signs take turns.' },
    ]
  }
  const mistakes: Mistake[] = []
  if (working.formulas.length > 1 && !isGrouped(working) && at > working.order) {
    const last = formulaAt(working, at - 1)
    const again: Scope = {
      ...scope,
      lookUp: (leaf) => scopeAt(working, leaf.kind === 'part' ? at - 1 : at).lookUp(leaf),
    }
    const why = `repeats the last hop, ${hopLabel(working, at - 1)}. It is the turn of ${hopLabel(working, at)}.`
    if (isSafeToVary(last)) mistakes.push({ kind: 'wrong-turn', result: workOut(last, again), why })
  }
  if (formula.kind !== 'pair' || !'+−×'.includes(formula.op)) return mistakes
  if (formula.left.kind === 'pair')
    mistakes.push(instead('unfinished', formula.left, 'stops at', 'The whole sum is'))
  if (formula.left.kind === 'part' && formula.op === '−') {
    mistakes.push({
      kind: 'unfinished',
      result: workOut(formula.left, scope),
      why: `is what the two neighbours add up to. The term itself is ${sum}.`,
    })
  }
  if (formula.op === '+' || formula.op === '−') {
    const flipped = pair(formula.left, opposite(formula.op), formula.right)
    const goesBothWays = working.sides.some(
      (side) => new Set(side.values.map(({ value }) => value.s)).size > 1,
    )
    if (formula.left.kind === 'pair' || goesBothWays)
      mistakes.push(instead('sign', flipped, 'is', 'The sign goes the other way:'))
  } else {
    mistakes.push(
      instead('added', pair(formula.left, '+', formula.right), 'is', 'This step multiplies:'),
    )
  }
  return mistakes
}

/** The right method with a wrong number fed into it. */
function wrongSide(working: Working, at: number): Mistake[] {
  const formula = formulaAt(working, at)
  const scope = scopeAt(working, at)
  if (!isSafeToVary(formula)) return []
  return working.sides.flatMap((side, index) => {
    const place = sidePlace(working, index, at)
    if (place === 0 || place >= side.values.length) return []
    const using = (value: Exact): Exact => {
      const lookUp = (leaf: Leaf): Exact =>
        leaf.kind === 'part' && leaf.value === index ? value : scope.lookUp(leaf)
      return workOut(formula, { ...scope, lookUp })
    }
    const right = `The ${side.noun} here is ${side.values[place].text}.`
    const last = side.values[place - 1]
    return [
      {
        kind: 'stale' as const,
        result: using(last),
        why: `uses the last ${side.noun}, ${last.text}, again. ${right}`,
      },
      ...mistakesAt(side, place)
        .filter(({ kind }) => kind !== 'miscount')
        .map(({ result }) => ({
          kind: 'side' as const,
          result: using(result),
          why: `takes the ${side.noun} to be ${result.text}. ${right}`,
        })),
    ]
  })
}

/** The right sum with its last number misread by one or two, or a ten lost or gained. */
function miscounts(working: Working, at: number): Mistake[] {
  const formula = formulaAt(working, at)
  if (formula.kind !== 'pair' || !'+−×'.includes(formula.op) || hasSigns(working.rule)) return []
  const scope = scopeAt(working, at)
  const sum = printSum(formula, scope)
  const operand = workOut(formula.right, scope).value.valueOf()
  const isGap = working.rule.kind === 'chain' && working.rule.shape === gaps
  const misread = (isGap ? [1, -1, 2, -2] : [1, -1])
    .filter((by) => operand * (operand + by) > 0)
    .map((by): Mistake => {
      const other = pair(formula.left, formula.op, operand + by)
      return {
        kind: 'miscount',
        result: workOut(other, scope),
        why: `is ${printSum(other, scope)}. This step is ${sum}.`,
      }
    })
  const [before, after] = [workOut(formula.left, scope), working.values[at]].map(({ value }) =>
    value.valueOf(),
  )
  const carries =
    formula.op !== '×' &&
    Math.min(before, after) > 10 &&
    after % 10 < before % 10 === after > before
  if (!carries || after % 10 === before % 10) return misread
  const result = exact(working.values[at].value.add(after > before ? -10 : 10), working.notation)
  return misread.concat({
    kind: 'miscount',
    result,
    why: `is ten out. Mind the ${after > before ? 'carry' : 'borrow'} in ${sum}.`,
  })
}

function mistakesAt(working: Working, at: number): Mistake[] {
  const { rule, sides } = working
  const general = [...shortcuts(working, at), ...wrongPlace(working, at)]
  if (isCycle(working)) {
    const why = 'is in the cycle, but it is not its turn.'
    return [
      ...sides.map(({ values: [result] }): Mistake => ({ kind: 'wrong-turn', result, why })),
      ...general,
    ]
  }
  if (rule.kind === 'strands') {
    const own = mistakesAt(sides[at % sides.length], Math.floor(at / sides.length))
    const twice = 'continues the right series, but by one step too many.'
    return [
      ...general,
      ...own.map((mistake) => (mistake.kind === 'too-far' ? { ...mistake, why: twice } : mistake)),
    ]
  }
  if (at < working.order) return general
  const specific = wrongSum(working, at)
  return [
    ...(working.formulas.length > 1 ? [...specific, ...general] : [...general, ...specific]),
    ...wrongSide(working, at),
    ...miscounts(working, at),
  ]
}

/** Wrong answers that a learner could reach for the term at `at`, each with its plainest cause. */
export function findSlips(working: Working, at: number): Slip[] {
  const taken = [working.values[at].value]
  return mistakesAt(working, at).flatMap(({ kind, result, why }) => {
    if (taken.some((value) => value.equals(result.value))) return []
    taken.push(result.value)
    return { kind, value: result.value.valueOf(), message: `${result.text} ${why}` }
  })
}
