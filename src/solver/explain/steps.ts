import { gaps } from '../catalogue/hops'
import type { Idea } from '../rules/shape'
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

/** Past this many, the sums that only check the rule are cut short. The drawing has them all. */
const MOST_CHECKS = 8

function valuesThatAre({ values, standings }: Working, standing: Standing): string[] {
  return values.filter((_, at) => standings[at] === standing).map((value) => value.text)
}

function placesOfSums(working: Working, standing: Standing): number[] {
  const places: number[] = []
  for (let at = working.order; at < working.values.length; at++) {
    if (sumStanding(working.standings, formulaAt(working, at), at) === standing) places.push(at)
  }
  return places
}

function sumsThatAre(working: Working, standing: Standing): string[] {
  return placesOfSums(working, standing).map((at) =>
    printEquation(
      formulaAt(working, at),
      scopeAt(working, at),
      working.values[at],
      standing !== 'seen',
    ),
  )
}

/** A term that only opens a group is copied, not worked out, and has no sum to show. */
const isSum = (text: string): boolean => /[=≈→]/.test(text)

function withChecks(sentence: string, sums: string[]): string {
  if (sums.length === 0) return `${sentence}.`
  if (sums.length <= MOST_CHECKS) return `${sentence}: ${sums.join(', ')}.`
  return `${sentence}: ${sums.slice(0, 5).join(', ')}, and so on to ${sums[sums.length - 1]}.`
}

/** "The next gap is 5" or "The next gaps are 5 and 6", or nothing when there are none. */
function naming(which: string, noun: string, items: string[]): string {
  if (items.length === 0) return ''
  return `The ${which}${noun}${items.length > 1 ? 's are' : ' is'} ${listed(items)}`
}

/** Counting in ones, reading off the next prime or putting a sign back needs no sum. */
function needsSums({ rule, formulas: [formula] }: Working): boolean {
  if (rule.kind !== 'chain' || hasSigns(rule)) return false
  if (formula.kind === 'move') return !formula.move.isLookUp
  const [step] = rule.parts
  return !(rule.shape === gaps && step.kind === 'constant' && Math.abs(step.value) === 1)
}

/** The values that the blank hides, then those ahead, each with the sums that give them. */
function conclusions(working: Working, withSums: boolean): string[] {
  const missing = naming('missing ', working.noun, valuesThatAre(working, 'hidden'))
  const reasons = missing && withSums ? sumsThatAre(working, 'hidden').filter(isSum) : []
  const ahead = withSums ? sumsThatAre(working, 'ahead') : valuesThatAre(working, 'ahead')
  return [
    reasons.length > 0 ? `${missing}, because ${listed(reasons)}` : missing,
    naming('next ', working.noun, ahead),
  ].flatMap((sentence) => (sentence ? `${sentence}.` : []))
}

function measured(working: Working, { lead = '', measure }: Idea): string[] {
  const opening = lead.replace('#', working.noun)
  if (!measure)
    return [withChecks(opening || method(working), sumsThatAre(working, 'seen').filter(isSum))]
  const sums = placesOfSums(working, 'seen').map((at) => {
    const scope = scopeAt(working, at)
    return printEquation(measure, scope, workOut(measure, scope), false)
  })
  return [withChecks(opening, sums), ...(working.sides.length > 0 ? [] : [`${method(working)}.`])]
}

/** What the learner can see for themselves in the values that are known. */
function observations(working: Working, isTop: boolean): string[] {
  const { rule, noun, sides, values } = working
  if (rule.kind === 'free') return []
  if (rule.kind === 'constant') return [`Every ${noun} is ${values[0].text}.`]
  if (rule.kind === 'strands') {
    if (!isCycle(working))
      return [`${capitalised(COUNTS[sides.length])} series take turns among the ${noun}s.`]
    return [
      `The ${noun}s go round and round: ${sides.map((side) => side.values[0].text).join(', ')}.`,
    ]
  }
  const { idea } = rule.shape
  const note = idea.note ? [idea.note] : []
  if (!needsSums(working) && !(isTop && idea.measure)) {
    return [...note, withChecks(method(working), isTop ? valuesThatAre(working, 'seen') : [])]
  }
  if (idea.measure && !isTop && sides.length === 0) return [`${method(working)}.`]
  // No multiplier can be measured from a zero.
  const hasZero = values.some((value, at) => value.text === '0' && working.standings[at] === 'seen')
  const divides = idea.measure?.kind === 'pair' && idea.measure.op === '÷'
  return [
    ...note,
    ...measured(working, hasZero && divides ? { ...idea, lead: '', measure: undefined } : idea),
  ]
}

/** A side series or strand: its known values, then its own steps. A short one takes one step. */
function sideSteps(side: Working, opening: string): string[] {
  if (side.rule.kind === 'free') return []
  const [first, ...rest] = stepsOf(side, false)
  if (side.noun === 'exponent' && side.values.some(({ value }) => value.lte(0))) {
    rest.push('A power of 0 gives 1, and a negative power gives 1 over the positive power.')
  }
  const steps = [opening ? `${opening}. ${first}` : first, ...rest]
  return side.sides.length === 0 || isCycle(side) ? [steps.join(' ')] : steps
}

function stepsOf(working: Working, isTop: boolean): string[] {
  const { rule, sides } = working
  const inner = (isCycle(working) ? [] : sides).flatMap((side, i) => {
    const seen = valuesThatAre(side, 'seen')
    const isStrand = rule.kind === 'strands'
    return sideSteps(
      side,
      isStrand
        ? `The ${ORDINALS[i]} series has ${listed(seen)}`
        : naming(side.standings.includes('hidden') ? 'known ' : '', side.noun, seen),
    )
  })
  const withSums = needsSums(working) || (isTop && rule.kind === 'chain' && rule.shape === gaps)
  return [...observations(working, isTop), ...inner, ...conclusions(working, withSums)]
}

export function writeSteps(working: Working): string[] {
  return stepsOf(working, true)
}
