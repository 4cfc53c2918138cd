import {
  createDevice,
  play,
  readHook,
  saveUnsolved,
  settle,
} from '../../../../test/fixtures/device'
import { largeHistory } from '../../../../test/fixtures/largeHistory'
import { PAGE_LENGTH } from '../pages'

const stored = largeHistory()
const pagesOf = (keys, list) => keys.filter((key) => key.startsWith(`numhop.${list}`))

test('start-up reads only the newest answers and solves of ten heavy years', async () => {
  const device = createDevice(stored)
  const { trend, levels } = (await device.launch()).useProgress.getState()

  expect(trend).toHaveLength(3650)
  expect(levels.easy.attempts + levels.medium.attempts + levels.hard.attempts).toBe(36_500)
  expect(pagesOf(device.reads, 'answers').length).toBeLessThanOrEqual(2)
  expect(pagesOf(device.reads, 'solves').length).toBeLessThanOrEqual(3)
  expect(device.writes).toEqual([])
})

test('scrolling reaches all 10,000 solves, newest first', async () => {
  const device = createDevice(stored)
  const app = await device.launch()
  await Promise.all(pagesOf(Object.keys(stored), 'solves').map(app.loadOlderSolves))
  expect(readHook(app.useSolves)).toEqual(device.records('solves').reverse())
})

test.each([
  ['on day one', {}],
  ['after 36,500', stored],
])('saving an answer %s reads nothing and writes one page', async (_, disk) => {
  const device = createDevice(disk)
  const earlier = device.records('answers').length
  const app = await device.launch()
  await play(app, 'easy', '')
  Object.assign(device, { reads: [], writes: [] })
  app.checkAnswer(1)
  await settle()

  expect(device.reads).toEqual([])
  expect(device.writes).toHaveLength(1)
  expect(device.writes[0].length).toBeLessThan(PAGE_LENGTH + 300)
  expect(device.records('answers')).toHaveLength(earlier + 1)
})

test('a growing list continues under numbered keys, and drops nothing', async () => {
  const device = createDevice()
  const app = await device.launch()
  const texts = Array.from({ length: 800 }, (_, n) => `solve ${n}`)
  for (const text of texts) saveUnsolved(app, text)
  await settle()

  expect(Object.keys(device.disk)).toEqual(['numhop.solves', 'numhop.solves.1', 'numhop.solves.2'])
  expect(Math.max(...device.writes.map(({ length }) => length))).toBeLessThan(PAGE_LENGTH + 300)
  expect(device.records('solves').map(({ text }) => text)).toEqual(texts)
})
