import { exact, workOut } from '../explain/exact'
import { scopeAt, type Working } from '../explain/working'
import { pair } from '../rules/formula'
import { LAST, SECOND_LAST } from '../rules/shape'
import type { Mistake } from './mistake'

// Mistakes that need no knowledge of the rule: assuming a simpler one, or answering the wrong index.

const LAST_GAP = pair(LAST, '−', SECOND_LAST)
const LAST_RATIO = pair(LAST, '÷', SECOND_LAST)

function findRepeatedGap(working: Working, index: number, isStrand: boolean): Mistake[] {
  if (index < 2) return []
  const scope = scopeAt(working, index)
  const gap = workOut(LAST_GAP, scope)
  const verb = gap.value.lt(0) ? 'subtracts' : 'adds'
  const gapName = isStrand ? 'the last gap of its own series' : 'the last gap'
  const explanation = `${verb} ${gapName}, ${gap.text.replace('−', '')}, again. Here the gap changes.`
  return [{ kind: 'last-gap', result: workOut(pair(LAST, '+', LAST_GAP), scope), explanation }]
}

function findRepeatedRatio(working: Working, index: number): Mistake[] {
  if (index < 2 || working.values[index - 2].value.equals(0)) return []
  const scope = scopeAt(working, index)
  const ratio = workOut(LAST_RATIO, scope)
  if (ratio.value.d !== 1n) return []
  const explanation = `multiplies by ${ratio.text} again. That fits the last hop, but not all of them.`
  return [{ kind: 'last-ratio', result: workOut(pair(LAST, '×', LAST_RATIO), scope), explanation }]
}

function findFollowingTerm(working: Working, index: number, isStrand: boolean): Mistake[] {
  if (working.standings[index + 1] !== 'ahead') return []
  const result = working.values[index + 1]
  if (working.rule.kind === 'strands') {
    const explanation = 'continues another of the series that take turns. Its turn comes next.'
    return [{ kind: 'other-strand', result, explanation }]
  }
  const explanation = isStrand
    ? 'continues the right series, but by one step too many.'
    : 'goes one step too far. It is the term after the answer.'
  return [{ kind: 'too-far', result, explanation }]
}

function findMidpoint({ values, standings, notation }: Working, index: number): Mistake[] {
  if (index === 0 || standings[index + 1] !== 'seen') return []
  const before = values[index - 1]
  const after = values[index + 1]
  const result = exact(before.value.add(after.value).div(2), notation)
  const explanation = `is halfway between ${before.text} and ${after.text}. Here the gaps are not equal.`
  return [{ kind: 'halfway', result, explanation }]
}

export function findPatternMistakes(working: Working, index: number, isStrand: boolean): Mistake[] {
  return [
    ...findRepeatedGap(working, index, isStrand),
    ...findRepeatedRatio(working, index),
    ...findFollowingTerm(working, index, isStrand),
    ...findMidpoint(working, index),
  ]
}
