import { questionRow, questionRows } from '../../../test/emulator/rows'
import { createDevice, play, settle } from '../../../test/fixtures/device'
import { DIFFICULTIES } from '../question'

const ids = (questions) => questions.map(({ id }) => id).sort()

test.each(DIFFICULTIES)(
  'twenty offline %s quizzes mix their kinds and bring no repeat',
  async (level) => {
    const device = createDevice()
    const asked = []
    for (let quiz = 0; quiz < 20; quiz++) {
      // Every other quiz is cut off with its last question shown but not answered.
      const questions = await play(await device.launch(), level, 'r'.repeat(9 + (quiz % 2)))
      expect(new Set(questions.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(4)
      asked.push(...questions)
    }
    expect(new Set(ids(asked)).size).toBe(200)
  },
)

test('questions that were dealt but never reached stay unseen', async () => {
  const app = await createDevice().launch()
  const questions = await play(app, 'easy', 'rr')
  expect(app.shownIds('easy')).toEqual(questions.slice(0, 3).map(({ id }) => id))
})

test('offline, the source is not asked and the cache of an earlier run fills the quiz', async () => {
  const device = createDevice()
  const source = jest.fn(async () => questionRows(10, { source: 'online' }))
  await (await device.launch()).loadQuestions('easy', source)
  await settle()

  device.connected = false
  const { questions, offline } = await (await device.launch()).loadQuestions('easy', source)
  expect(source).toHaveBeenCalledTimes(1)
  expect(ids(questions)).toEqual(ids(questionRows(10)))
  expect(offline).toBe(true)
})

test('a newer copy replaces the cached one, even on another level', async () => {
  const app = await createDevice().launch()
  app.cacheQuestions('easy', questionRows(2))
  app.cacheQuestions('easy', [questionRow(1, { hint: 'Mended.' })])
  app.cacheQuestions('hard', [questionRow(2, { difficulty: 'hard' })])
  expect(app.cachedQuestions('easy')).toMatchObject([{ id: 'online-1', hint: 'Mended.' }])
  expect(app.cachedQuestions('hard')).toMatchObject([{ id: 'online-2' }])
})

test('the cache keeps the hundred of each level that were fetched last', async () => {
  const device = createDevice()
  const app = await device.launch()
  const hard = questionRow(999, { difficulty: 'hard' })
  const rows = questionRows(600)
  app.cacheQuestions('hard', [hard])
  for (let from = 0; from < 600; from += 10) app.cacheQuestions('easy', rows.slice(from, from + 10))
  await settle()
  expect(device.records('questions')).toEqual([hard, ...rows.slice(-100)])
})
