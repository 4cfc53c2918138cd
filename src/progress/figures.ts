import { type Difficulty, QUIZ_LENGTH } from '../questions/question'
import type { ScoredAnswer } from './estimate'
import type { AnswerRecord, QuizSession } from './records'

export type TrendPoint = { finishedAt: string; iq: number }

export type LevelFigures = {
  attempts: number
  correct: number
  /** A whole percentage, or null while the level has not been played. */
  accuracy: number | null
  /** The same, for the best single session. */
  bestAccuracy: number | null
}

function finished(sessions: QuizSession[]): QuizSession[] {
  return sessions.filter(({ state }) => state === 'finished')
}

/** The answers that count toward the estimate: those of finished sessions. */
export function scoredAnswers(sessions: QuizSession[], answers: AnswerRecord[]): ScoredAnswer[] {
  const levels = new Map(finished(sessions).map(({ id, difficulty }) => [id, difficulty]))
  return answers.flatMap(({ sessionId, correct, hintUsed }) => {
    const difficulty = levels.get(sessionId)
    return difficulty ? [{ difficulty, correct, hintUsed }] : []
  })
}

export function trendOf(sessions: QuizSession[]): TrendPoint[] {
  return finished(sessions).flatMap(({ finishedAt, iqAfter }) =>
    finishedAt && iqAfter ? [{ finishedAt, iq: iqAfter }] : [],
  )
}

export function levelFigures(sessions: QuizSession[], level: Difficulty): LevelFigures {
  const scores = finished(sessions)
    .filter(({ difficulty }) => difficulty === level)
    .map(({ correctCount }) => correctCount)
  if (scores.length === 0) return { attempts: 0, correct: 0, accuracy: null, bestAccuracy: null }
  const attempts = scores.length * QUIZ_LENGTH
  const correct = scores.reduce((sum, score) => sum + score)
  const best = scores.reduce((most, score) => Math.max(most, score))
  return {
    attempts,
    correct,
    accuracy: Math.round((100 * correct) / attempts),
    bestAccuracy: Math.round((100 * best) / QUIZ_LENGTH),
  }
}
