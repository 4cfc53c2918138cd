import { bundledQuestions } from '../../../src/questions/bundle'
import { DIFFICULTIES } from '../../../src/questions/question'
import { containsNumber, drawHint, explainSlip, formatSeries } from '../../../src/quiz/coaching'
import { solve } from '../../../src/solver'
import { buildBank } from '../buildBank'
import { acceptedAnswers, findUnfairness } from '../fairness'
import { luck, TRICKS } from '../tricks'

const MAX_GUESSING_SCORE = 0.35

const getMean = (items, getValue) =>
  items.reduce((sum, item) => sum + Number(getValue(item)), 0) / items.length

test('the bundled files equal the output of `npm run questions`', () => {
  const bank = JSON.parse(JSON.stringify(buildBank()))
  for (const difficulty of DIFFICULTIES) {
    expect(bundledQuestions(difficulty)).toEqual(bank[difficulty])
  }
})

test.each([
  ['id', ({ id }) => id],
  ['series', formatSeries],
])('no two questions have the same %s', (_, getKey) => {
  const keys = DIFFICULTIES.flatMap(bundledQuestions).map(getKey)
  expect(new Set(keys).size).toBe(keys.length)
})

describe.each([
  ['easy', 8],
  ['medium', 12],
  ['hard', 12],
])('%s', (difficulty, minKindCount) => {
  const questions = bundledQuestions(difficulty)
  const choices = questions.filter(({ answerType }) => answerType === 'choice')
  const kinds = [...new Set(questions.map(({ kind }) => kind))]
  const findViolations = (violates) => questions.filter(violates).map(formatSeries)
  const getWrongOptions = ({ options, answer }) => options.filter((option) => option !== answer)

  test('has at least 200 questions', () => {
    expect(questions.length).toBeGreaterThanOrEqual(200)
  })

  test(`has at least ${minKindCount} kinds`, () => {
    expect(kinds.length).toBeGreaterThanOrEqual(minKindCount)
  })

  test('has no kind above a fifth', () => {
    const shares = kinds.map((kind) => getMean(questions, (question) => question.kind === kind))
    expect(Math.max(...shares)).toBeLessThanOrEqual(1 / 5)
  })

  test('is about a third numeric', () => {
    expect(1 - choices.length / questions.length).toBeCloseTo(1 / 3, 1)
  })

  test('has an inner blank in about a quarter', () => {
    const share = getMean(questions, ({ blankIndex, terms }) => blankIndex < terms.length)
    expect(share).toBeCloseTo(1 / 4, 1)
  })

  test('has keys that the solver reaches with a spare term', () => {
    const isUnconfirmed = (question) => {
      const { missing, next, confirmedBy } = solve(formatSeries(question)).pattern
      return (missing ?? next[0]) !== question.answer || confirmedBy === 0
    }
    expect(findViolations(isUnconfirmed)).toEqual([])
  })

  test('passes the fairness checks', () => {
    expect(questions.map(findUnfairness).filter(Boolean)).toEqual([])
  })

  test('has no wrong option that follows from an accepted rule', () => {
    const hasDefensibleOption = (question) =>
      acceptedAnswers(question).some(({ value }) => getWrongOptions(question).includes(value))
    expect(findViolations(hasDefensibleOption)).toEqual([])
  })

  test('has an explanation for every wrong option', () => {
    const hasUnexplainedOption = (question) =>
      !getWrongOptions(question).every((option) => explainSlip(question, option))
    expect(findViolations(hasUnexplainedOption)).toEqual([])
  })

  test('shows the answer in neither hint', () => {
    const revealsAnswer = (question) => {
      const { hops, tiles } = drawHint(question)
      const labels = [...hops.map(({ label }) => label), ...tiles.map(({ caption }) => caption)]
      return containsNumber([question.hint, ...labels].join(' '), question.answer)
    }
    expect(findViolations(revealsAnswer)).toEqual([])
  })

  test.each([0, 1, 2, 3])('cannot be beaten by choosing option %i', (index) => {
    const score = getMean(choices, ({ options, answer }) => options[index] === answer)
    expect(score).toBeLessThanOrEqual(MAX_GUESSING_SCORE)
  })

  test.each(Object.entries(TRICKS))('cannot be beaten by choosing the option %s', (_, trick) => {
    const score = getMean(choices, ({ options, answer }) => luck(trick, options, answer))
    expect(score).toBeLessThanOrEqual(MAX_GUESSING_SCORE)
  })
})
