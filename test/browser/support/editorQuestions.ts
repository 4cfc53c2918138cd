import type { Page } from '@playwright/test'
import { NUMERIC, questionRows } from '../../emulator/rows'
import type { Row } from '../../emulator/seed'
import { serveQuestions } from '../../emulator/serveQuestions'
import { openApp } from './app'
import { startQuiz } from './quiz'

export const DOUBLING = {
  prompt: 'What comes next?',
  terms: [3, 7, 15, 31, 63],
  blankIndex: 5,
  options: [95, 126, 127, 129],
  answer: 127,
  hint: 'Write down the gaps. How does each gap compare with the one before it?',
  steps: ['The gaps are 4, 8, 16 and 32.', '32 × 2 = 64, and 63 + 64 = 127.'],
}

export const WORD_PROBLEM = {
  ...NUMERIC,
  prompt: 'A pond’s lilies double every day. There are 3 on Monday. How many are there on Friday?',
  terms: [],
  answer: 48,
  hint: 'Count the days in between.',
  steps: ['Four days pass: 3 × 2⁴ = 48.'],
}

/** Starts a quiz of one question ten times over. Unseen spaces keep the copies from being repeats. */
export async function ask(page: Page, question: Row): Promise<void> {
  const copies = questionRows(10, question).map((row, index) => ({
    ...row,
    prompt: row.prompt + ' '.repeat(index),
  }))
  await serveQuestions(page, copies)
  await openApp(page)
  await startQuiz(page, 'Easy')
}
