import { expect, test } from '@playwright/test'
import { button, heading, stored, tab } from './support/app'
import { hops, openSolver, result, seriesField, solve, tiles } from './support/solver'
import { solved } from './support/tour'

test.beforeEach(({ page }) => openSolver(page))

test('the key row types a whole series, and Enter solves it', async ({ page }) => {
  await seriesField(page).click()
  for (const key of [
    'Minus',
    '1',
    'Fraction bar',
    '2',
    'Comma',
    '0',
    'Comma',
    'Blank',
    'Comma',
    '1',
    'Comma',
    '1.5',
  ]) {
    if (/\d/.test(key)) await page.keyboard.type(key)
    else await button(page, key).click()
  }
  await expect(seriesField(page)).toHaveValue('−1/2, 0, ?, 1, 1.5')
  await page.keyboard.press('Enter')
  await expect(tiles(page, 'found')).toHaveText(/^(0\.5|1\/2)$/)
})

test('a key goes in at the caret, or in place of the selection', async ({ page }) => {
  await seriesField(page).pressSequentially('2, 48')
  await page.keyboard.press('ArrowLeft')
  await button(page, 'Comma').click()
  await button(page, 'Minus').click()
  await page.keyboard.type('1')
  await expect(seriesField(page)).toHaveValue('2, 4, −18')

  await page.keyboard.press('Home')
  await page.keyboard.press('Shift+ArrowRight')
  await button(page, 'Blank').click()
  await expect(seriesField(page)).toHaveValue('?, 4, −18')
})

test('after an example is picked, a key goes in at its end', async ({ page }) => {
  await seriesField(page).pressSequentially('7')
  await button(page, '2, 4, 8, 16').click()
  await button(page, 'Comma').click()
  await page.keyboard.type('32')
  await expect(seriesField(page)).toHaveValue('2, 4, 8, 16, 32')
})

test('gaps and their gaps are drawn as stacked hops, on one line of a phone', async ({ page }) => {
  await solve(page, '2, 6, 12, 20, 30')
  await expect(hops(page)).toHaveCount(13)
  const tops = await tiles(page).evaluateAll((all) =>
    all.map((tile) => tile.getBoundingClientRect().top),
  )
  expect(tops).toEqual(Array(8).fill(tops[0]))
})

test('interleaved series differ in shape, not only in colour', async ({ page }) => {
  await solve(page, '2, 2, 6, 4, 18, 8, 54')
  await expect(tiles(page, 'next').first()).toHaveText('16')
  const [first, second, third] = await tiles(page).evaluateAll((all) =>
    all.map((tile) => getComputedStyle(tile).borderRadius),
  )
  expect(second).not.toBe(first)
  expect(third).toBe(first)
})

test('the next terms of thirty are in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await solve(page, Array.from({ length: 30 }, (_, n) => 100 + 7 * n).join(' '))
  await expect(result(page).getByText('310, 317, 324', { exact: true })).toBeInViewport({
    ratio: 0.9,
  })
  await expect(tiles(page)).toHaveCount(33)
})

test('a blank is filled in', async ({ page }) => {
  await solve(page, '9, 11, 20, 31, ?, 82')
  await expect(tiles(page, 'found')).toHaveText('51')
  await expect(result(page)).toContainText(/Missing\s*51/)
})

test('a result says how well it is supported, and gives its other names', async ({ page }) => {
  await solve(page, '3, 7, 15')
  await expect(result(page)).toContainText('Add another term to confirm')
  await solve(page, '2, 5, 10, 17')
  await expect(result(page)).toContainText('Confirmed by')
  await expect(result(page)).toContainText(/Also known as.*Squares \+ 1/)
})

test('a rival rule is folded away until asked for', async ({ page }) => {
  await solve(page, '2, 3, 5')
  await expect(heading(page, /^Prime/)).toBeVisible()
  await expect(heading(page, /^Fibonacci/)).toBeHidden()
  await button(page, /^Also fits/).click()
  await expect(heading(page, /^Fibonacci/)).toBeVisible()
  await expect(result(page)).toContainText('8, 13, 21')
})

test('no pattern: the advice is to add terms, and the solve is saved', async ({ page }) => {
  await solve(page, '17, 190, 43, 8, 151, 66, 102')
  await expect(heading(page, 'No known pattern found')).toBeVisible()
  await expect(result(page)).toContainText('add more terms')
  await expect.poll(() => stored(page, 'solves')).toMatchObject([{ patternId: null }])
})

test('a tap on the suspect term corrects it and solves', async ({ page }) => {
  await solve(page, '196, 169, 144, 121, 100, 80, 64')
  await button(page, /^If 80 were 81/).click()
  await expect(seriesField(page)).toHaveValue('196, 169, 144, 121, 100, 81, 64')
  await expect(tiles(page, 'next')).toHaveText(['49', '36', '25'])
})

test('an error names its cause, replaces the result, and goes on editing', async ({ page }) => {
  await solve(page, '1, 2, 3')
  await solve(page, '1, 2, abc, 4')
  await expect(page.getByRole('alert')).toContainText('abc')
  await expect(result(page)).toBeHidden()
  await seriesField(page).press('5')
  await expect(page.getByRole('alert')).toBeHidden()
})

test('a huge paste is refused, not cut short', async ({ page }) => {
  await solve(page, '1, '.repeat(20_000))
  await expect(page.getByRole('alert')).toContainText(/30|long/)
  expect(await stored(page, 'solves')).toEqual([])
})

test('the series and its result stay through a change of tab, until cleared', async ({ page }) => {
  await solve(page, '1, 4, 9, 16')
  await tab(page, 'Home').click()
  await button(page, /^Stuck on a series/).click()
  await expect(tiles(page, 'next')).toHaveText(['25', '36', '49'])
  await button(page, 'Clear the series').click()
  await expect(seriesField(page)).toBeEmpty()
  await expect(seriesField(page)).toBeFocused()
  await expect(result(page)).toBeHidden()
})

test('every sign that the solver prints is drawn in a bundled font', async ({ page }) => {
  const inspector = await page.context().newCDPSession(page)
  await inspector.send('DOM.enable')
  await inspector.send('CSS.enable')
  for (const text of [
    ...Object.values(solved),
    '1, 32, 81, 64, 25',
    '1, −4, 9, −16',
    '0, 1, 1, 2, 4, 7',
    '4, 6, 10, 18, 34',
  ]) {
    await solve(page, text)
    await expect(result(page)).toBeVisible()
    const { root } = await inspector.send('DOM.getDocument')
    const { nodeIds } = await inspector.send('DOM.querySelectorAll', {
      nodeId: root.nodeId,
      selector: '[aria-label=Result] [dir]',
    })
    const used = await Promise.all(
      nodeIds.map((nodeId) => inspector.send('CSS.getPlatformFontsForNode', { nodeId })),
    )
    const bundled = used.flatMap(({ fonts }) => fonts.map((font) => font.isCustomFont))
    expect(new Set(bundled), text).toEqual(new Set([true]))
  }
})
