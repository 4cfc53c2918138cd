import { expect, type Locator, type Page } from '@playwright/test'

// Covered screens stay in the DOM, so everything is found by role, which skips them.

export function button(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true })
}

export function heading(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true })
}

export function tab(page: Page, name: 'Home' | 'Solver' | 'IQ'): Locator {
  return page.getByRole('tab', { name })
}

export function toast(page: Page): Locator {
  return page.getByTestId('toast')
}

/** What a screen reader was last told. Unlike the toast, it stays until the next announcement. */
export function announcement(page: Page): Locator {
  return page.getByRole('log')
}

export async function openApp(page: Page): Promise<void> {
  await page.goto('/')
  await expect(heading(page, 'Spot the pattern')).toBeVisible()
}

/** Presses one of the open dialog's buttons and waits for it to close. */
export async function answerDialog(page: Page, name: string): Promise<void> {
  await button(page.getByRole('dialog'), name).click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

/** The records on the first page of a stored list. */
export function stored(
  page: Page,
  list: 'sessions' | 'answers' | 'solves',
): Promise<Record<string, unknown>[]> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '{}').records ?? [],
    `numhop.${list}`,
  )
}

/** Starts the app on these stored values. */
export async function openAppWith(page: Page, values: Record<string, string>): Promise<void> {
  await openApp(page)
  await page.evaluate((entries) => void Object.assign(localStorage, entries), values)
  await openApp(page)
}

/** Makes every write fail, as a full disk does, until the returned function is called. */
export async function fillDisk(page: Page): Promise<() => Promise<void>> {
  const setItem = await page.evaluateHandle(() => {
    const original = Storage.prototype.setItem
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError')
    }
    return original
  })
  return () => setItem.evaluate((original) => void (Storage.prototype.setItem = original))
}
