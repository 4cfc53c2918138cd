import { expect, test } from '@playwright/test'
import { heading, openApp } from './support/app'
import { layoutFaults } from './support/layoutFaults'
import { enlargeText, settle, tours } from './support/tour'

const displays = [
  { name: 'a small phone', width: 320, height: 568, text: 1 },
  { name: 'a small phone with double-size text', width: 320, height: 568, text: 2 },
  { name: 'a small phone less its keyboard', width: 320, height: 568 - 216, text: 1 },
  { name: 'a phone', width: 390, height: 844, text: 1 },
  { name: 'a phone with large text, less its keyboard', width: 390, height: 844 - 336, text: 1.5 },
  { name: 'a tablet', width: 820, height: 1180, text: 1 },
]

for (const { name, width, height, text } of displays) {
  test.describe(`On ${name}`, () => {
    // Without motion, every state is measured at rest.
    test.use({ viewport: { width, height }, contextOptions: { reducedMotion: 'reduce' } })

    for (const [subject, tour] of Object.entries(tours)) {
      test(`nothing is clipped, overlapping, small or out of reach: ${subject}`, async ({
        page,
      }) => {
        await enlargeText(page, text)
        await tour(page, async (state, mainButton) => {
          await expect.soft(mainButton, state).toBeInViewport({ ratio: 0.9 })
          await settle(page)
          expect.soft(await page.evaluate(layoutFaults), state).toEqual([])
          if (process.env.SCREENSHOTS) {
            await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}/${state}.png` })
          }
        })
      })
    }
  })
}

test('text follows the size that the learner has set', async ({ page }) => {
  await enlargeText(page, 2)
  await openApp(page)
  await expect(page.getByText('Type it in and see the rule.')).toHaveCSS('font-size', '32px')
  await expect(heading(page, 'Spot the pattern')).toBeVisible()
})
