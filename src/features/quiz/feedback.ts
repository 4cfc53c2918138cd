import { showToast } from '../../components/ui/toast'
import { feelVerdict } from '../../lib/haptics'
import type { Question } from '../../questions/question'
import { explainSlip } from '../../quiz/coaching'
import type { Verdict } from '../../quiz/quiz'
import { showNumber } from '../../solver/numbers/show'
import { speak } from '../series/speech'
import { lookOf, type VerdictLook } from './verdicts'

export type Feedback = { correct: boolean; look: VerdictLook; title: string; slip: string | null }

export function getFeedback(question: Question, { given, correct }: Verdict): Feedback {
  return {
    correct,
    look: lookOf(correct),
    title: `${correct ? 'Yes, it’s' : 'The answer is'} ${showNumber(question.answer)}`,
    slip: correct ? null : explainSlip(question, given),
  }
}

/** The parts of a verdict that happen once: the toast, the haptic and the announcement. */
export function proclaim({ correct, look, title, slip }: Feedback): void {
  const text = correct ? 'Correct' : 'Not quite'
  showToast({ icon: look.icon, text, spoken: speak(`${text}. ${title}. ${slip ?? ''}`) })
  feelVerdict(correct)
}
