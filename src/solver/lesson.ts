import { findAnswers } from './answers'
import { describe } from './explain/pattern'
import { findSlips } from './explain/slips'
import { readSeries } from './reading/readSeries'
import type { Lesson } from './types'

/** The winning pattern of a series, with the slips that a learner could make on it. */
export function lessonOn(text: string): Lesson | null {
  const reading = readSeries(text)
  const [answer] = 'error' in reading ? [] : findAnswers(reading, 1).distinct
  if (!answer) return null
  const { working, asked } = answer
  return {
    answer: working.values[asked].value.valueOf(),
    pattern: describe(answer),
    slips: findSlips(working, asked),
  }
}
