import { useState } from 'react'
import { Keyboard } from 'react-native'
import type { Question } from '../../questions/question'
import { checkAnswer, checkTypedAnswer, type Verdict } from '../../quiz/quiz'

type Draft = { picked: number | null; text: string; error: string | null }

type Attempt = Draft & {
  pick: (option: number) => void
  edit: (text: string) => void
  check: () => void
  clearError: () => void
}

const UNTOUCHED: Draft = { picked: null, text: '', error: null }

/** What the learner has picked or typed for this question, up to its Check. */
export function useAttempt(question: Question, onVerdict: (verdict: Verdict) => void): Attempt {
  const [latest, setLatest] = useState({ ...UNTOUCHED, question })
  const draft = latest.question === question ? latest : UNTOUCHED
  const revise = (change: Partial<Draft>): void =>
    setLatest({ ...draft, error: null, ...change, question })

  function check(): void {
    const { picked, text } = draft
    if (question.answerType === 'choice' && picked === null)
      return revise({ error: 'Choose an answer first' })

    const outcome = picked === null ? checkTypedAnswer(text) : checkAnswer(picked)
    if (!outcome) return
    if ('error' in outcome) return revise(outcome)
    Keyboard.dismiss()
    onVerdict(outcome)
  }

  return {
    ...draft,
    pick: (picked) => revise({ picked }),
    edit: (text) => revise({ text }),
    check,
    clearError: () => revise({}),
  }
}
