import fc from 'fast-check'
import * as v from 'valibot'

import { NUMERIC, questionRow } from '../../../test/emulator/rows'
import { bundledQuestions } from '../bundle'
import { DIFFICULTIES } from '../question'
import { questionSchema } from '../schema'

const row = (overrides) => questionRow(1, { source: 'online', ...overrides })

test.each(DIFFICULTIES)('every bundled %s question is valid', (level) => {
  expect(v.parse(v.array(questionSchema), bundledQuestions(level))).toEqual(bundledQuestions(level))
})

test.each([
  ['a word problem', { ...NUMERIC, terms: [] }],
  ['a blank at the start', { blankIndex: 0 }],
  ['a blank at the end', { blankIndex: 4 }],
  ['a date with no time', { updatedAt: '2026-12-01' }],
  ['a time with an offset', { updatedAt: '2026-12-01T09:00:00+05:30' }],
  ['a field of the editor’s own', { reviewedBy: 'Ana' }],
])('%s is accepted', (_, overrides) => {
  expect(v.is(questionSchema, row(overrides))).toBe(true)
})

test('whatever a field holds, the row is refused or is playable and can be cached', () => {
  const number = fc.oneof(fc.double(), fc.integer({ min: -2, max: 60 }))
  const value = fc.oneof(
    fc.anything({ withBigInt: true, withDate: true, withNullPrototype: true }),
    fc.constantFrom(NaN, Infinity, '', ' ', 'numeric', 'hard', '2026-13-45'),
    number,
    fc.array(number, { maxLength: 5 }),
  )
  const field = fc.constantFrom(...Object.keys(row()), 'blankIndex', 'kind')
  let accepted = 0
  const property = fc.property(
    fc.dictionary(field, value, { minKeys: 1, maxKeys: 2 }),
    (changes) => {
      const { success, output } = v.safeParse(questionSchema, row(changes))
      if (!success) return
      accepted++
      const { terms, options, answer, answerType, blankIndex = 0 } = output
      expect([...terms, ...options, answer].every(Number.isFinite)).toBe(true)
      expect([...terms.keys(), terms.length].includes(blankIndex)).toBe(true)
      expect(options.filter((option) => option === answer)).toHaveLength(
        answerType === 'choice' ? 1 : 0,
      )
      expect(v.is(questionSchema, JSON.parse(JSON.stringify(output)))).toBe(true)
    },
  )
  fc.assert(property, { seed: 1, numRuns: 5000 })
  expect(accepted).toBeGreaterThan(200)
})

test('anything that is not a question is refused without a throw', () => {
  const property = fc.property(
    fc.anything(),
    (value) => !v.safeParse(questionSchema, value).success,
  )
  fc.assert(property, { seed: 1, numRuns: 500 })
})
