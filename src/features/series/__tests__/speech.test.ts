import { speak, speakDrawing } from '../speech'

test.each([
  ['aₙ = 2·aₙ₋₁', 'term n equals 2 times the term before'],
  ['aₙ = aₙ₋₁ + aₙ₋₂', 'term n equals the term before plus the term two before'],
  ['aₙ = (n + 1)³ − 1', 'term n equals open bracket n plus 1 close bracket cubed minus 1'],
  ['3 × 2ⁿ⁻¹', '3 times 2 to the power n minus 1'],
  ['1.2 × 10²³', '1.2 times 10 to the power 23'],
  ['5! ÷ 4 = 30.', '5 factorial divided by 4 equals 30.'],
  ['1/2, ?, −3', '1 over 2, blank, minus 3'],
])('%s is read as "%s"', (text, spoken) => {
  expect(speak(text)).toBe(spoken)
})

test.each(['What comes next?', 'Well done!', 'Every other term (1st, 3rd, 5th).'])(
  '"%s" is left as it is',
  (text) => {
    expect(speak(text)).toBe(text)
  },
)

test('a drawing gives its terms, its hops and what comes next', () => {
  expect(
    speakDrawing({
      tiles: [
        { text: '1', role: 'given' },
        { text: '4', role: 'found' },
        { text: '9', role: 'next', caption: '3²' },
      ],
      hops: [{ from: 0, to: 1, row: 0, label: '+3', reach: 1, predicted: false }],
    }),
  ).toBe('Series: 1, 4 in the blank. Hops: plus 3. Next: 9 is 3 squared.')
})
