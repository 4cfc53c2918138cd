import { expect, test } from '@playwright/test'
import { showNumber } from '../../src/solver/numbers/show'
import { button, heading, openApp, stored, tab } from './support/app'
import { play, startQuiz, wrongAnswerTo, type Level } from './support/quiz'
import { result, steps } from './support/solver'

test.beforeEach(({ page }) => openApp(page))

for (const level of ['Easy', 'Medium', 'Hard'] satisfies Level[]) {
  test(`${level} plays to the end with right, wrong and hinted answers, and survives a restart`, async ({
    page,
  }) => {
    await startQuiz(page, level)
    const played = await play(page, { wrong: [3, 7], hinted: [2, 5, 7] })

    // Six whole points and two halves out of ten: 70 + 75 × 0.7.
    await expect(heading(page, '8 out of 10')).toBeVisible()
    await expect(page.getByRole('group')).toHaveText([
      '123IQ · Superior',
      /First estimate/,
      '3Hints used',
    ])
    const rows = button(page, /^Question \d+,/)
    const order = await rows.evaluateAll((all) =>
      all.map((row) => Number(/\d+/.exec(row.ariaLabel!))),
    )
    expect(order).toEqual([3, 7, 1, 2, 4, 5, 6, 8, 9, 10])
    await expect(rows.first()).toContainText(
      `You said ${showNumber(wrongAnswerTo(played[2]))} · answer ${showNumber(played[2].answer)}`,
    )
    await expect(rows.nth(3)).toContainText('with a hint')

    await page.reload()
    await expect(button(page, new RegExp(`^${level}.*best 80%`))).toBeVisible()
    await button(page, 'IQ 123 · Superior').click()
    await expect(heading(page, 'IQ 123')).toBeVisible()
    await expect(page.getByRole('row', { name: level }).getByRole('cell')).toHaveText([
      '10',
      '8',
      '80%',
    ])
  })
}

test('a review row opens to its explanation, then in the Solver, and back', async ({ page }) => {
  await startQuiz(page, 'Hard')
  const [question] = await play(page, { wrong: [1] })
  await button(page, /^Question 1, wrong/).click()
  await expect(steps(page)).toContainText(question.steps)
  await expect.poll(async () => (await stored(page, 'answers'))[0].explanationViewed).toBe(true)

  await button(page, 'Open in Solver').click()
  await expect(result(page)).toContainText(
    new RegExp(`(Missing|Next)${showNumber(question.answer)}`),
  )
  await button(page, 'Back').click()
  await expect(heading(page, '9 out of 10')).toBeVisible()
  await button(page, 'Home').click()
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true')
})

test('Retry plays the same level, and its result shows the change', async ({ page }) => {
  await startQuiz(page, 'Easy')
  await play(page, { wrong: [1, 2, 3, 4] })
  await button(page, 'Retry').click()
  await expect(heading(page, 'Easy, question 1 of 10')).toBeVisible()
  await play(page)
  await expect(page.getByText('Your best on Easy so far')).toBeVisible()
  await expect(page.getByRole('group', { name: 'Change: plus 15' })).toBeVisible()
  await button(page, 'IQ').click()
  await expect(page.getByRole('img', { name: /2 quizzes: from 115 .* to 130/ })).toBeVisible()
})
