import type { Difficulty } from '../questions/question'

export const MIN_IQ = 70
export const MAX_IQ = 145

/** The estimate rests on this many of the latest answers. */
export const SCORED_ANSWERS = 50

const FEWEST_ANSWERS = 10
const WEIGHTS: Record<Difficulty, number> = { easy: 1, medium: 2, hard: 3 }

/** Each label with the lowest estimate that earns it. */
const LABELS: [number, string][] = [
  [130, 'Very Superior'],
  [120, 'Superior'],
  [110, 'High Average'],
  [90, 'Average'],
  [80, 'Low Average'],
]

export type Estimate = { iq: number; label: string }

export type ScoredAnswer = { difficulty: Difficulty; correct: boolean; hintUsed: boolean }

export function labelFor(iq: number): string {
  return LABELS.find(([lowest]) => iq >= lowest)?.[1] ?? 'Below Average'
}

/** Takes the answers of finished sessions, oldest first. */
export function estimateFrom(answers: ScoredAnswer[], hintPenalty: boolean): Estimate | null {
  if (answers.length < FEWEST_ANSWERS) return null
  let points = 0
  let weights = 0
  for (const { difficulty, correct, hintUsed } of answers.slice(-SCORED_ANSWERS)) {
    const weight = WEIGHTS[difficulty]
    weights += weight
    if (correct) points += hintUsed && hintPenalty ? weight / 2 : weight
  }
  // Points never exceed weights, so this stays in range. Dividing last keeps a half exact.
  const iq = Math.round(MIN_IQ + ((MAX_IQ - MIN_IQ) * points) / weights)
  return { iq, label: labelFor(iq) }
}
