import fc from 'fast-check'
import { inspect } from 'node:util'

import { lessonOn, solve } from '..'
import { patternedSeries } from './families'
import { integer, SEEDED } from './support'

const INVALID_VALUE = /NaN|Infinity|[-−]0(?![.\d])|'[^'\n]*\b(undefined|null)\b[^'\n]*'/

const serialise = (value) => inspect(value, { depth: null, compact: false })

const terms = [
  integer(-2, 3),
  integer(-1e12, 1e12),
  integer(-999, 999).map((value) => value / 100),
  fc.constantFrom(0, 1, -1, 0.5, 10, 1e-9, 1e12, -1e12),
  fc.tuple(integer(-9, 9), integer(1, 9)).map((parts) => parts.join('/')),
]

const randomSeries = fc
  .tuple(
    fc.oneof(
      ...[...terms, fc.oneof(...terms)].flatMap((term) =>
        [6, 30].map((maxLength) => fc.array(term, { minLength: 3, maxLength, size: 'max' })),
      ),
    ),
    integer(0, 12),
  )
  .map(([series, blankIndex]) => series.toSpliced(blankIndex, 0, '?'))

describe.each([
  ['solve', solve],
  ['lessonOn', lessonOn],
])('%s returns no NaN, Infinity or negative zero', (_, run) => {
  test.each([
    ['random series', randomSeries],
    ['series with a rule', patternedSeries],
  ])('for %s', (_, arbitrary) => {
    fc.assert(
      fc.property(arbitrary, (series) => {
        expect(serialise(run(series.join(', ')))).not.toMatch(INVALID_VALUE)
      }),
      { ...SEEDED, numRuns: 600 },
    )
  })

  test.each([
    ['a divisor reaches zero with rounding error', '24, ?, 18, 27, 81'],
    ['zero is typed as a fraction', '-1/4, 1/4, 0/1, 0/3'],
    ['the denominators run out of primes', '11/13, 9/11, ?, 1, 1, 1/2'],
    ['a strand has two seeds', '-2, 2, 1, 2, 2, 2, -2'],
    ['a hop subtracts zero', '89, 73, 82, 78'],
  ])('when %s', (_, text) => {
    expect(serialise(run(text))).not.toMatch(INVALID_VALUE)
  })
})
