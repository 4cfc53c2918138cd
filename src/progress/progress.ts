import { create } from 'zustand'

import type { Difficulty } from '../questions/question'
import { type Estimate, estimateFrom } from './estimate'
import { type LevelFigures, levelFigures, scoredAnswers, trendOf, type TrendPoint } from './figures'
import type { AnswerRecord, QuizSession } from './records'

type Progress = {
  estimate: Estimate | null
  /** Oldest first. */
  trend: TrendPoint[]
  levels: Record<Difficulty, LevelFigures>
}

export function progressOf(
  sessions: QuizSession[],
  answers: AnswerRecord[],
  hintPenalty: boolean,
): Progress {
  return {
    estimate: estimateFrom(scoredAnswers(sessions, answers), hintPenalty),
    trend: trendOf(sessions),
    levels: {
      easy: levelFigures(sessions, 'easy'),
      medium: levelFigures(sessions, 'medium'),
      hard: levelFigures(sessions, 'hard'),
    },
  }
}

/** Changes only when the figures do, so the screens under a running quiz are left alone. */
export const useProgress = create<Progress>(() => progressOf([], [], true))
