import { expect, test, type Page } from '@playwright/test'
import { answerDialog, button, heading, openApp, stored } from './support/app'
import { check, expectQuestion, play, shownQuestion, startQuiz } from './support/quiz'

test.beforeEach(({ page }) => openApp(page))

const routes = {
  'the close button': (page: Page) => button(page, 'Close the quiz').click(),
  'the browser’s back button': (page: Page) => page.evaluate(() => history.back()),
}

for (const [route, leave] of Object.entries(routes)) {
  test(`${route} asks first, and Stay keeps the quiz`, async ({ page }) => {
    await startQuiz(page, 'Easy')
    await play(page, { upTo: 1 })
    await leave(page)
    await answerDialog(page, 'Stay')
    await expectQuestion(page, 2)
    expect(await stored(page, 'sessions')).toMatchObject([{ state: 'active' }])

    await leave(page)
    await answerDialog(page, 'Leave')
    await expect(heading(page, 'Spot the pattern')).toBeVisible()
    await expect(page).toHaveURL('/')
    await expect.poll(() => stored(page, 'sessions')).toMatchObject([{ state: 'abandoned' }])
  })
}

test('the wait for questions can be left at once, and starts no quiz', async ({ page }) => {
  await page.route('**/*:runQuery*', () => {})
  await button(page, /^Easy/).click()
  await expect(page.getByRole('progressbar')).toBeVisible()
  await button(page, 'Close the quiz').click()
  await expect(heading(page, 'Spot the pattern')).toBeVisible()

  // This one outlasts the limit on the first.
  await startQuiz(page, 'Hard')
  await expect.poll(() => stored(page, 'sessions')).toMatchObject([{ difficulty: 'hard' }])
})

test('leaving after the tenth Check asks nothing and loses nothing', async ({ page }) => {
  await startQuiz(page, 'Easy')
  await play(page, { upTo: 9 })
  await expectQuestion(page, 10)
  await check(page, (await shownQuestion(page)).answer)
  await button(page, 'Close the quiz').click()
  await expect(button(page, 'IQ 145 · Very Superior')).toBeVisible()
})

test('a restart in mid-quiz opens Home, with the answers kept and the quiz abandoned', async ({
  page,
}) => {
  await startQuiz(page, 'Easy')
  await play(page, { upTo: 2 })
  await page.reload()
  await expect(button(page, 'No IQ estimate yet')).toBeVisible()
  await expect.poll(() => stored(page, 'sessions')).toMatchObject([{ state: 'abandoned' }])
  expect(await stored(page, 'answers')).toHaveLength(2)
})
