import type { Page } from '@playwright/test'

import { freshProject, type Row, seedQuestions } from './seed'

/** Gives the page a question bank of its own. Call it before the page loads. */
export async function serveQuestions(page: Page, rows: Row[]): Promise<void> {
  const emulatorProject = freshProject()
  await seedQuestions(emulatorProject, rows)
  await page.addInitScript((settings) => Object.assign(globalThis, settings), { emulatorProject })
}
