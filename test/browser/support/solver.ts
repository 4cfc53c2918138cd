import type { Locator, Page } from '@playwright/test'
import { button, openApp, tab } from './app'

export function seriesField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Series' })
}

export function result(page: Page): Locator {
  return page.getByRole('region', { name: 'Result' })
}

/** The first drawing of a series on the page in front. */
export function drawing(page: Page): Locator {
  return page.getByRole('img', { name: /^Series: / }).first()
}

export function tiles(page: Page, role: 'given' | 'blank' | 'found' | 'next' | '' = ''): Locator {
  return drawing(page).getByTestId(new RegExp(`^tile-${role}`))
}

export function hops(page: Page): Locator {
  return drawing(page).getByTestId('hop')
}

export function steps(page: Page): Locator {
  return page.getByRole('list', { name: 'Steps' }).first().getByRole('listitem')
}

export async function openSolver(page: Page): Promise<void> {
  await openApp(page)
  await tab(page, 'Solver').click()
}

export async function solve(page: Page, text: string): Promise<void> {
  await seriesField(page).fill(text)
  await button(page, 'Solve').click()
}
