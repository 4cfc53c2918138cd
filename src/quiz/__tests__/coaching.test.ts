import { drawAnswer, drawHint, drawQuestion, explainSlip, getSolverInput } from '../coaching'

const QUESTION = {
  prompt: 'What comes next?',
  terms: [3, 7, 15, 31, 63],
  blankIndex: 5,
  answer: 127,
}

const getTileTexts = (drawing) => drawing.tiles.map(({ text }) => text)

test('a question is drawn with its blank and no hops', () => {
  const drawing = drawQuestion(QUESTION)
  expect(getTileTexts(drawing)).toEqual(['3', '7', '15', '31', '63', '?'])
  expect(drawing.hops).toEqual([])
})

describe('when the solver reaches the key', () => {
  test('the hint draws the first three hops', () => {
    expect(drawHint(QUESTION).hops.map(({ to }) => to)).toEqual([1, 2, 3])
  })

  test('the hint keeps the blank', () => {
    expect(drawHint(QUESTION).tiles.at(-1).text).toBe('?')
  })

  test('the answer fills the blank', () => {
    expect(drawAnswer(QUESTION).tiles.at(-1)).toMatchObject({ text: '127', role: 'found' })
  })

  test('the answer draws every hop', () => {
    expect(drawAnswer(QUESTION).hops).toHaveLength(5)
  })

  test('a known slip is explained', () => {
    expect(explainSlip(QUESTION, 95)).toMatch(/^95 adds the last gap, 32, again/)
  })

  test('any other wrong answer gets no explanation', () => {
    expect(explainSlip(QUESTION, 500)).toBeNull()
  })
})

describe('when the key differs from the solver’s answer', () => {
  const question = { ...QUESTION, answer: 100 }

  test('the key fills the blank', () => {
    expect(drawAnswer(question).tiles.at(-1).text).toBe('100')
  })

  test('no hops are drawn', () => {
    expect(drawHint(question)).toBeNull()
    expect(drawAnswer(question).hops).toEqual([])
  })

  test('no slip is named', () => {
    expect(explainSlip(question, 95)).toBeNull()
  })
})

describe('a word problem', () => {
  const question = { prompt: 'How many legs have 3 cats?', terms: [], answer: 12 }

  test.each([drawQuestion, drawHint, drawAnswer])('gets no drawing from %p', (draw) => {
    expect(draw(question)).toBeNull()
  })

  test('has no input for the solver', () => {
    expect(getSolverInput(question)).toBeNull()
  })
})

test('terms that the prompt lists are not repeated as tiles', () => {
  expect(drawQuestion({ prompt: 'Continue 2, 4, 8', terms: [2, 4, 8], answer: 16 })).toBeNull()
})

test('a blank is added when the key is the next term', () => {
  const drawing = drawQuestion({ prompt: 'What comes next?', terms: [2, 4, 6], answer: 8 })
  expect(getTileTexts(drawing)).toEqual(['2', '4', '6', '?'])
})

test('no blank is added when the key is something else', () => {
  const drawing = drawQuestion({ prompt: 'What is their sum?', terms: [2, 4, 6], answer: 12 })
  expect(getTileTexts(drawing)).toEqual(['2', '4', '6'])
})
