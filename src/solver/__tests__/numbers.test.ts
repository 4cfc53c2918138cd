import { solveSeries } from './support'

test.each([
  ['decimals have no rounding error', '0.1, 0.2, 0.3', ['0.4', '0.5', '0.6']],
  [
    'large decimals stay exact',
    '1000000.1, 1000000.2, 1000000.3',
    ['1000000.4', '1000000.5', '1000000.6'],
  ],
  ['a repeating decimal is a fraction', '27, 9, 3', ['1', '1/3', '1/9']],
  ['typed fractions continue as fractions', '1/2, 1/4, 1/8', ['1/16', '1/32', '1/64']],
  ['zero has no sign', '-3, -2, -1', ['0', '1', '2']],
  [
    'values above 1e15 are scientific',
    '1e6, 1e9, 1e12',
    ['1000000000000000', '1 × 10¹⁸', '1 × 10²¹'],
  ],
])('%s', (_, text, expected) => {
  expect(solveSeries(text).pattern.nextText).toEqual(expected)
})

test('integers near 1e12 compare exactly', () => {
  expect(solveSeries('125000000000, 250000000000, 500000000000, 999999999999').pattern).toBeNull()
})

test('decimals compare within 1e-9', () => {
  expect(solveSeries('3, 1, 0.3333333333, 0.1111111111').pattern.id).toBe('geometric')
})

test('terms closer than the tolerance are not a constant series', () => {
  expect(solveSeries('0.0000000001, 0.0000000002, 0.0000000003').pattern.id).toBe('arithmetic')
})
