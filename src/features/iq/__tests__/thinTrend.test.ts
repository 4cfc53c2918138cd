import { thinTrend } from '../thinTrend'

test.each([1, 2, 60])('each of %i quizzes keeps its own point', (count) => {
  const estimates = Array.from({ length: count }, (_, index) => 70 + index)
  expect(thinTrend(estimates)).toEqual({ values: estimates, quizzesPerPoint: 1 })
})

test('2,000 quizzes become a calm line that ends on the latest', () => {
  const zigzag = Array.from({ length: 2000 }, (_, index) => (index % 2 ? 120 : 100))
  const { values } = thinTrend(zigzag)
  expect(values.length).toBeLessThanOrEqual(60)
  expect(values.pop()).toBe(120)
  expect(new Set(values.map(Math.round))).toEqual(new Set([110]))
})
