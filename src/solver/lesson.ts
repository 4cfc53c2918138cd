import { findAnswers } from './answers'
import { describeAnswer } from './explain/pattern'
import { workThrough } from './explain/working'
import { readSeries } from './reading/readSeries'
import { findSlips } from './slips/findSlips'
import type { Lesson } from './types'

/** The winning pattern of a series, with the slips that a learner could make on it. */
export function lessonOn(text: string): Lesson | null {
  const reading = readSeries(text)
  const [answer] = 'error' in reading ? [] : findAnswers(reading, 1).distinct
  if (!answer) return null
  const { working, asked } = answer
  // A question is explained as far as its answer, and no further.
  const standings = working.standings.slice(0, Math.max(asked + 1, working.typed.length))
  const shortened = workThrough(working.rule, { ...working, standings })
  return {
    answer: working.values[asked].value.valueOf(),
    pattern: describeAnswer({ ...answer, working: shortened, ends: false }),
    slips: findSlips(working, asked),
  }
}
