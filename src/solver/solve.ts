import { findAnswers, numbersOf } from './answers'
import { showTerm } from './explain/answer'
import { nameOf } from './explain/naming'
import { describeAnswer } from './explain/pattern'
import { readSeries } from './reading/readSeries'
import { findSuspect } from './suspect'
import type { Refusal, Solution } from './types'

const MOST_RIVALS = 2

/** Reads a series as typed, finds its rule and explains it. */
export function solve(text: string): Solution | Refusal {
  const reading = readSeries(text)
  if ('error' in reading) return reading
  const texts = reading.terms.map((term) => (term ? showTerm(term) : '?'))
  const { distinct, aliases } = findAnswers(reading, 1 + MOST_RIVALS)
  const [pattern = null, ...alsoFits] = distinct.map(describeAnswer)
  return {
    terms: reading.terms.map((term) => term && term.value),
    shown: texts.join(', '),
    pattern,
    alsoKnownAs: Array.from(new Set(aliases.map(nameOf))),
    alsoFits,
    suspect: pattern || texts.includes('?') ? null : findSuspect(numbersOf(reading), texts),
  }
}
