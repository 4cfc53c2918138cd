import { lessonOn } from '..'

const findSlip = (text, value) => lessonOn(text).slips.find((slip) => slip.value === value)

test.each([
  ['3, 7, 15, 31, 63', 95, '95 adds the last gap, 32, again. Here the gap changes.'],
  ['3, 7, 15, 31, 63', 126, '126 stops at 63 × 2. The whole sum is 63 × 2 + 1.'],
  ['3, 7, 15, 31, 63', 125, '125 is 63 × 2 − 1. The sign goes the other way: 63 × 2 + 1.'],
  ['3, 7, 15, 31, 63', 255, '255 goes one step too far. It is the term after the answer.'],
  ['1, 50, 4, 45, 7, 40', 35, '35 continues another of the series that take turns.'],
  ['3, 50, 6, 45, 12, 40, 24, 35', 36, '36 adds the last gap of its own series, 12, again.'],
  ['14, 28, 20, 40, 32, 64', 128, '128 repeats the last hop, ×2. It is the turn of −8.'],
  ['2, 6, ?, 54, 162', 30, '30 is halfway between 6 and 54.'],
  ['2, -4, 6, -8, 10', 12, '12 has the right size but the wrong sign.'],
  ['9, 16, 25, 36', 14, '14 is 7 × 2. This term is a power: 7².'],
  ['11, 13, 17, 19, 23', 25, '25 is not a prime: it is 5 × 5.'],
  ['3, 4, 7, 11, 18', 36, '36 is 18 + 18. Add the two terms just before it: 11 + 18.'],
  ['16, 23, 30, 37', 34, '34 is ten out. Mind the carry in 37 + 7.'],
])('for %s, the answer %d is explained', (text, value, expected) => {
  expect(findSlip(text, value)?.message).toContain(expected)
})

test('the right answer is never a slip', () => {
  expect(findSlip('3, 7, 11, 15', 19)).toBeUndefined()
})

test('a lesson stops at the answer', () => {
  expect(lessonOn('3, 7, 11, 15').pattern.next).toEqual([19])
})
