import { randomUUID } from 'expo-crypto'

import { isoNow } from '../lib/dates'
import { Shelf } from '../lib/storage/shelf'
import type { Difficulty } from '../questions/question'
import { hintPenalty, onSettingsChange } from '../settings/settings'
import { estimateFrom, SCORED_ANSWERS } from './estimate'
import { scoredAnswers } from './figures'
import { progressOf, useProgress } from './progress'
import { type AnswerRecord, answerSchema, type QuizSession, sessionSchema } from './records'

const shelf = new Shelf()
const sessions = shelf.list('sessions', sessionSchema, 'id')
const answers = shelf.list('answers', answerSchema, 'id')

function refreshProgress(): void {
  useProgress.setState(progressOf(sessions.records, answers.records, hintPenalty()))
}

export async function openProgress(): Promise<void> {
  await shelf.open()
  await sessions.readOlder()
  await answers.readOlder((read) => scoredAnswers(sessions.records, read).length >= SCORED_ANSWERS)
  sessions.records.filter(({ state }) => state === 'active').forEach(abandonSession)
  refreshProgress()
  onSettingsChange(refreshProgress)
}

export function beginSession(difficulty: Difficulty): QuizSession {
  const session: QuizSession = {
    id: randomUUID(),
    difficulty,
    startedAt: isoNow(),
    finishedAt: null,
    state: 'active',
    correctCount: 0,
    hintCount: 0,
    iqAfter: null,
  }
  sessions.put(session)
  return session
}

export function recordAnswer(
  answer: Omit<AnswerRecord, 'id' | 'explanationViewed' | 'answeredAt'>,
): void {
  answers.put({ id: randomUUID(), ...answer, explanationViewed: false, answeredAt: isoNow() })
}

/** In the order they were given. */
export function answersOf(session: QuizSession): AnswerRecord[] {
  return answers.records.filter(({ sessionId }) => sessionId === session.id)
}

export function markExplanationViewed(answerId: string): void {
  const answer = answers.find(answerId)
  if (answer && !answer.explanationViewed) answers.put({ ...answer, explanationViewed: true })
}

function ended(session: QuizSession, state: QuizSession['state']): QuizSession {
  const given = answersOf(session)
  return {
    ...session,
    state,
    correctCount: given.filter(({ correct }) => correct).length,
    hintCount: given.filter(({ hintUsed }) => hintUsed).length,
  }
}

/** One write, queued behind the session's answers, makes the whole quiz count. */
export function finishSession(session: QuizSession): QuizSession {
  const counted = ended(session, 'finished')
  const scored = scoredAnswers([...sessions.records, counted], answers.records)
  const iqAfter = estimateFrom(scored, hintPenalty())?.iq ?? null
  const finished = { ...counted, finishedAt: isoNow(), iqAfter }
  sessions.put(finished)
  refreshProgress()
  return finished
}

export function abandonSession(session: QuizSession): void {
  sessions.put(ended(session, 'abandoned'))
}

export function resetProgress(): void {
  shelf.erase()
  refreshProgress()
}
