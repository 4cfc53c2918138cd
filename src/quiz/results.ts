import { create } from 'zustand'

import type { Estimate } from '../progress/estimate'
import { useProgress } from '../progress/progress'
import type { AnswerRecord, QuizSession } from '../progress/records'
import { answersOf, finishSession } from '../progress/sessions'
import type { Difficulty, Question } from '../questions/question'

export type ReviewRow = {
  /** The question's place in the quiz, from 1. */
  number: number
  question: Question
  answer: AnswerRecord
}

export type Results = {
  difficulty: Difficulty
  correctCount: number
  hintCount: number
  estimate: Estimate
  /** Null for the first estimate. */
  change: number | null
  /** The level had been finished before, and never this well. */
  newBest: boolean
  /** Mistakes first, otherwise as asked. */
  review: ReviewRow[]
}

/** The last quiz finished since the app started. */
export const useResults = create<Results | null>(() => null)

export function scoreQuiz(session: QuizSession, questions: Question[]): void {
  const before = useProgress.getState()
  const { difficulty, correctCount, hintCount } = finishSession(session)
  const { estimate, levels } = useProgress.getState()
  const bestBefore = before.levels[difficulty].bestAccuracy
  useResults.setState(
    estimate && {
      difficulty,
      correctCount,
      hintCount,
      estimate,
      change: before.estimate && estimate.iq - before.estimate.iq,
      newBest: bestBefore !== null && bestBefore !== levels[difficulty].bestAccuracy,
      review: answersOf(session)
        .map((answer, index) => ({ number: index + 1, question: questions[index], answer }))
        .sort((a, b) => Number(a.answer.correct) - Number(b.answer.correct) || a.number - b.number),
    },
  )
}
