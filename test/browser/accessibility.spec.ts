import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { announcement, openApp } from './support/app'
import { check, hintButton, shownQuestion, startQuiz, wrongAnswerTo } from './support/quiz'
import { drawing, openSolver, result, solve } from './support/solver'
import { settle, tours } from './support/tour'

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

for (const [subject, tour] of Object.entries(tours)) {
  test(`axe finds nothing, and nothing throws: ${subject}`, async ({ page }) => {
    const thrown: Error[] = []
    page.on('pageerror', (error) => thrown.push(error))
    await tour(page, async (state, mainButton) => {
      await expect(mainButton).toBeVisible()
      await settle(page)
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_A_AND_AA).analyze()
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      )
      expect.soft(findings, state).toEqual([])
    })
    expect(thrown).toEqual([])
  })
}

test('a solved series and its rule read aloud in words', async ({ page }) => {
  await openSolver(page)
  await solve(page, '2, 6, 12, 20, 30')
  await expect(announcement(page)).toHaveText('Quadratic. Next: 42, 56, 72')
  await expect(result(page).getByRole('math').first()).toHaveAccessibleName(
    'term n equals n squared plus n',
  )
  await expect(drawing(page)).toHaveAccessibleName(
    /^Series: 2, 6, 12, 20, 30\. Hops: plus 4, plus 6, .* Hops above those: plus 2, .* Next: 42, 56, 72\.$/,
  )
})

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a hint and a verdict ${moves ? 'are animated' : 'hold still under reduced motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion })
    await openApp(page)
    await startQuiz(page, 'Easy')
    await settle(page)
    const motions = await page.evaluateHandle(() => {
      const seen: string[] = []
      for (const type of ['animationstart', 'transitionstart'])
        addEventListener(type, () => seen.push(type))
      return seen
    })
    const question = await shownQuestion(page)
    await hintButton(page).click()
    await check(page, wrongAnswerTo(question))
    await settle(page)
    expect((await motions.jsonValue()).length > 0).toBe(moves)
  })
}
