import { expect, test, type Locator, type Page } from '@playwright/test'
import { largeHistory } from '../fixtures/largeHistory'
import { answerDialog, button, openAppWith, stored, tab } from './support/app'
import { openSolver, seriesField, solve, tiles } from './support/solver'

const entries = (page: Page) =>
  page.getByRole('list', { name: 'Past solves' }).getByRole('listitem')

async function swipeLeft(row: Locator, distance: number) {
  const { x, y, width, height } = (await row.boundingBox())!
  const touchscreen = await row.page().context().newCDPSession(row.page())
  for (let step = 0; step <= 10; step++) {
    await touchscreen.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * 0.7 - (distance * step) / 10, y: y + height / 2 }],
    })
  }
  await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}

test.describe('With three solves', () => {
  test.beforeEach(async ({ page }) => {
    await openSolver(page)
    for (const text of ['1/2, 1, ?, 2, 5/2', '2, 4, 8, 16', '17, 190, 43, 8, 151, 66'])
      await solve(page, text)
    await button(page, 'History').click()
  })

  test('they are listed newest first, also after a restart', async ({ page }) => {
    const listed = [/No known pattern found/, /2, 4, 8, 16.*Geometric/, /1\/2, 1, \?/]
    await expect(entries(page)).toHaveText(listed)
    await page.reload()
    await expect(entries(page)).toHaveText(listed)
  })

  test('a tap reloads one as it was typed, and saves nothing new', async ({ page }) => {
    await button(page, /^1 over 2/).click()
    await expect(seriesField(page)).toHaveValue('1/2, 1, ?, 2, 5/2')
    await expect(tiles(page, 'found')).toHaveText(/^(3\/2|1\.5)$/)
    expect(await stored(page, 'solves')).toHaveLength(3)
  })

  test('a swipe deletes one', async ({ page }) => {
    await entries(page).nth(1).hover()
    await swipeLeft(entries(page).nth(1), 220)
    await expect(entries(page)).toHaveText([/17, 190/, /1\/2/])
    await expect.poll(() => stored(page, 'solves')).toHaveLength(2)
  })

  test('a swipe with a mouse deletes one without opening it', async ({ page }) => {
    await entries(page)
      .first()
      .hover({ position: { x: 280, y: 30 } })
    await page.mouse.down()
    await page.mouse.move(60, (await entries(page).first().boundingBox())!.y + 30, { steps: 10 })
    await page.mouse.up()
    await expect(entries(page)).toHaveText([/2, 4, 8/, /1\/2/])
  })

  test('the bin deletes one with no swipe', async ({ page }) => {
    await button(page, 'Delete 2, 4, 8, 16').click()
    await expect(entries(page)).toHaveText([/17, 190/, /1\/2/])
  })

  test('cancelling Clear all keeps them', async ({ page }) => {
    await button(page, 'Clear all').click()
    await answerDialog(page, 'Cancel')
    await expect(entries(page)).toHaveCount(3)
  })
})

test('a long history draws only the rows near the screen', async ({ page }) => {
  await openAppWith(page, largeHistory(0, 1000))
  await tab(page, 'Solver').click()
  await button(page, 'History').click()
  await expect(entries(page).first()).toContainText('999, 1003')
  await expect(async () => {
    await entries(page).last().scrollIntoViewIfNeeded()
    expect(
      parseInt(await entries(page).last().getByRole('button').first().innerText()),
    ).toBeLessThan(850)
  }).toPass({ intervals: [50] })
  expect(await entries(page).count()).toBeLessThan(120)
})
