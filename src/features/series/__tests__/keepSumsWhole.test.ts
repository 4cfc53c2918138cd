import { keepSumsWhole } from '../keepSumsWhole'

test.each([
  ['So 30 + 12 = 42, then 56.', ['So', '30 + 12 = 42,', 'then', '56.']],
  ['330 × 3 − 12 = 990 − 12 = 978', ['330 × 3 − 12', '= 990 − 12', '= 978']],
  [
    '123456789012 + 123456789012 = 246913578024',
    ['123456789012', '+', '123456789012', '= 246913578024'],
  ],
])('"%s" may break into %j', (text, pieces) => {
  expect(
    keepSumsWhole(text)
      .split(' ')
      .map((piece) => piece.replace(/\s/g, ' ')),
  ).toEqual(pieces)
})
