import { expect, test } from '@playwright/test'
import { largeHistory } from '../fixtures/largeHistory'
import { answerDialog, button, heading, openApp, openAppWith, stored, tab } from './support/app'
import { hintButton, play, startQuiz } from './support/quiz'

test('turning the hint penalty off lifts the estimate and the warning, and is remembered', async ({
  page,
}) => {
  await openApp(page)
  await startQuiz(page, 'Easy')
  await play(page, { hinted: [1, 2, 3, 4] })
  await button(page, 'Home').click()
  await expect(button(page, /^IQ 130/)).toBeVisible()

  await button(page, 'Settings').click()
  await page.getByRole('switch', { name: 'Hint penalty', checked: true }).click()
  await expect(page.getByRole('switch')).not.toBeChecked()
  await openApp(page)
  await expect(button(page, /^IQ 145/)).toBeVisible()
  await startQuiz(page, 'Easy')
  await expect(hintButton(page)).toHaveAccessibleName('Hint')
})

test('Reset asks first, then deletes quizzes and keeps solves', async ({ page }) => {
  await openAppWith(page, largeHistory(3, 2))
  await button(page, 'Settings').click()
  await button(page, /^Reset quiz progress/).click()
  await answerDialog(page, 'Cancel')
  expect(await stored(page, 'sessions')).toHaveLength(3)

  await button(page, /^Reset quiz progress/).click()
  await answerDialog(page, 'Reset')
  await button(page, 'Back').click()
  await expect(button(page, /not played$/)).toHaveCount(3)
  await tab(page, 'IQ').click()
  await expect(heading(page, 'Complete a quiz to get your estimate')).toBeVisible()
  await expect.poll(() => stored(page, 'answers')).toEqual([])
  expect(await stored(page, 'solves')).toHaveLength(2)
})

test('About states the data practice', async ({ page }) => {
  await openApp(page)
  await button(page, 'Settings').click()
  await button(page, /^About/).click()
  await expect(page.getByText('collects no user data and shares none')).toBeVisible()
})
