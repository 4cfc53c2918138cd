import { readNumber } from '../readNumber'

test.each([
  [' 42 ', 42],
  ['42.0', 42],
  ['+42', 42],
  ['42.', 42],
  ['４２', 42],
  ['−7', -7],
  ['– 7', -7],
  ['1,024', 1024],
  ['1 024', 1024],
  ['120,720', 120720],
  ['1,00,000', 100000],
  ['.5', 0.5],
  ['3/4', 0.75],
  ['1 1/2', 1.5],
])('%j is %d', (text, value) => {
  expect(readNumber(text).value).toBe(value)
})

test.each([
  ['', 'Enter a number'],
  [' ? ', 'Enter a number'],
  ['abc', '“abc” is not a number'],
  ['0x10', '“0x10” is not a number'],
  ['Infinity', '“Infinity” is not a number'],
  ['7-', '“7-” is not a number'],
  ['--7', '“--7” is not a number'],
  ['4 2', 'Enter just one number'],
  ['4, 2', 'Enter just one number'],
  ['1,5', 'Write decimals with a point, like 2.5'],
  [',5', 'Write decimals with a point, like 2.5'],
  ['1/0', '“1/0” divides by zero'],
])('%j is refused', (text, error) => {
  expect(readNumber(text)).toEqual({ error })
})

test('refuses a huge paste', () => {
  expect(readNumber('7'.repeat(1e6))).toEqual({ error: 'Enter just one number' })
})
