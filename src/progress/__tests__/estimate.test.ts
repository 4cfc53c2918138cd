import fc from 'fast-check'

import { estimateFrom, labelFor } from '../estimate'

const many = (count, difficulty, correct, hintUsed = false) =>
  Array(count).fill({ difficulty, correct, hintUsed })

test.each([
  [70, 79, 'Below Average'],
  [80, 89, 'Low Average'],
  [90, 109, 'Average'],
  [110, 119, 'High Average'],
  [120, 129, 'Superior'],
  [130, 145, 'Very Superior'],
])('%i to %i is %s', (lowest, highest, label) => {
  expect([labelFor(lowest), labelFor(highest)]).toEqual([label, label])
})

test('there is no estimate until ten answers exist', () => {
  expect(estimateFrom([], true)).toBeNull()
  expect(estimateFrom(many(9, 'hard', true), true)).toBeNull()
  expect(estimateFrom(many(10, 'hard', true), true)).toEqual({ iq: 145, label: 'Very Superior' })
  expect(estimateFrom(many(10, 'hard', false), true)).toEqual({ iq: 70, label: 'Below Average' })
})

test.each([
  ['easy', 83],
  ['medium', 95],
  ['hard', 108],
])('with all levels played, getting only %s right gives %i', (right, iq) => {
  const answers = ['easy', 'medium', 'hard'].flatMap((level) => many(10, level, level === right))
  expect(estimateFrom(answers, true).iq).toBe(iq)
})

test('a hint halves the points of a right answer, if the penalty is on', () => {
  expect(estimateFrom(many(10, 'medium', true, true), true).iq).toBe(108)
  expect(estimateFrom(many(10, 'medium', true, true), false).iq).toBe(145)
  expect(estimateFrom(many(10, 'medium', false, true), true).iq).toBe(70)
})

test('the fiftieth answer back counts, and the one before it does not', () => {
  const mistake = many(1, 'hard', false)
  expect(estimateFrom([...mistake, ...many(49, 'easy', true)], true).iq).toBe(141)
  expect(estimateFrom([...mistake, ...many(50, 'easy', true)], true).iq).toBe(145)
})

test('the estimate stays in range, and never falls when a mistake is put right', () => {
  const answer = fc.record({
    difficulty: fc.constantFrom('easy', 'medium', 'hard'),
    correct: fc.boolean(),
    hintUsed: fc.boolean(),
  })
  const earlier = fc.array(answer, { minLength: 9, maxLength: 70, size: 'max' })
  const property = fc.property(earlier, answer, fc.boolean(), (answers, last, penalty) => {
    const iq = (correct) => estimateFrom([...answers, { ...last, correct }], penalty).iq
    return 70 <= iq(false) && iq(false) <= iq(true) && iq(true) <= 145
  })
  fc.assert(property, { seed: 1 })
})
