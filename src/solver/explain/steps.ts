import { gaps, ratios } from '../catalogue/hops'
import type { Idea, Shape } from '../rules/shape'
import { workOut } from './exact'
import { printEquation } from './print'
import { capitalised, COUNTS, listed, method } from './words'
import {
  formulaAt,
  hasSigns,
  isCycle,
  ORDINALS,
  scopeAt,
  type Standing,
  sumStanding,
  type Working,
} from './working'

/** A longer list of confirming equations is abbreviated. The drawing still shows them all. */
const MAX_LISTED_CHECKS = 8

function getValueTexts({ values, standings }: Working, standing: Standing): string[] {
  return values.filter((_, index) => standings[index] === standing).map((value) => value.text)
}

/** The values that the typed terms give, in order, with `?` for each that the blank hides. */
function getObservedTexts({ values, standings }: Working): string[] {
  return values
    .map((value, index) => (standings[index] === 'hidden' ? '?' : value.text))
    .filter((_, index) => standings[index] !== 'ahead')
}

function getEquationIndexes(working: Working, standing: Standing): number[] {
  const indexes: number[] = []
  for (let index = working.order; index < working.values.length; index++) {
    const formula = formulaAt(working, index)
    if (sumStanding(working.standings, formula, index) === standing) indexes.push(index)
  }
  return indexes
}

function writeEquations(working: Working, standing: Standing): string[] {
  return getEquationIndexes(working, standing).map((index) =>
    printEquation(
      formulaAt(working, index),
      scopeAt(working, index),
      working.values[index],
      standing !== 'seen',
    ),
  )
}

/** A term that only opens a group is copied, so its text has no equals sign or arrow. */
const isEquation = (text: string): boolean => /[=≈→]/.test(text)

function appendChecks(sentence: string, checks: string[]): string {
  if (checks.length === 0) return `${sentence}.`
  if (checks.length <= MAX_LISTED_CHECKS) return `${sentence}: ${checks.join(', ')}.`
  return `${sentence}: ${checks.slice(0, 5).join(', ')}, and so on to ${checks[checks.length - 1]}.`
}

/** "The next gap is 5" or "The next gaps are 5 and 6". Empty when `items` is. */
function listValues(noun: string, items: string[]): string {
  if (items.length === 0) return ''
  return `The ${noun}${items.length > 1 ? 's are' : ' is'} ${listed(items)}`
}

/** The constant of a rule that has `shape` and one constant side series, or else null. */
function getConstantOf({ rule }: Working, shape: Shape): number | null {
  if (rule.kind !== 'chain' || rule.shape !== shape) return null
  return rule.parts[0].kind === 'constant' ? rule.parts[0].value : null
}

function flipsSign(working: Working): boolean {
  return getConstantOf(working, ratios) === -1
}

/** Counting in ones, looking up the next prime and changing a sign need no equation. */
function needsEquations(working: Working): boolean {
  const { rule, formulas } = working
  if (rule.kind !== 'chain' || hasSigns(rule) || flipsSign(working)) return false
  if (formulas[0].kind === 'move') return !formulas[0].move.isLookUp
  const step = getConstantOf(working, gaps)
  return step !== 1 && step !== -1
}

/** The values that the blank hides, then the predicted ones. */
function writeConclusions(working: Working, showsEquations: boolean): string[] {
  const missing = listValues(`missing ${working.noun}`, getValueTexts(working, 'hidden'))
  const reasons =
    missing && showsEquations ? writeEquations(working, 'hidden').filter(isEquation) : []
  const predicted = showsEquations
    ? writeEquations(working, 'ahead')
    : getValueTexts(working, 'ahead')
  return [
    reasons.length > 0 ? `${missing}, because ${listed(reasons)}` : missing,
    listValues(`next ${working.noun}`, predicted),
  ].flatMap((sentence) => (sentence ? `${sentence}.` : []))
}

/** Checks the formula on the known terms or, given a `measure`, derives the side series from them. */
function writeDerivation(working: Working, { lead = '', measure }: Idea): string[] {
  const opening = lead.replace('#', working.noun)
  if (!measure) {
    const checks = writeEquations(working, 'seen').filter(isEquation)
    return [appendChecks(opening || method(working), checks)]
  }
  const equations = getEquationIndexes(working, 'seen').map((index) => {
    const scope = scopeAt(working, index)
    return printEquation(measure, scope, workOut(measure, scope), false)
  })
  const summary = working.sides.length > 0 ? [] : [`${method(working)}.`]
  return [appendChecks(opening, equations), ...summary]
}

/** What the learner can verify from the known values. */
function writeObservations(working: Working, isTopLevel: boolean): string[] {
  const { rule, noun, sides, values } = working
  if (rule.kind === 'free') return []
  if (rule.kind === 'constant') return [`Every ${noun} is ${values[0].text}.`]
  if (rule.kind === 'strands') {
    const cycle = sides.map((side) => side.values[0].text).join(', ')
    return isCycle(working)
      ? [`The same ${noun}s keep coming round: ${cycle}, then ${cycle} again.`]
      : [`${capitalised(COUNTS[sides.length])} series take turns among the ${noun}s.`]
  }
  if (!isTopLevel && flipsSign(working)) return ['Only the sign changes.']

  const { idea } = rule.shape
  const note = idea.note ? [idea.note] : []
  if (!needsEquations(working) && !(isTopLevel && idea.measure)) {
    return [...note, appendChecks(method(working), isTopLevel ? getObservedTexts(working) : [])]
  }
  if (idea.measure && !isTopLevel && sides.length === 0) return [`${method(working)}.`]
  const dividesByZero =
    idea.measure?.kind === 'pair' &&
    idea.measure.op === '÷' &&
    values.some(({ value }, index) => working.standings[index] === 'seen' && value.equals(0))
  const usableIdea = dividesByZero ? { ...idea, lead: '', measure: undefined } : idea
  return [...note, ...writeDerivation(working, usableIdea)]
}

/** The steps of a side series or strand, after `opening`. A simple one is merged into one step. */
function writeSideSteps(side: Working, opening: string): string[] {
  if (side.rule.kind === 'free') return []
  const [first, ...rest] = writeSteps(side, false)
  if (side.noun === 'exponent' && side.values.some(({ value }) => value.lte(0))) {
    rest.push('A power of 0 gives 1, and a negative power gives 1 over the positive power.')
  }
  const steps = [opening ? `${opening}. ${first}` : first, ...rest]
  return side.sides.length === 0 || isCycle(side) ? [steps.join(' ')] : steps
}

export function writeSteps(working: Working, isTopLevel = true): string[] {
  const { rule, sides } = working
  const sideSteps = (isCycle(working) ? [] : sides).flatMap((side, index) => {
    const observed = getObservedTexts(side)
    // A trailing `?` would read as punctuation, and the step names the missing values anyway.
    while (observed[observed.length - 1] === '?') observed.pop()
    const opening =
      rule.kind === 'strands'
        ? `The ${ORDINALS[index]} series has ${listed(observed)}`
        : listValues(side.noun, observed)
    return writeSideSteps(side, opening)
  })
  const isHopRule = rule.kind === 'chain' && (rule.shape === gaps || rule.shape === ratios)
  return [
    ...writeObservations(working, isTopLevel),
    ...sideSteps,
    ...writeConclusions(working, needsEquations(working) || (isTopLevel && isHopRule)),
  ]
}
