import type { Row } from './seed'

export const NUMERIC = { answerType: 'numeric', options: [] }

/** A valid Easy document, different for each n below 1000. Its answer is n + 40. */
export function questionRow(n: number, overrides: Row = {}): Row {
  return {
    id: `online-${n}`,
    difficulty: 'easy',
    prompt: 'Which number follows these?',
    terms: [n, n + 10, n + 20, n + 30],
    answerType: 'choice',
    options: [n + 31, n + 35, n + 40, n + 50],
    answer: n + 40,
    hint: 'Look at the gaps.',
    steps: ['Each gap is 10.', `${n + 30} + 10 = ${n + 40}.`],
    updatedAt: '2026-12-01T09:00:00Z',
    active: true,
    randomKey: n / 1000,
    ...overrides,
  }
}

export function questionRows(count: number, overrides: Row = {}): Row[] {
  return Array.from({ length: count }, (_, index) => questionRow(index + 1, overrides))
}
