import * as v from 'valibot'

import { isoDate } from '../lib/dates'
import { DIFFICULTIES, type Question } from './question'

const OPTION_COUNT = 4

/** The largest number that a learner can type. */
const number = v.pipe(v.number(), v.minValue(-1e12), v.maxValue(1e12))

/** Lengths are capped so that no row can outgrow the screen or the cache. */
function text(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength), v.regex(/\S/, 'Must not be blank'))
}

export const questionSchema: v.GenericSchema<Question> = v.pipe(
  v.object({
    id: text(100),
    difficulty: v.picklist(DIFFICULTIES),
    prompt: text(1000),
    terms: v.pipe(v.array(number), v.maxLength(30)),
    blankIndex: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
    answerType: v.picklist(['choice', 'numeric']),
    options: v.array(number),
    answer: number,
    hint: text(500),
    steps: v.pipe(v.array(text(500)), v.minLength(1), v.maxLength(20)),
    kind: v.optional(text(100)),
    source: v.picklist(['online', 'bundled']),
    updatedAt: isoDate,
  }),
  v.check(
    ({ blankIndex = 0, terms }) => blankIndex <= terms.length,
    'blankIndex is past the end of the terms',
  ),
  v.check(
    ({ answerType, options }) => options.length === (answerType === 'choice' ? OPTION_COUNT : 0),
    'A choice question has four options, and a numeric one has none',
  ),
  v.check(({ options }) => new Set(options).size === options.length, 'Two options are the same'),
  v.check(
    ({ answerType, options, answer }) => answerType === 'numeric' || options.includes(answer),
    'The answer is not among the options',
  ),
)
