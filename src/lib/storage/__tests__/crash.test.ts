import { createDevice, play, saveUnsolved, settle } from '../../../../test/fixtures/device'
import { largeHistory } from '../../../../test/fixtures/largeHistory'

/** Restarts from every state the disk went through, and again from those of each recovery. */
async function afterEveryCrash(device, check) {
  for (const disk of device.crashPoints) {
    const restarted = createDevice(disk)
    check(await restarted.launch(), restarted)
    await afterEveryCrash({ crashPoints: restarted.crashPoints.slice(1, 2) }, check)
  }
}

test('a quiz cut off at any write counts in full or not at all', async () => {
  // With this much history the answers run on to a new page in the middle of the quiz.
  const device = createDevice(largeHistory(25, 0))
  const app = await device.launch()
  const before = app.useProgress.getState()
  await play(app, 'hard', 'rrwhrrwrhr')
  const after = app.useProgress.getState()
  const written = device.writes.map(({ key }) => key)
  expect(written).toEqual(expect.arrayContaining(['numhop.answers', 'numhop.answers.1']))

  const answerCounts = new Set()
  await afterEveryCrash(device, (restarted, { records }) => {
    const state = records('sessions')[25]?.state
    expect([undefined, 'abandoned', 'finished']).toContain(state)
    expect(restarted.useProgress.getState()).toEqual(state === 'finished' ? after : before)
    answerCounts.add(records('answers').length - 250)
  })
  expect([...answerCounts]).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])
})

test('a reset cut off at any write is completed, and spares the solves', async () => {
  const device = createDevice(largeHistory(100, 5))
  const app = await device.launch()
  app.resetProgress()
  await settle()

  expect(device.crashPoints.length).toBeGreaterThan(5)
  await afterEveryCrash(device, (restarted, { disk, records }) => {
    expect(restarted.useProgress.getState()).toMatchObject({ estimate: null, trend: [] })
    expect(Object.keys(disk)).toEqual(['numhop.solves'])
    expect(records('solves')).toHaveLength(5)
  })
})

test('Clear all cut off at any write is completed, and never takes a later solve with it', async () => {
  const device = createDevice(largeHistory(1, 400))
  const app = await device.launch()
  app.clearSolves()
  saveUnsolved(app, 'later')
  await settle()

  const outcomes = []
  await afterEveryCrash(device, (_, { records }) => {
    expect(records('answers')).toHaveLength(10)
    outcomes.push(...records('solves').map(({ text }) => text))
  })
  expect(outcomes).toEqual(['later'])
})

test('deleting a solve is a single write', async () => {
  const device = createDevice(largeHistory(0, 400))
  const solves = device.records('solves')
  const app = await device.launch()
  app.deleteSolve(solves[390].id)
  await settle()

  expect(device.crashPoints).toHaveLength(1)
  expect(device.records('solves')).toEqual(solves.filter((_, index) => index !== 390))
})
