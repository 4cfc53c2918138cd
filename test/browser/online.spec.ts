import { expect, test } from '@playwright/test'

import { questionRows } from '../emulator/rows'
import { serveQuestions } from '../emulator/serveQuestions'
import { announcement, button, heading, openApp, stored } from './support/app'
import { check, expectQuestion, hintButton, play, startQuiz } from './support/quiz'
import { drawing, steps, tiles } from './support/solver'

test('ten valid online rows are the quiz, with no toast', async ({ page }) => {
  const rows = questionRows(10)
  await serveQuestions(page, rows)
  await openApp(page)
  await startQuiz(page, 'Easy')
  for (let number = 1; number <= 10; number++) {
    await expectQuestion(page, number)
    const first = Number(await tiles(page).first().textContent())
    await expect(announcement(page)).not.toContainText('Offline questions')
    await check(page, first + 40)
    await button(page, 'Next').click()
  }
  const right = (await stored(page, 'answers')).filter(({ correct }) => correct)
  expect(right.map(({ questionId }) => questionId).sort()).toEqual(rows.map(({ id }) => id).sort())
})

test('an editor’s word problem shows as written, and its markup stays text', async ({ page }) => {
  const markup = '<b>Ana</b> &amp; <img src=x onerror="document.title=1"> share **2*3-1** pears'
  const words = {
    terms: [],
    hint: `<i>Hint</i> ${markup}`,
    steps: [`<script>1</script> ${markup}`],
  }
  const key = { options: [4, 5, 6, 7], answer: 5 }
  const rows = questionRows(10).map((row, n) => ({
    ...row,
    ...words,
    ...key,
    prompt: `${markup} ${n}`,
  }))
  await serveQuestions(page, rows)
  await openApp(page)
  await startQuiz(page, 'Easy')

  await expect(page.getByRole('heading', { level: 2 })).toContainText(markup)
  await hintButton(page).click()
  await expect(page.getByRole('region', { name: 'Hint' })).toContainText(words.hint)
  await check(page, 5)
  await button(page, 'Show explanation').click()
  await expect(steps(page)).toContainText(words.steps)
  await expect(drawing(page)).toHaveCount(0)
  await expect(page.locator('b, i, img[src=x], #root script')).toHaveCount(0)
})

test('questions fetched earlier are played offline after a restart', async ({ page, context }) => {
  await serveQuestions(page, questionRows(10))
  await openApp(page)
  await startQuiz(page, 'Easy')
  await openApp(page)
  await context.setOffline(true)
  const queries = []
  page.on('request', (request) => request.method() === 'POST' && queries.push(request))
  await startQuiz(page, 'Easy')

  await expect(announcement(page)).toContainText('Offline questions')
  expect(queries).toEqual([])
  // Nine of the ten are cached and unseen, so one of the first two is.
  const cached = heading(page, 'Which number follows these?')
  if (await cached.isHidden()) await play(page, { upTo: 1 })
  await expect(cached).toBeVisible()
})

test('a reply that never comes ends in offline questions', async ({ page }) => {
  await page.route('**/*:runQuery*', () => {})
  await openApp(page)
  await startQuiz(page, 'Easy')
  await expect(announcement(page)).toContainText('Offline questions')
})

test('a reply that comes after the wait was left starts no quiz', async ({ page }) => {
  const held = []
  await page.route('**/*:runQuery*', (route) => held.push(route), { times: 1 })
  await openApp(page)
  await button(page, /^Hard,/).click()
  await expect.poll(() => held.length).toBe(1)
  await button(page, 'Close the quiz').click()
  await Promise.all([page.waitForEvent('requestfinished'), held[0].continue()])

  await startQuiz(page, 'Easy')
  expect(await stored(page, 'sessions')).toMatchObject([{ difficulty: 'easy', state: 'active' }])
})
