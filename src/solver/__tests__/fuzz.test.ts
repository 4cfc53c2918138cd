import fc from 'fast-check'
import { inspect } from 'node:util'

import { lessonOn, solve } from '..'
import { patternedSeries } from './families'
import { integer, SEEDED } from './support'

const INVALID_VALUE = /NaN|Infinity|[-−]0(?![.\d])|'[^'\n]*\b(undefined|null)\b[^'\n]*'/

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
        const output = inspect(run(series.join(', ')), { depth: null, compact: false })
        expect(output).not.toMatch(INVALID_VALUE)
      }),
      { ...SEEDED, numRuns: 600 },
    )
  })
})
