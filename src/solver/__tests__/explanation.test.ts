import fc from 'fast-check'

import { evaluateExpression } from './evaluateExpression'
import { patternedSeries } from './families'
import { SEEDED, solveSeries } from './support'

const ARITHMETIC_RUN = /(?:[\d ()+−×÷/|!=≈⁰¹²³⁴⁵⁶⁷⁸⁹⁻]|\.(?=\d))+/g
const SCIENTIFIC_NOTATION = /× 10[⁰¹²³⁴⁵⁶⁷⁸⁹⁻]{2}/

const patterns = fc
  .sample(patternedSeries, { ...SEEDED, numRuns: 2000 })
  .map(solveSeries)
  .flatMap(({ pattern, alsoFits }) => (pattern ? [pattern, ...alsoFits] : []))

/** Sides joined by `=` must be equal exactly, unless one holds a rounded number. */
function isTrueEquation(equation) {
  const [first, ...others] = equation.split(/[=≈]/).map(evaluateExpression)
  const isRounded = equation.includes('≈') || SCIENTIFIC_NOTATION.test(equation)
  const tolerance = isRounded ? first.abs().div(10_000) : 0
  return others.every((side) => side.sub(first).abs().lte(tolerance))
}

test('every equation in the steps is true', () => {
  const equations = patterns
    .flatMap(({ steps }) => steps)
    .flatMap((step) => step.match(ARITHMETIC_RUN))
    .filter((run) => /[=≈]/.test(run))
  expect(equations.length).toBeGreaterThan(5000)
  expect(equations.filter((equation) => !isTrueEquation(equation))).toEqual([])
})

test('the steps state every predicted term', () => {
  const omitsPrediction = ({ steps, nextText }) => {
    const conclusion = steps.findLast((step) => step.startsWith('The next term')) ?? ''
    return nextText.some((text) => !conclusion.includes(text))
  }
  expect(patterns.filter(omitsPrediction)).toEqual([])
})

test('the drawing ends with the predicted terms', () => {
  for (const { drawing, nextText } of patterns) {
    const predicted = drawing.tiles.filter(({ role }) => role === 'next')
    expect(predicted.map(({ text }) => text)).toEqual(nextText)
  }
})

test('each arithmetic hop between tiles leads from one to the other', () => {
  const equations = patterns.flatMap(({ drawing: { tiles, hops } }) =>
    hops
      .filter(({ row, label }) => row === 0 && /^[+−×÷]\S+( [+−×÷]\S+)?$/.test(label))
      .map(({ from, to, label }) => {
        const [first, second = ''] = label.split(' ')
        return `((${tiles[from].text}) ${first}) ${second} = ${tiles[to].text}`
      }),
  )
  expect(equations.length).toBeGreaterThan(2000)
  expect(equations.filter((equation) => !isTrueEquation(equation))).toEqual([])
})

test('hops in one row never overlap', () => {
  const hasOverlap = ({ drawing: { hops } }) =>
    hops.some((a) => hops.some((b) => a !== b && a.row === b.row && a.from < b.to && b.from < a.to))
  expect(patterns.filter(hasOverlap)).toEqual([])
})

test('no hint contains a digit', () => {
  expect(patterns.map(({ hint }) => hint).filter((hint) => /\d/.test(hint))).toEqual([])
})

test.each([
  ['3, 7, 11, 15', 'aₙ = aₙ₋₁ + 4 (d = 4)'],
  ['2, 4, 8, 16', 'aₙ = 2·aₙ₋₁'],
  ['2, 6, 12, 20, 30', 'aₙ = n² + n'],
  ['5, 9, 9, 9', 'aₙ = 0·aₙ₋₁ + 9'],
  ['16, 25, 36', 'aₙ = (n + 3)²'],
  ['1/2, 2/3, 3/4', 'aₙ = n/(n + 1)'],
  ['14, 28, 20, 40, 32, 64', 'In turn: ×2, −8, ×2, −8, …'],
])('the rule of %s is %s', (text, expected) => {
  expect(solveSeries(text).pattern.rule).toBe(expected)
})

test('a power is captioned under its tile', () => {
  const { tiles } = solveSeries('0, 7, 26, 63').pattern.drawing
  expect(tiles[3]).toMatchObject({ text: '63', caption: '4³ − 1' })
})

test('interleaved series are drawn as separate strands', () => {
  const { tiles } = solveSeries('2, 2, 6, 4, 18, 8, 54').pattern.drawing
  expect(tiles.map(({ strand }) => strand)).toEqual([0, 1, 0, 1, 0, 1, 0, 1, 0, 1])
})

test('the steps show which gaps a blank hides', () => {
  expect(solveSeries('4, 7, ?, 16, 22, 29').pattern.steps[1]).toMatch(
    /^The gaps are 3, \?, \?, 6 and 7\./,
  )
})
