import { expect, test } from '@playwright/test'
import { NUMERIC, questionRows } from '../emulator/rows'
import { serveQuestions } from '../emulator/serveQuestions'
import { largeHistory } from '../fixtures/largeHistory'
import {
  answerDialog,
  button,
  heading,
  openApp,
  openAppWith,
  stored,
  tab,
  toast,
} from './support/app'
import {
  answerField,
  check,
  expectQuestion,
  hintButton,
  play,
  shownQuestion,
  startQuiz,
  verdict,
} from './support/quiz'
import { openSolver, result, seriesField, solve, steps, tiles } from './support/solver'

test('check 1: a fresh install has no estimate', async ({ page }) => {
  await openApp(page)
  await tab(page, 'IQ').click()
  await expect(heading(page, 'Complete a quiz to get your estimate')).toBeVisible()
})

test('check 2: offline, Easy deals ten bundled questions and says so', async ({
  page,
  context,
}) => {
  await openApp(page)
  await context.setOffline(true)
  await expect(page.getByRole('status')).toContainText('You’re offline')
  await button(page, /^Easy/).click()
  await expect(toast(page)).toContainText('Offline questions')
  const played = await play(page)
  expect(new Set(played).size).toBe(10)
})

test('check 3: a right answer after a hint is correct, and recorded as hinted', async ({
  page,
}) => {
  await openApp(page)
  await startQuiz(page, 'Easy')
  const { id, hint, answer } = await shownQuestion(page)
  await hintButton(page).click()
  await expect(page.getByRole('region', { name: 'Hint' })).toContainText(hint)
  await check(page, answer)
  await expect(toast(page)).toContainText('Correct')
  await expect
    .poll(() => stored(page, 'answers'))
    .toMatchObject([{ questionId: id, given: answer, correct: true, hintUsed: true }])
})

test('check 4: "abc" gets an inline error and records nothing', async ({ page }) => {
  await serveQuestions(page, questionRows(10, NUMERIC))
  await openApp(page)
  await startQuiz(page, 'Easy')
  await answerField(page).fill('abc')
  await button(page, 'Check').click()
  await expect(page.getByRole('alert')).toContainText(/number/)
  await expect(verdict(page)).toBeHidden()
  expect(await stored(page, 'answers')).toEqual([])
})

test('check 5: 3, 7, 11, 15 is arithmetic with d = 4', async ({ page }) => {
  await openSolver(page)
  await solve(page, '3, 7, 11, 15')
  await expect(heading(page, 'Arithmetic')).toBeVisible()
  await expect(result(page)).toContainText('d = 4')
  await expect(tiles(page, 'next')).toHaveText(['19', '23', '27'])
  await expect(steps(page).filter({ hasText: '15 + 4 = 19' })).toBeVisible()
})

test('check 6: the 1, 1, 2, 3, 5 chip solves as Fibonacci', async ({ page }) => {
  await openSolver(page)
  await button(page, '1, 1, 2, 3, 5').click()
  await expect(seriesField(page)).toHaveValue('1, 1, 2, 3, 5')
  await button(page, 'Solve').click()
  await expect(heading(page, /^Fibonacci/)).toBeVisible()
  await expect(tiles(page, 'next')).toHaveText(['8', '13', '21'])
})

test('check 7: 2, 6, 12, 20, 30 is quadratic', async ({ page }) => {
  await openSolver(page)
  await solve(page, '2, 6, 12, 20, 30')
  await expect(heading(page, 'Quadratic')).toBeVisible()
  await expect(tiles(page, 'next')).toHaveText(['42', '56', '72'])
})

test('check 8: two terms are refused and not saved', async ({ page }) => {
  await openSolver(page)
  await solve(page, '5, 9')
  await expect(page.getByRole('alert')).toContainText('Enter at least 3 numbers')
  await button(page, 'History').click()
  await expect(heading(page, 'No sequences solved yet')).toBeVisible()
  expect(await stored(page, 'solves')).toEqual([])
})

test('check 9: ten right on Hard is IQ 145, Very Superior', async ({ page }) => {
  await openApp(page)
  await startQuiz(page, 'Hard')
  await play(page)
  await expect(heading(page, '10 out of 10')).toBeVisible()
  await expect(page.getByRole('group', { name: 'IQ, Very Superior: 145' })).toBeVisible()
})

test('check 10: Clear all empties a history of three', async ({ page }) => {
  await openSolver(page)
  for (const text of ['1, 2, 3', '2, 4, 8', '1, 4, 9']) await solve(page, text)
  await button(page, 'History').click()
  await expect(page.getByRole('listitem')).toHaveCount(3)
  await button(page, 'Clear all').click()
  await answerDialog(page, 'Clear')
  await expect(heading(page, 'No sequences solved yet')).toBeVisible()
  await page.reload()
  await expect(heading(page, 'No sequences solved yet')).toBeVisible()
})

test('check 11: a malformed Medium row is skipped, and ten valid questions play', async ({
  page,
}) => {
  const dropped: string[] = []
  page.on('console', (message) => {
    if (message.text().includes('Dropped question')) dropped.push(message.text())
  })
  await openApp(page)
  await startQuiz(page, 'Medium')
  const played = await play(page)
  expect(dropped).toHaveLength(1)
  expect(new Set(played).size).toBe(10)
  await expect(heading(page, '10 out of 10')).toBeVisible()
})

test('check 12: leaving at question 4 abandons the quiz and keeps the estimate', async ({
  page,
}) => {
  await openAppWith(page, largeHistory(1, 0))
  const estimate = await button(page, /^IQ \d+/).getAttribute('aria-label')
  await startQuiz(page, 'Hard')
  await play(page, { upTo: 3, wrong: [1, 2, 3] })
  await expectQuestion(page, 4)
  await button(page, 'Close the quiz').click()
  await answerDialog(page, 'Leave')
  await expect(button(page, estimate!)).toBeVisible()
  await expect
    .poll(() => stored(page, 'sessions'))
    .toMatchObject([{ state: 'finished' }, { state: 'abandoned', iqAfter: null }])
})
