import { NUMERIC, questionRows } from '../../../test/emulator/rows'
import { createDevice, play, settle } from '../../../test/fixtures/device'

let device
let app
const quiz = () => app.useQuiz.getState()

beforeEach(async () => {
  device = createDevice()
  app = await device.launch()
})

test('only the first Check counts, and Next waits for it', async () => {
  const [question] = await play(app, 'easy', '')
  app.nextQuestion()
  expect(app.checkAnswer(question.answer + 1)).toEqual({
    given: question.answer + 1,
    correct: false,
  })
  expect(app.checkAnswer(question.answer)).toBeNull()
  app.nextQuestion()
  app.nextQuestion()
  await settle()

  expect(quiz().index).toBe(1)
  expect(device.records('answers')).toMatchObject([
    {
      sessionId: device.records('sessions')[0].id,
      questionId: question.id,
      correct: false,
      hintUsed: false,
    },
  ])
})

test('a hint has two stages, counts once, and is not given after Check', async () => {
  await play(app, 'easy', '')
  const stages = [1, 2, 3].map(() => {
    app.showHint()
    return quiz().rounds[0].hintStage
  })
  expect(stages).toEqual([1, 2, 2])
  app.checkAnswer(0)
  app.nextQuestion()
  app.checkAnswer(0)
  app.showHint()
  expect(quiz().rounds[1].hintStage).toBe(0)

  app.leaveQuiz()
  await settle()
  expect(device.records('answers')).toMatchObject([{ hintUsed: true }, { hintUsed: false }])
  expect(device.records('sessions')).toMatchObject([{ hintCount: 1 }])
})

test('the explanation opens only after Check, and is noted on the saved answer', async () => {
  await play(app, 'easy', 'r')
  app.viewExplanation(1)
  expect(quiz().rounds[1].explanationViewed).toBe(false)
  app.checkAnswer(0)
  app.viewExplanation(1)
  await settle()
  expect(quiz().rounds[1].explanationViewed).toBe(true)
  expect(device.records('answers').map((answer) => answer.explanationViewed)).toEqual([false, true])
})

describe('a typed answer', () => {
  const ask = (answer) =>
    play(app, 'easy', '', async () => questionRows(10, { ...NUMERIC, answer }))

  test.each([
    [' 42 ', 42],
    ['42.0', 42],
    ['+42', 42],
    ['−7', -7],
    ['1,024', 1024],
    ['-0', 0],
    ['3/10', 0.3],
  ])('%p is %p', async (text, answer) => {
    await ask(answer)
    expect(app.checkTypedAnswer(text)).toMatchObject({ correct: true })
  })

  test.each(['-42', '42.001', '4.2'])('%p is not 42', async (text) => {
    await ask(42)
    expect(app.checkTypedAnswer(text)).toMatchObject({ correct: false })
  })

  test.each(['', 'abc', '0x10', 'Infinity', '4 2'])('%p is refused at no cost', async (text) => {
    await ask(42)
    expect(app.checkTypedAnswer(text)).toEqual({ error: expect.any(String) })
    await settle()
    expect(device.records('answers')).toEqual([])
    expect(app.checkTypedAnswer('42')).toEqual({ given: 42, correct: true })
  })
})

describe('leaving', () => {
  test('before the tenth Check abandons the session', async () => {
    await play(app, 'easy', 'rrrrrrrrr')
    app.leaveQuiz()
    await settle()
    expect(device.records('sessions')).toMatchObject([
      { state: 'abandoned', finishedAt: null, iqAfter: null },
    ])
    expect(app.useProgress.getState().estimate).toBeNull()
  })

  test('after the tenth Check loses nothing', async () => {
    await play(app, 'easy', 'rrrrrrrhww')
    expect(quiz()).toMatchObject({ phase: 'finished', index: 9 })
    app.leaveQuiz()
    await settle()
    expect(device.records('sessions')).toMatchObject([
      {
        state: 'finished',
        finishedAt: expect.any(String),
        correctCount: 8,
        hintCount: 1,
        iqAfter: 126,
      },
    ])
  })

  test('during the wait starts no session, and the reply cannot disturb the next quiz', async () => {
    let reply
    const waiting = app.startQuiz('easy', () => new Promise((resolve) => (reply = resolve)))
    await settle()
    expect(app.checkAnswer(1)).toBeNull()
    app.leaveQuiz()
    await play(app, 'hard', 'r')
    const playing = quiz()

    reply(questionRows(10))
    await waiting
    await settle()
    expect(quiz()).toBe(playing)
    expect(device.records('sessions')).toMatchObject([{ difficulty: 'hard' }])
  })
})

describe('results', () => {
  test('review the mistakes first, each with its own question', async () => {
    const questions = await play(app, 'medium', 'rrwrhrrwrr')
    const { review, ...figures } = app.useResults.getState()
    expect(figures).toEqual({
      difficulty: 'medium',
      correctCount: 8,
      hintCount: 1,
      estimate: { iq: 126, label: 'Superior' },
      change: null,
      newBest: false,
    })
    expect(review.map(({ number }) => number)).toEqual([3, 8, 1, 2, 4, 5, 6, 7, 9, 10])
    expect(review[1]).toMatchObject({
      question: questions[7],
      answer: { given: questions[7].answer + 1 },
    })
  })

  test('give the change, and a new best only when the old one is beaten', async () => {
    await play(app, 'easy', 'rrrrrrwwww')
    await play(app, 'easy', 'rrrrrrrrrr')
    expect(app.useResults.getState()).toMatchObject({ change: 15, newBest: true })
    await play(app, 'easy', 'rrwwwwwwww')
    expect(app.useResults.getState()).toMatchObject({ change: -15, newBest: false })
  })

  test('compare before and after under the same hint penalty', async () => {
    await play(app, 'easy', 'hhhhhhhhhh')
    app.setHintPenalty(false)
    await play(app, 'easy', 'hhhhhhhhhh')
    expect(app.useResults.getState()).toMatchObject({
      estimate: { iq: 145 },
      change: 0,
      newBest: false,
    })
  })
})
