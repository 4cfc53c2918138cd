import { expect, test } from '@playwright/test'

import { largeHistory } from '../fixtures/largeHistory'
import { answerDialog, button, fillDisk, openApp, openAppWith, stored, tab } from './support/app'
import { play, startQuiz } from './support/quiz'
import { solve } from './support/solver'

const banner = (page) => page.getByRole('alert')
const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage))

test('a failed save is shown, play goes on, and trying again loses nothing', async ({ page }) => {
  await openApp(page)
  await startQuiz(page, 'Easy')
  const makeRoom = await fillDisk(page)
  await play(page, { upTo: 2 })
  await button(page, 'Try again').click()
  await expect(banner(page)).toContainText('aren’t saved yet')
  expect(await stored(page, 'answers')).toEqual([])

  await makeRoom()
  await expect(banner(page)).toBeHidden()
  expect(await stored(page, 'answers')).toHaveLength(2)
})

test('with storage really full, Clear all still works and saving resumes', async ({ page }) => {
  await openAppWith(page, largeHistory(0, 300))
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size)
      } catch {
        // Too much for what is left, so half as much is tried.
      }
    }
  })
  await tab(page, 'Solver').click()
  await solve(page, '1, 2, 3')
  await expect(banner(page)).toContainText('aren’t saved yet')

  await button(page, 'History').click()
  await button(page, 'Clear all').click()
  await answerDialog(page, 'Clear')
  await expect(banner(page)).toBeHidden()
  expect(await storedKeys(page)).toEqual(['filler'])
})

test('damaged and newer data are told once and never written over, and the rest opens', async ({
  page,
}) => {
  const unreadable = {
    'numhop.solves.1': '{"version":1,"records":[{"id":',
    'numhop.settings': '{"version":2,"hints":"free"}',
  }
  await openAppWith(page, { ...largeHistory(3, 2), ...unreadable })
  await expect(banner(page)).toContainText('kept aside')
  await button(page, 'OK').click()

  await openApp(page)
  await expect(banner(page)).toBeHidden()
  await button(page, 'Settings').click()
  await page.getByRole('switch').click()
  await button(page, 'Back').click()
  await tab(page, 'IQ').click()
  await expect(page.getByRole('img', { name: /over 3 quizzes/ })).toBeVisible()
  await tab(page, 'Solver').click()
  await solve(page, '1, 2, 3')
  await button(page, 'History').click()
  await expect(page.getByRole('list', { name: 'Past solves' }).getByRole('listitem')).toHaveCount(3)
  expect(await page.evaluate(() => ({ ...localStorage }))).toMatchObject(unreadable)
})

test('History scrolls from one stored page on into the one before', async ({ page }) => {
  await openAppWith(page, largeHistory(0, 140))
  const onOlderPage = (await stored(page, 'solves')).map(({ text }) => text)
  await tab(page, 'Solver').click()
  await button(page, 'History').click()

  const list = page.getByRole('list', { name: 'Past solves' })
  const olderRow = list.getByText(new RegExp(`^(${onOlderPage.join('|')})$`))
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight))
    expect(await olderRow.count()).toBeGreaterThan(0)
  }).toPass({ intervals: [100] })
})
