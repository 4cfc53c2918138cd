import { findAnswers, numbersOf } from './answers'
import { notationOf } from './explain/answer'
import { knownNumbers, nameOf } from './explain/naming'
import { fixedText } from './explain/words'
import { readSeries } from './reading/readSeries'
import { findCorrections } from './search/corrections'
import type { Suspect } from './types'

const MAX_ATTEMPTS = 3

/** A change is offered only if tapping it leads to a confirmed pattern. */
export function findSuspect(numbers: number[], texts: string[]): Suspect | null {
  const notation = notationOf(texts)
  for (const { index, value } of findCorrections(numbers).slice(0, MAX_ATTEMPTS)) {
    const correctedTexts = texts.map((text, i) => (i === index ? fixedText(value, notation) : text))
    const corrected = correctedTexts.join(', ')
    const reading = readSeries(corrected)
    if ('error' in reading) continue
    const { distinct, aliases } = findAnswers(reading, 1)
    if (distinct.length === 0 || distinct[0].working.rule.spare === 0) continue

    const known = [...distinct, ...aliases]
      .map(({ working }) => knownNumbers(working.rule, notation))
      .find((name) => name !== null)
    const outcome = known
      ? `these would be ${known.toLowerCase()}`
      : `the pattern would be “${nameOf(distinct[0])}”`
    const message = `If ${texts[index]} were ${correctedTexts[index]}, ${outcome}`
    return { index, found: numbers[index], expected: numbersOf(reading)[index], message, corrected }
  }
  return null
}
