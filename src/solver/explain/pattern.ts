import { toNumber } from '../numbers/fractions'
import type { Pattern } from '../types'
import type { Answer } from './answer'
import { draw } from './drawing'
import { identify, nameOf } from './naming'
import { writeRule } from './ruleText'
import { writeSteps } from './steps'

function support(spare: number): string {
  if (spare === 0) return 'Add another term to confirm'
  return `Confirmed by ${spare} ${spare === 1 ? 'term' : 'terms'}`
}

/** Everything that the learner is shown about one answer. */
export function describeAnswer(answer: Answer): Pattern {
  const { working, detector } = answer
  const { rule, values, standings, sides } = working
  const identity = identify(working)
  const next = values.filter((_, index) => standings[index] === 'ahead')
  const blankIndex = standings.indexOf('hidden')
  const steps = writeSteps(working)
  if (detector?.note) steps.unshift(detector.note)
  if (answer.ends) {
    steps.push(
      sides.some((side) => side.rule.kind === 'free')
        ? 'A new group could open with any number, so no more terms can be predicted.'
        : 'The rule cannot be carried any further, so the series ends there.',
    )
  }
  return {
    id: detector?.id ?? identity.id,
    name: nameOf(answer),
    rule: writeRule(working),
    next: next.map(({ value }) => toNumber(value)),
    nextText: next.map(({ text }) => text),
    missing: blankIndex < 0 ? null : toNumber(values[blankIndex].value),
    steps,
    drawing: draw(working),
    hint: identity.hint,
    confirmedBy: rule.spare,
    tentative: rule.spare === 0,
    support: support(rule.spare),
  }
}
