import { useEffect, useMemo } from 'react'
import { drawAnswer, drawHint, drawQuestion, getLesson } from '../../quiz/coaching'
import type { Round } from '../../quiz/quiz'
import type { Drawing } from '../../solver'
import { duration } from '../../theme/motion'

/** The drawing for the current state of a round. */
export function useRoundDrawing({ question, hintStage, verdict }: Round): Drawing | null {
  // Fills the lesson cache while the learner reads, so that no tap waits for the solver.
  useEffect(() => {
    const timer = setTimeout(() => getLesson(question), duration.enter)
    return () => clearTimeout(timer)
  }, [question])

  const showsHint = hintStage === 2
  return useMemo(() => {
    if (verdict) return drawAnswer(question)
    return showsHint ? drawHint(question) : drawQuestion(question)
  }, [question, showsHint, verdict])
}
