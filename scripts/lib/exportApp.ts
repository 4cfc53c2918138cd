import { execFileSync } from 'node:child_process'
import { mkdtempSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** The folder of an Expo entry: `.` is the production app, and `dev` reads the emulator. */
export type Entry = '.' | 'dev'

/** Runs Expo's command line in the project's root, and returns what it prints. */
export function runExpo(words: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...words], {
    cwd: join(__dirname, '../..'),
    // Without .env, no test or benchmark can reach a real Firebase project.
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  })
}

/** Runs `expo export` into a new temporary folder, which the caller removes. */
export function exportApp(entry: Entry, flags: string[]): string {
  const folder = mkdtempSync(join(tmpdir(), 'numhop-export-'))
  runExpo(['export', ...flags, '--output-dir', folder, entry])
  return folder
}
