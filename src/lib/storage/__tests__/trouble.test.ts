import {
  createDevice,
  play,
  readHook,
  saveUnsolved,
  settle,
} from '../../../../test/fixtures/device'
import { largeHistory } from '../../../../test/fixtures/largeHistory'

jest.useFakeTimers()
jest.spyOn(console, 'warn').mockImplementation(() => {})
afterEach(() => jest.clearAllTimers())

describe('a failed save', () => {
  test.each([
    ['on request', (app) => app.retrySaves()],
    ['after a while', () => jest.advanceTimersByTime(5000)],
  ])('is shown, and tried again %s with nothing lost', async (_, retry) => {
    const device = createDevice()
    const app = await device.launch()
    device.failsToWrite = () => true
    await play(app, 'hard', 'rrrrrrrrrr')
    expect(app.useResults.getState().estimate.iq).toBe(145)
    expect(readHook(app.useStorageTrouble)).toBe('saveFailed')

    retry(app)
    await settle()
    expect(readHook(app.useStorageTrouble)).toBe('saveFailed')

    device.failsToWrite = () => false
    retry(app)
    await settle()
    expect(readHook(app.useStorageTrouble)).toBeNull()
    expect((await device.launch()).useProgress.getState().estimate.iq).toBe(145)
  })

  test('of an answer keeps its session from being saved as finished', async () => {
    const device = createDevice()
    device.failsToWrite = (key) => key === 'numhop.answers'
    await play(await device.launch(), 'easy', 'rrrrrrrrrr')
    expect(device.records('sessions')).toMatchObject([{ state: 'active' }])
  })

  test('on a full disk does not stop Clear all from making room', async () => {
    const device = createDevice(largeHistory(0, 300))
    const size = (disk) => JSON.stringify(disk).length
    const capacity = size(device.disk)
    device.failsToWrite = (key, text) => size({ ...device.disk, [key]: text }) > capacity
    const app = await device.launch()
    saveUnsolved(app, 'one too many')
    await settle()
    expect(readHook(app.useStorageTrouble)).toBe('saveFailed')

    app.clearSolves()
    await settle()
    expect(device.disk).toEqual({})
    expect(readHook(app.useStorageTrouble)).toBeNull()
  })
})

describe('data that cannot be read', () => {
  const lists = ['sessions', 'answers', 'solves', 'settings', 'shown']

  test.each([
    ['cut short', '{"version":1,"records":[{"id":"a'],
    ['empty', ''],
    ['of the wrong shape', '{"version":1,"records":{}}'],
    ['null', 'null'],
    ['from a newer format', '{"version":2,"records":[]}'],
  ])('is never written over when a value is %s', async (_, text) => {
    const damaged = Object.fromEntries(lists.map((list) => [`numhop.${list}`, text]))
    const device = createDevice(damaged)
    let app = await device.launch()
    expect(readHook(app.useStorageTrouble)).toBe('keptAside')
    app.setHintPenalty(false)
    saveUnsolved(app, 'new')
    await play(app, 'easy', 'hhhhhhhhhh')

    app = await device.launch()
    expect(device.disk).toMatchObject(damaged)
    expect(app.useProgress.getState().estimate.iq).toBe(145)
    expect(readHook(app.useSolves)).toMatchObject([{ text: 'new' }])
  })

  test('keeps a damaged record through changes to its page, and opens its neighbours', async () => {
    const [first, second] = createDevice(largeHistory(0, 2)).records('solves')
    const damaged = [{ ...first, id: 'x', createdAt: 'yesterday' }, null, 7]
    const records = [first, ...damaged, second]
    const device = createDevice({ 'numhop.solves': JSON.stringify({ version: 1, records }) })
    const app = await device.launch()
    expect(readHook(app.useSolves)).toEqual([second, first])
    expect(readHook(app.useStorageTrouble)).toBe('keptAside')

    app.deleteSolve(first.id)
    app.deleteSolve(second.id)
    await settle()
    expect(device.records('solves')).toEqual(damaged)
  })

  test.each([
    ['a value', { failsToRead: (key) => key === 'numhop.solves.1' }],
    ['the list of keys', { failsToList: true }],
  ])('is all there again when reading %s failed only once', async (_, fault) => {
    const device = Object.assign(createDevice(largeHistory(0, 150)), fault)
    const solves = device.records('solves')
    const app = await device.launch()
    expect(readHook(app.useStorageTrouble)).toBe('keptAside')
    saveUnsolved(app, 'meanwhile')
    await settle()

    const restarted = await createDevice(device.disk).launch()
    await restarted.loadOlderSolves()
    expect(readHook(restarted.useSolves)).toMatchObject([
      { text: 'meanwhile' },
      ...solves.reverse(),
    ])
    expect(readHook(restarted.useStorageTrouble)).toBeNull()
  })

  test('is told until dismissed, and again when there is more', async () => {
    const device = createDevice({ 'numhop.solves': '{' })
    await device.launch()
    const app = await device.launch()
    expect(readHook(app.useStorageTrouble)).toBe('keptAside')
    app.dismissKeptAside()
    await settle()
    expect(readHook((await device.launch()).useStorageTrouble)).toBeNull()

    device.disk['numhop.answers'] = '{'
    expect(readHook((await device.launch()).useStorageTrouble)).toBe('keptAside')
  })

  test('goes when the learner deletes everything of its kind', async () => {
    const device = createDevice({
      'numhop.sessions': '{',
      'numhop.answers.3': '{',
      'numhop.solves': '{',
    })
    const app = await device.launch()
    app.resetProgress()
    await settle()
    expect(device.disk).toEqual({ 'numhop.solves': '{' })
  })
})
