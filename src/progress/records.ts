import * as v from 'valibot'

import { isoDate } from '../lib/dates'
import { DIFFICULTIES, QUIZ_LENGTH } from '../questions/question'
import { MAX_IQ, MIN_IQ } from './estimate'

function wholeNumber(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max))
}

export const sessionSchema = v.object({
  id: v.string(),
  difficulty: v.picklist(DIFFICULTIES),
  startedAt: isoDate,
  finishedAt: v.nullable(isoDate),
  state: v.picklist(['active', 'finished', 'abandoned']),
  correctCount: wholeNumber(0, QUIZ_LENGTH),
  hintCount: wholeNumber(0, QUIZ_LENGTH),
  iqAfter: v.nullable(wholeNumber(MIN_IQ, MAX_IQ)),
})

export const answerSchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  questionId: v.string(),
  given: v.number(),
  correct: v.boolean(),
  hintUsed: v.boolean(),
  explanationViewed: v.boolean(),
  answeredAt: isoDate,
})

export type QuizSession = v.InferOutput<typeof sessionSchema>
export type AnswerRecord = v.InferOutput<typeof answerSchema>
