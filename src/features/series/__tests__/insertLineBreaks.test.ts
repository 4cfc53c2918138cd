import { insertLineBreaks } from '../insertLineBreaks'

test.each([
  ['a conclusion', ['They count up in ones.', 'The next base is 5.']],
  ['a list of equations', ['Find the gaps:', '6 − 2 = 4, 12 − 6 = 6.']],
  ['each chained equation', ['The next gaps are', '5² = 5 × 5 = 25 and', '6² = 6 × 6 = 36.']],
])('starts a line for %s', (_, lines) => {
  expect(insertLineBreaks(lines.join(' '))).toBe(lines.join('\n'))
})

test('leaves prose unchanged', () => {
  const step = 'Dr. Lee has 3 cats: each has 4 legs.'
  expect(insertLineBreaks(step)).toBe(step)
})
