import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { hermesRunsHere } from '../../scripts/lib/engines'
import { exportApp } from '../../scripts/lib/exportApp'

const MAX_BYTES = 5_500_000
const EXPORT_LIMIT_MS = 15 * 60_000

describe.each(['ios', 'android', 'web'])('the %s production bundle', (platform) => {
  let folder
  const exported = (ending) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => ending.test(file))
      .map((file) => join(folder, file))

  beforeAll(() => {
    const bytecode = hermesRunsHere ? [] : ['--no-bytecode']
    folder = exportApp('.', ['--source-maps', '--platform', platform, ...bytecode])
  }, EXPORT_LIMIT_MS)
  afterAll(() => rmSync(folder, { recursive: true }))

  test('is at most 5.5 MB', () => {
    const bytes = exported(/\.(hbc|js)$/).reduce((sum, file) => sum + statSync(file).size, 0)
    process.stdout.write(`${platform} bundle: ${(bytes / 1e6).toFixed(2)} MB\n`)

    expect(bytes).toBeGreaterThan(0)
    expect(bytes).toBeLessThanOrEqual(MAX_BYTES)
  })

  test('holds the app, and none of its dev or test code', () => {
    const ours = exported(/\.map$/)
      .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources)
      .filter((source) => source.startsWith('/') && !source.startsWith('/node_modules/'))

    expect(ours).toContain('/src/questions/firestoreSource.ts')
    expect(ours.filter((source) => !/^\/(src|assets)\//.test(source)).sort()).toEqual([
      '/App.tsx',
      '/index.ts',
    ])
    expect(ours.filter((source) => source.includes('__tests__'))).toEqual([])
  })
})
