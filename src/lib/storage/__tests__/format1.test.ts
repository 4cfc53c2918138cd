import { createDevice, readHook } from '../../../../test/fixtures/device'
import fixture from '../../../../test/fixtures/format1.json'

// The fixture stands for what learners already hold. If this fails, change the app, not the fixture.
test('stored format 1 opens whole', async () => {
  const device = createDevice(
    Object.fromEntries(Object.entries(fixture).map(([key, page]) => [key, JSON.stringify(page)])),
  )
  const sessions = device.records('sessions')
  const app = await device.launch()

  expect(readHook(app.useStorageTrouble)).toBeNull()
  expect(readHook(app.useHintPenalty)).toBe(false)
  expect(readHook(app.useSolves)).toEqual(device.records('solves').reverse())
  expect(sessions.flatMap(app.answersOf)).toEqual(device.records('answers'))
  expect(app.cachedQuestions('easy')).toEqual(device.records('questions'))
  expect(app.shownIds('medium')).toEqual(['medium-20', 'medium-21', 'medium-22', 'medium-40'])
  expect(app.useProgress.getState()).toEqual({
    estimate: { iq: 119, label: 'High Average' },
    trend: [
      { finishedAt: '2027-01-01T18:10:00.000Z', iq: 123 },
      { finishedAt: '2027-01-03T18:10:00.000Z', iq: 117 },
    ],
    levels: {
      easy: { attempts: 10, correct: 8, accuracy: 80, bestAccuracy: 80 },
      medium: { attempts: 0, correct: 0, accuracy: null, bestAccuracy: null },
      hard: { attempts: 10, correct: 6, accuracy: 60, bestAccuracy: 60 },
    },
  })
  expect(device.records('sessions')).toEqual([
    ...sessions.slice(0, 3),
    { ...sessions[3], state: 'abandoned', correctCount: 1, hintCount: 1 },
  ])
})
