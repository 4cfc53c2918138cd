import { coach } from '../coaching'

const QUESTION = {
  prompt: 'What comes next?',
  terms: [3, 7, 15, 31, 63],
  blankIndex: 5,
  answer: 127,
}

const getTileTexts = (drawing) => drawing.tiles.map(({ text }) => text)

describe('when the solver agrees with the key', () => {
  const { asked, hinted, answered, slipFor } = coach(QUESTION)

  test('the question shows the blank and no hops', () => {
    expect(getTileTexts(asked)).toEqual(['3', '7', '15', '31', '63', '?'])
    expect(asked.hops).toEqual([])
  })

  test('the second hint draws the first three hops and keeps the blank', () => {
    expect(hinted.hops.map(({ to }) => to)).toEqual([1, 2, 3])
    expect(getTileTexts(hinted)).toEqual(getTileTexts(asked))
  })

  test('the answer fills the blank and draws every hop', () => {
    expect(answered.tiles.at(-1)).toMatchObject({ text: '127', role: 'found' })
    expect(answered.hops).toHaveLength(5)
  })

  test('a known slip is explained', () => {
    expect(slipFor(95)).toMatch(/^95 adds the last gap, 32, again/)
  })

  test('any other wrong answer gets no explanation', () => {
    expect(slipFor(500)).toBeNull()
  })
})

describe('when the key differs from the solver’s answer', () => {
  const { hinted, answered, slipFor } = coach({ ...QUESTION, answer: 100 })

  test('the key fills the blank', () => {
    expect(answered.tiles.at(-1).text).toBe('100')
  })

  test('no hops are drawn', () => {
    expect(hinted).toBeNull()
    expect(answered.hops).toEqual([])
  })

  test('no slip is named', () => {
    expect(slipFor(95)).toBeNull()
  })
})

test('a word problem has no drawing and no series for the solver', () => {
  expect(coach({ prompt: 'How many legs have 3 cats?', terms: [], answer: 12 })).toMatchObject({
    asked: null,
    answered: null,
    solverText: null,
  })
})

test('terms that the prompt lists are not repeated as tiles', () => {
  expect(coach({ prompt: 'Continue 2, 4, 8', terms: [2, 4, 8], answer: 16 }).asked).toBeNull()
})

test('no blank is added to a question that does not ask for the next term', () => {
  const { asked } = coach({ prompt: 'What is their sum?', terms: [2, 4, 6], answer: 12 })
  expect(getTileTexts(asked)).toEqual(['2', '4', '6'])
})
