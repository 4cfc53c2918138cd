export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const

export type Difficulty = (typeof DIFFICULTIES)[number]

export const QUIZ_LENGTH = 10

export type Question = {
  id: string
  difficulty: Difficulty
  prompt: string
  /** Only the terms that are shown. Empty for a word problem. */
  terms: number[]
  /** The blank stands before `terms[blankIndex]`, so `terms.length` puts it at the end. */
  blankIndex?: number
  answerType: 'choice' | 'numeric'
  /** Four different numbers for a choice, none for a numeric question. */
  options: number[]
  answer: number
  hint: string
  steps: string[]
  /** The family of pattern, so that a quiz can mix them. Never shown. */
  kind?: string
  source: 'online' | 'bundled'
  updatedAt: string
}

/** Draws up to a quiz's worth of valid online questions at random, or rejects. */
export type QuestionSource = (difficulty: Difficulty) => Promise<Question[]>
