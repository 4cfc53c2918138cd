import { expect, test, type Locator } from '@playwright/test'
import { NUMERIC } from '../emulator/rows'
import { announcement, button, heading, stored, toast } from './support/app'
import { answerField, check, expectQuestion, hintButton, option, verdict } from './support/quiz'
import { drawing, hops, steps, tiles } from './support/solver'
import { ask, DOUBLING, WORD_PROBLEM } from './support/editorQuestions'

test('the first hint says where to look and the second draws hops, short of the blank', async ({
  page,
}) => {
  await ask(page, DOUBLING)
  await expect(hintButton(page)).toContainText('halves the points')
  await hintButton(page).click()
  await expect(page.getByRole('region', { name: 'Hint' })).toContainText(DOUBLING.hint)
  await expect(hops(page)).toHaveCount(0)

  await hintButton(page).click()
  await expect(hops(page).first()).toBeVisible()
  await expect(drawing(page)).not.toContainText(/127|64/)
  await expect(hintButton(page)).toBeDisabled()

  await check(page, 127)
  await expect.poll(() => stored(page, 'answers')).toMatchObject([{ hintUsed: true }])
})

test('a wrong choice gets its verdict in every form, and its slip is named', async ({ page }) => {
  await ask(page, DOUBLING)
  await check(page, 95)
  await expect(toast(page)).toContainText('Not quite')
  await expect(verdict(page)).toContainText(/The answer is 127.*95 adds the last gap, 32, again/)
  await expect(announcement(page)).toContainText('Not quite. The answer is 127. 95 adds')
  await expect(option(page, 95)).toHaveAccessibleName('95, wrong')
  await expect(option(page, 95)).toHaveCSS('background-color', 'rgb(255, 227, 223)')
  await expect(option(page, 127)).toHaveAccessibleName('127, correct')
  await expect(option(page, 127)).toBeDisabled()
  await expect(tiles(page, 'found')).toHaveText('127')
  await expect(hops(page).first()).toBeVisible()
  await expect(page.getByRole('img', { name: 'Answers: wrong' })).toBeVisible()
  await expect(toast(page)).toBeHidden()
})

test('the explanation is shown on request, and recorded', async ({ page }) => {
  await ask(page, DOUBLING)
  await expect(button(page, 'Show explanation')).toBeHidden()
  await check(page, 127)
  await expect.poll(() => stored(page, 'answers')).toMatchObject([{ explanationViewed: false }])
  await button(page, 'Show explanation').click()
  await expect(steps(page)).toContainText(DOUBLING.steps)
  await expect.poll(() => stored(page, 'answers')).toMatchObject([{ explanationViewed: true }])
})

for (const [typed, said] of [
  ['95', /The answer is 127.*adds the last gap/],
  ['500', /The answer is 127Show explanation/],
  [' +127.0 ', /Yes, it’s 127/],
] as const) {
  test(`typing "${typed}" and pressing Enter gives ${said}`, async ({ page }) => {
    await ask(page, { ...DOUBLING, ...NUMERIC })
    await answerField(page).fill(typed)
    await answerField(page).press('Enter')
    await expect(verdict(page)).toContainText(said)
    await expect(answerField(page)).not.toBeEditable()
  })
}

test('what is not a number costs nothing, however often it is tried', async ({ page }) => {
  await ask(page, { ...DOUBLING, ...NUMERIC })
  for (const typed of ['', '0x10', 'Infinity', '4 2']) {
    await answerField(page).fill(typed)
    await expect(page.getByRole('alert')).toBeHidden()
    await button(page, 'Check').click()
    await expect(page.getByRole('alert')).toBeVisible()
  }
  await check(page, 127)
  await expect.poll(() => stored(page, 'answers')).toMatchObject([{ correct: true }])
})

test('Check with nothing chosen asks for a choice', async ({ page }) => {
  await ask(page, DOUBLING)
  await button(page, 'Check').click()
  await expect(page.getByRole('alert')).toHaveText('Choose an answer first')
  await option(page, 95).click()
  await expect(page.getByRole('alert')).toBeHidden()
  await expect(option(page, 95)).toBeChecked()
})

test('a double tap neither records twice, skips the verdict nor spends a hint', async ({
  page,
}) => {
  // Both taps are made inside the page, so that a slow machine cannot stretch the time between.
  async function doubleTap(target: Locator) {
    await target.click({ trial: true })
    await target.evaluate(async (element) => {
      const { left, top } = element.getBoundingClientRect()
      for (let tap = 0; tap < 2; tap++) {
        ;(document.elementFromPoint(left + 30, top + 30) as HTMLElement).click()
        await new Promise((resolve) => setTimeout(resolve, 120))
      }
    })
  }

  await ask(page, DOUBLING)
  await option(page, 127).click()
  await doubleTap(button(page, 'Check'))
  await expect(verdict(page)).toBeVisible()
  await expectQuestion(page, 1)

  await doubleTap(button(page, 'Next'))
  await expectQuestion(page, 2)
  await expect(page.getByRole('region', { name: 'Hint' })).toBeHidden()
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0)
  expect(await stored(page, 'answers')).toHaveLength(1)
})

test('an editor’s word problem shows as written, with no tiles', async ({ page }) => {
  await ask(page, WORD_PROBLEM)
  await expect(heading(page, WORD_PROBLEM.prompt)).toBeVisible()
  await hintButton(page).click()
  await expect(hintButton(page)).toBeDisabled()
  await check(page, 48)
  await button(page, 'Show explanation').click()
  await expect(steps(page)).toContainText(WORD_PROBLEM.steps)
  await expect(drawing(page)).toBeHidden()
})

test('an editor’s key stands, without hops or slips, where the solver disagrees', async ({
  page,
}) => {
  await ask(page, { ...DOUBLING, answer: 129 })
  await check(page, 95)
  await expect(verdict(page)).toContainText('The answer is 129Show explanation')
  await expect(hops(page)).toHaveCount(0)
})
