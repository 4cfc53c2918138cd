import { createDevice, play, readHook, saveUnsolved, settle } from '../../../test/fixtures/device'

test('the figures count finished sessions only, and survive a restart', async () => {
  const device = createDevice()
  const app = await device.launch()
  await play(app, 'easy', 'rrrrrrrrrw')
  await play(app, 'easy', 'rrrrrwwwww')
  await play(app, 'easy', 'rrrrrrwwww')
  await play(app, 'hard', 'rrrrrrrrr')
  app.leaveQuiz()
  await settle()

  const progress = app.useProgress.getState()
  expect(progress).toMatchObject({
    estimate: { iq: 120, label: 'Superior' },
    trend: [{ iq: 138 }, { iq: 123 }, { iq: 120 }],
    levels: {
      easy: { attempts: 30, correct: 20, accuracy: 67, bestAccuracy: 90 },
      hard: { attempts: 0, correct: 0, accuracy: null, bestAccuracy: null },
    },
  })
  expect((await device.launch()).useProgress.getState()).toEqual(progress)
})

test('the estimate reaches back past pages of abandoned answers', async () => {
  const device = createDevice()
  const app = await device.launch()
  await play(app, 'hard', 'wwwwwwwwww')
  for (let quiz = 0; quiz < 60; quiz++) await play(app, 'easy', 'rrrrrrrrr')
  await play(app, 'easy', 'rrrrrrrrrr')

  expect(Object.keys(device.disk)).toContain('numhop.answers.2')
  expect((await device.launch()).useProgress.getState().estimate.iq).toBe(89)
})

test('the hint penalty is on at first, and moves the estimate but not the trend', async () => {
  const device = createDevice()
  const app = await device.launch()
  await play(app, 'easy', 'hhhhhhhhhh')
  expect(app.useProgress.getState().estimate.iq).toBe(108)

  app.setHintPenalty(false)
  await settle()
  const expected = { estimate: { iq: 145 }, trend: [{ iq: 108 }] }
  expect(app.useProgress.getState()).toMatchObject(expected)
  expect((await device.launch()).useProgress.getState()).toMatchObject(expected)
})

test('a reset removes the sessions and answers, and nothing else', async () => {
  const device = createDevice()
  const app = await device.launch()
  const empty = app.useProgress.getState()
  app.setHintPenalty(false)
  saveUnsolved(app, 'kept')
  await play(app, 'easy', 'rrrrrrrrrr')
  const { 'numhop.sessions': _sessions, 'numhop.answers': _answers, ...rest } = device.disk

  app.resetProgress()
  expect(app.useProgress.getState()).toEqual(empty)
  await settle()
  expect(device.disk).toEqual(rest)
  expect(readHook(app.useHintPenalty)).toBe(false)

  await play(app, 'easy', 'wwwwwwwwww')
  expect(app.useResults.getState()).toMatchObject({ estimate: { iq: 70 }, change: null })
})
