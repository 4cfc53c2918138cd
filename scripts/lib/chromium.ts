import type { LaunchOptions } from '@playwright/test'
import { sync as which } from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Points Playwright at the installed Chromium, so that it downloads no browser of its own. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which(name, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return { executablePath }
}
