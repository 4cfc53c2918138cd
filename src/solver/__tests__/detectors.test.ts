import fc from 'fast-check'

import { detect, DETECTORS } from '../detect/detectors'
import { DETECTOR_FAMILIES } from './families'
import { SEEDED, solveSeries } from './support'

/** An earlier detector always wins on these families. */
const SHADOWED_BY = {
  'powers-of-2': 'geometric',
  'add-increasing-difference': 'quadratic',
  'squares-plus-constant': 'quadratic',
}

test('the 22 detectors run in the documented order', () => {
  expect(DETECTORS.map(({ id }) => id)).toEqual(Object.keys(DETECTOR_FAMILIES))
  expect(DETECTORS).toHaveLength(22)
})

describe.each(Object.entries(DETECTOR_FAMILIES))('%s at random parameters', (id, family) => {
  const assertForFamily = (check) =>
    fc.assert(
      fc.property(family, (series) => check(series.slice(0, -3), series.slice(-3))),
      SEEDED,
    )

  test('is recognised by its detector', () => {
    assertForFamily((terms) => {
      expect(detect(terms).map(({ detector }) => detector.id)).toContain(id)
    })
  })

  test('is named and continued', () => {
    assertForFamily((terms, next) => {
      expect(solveSeries(terms).pattern).toMatchObject({ id: SHADOWED_BY[id] ?? id, next })
    })
  })
})

describe('a thin fit', () => {
  test.each([
    ['2, 6, 12, 20', 'quadratic', 30],
    ['-7, 0, 1, 2, 9', 'cubic', 28],
  ])('on %s loses to %s', (text, id, expected) => {
    const { pattern } = solveSeries(text)
    expect([pattern.id, pattern.next[0]]).toEqual([id, expected])
  })

  test('is tentative when nothing else fits', () => {
    expect(solveSeries('3, 7, 15').pattern).toMatchObject({
      next: [31, 63, 127],
      tentative: true,
      support: 'Add another term to confirm',
    })
  })

  test('of dual arithmetic is never made on four terms', () => {
    expect(solveSeries('17, 140, 52, 93').pattern).toBeNull()
  })
})

describe('other fits', () => {
  test.each([
    ['2, 5, 10, 17', 'Squares + 1'],
    ['2, 4, 8, 16', 'Powers of 2'],
    ['4, 11, 30, 67, 128', 'Cubes + 3'],
  ])('%s is also known as %s', (text, alias) => {
    expect(solveSeries(text).alsoKnownAs).toContain(alias)
  })

  test('a fit with another prediction is listed as a rival', () => {
    const { pattern, alsoFits } = solveSeries('2, 3, 5')
    expect(pattern.id).toBe('primes')
    expect(alsoFits[0]).toMatchObject({ id: 'fibonacci', next: [8, 13, 21] })
  })

  test('degenerate fits of an arithmetic series are omitted', () => {
    expect(solveSeries('3, 7, 11, 15, 19, 23')).toMatchObject({ alsoKnownAs: [], alsoFits: [] })
  })
})
