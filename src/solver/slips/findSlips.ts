import { type Exact, workOut } from '../explain/exact'
import { formulaAt, isCycle, scopeAt, sidePlace, type Working } from '../explain/working'
import { toNumber } from '../numbers/fractions'
import type { Slip } from '../types'
import { findArithmeticMistakes, findMethodMistakes } from './formulaMistakes'
import { acceptsAnyInput, type Mistake } from './mistake'
import { findPatternMistakes } from './patternMistakes'

/** The right formula applied to a wrong value of side series `sideIndex`. */
function findSideMistakes(working: Working, index: number, sideIndex: number): Mistake[] {
  const side = working.sides[sideIndex]
  const valueIndex = sidePlace(working, sideIndex, index)
  const formula = formulaAt(working, index)
  if (valueIndex === 0 || valueIndex >= side.values.length || !acceptsAnyInput(formula)) return []

  const scope = scopeAt(working, index)
  const evaluateWith = (sideValue: Exact): Exact =>
    workOut(formula, {
      ...scope,
      lookUp: (leaf) =>
        leaf.kind === 'part' && leaf.value === sideIndex ? sideValue : scope.lookUp(leaf),
    })
  const correction = `The ${side.noun} here is ${side.values[valueIndex].text}.`
  const previous = side.values[valueIndex - 1]
  const staleMistake: Mistake = {
    kind: 'stale',
    result: evaluateWith(previous),
    explanation: `uses the last ${side.noun}, ${previous.text}, again. ${correction}`,
  }
  const nestedMistakes = findMistakes(side, valueIndex, false)
    .filter(({ kind }) => kind !== 'miscount')
    .map(({ result }): Mistake => ({
      kind: 'side',
      result: evaluateWith(result),
      explanation: `takes the ${side.noun} to be ${result.text}. ${correction}`,
    }))
  return [staleMistake, ...nestedMistakes]
}

/** Mistakes at `index`, the most likely cause of any value first. */
function findMistakes(working: Working, index: number, isStrand: boolean): Mistake[] {
  const { rule, sides, formulas, order } = working
  const patternMistakes = findPatternMistakes(working, index, isStrand)
  if (isCycle(working)) {
    const explanation = 'is in the cycle, but it is not its turn.'
    return sides
      .map(({ values }): Mistake => ({ kind: 'wrong-turn', result: values[0], explanation }))
      .concat(patternMistakes)
  }
  if (rule.kind === 'strands') {
    const strand = sides[index % sides.length]
    return patternMistakes.concat(findMistakes(strand, Math.floor(index / sides.length), true))
  }
  if (index < order) return patternMistakes

  const methodMistakes = findMethodMistakes(working, index)
  const takesTurns = formulas.length > 1
  return [
    ...(takesTurns
      ? methodMistakes.concat(patternMistakes)
      : patternMistakes.concat(methodMistakes)),
    ...sides.flatMap((_, sideIndex) => findSideMistakes(working, index, sideIndex)),
    ...findArithmeticMistakes(working, index),
  ]
}

/** The distinct wrong answers that a learner could reach for the term at `index`. */
export function findSlips(working: Working, index: number): Slip[] {
  const usedValues = [working.values[index].value]
  const slips: Slip[] = []
  for (const { kind, result, explanation } of findMistakes(working, index, false)) {
    if (usedValues.some((value) => value.equals(result.value))) continue
    usedValues.push(result.value)
    slips.push({ kind, value: toNumber(result.value), message: `${result.text} ${explanation}` })
  }
  return slips
}
