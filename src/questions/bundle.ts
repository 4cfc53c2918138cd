import type { Difficulty, Question } from './question'

// Required on first use, so that start-up pays for none of them. A test checks every row.
const LEVELS: Record<Difficulty, () => Question[]> = {
  easy: () => require('./bundled/easy.json'),
  medium: () => require('./bundled/medium.json'),
  hard: () => require('./bundled/hard.json'),
}

export function bundledQuestions(difficulty: Difficulty): Question[] {
  return LEVELS[difficulty]()
}
