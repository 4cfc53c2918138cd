import { moved, pair } from '../rules/formula'
import * as moves from '../rules/moves'
import { type Idea, LAST, SECOND_LAST, shape, X, Y } from '../rules/shape'

// Shapes that work on a term's digits.

const digitSums: Idea = {
  id: 'digit-arithmetic',
  name: 'Sums with the digits',
  hint: 'Look at the digits of each term. What can you make from them?',
}

const lastDigits: Idea = {
  id: 'last-digits',
  name: 'Last digits only',
  hint: 'Add or multiply a pair of neighbours, and look at how the result ends.',
}

const shuffles: Idea = {
  id: 'digit-moves',
  name: 'Digits on the move',
  hint: 'Do no sums. Watch what happens to the digits from each term to the next.',
}

const sum = moved(moves.digitSum, LAST)
const product = moved(moves.digitProduct, LAST)
const dropFirst = moved(moves.withoutFirstDigit, LAST)
const dropLast = moved(moves.withoutLastDigit, LAST)

export const addDigitSum = shape(digitSums, 6, pair(LAST, '+', sum))

/** These have no side series: the first term settles everything. */
export const digitShapes = [
  addDigitSum,
  shape(digitSums, 7, pair(LAST, '−', sum)),
  shape(digitSums, 7, pair(LAST, '+', product)),
  shape(digitSums, 8, pair(LAST, '−', product)),
  shape(digitSums, 8, pair(LAST, '×', sum)),
  shape(digitSums, 8, pair(LAST, '+', moved(moves.reversed, LAST))),
  shape(digitSums, 8, product),
  shape(digitSums, 9, moved(moves.digitSquares, LAST)),
  shape(lastDigits, 8, moved(moves.lastDigit, pair(SECOND_LAST, '+', LAST))),
  shape(lastDigits, 8, moved(moves.lastDigit, pair(SECOND_LAST, '×', LAST))),
  shape(shuffles, 8, dropFirst),
  shape(shuffles, 8, dropLast),
  shape(shuffles, 9, dropFirst, dropLast),
  shape(shuffles, 9, dropLast, dropFirst),
  shape(shuffles, 9, moved(moves.roundedTenth, LAST)),
  shape(shuffles, 8, moved(moves.firstDigitLast, LAST)),
  shape(shuffles, 8, moved(moves.lastDigitFirst, LAST)),
  shape(shuffles, 8, moved(moves.readAloud, LAST)),
]

export const sideBySide = shape(
  {
    id: 'side-by-side',
    name: 'Two series side by side',
    hint: 'Cut the digits of each term into a front and a back.',
    nouns: ['front number', 'back number'],
    lead: 'Each # is two numbers written side by side, cut here by |',
  },
  7,
  pair(X, '|', Y),
)

export const reversedTerms = shape(
  {
    id: 'reversed-digits',
    name: 'A series written backwards',
    hint: 'Read the digits of each term from right to left.',
    nouns: ['hidden number'],
    lead: 'Each # is a hidden number with its digits reversed',
  },
  6,
  moved(moves.reversed, X),
)

const decimalParts: Idea = {
  id: 'decimal-parts',
  name: 'Before and after the point',
  hint: 'Read the numbers before the point and after it as separate series.',
  nouns: ['whole part', 'decimal part'],
  lead: 'Split each # at its point',
}

/** For decimal parts that grow longer: 1.9, 2.16, 3.25. */
export const aroundAnyPoint = shape(decimalParts, 4, pair(X, '+', moved(moves.afterPoint, Y)))

/** By the number of decimal places, from 1 to 4. */
export const aroundThePoint = [10, 100, 1000, 10000].map((scale) =>
  shape(decimalParts, 3, pair(X, '+', pair(Y, '÷', scale))),
)
