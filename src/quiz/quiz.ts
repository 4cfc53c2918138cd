import { create } from 'zustand'

import type { QuizSession } from '../progress/records'
import {
  abandonSession,
  answersOf,
  beginSession,
  markExplanationViewed,
  recordAnswer,
} from '../progress/sessions'
import { loadQuestions } from '../questions/loadQuestions'
import type { Difficulty, Question, QuestionSource } from '../questions/question'
import { markShown } from '../questions/shown'
import { readNumber } from '../solver/reading/readNumber'
import type { Refusal } from '../solver/types'
import { scoreQuiz } from './results'

export type Verdict = { given: number; correct: boolean }

export type Round = {
  question: Question
  /** 1 says where to look; 2 also draws the first hops. */
  hintStage: 0 | 1 | 2
  verdict: Verdict | null
  explanationViewed: boolean
}

type Quiz = {
  rounds: Round[]
  index: number
  /** Some of the questions came from the cache or the bundle. */
  offline: boolean
} & ({ phase: 'loading'; session: null } | { phase: 'playing' | 'finished'; session: QuizSession })

const LOADING: Quiz = { phase: 'loading', session: null, rounds: [], index: 0, offline: false }

export const useQuiz = create<Quiz>(() => LOADING)

/** Counts the quizzes left, so that a load can tell that nobody waits for it any more. */
let departures = 0

export async function startQuiz(difficulty: Difficulty, source: QuestionSource): Promise<void> {
  leaveQuiz()
  const departuresAtStart = departures
  const { questions, offline } = await loadQuestions(difficulty, source)
  if (departures !== departuresAtStart) return
  markShown(questions[0])
  useQuiz.setState({
    phase: 'playing',
    session: beginSession(difficulty),
    rounds: questions.map((question) => ({
      question,
      hintStage: 0,
      verdict: null,
      explanationViewed: false,
    })),
    offline,
  })
}

export function leaveQuiz(): void {
  const { phase, session } = useQuiz.getState()
  if (phase === 'playing') abandonSession(session)
  departures++
  useQuiz.setState(LOADING, true)
}

function withRound(index: number, change: Partial<Round>): Round[] {
  return useQuiz
    .getState()
    .rounds.map((round, i) => (i === index ? { ...round, ...change } : round))
}

export function showHint(): void {
  const { phase, rounds, index } = useQuiz.getState()
  if (phase !== 'playing' || rounds[index].verdict) return
  useQuiz.setState({ rounds: withRound(index, { hintStage: rounds[index].hintStage ? 2 : 1 }) })
}

/** Only the first check of a question counts. Any other returns null. */
export function checkAnswer(given: number): Verdict | null {
  const { phase, session, rounds, index } = useQuiz.getState()
  if (phase !== 'playing' || rounds[index].verdict) return null
  const { question, hintStage } = rounds[index]
  const verdict = { given, correct: given === question.answer }
  recordAnswer({
    sessionId: session.id,
    questionId: question.id,
    ...verdict,
    hintUsed: hintStage > 0,
  })
  const last = index === rounds.length - 1
  if (last) {
    const questions = rounds.map((round) => round.question)
    scoreQuiz(session, questions)
  }
  useQuiz.setState({ phase: last ? 'finished' : 'playing', rounds: withRound(index, { verdict }) })
  return verdict
}

/** Text that is not a number is refused, and nothing is recorded. */
export function checkTypedAnswer(text: string): Verdict | Refusal | null {
  const read = readNumber(text)
  return 'error' in read ? read : checkAnswer(read.value)
}

export function viewExplanation(index: number): void {
  const { session, rounds } = useQuiz.getState()
  if (!session || !rounds[index].verdict) return
  markExplanationViewed(answersOf(session)[index].id)
  useQuiz.setState({ rounds: withRound(index, { explanationViewed: true }) })
}

export function nextQuestion(): void {
  const { phase, rounds, index } = useQuiz.getState()
  if (phase !== 'playing' || !rounds[index].verdict) return
  markShown(rounds[index + 1].question)
  useQuiz.setState({ index: index + 1 })
}
