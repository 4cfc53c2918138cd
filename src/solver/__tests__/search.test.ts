import fc from 'fast-check'

import { SEARCH_FAMILIES } from './families'
import { generateByIndex, integer, SEEDED, solveSeries } from './support'

test.each([
  ['31, 35, 44, 60', '85'],
  ['40, 42, 45, 50, 57', '68'],
  ['4, 8, 24, 120, 840', '9240'],
  ['2, 2, 6, 4, 18, 8, 54', '16'],
  ['14, 28, 20, 40, 32, 64', '56'],
  ['18, 21, 84, 89, 534', '541'],
  ['5, 11, 24, 51, 106', '217'],
  ['7, 5, 7, 17, 63', '309'],
  ['5, 12, 31, 68', '129'],
  ['3, 6, 29, 62, 127', '214'],
  ['1, 32, 81, 64, 25', '6'],
  ['3, 7, 16, 107', '1707'],
  ['3, 6, 33, 1086', '1179393'],
  ['3, 4, 6, 9, 14, 22, 35', '56'],
  ['12, 14, 18, 26, 38', '62'],
  ['61, 52, 63, 94, 46', '18'],
  ['11, 24, 39, 416, 525', '636'],
  ['7, 3, 21, 4, 9, 36, 8, 5, 40, 6, 2', '12'],
  ['1/2, 2/3, 3/4', '4/5'],
  ['1/2, 2/3, 3/5, 5/8', '8/13'],
])('%s continues with %s', (text, expected) => {
  expect(solveSeries(text).pattern?.nextText[0]).toBe(expected)
})

describe.each(Object.entries(SEARCH_FAMILIES))('%s at random parameters', (_, family) => {
  test('is continued', () => {
    fc.assert(
      fc.property(family, (series) => {
        expect(solveSeries(series.slice(0, -3)).pattern?.next).toEqual(series.slice(-3))
      }),
      SEEDED,
    )
  })

  test('has an inner blank filled', () => {
    fc.assert(
      fc.property(family, integer(1, 5), (series, blankIndex) => {
        const terms = series.slice(0, -2).with(blankIndex, '?')
        expect(solveSeries(terms).pattern?.missing).toBe(series[blankIndex])
      }),
      SEEDED,
    )
  })
})

test.each([
  ['?, 7, 11, 15', 3],
  ['?, 11, 20, 31, 51', 9],
  ['?, 11, 24, 51, 106, 217', 5],
])('the leading blank of %s is %d', (text, expected) => {
  expect(solveSeries(text).pattern?.missing).toBe(expected)
})

test('a short strand follows the method of its sibling', () => {
  expect(solveSeries('4, 30, 9, 61, 19, ?, 39').pattern.missing).toBe(123)
})

test('a rule that would divide by zero predicts fewer than three terms, and says so', () => {
  const { next, steps } = solveSeries('5040, 840, 168, 42, 14').pattern
  expect(next).toEqual([7, 7])
  expect(steps.at(-1)).toMatch(/the series ends there/)
})

test('concatenated numbers end before one turns negative', () => {
  expect(solveSeries('517, 414, 311, 28, 15').pattern.next).toEqual([2])
})

test('the support counts the terms that confirm the rule', () => {
  expect(solveSeries('3, 7, 11, 15, 19').pattern.support).toBe('Confirmed by 3 terms')
})

describe('a suspect term', () => {
  const SQUARES_WITH_TYPO = '196, 169, 144, 121, 100, 80, 64'

  test('is reported when one change gives the series a rule', () => {
    expect(solveSeries(SQUARES_WITH_TYPO)).toMatchObject({
      pattern: null,
      suspect: {
        index: 5,
        found: 80,
        expected: 81,
        message: 'If 80 were 81, these would be squares',
      },
    })
  })

  test('comes with a corrected series that solves', () => {
    const { corrected } = solveSeries(SQUARES_WITH_TYPO).suspect
    expect(solveSeries(corrected).pattern.next).toEqual([49, 36, 25])
  })

  test.each(generateByIndex(30, (index) => index))('is found at index %i of 30 terms', (index) => {
    const terms = generateByIndex(30, (n) => 3 * n * n + 7 + (n === index ? 2 : 0))
    expect(solveSeries(terms).suspect?.index).toBe(index)
  })
})

describe.each([
  [4, 0.04],
  [5, 0.02],
  [6, 0.01],
])('noise of %i terms', (length, maxPatternShare) => {
  const noise = fc.noBias(fc.uniqueArray(integer(1, 200), { minLength: length, maxLength: length }))
  let solutions
  const getShareWith = (field) =>
    solutions.filter((solution) => solution[field]).length / solutions.length

  beforeAll(() => {
    solutions = fc
      .sample(noise, { ...SEEDED, numRuns: 1000 })
      .map((terms, row) => solveSeries(row % 2 ? terms.sort((a, b) => a - b) : terms))
  })

  test('rarely gets a pattern', () => {
    expect(getShareWith('pattern')).toBeLessThanOrEqual(maxPatternShare)
  })

  test('rarely gets a suspect term', () => {
    expect(getShareWith('suspect')).toBeLessThanOrEqual(0.05)
  })
})
