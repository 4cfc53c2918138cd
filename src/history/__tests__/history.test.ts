import fc from 'fast-check'

import { createDevice, readHook, saveUnsolved, settle } from '../../../test/fixtures/device'
import { largeHistory } from '../../../test/fixtures/largeHistory'

test('a solve keeps the text as typed, the terms without the blank, and the pattern', async () => {
  const device = createDevice()
  const pattern = {
    id: 'geometric',
    name: 'Geometric',
    rule: '×2',
    next: [8, 16, 32],
    steps: ['Double.'],
  }
  const app = await device.launch()
  app.saveSolve('1/2 ? 2 4', { terms: [0.5, null, 2, 4], pattern })
  saveUnsolved(app, '8 91 13')
  await settle()

  expect(readHook((await device.launch()).useSolves)).toMatchObject([
    { text: '8 91 13', patternId: null, patternName: null, rule: null, next: [], steps: [] },
    {
      text: '1/2 ? 2 4',
      input: [0.5, 2, 4],
      patternId: 'geometric',
      patternName: 'Geometric',
      rule: '×2',
      next: [8, 16, 32],
      steps: ['Double.'],
    },
  ])
})

test('deleting every row on show brings up the older ones', async () => {
  const device = createDevice(largeHistory(0, 150))
  const app = await device.launch()
  const newest = readHook(app.useSolves)
  expect(newest.length).toBeLessThan(150)
  for (const { id } of newest) app.deleteSolve(id)
  await settle()
  expect(readHook(app.useSolves)).toHaveLength(150 - newest.length)
})

test('a page still being read does not bring solves back after Clear all', async () => {
  const device = createDevice(largeHistory(0, 300))
  const app = await device.launch()
  device.failsToRead = () => void queueMicrotask(app.clearSolves)
  await app.loadOlderSolves()
  await settle()
  expect(readHook(app.useSolves)).toEqual([])
  expect(device.disk).toEqual({})
  expect(readHook(app.useStorageTrouble)).toBeNull()
})

test('any run of saves, deletions, clearing and restarts behaves like a plain list', async () => {
  const action = fc.constantFrom('save', 'save', 'save', 'save', 'delete', 'restart', 'clear')
  const property = fc.asyncProperty(
    fc.array(fc.tuple(action, fc.nat()), { minLength: 30 }),
    async (steps) => {
      const device = createDevice()
      let app = await device.launch()
      let expected = []
      for (const [step, [name, pick]] of steps.entries()) {
        if (name === 'save') {
          // So long that every third one starts a page.
          saveUnsolved(app, String(step).padEnd(25_000))
          expected.unshift(step)
        } else if (name === 'delete' && expected.length > 0) {
          app.deleteSolve(readHook(app.useSolves)[pick % expected.length].id)
          expected.splice(pick % expected.length, 1)
        } else if (name === 'clear') {
          app.clearSolves()
          expected = []
        } else {
          await settle()
          app = await device.launch()
        }
        expect(readHook(app.useSolves).map(({ text }) => Number(text))).toEqual(expected)
      }
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 10 })
})
