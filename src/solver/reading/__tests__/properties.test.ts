import fc from 'fast-check'

import { readNumber } from '../readNumber'
import { readSeries } from '../readSeries'

fc.configureGlobal({ seed: 1, numRuns: 3000 })

const values = (text) => readSeries(text).terms?.map((term) => term && term.value)

const whole = fc.oneof(
  fc.nat(20),
  fc.integer({ min: -999, max: 999 }),
  fc.integer({ min: -1e12, max: 1e12 }),
)
const decimal = fc.tuple(whole, fc.nat(4)).map(([digits, places]) => digits / 10 ** places)
const seriesOf = (term) => fc.array(term, { minLength: 3, maxLength: 30 })

test('any one separator, wrapping and ending give the same terms', () => {
  const separator = fc.constantFrom(',', ', ', ' ', ';', ' ; ', '\t', '\r\n', '，', ' → ', '\u00a0')
  const wrapping = fc.constantFrom('  ', '[]', '()', '“”')
  const ending = fc.constantFrom('', '.', '…', ', ?', ' __')
  fc.assert(
    fc.property(
      seriesOf(decimal),
      separator,
      wrapping,
      ending,
      (terms, between, [open, close], end) => {
        expect(values(open + terms.join(between) + end + close)).toEqual(terms)
      },
    ),
  )
})

test('a growing series is read rightly or refused, however unevenly it is spaced', () => {
  const separators = fc.infiniteStream(fc.constantFrom(',', ', ', ' ,', ', ', ' '))
  fc.assert(
    fc.property(seriesOf(fc.nat(999)), separators, (unsorted, between) => {
      const terms = unsorted.sort((a, b) => a - b)
      const text = terms.map((term) => term + between.next().value).join('')
      expect([terms, undefined]).toContainEqual(values(text))
    }),
  )
})

test('a multiplying series is read rightly or refused, however its digits are grouped', () => {
  const locale = fc.constantFrom('en-US', 'en-IN', 'fr-FR', 'de-CH', 'ar-EG')
  const [start, ratio] = [fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 2, max: 12 })]
  fc.assert(
    fc.property(start, ratio, locale, (first, factor, tag) => {
      const terms = [0, 1, 2, 3, 4].map((power) => first * factor ** power)
      const text = terms.map((term) => term.toLocaleString(tag)).join(', ')
      expect([terms, undefined]).toContainEqual(values(text))
    }),
  )
})

test('any text gives a short message, or terms whose text holds their value', () => {
  const unit = fc.oneof(
    { weight: 5, arbitrary: fc.nat(1200).map(String) },
    { weight: 5, arbitrary: fc.constantFrom(' ', ',', ', ', ';', '\n', '\u202f') },
    { weight: 2, arbitrary: fc.constantFrom(..."0-−+./?_ex^()'½²…") },
  )
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit, maxLength: 16, size: 'max' }), fc.string({ unit: 'binary' })),
      (text) => {
        const series = readSeries(text)
        for (const result of [readNumber(text), ...(series.terms ?? [series])].filter(Boolean)) {
          if (result.error) {
            expect(result.error.length).toBeLessThan(130)
          } else {
            const [top, bottom = 1] = result.text.split('/')
            expect(result.text).toMatch(/^-?\d+([./]\d+)?$/)
            expect(result.value).toBe(top / bottom)
            expect(Math.abs(result.value)).toBeLessThanOrEqual(1e12)
          }
        }
      },
    ),
  )
})
