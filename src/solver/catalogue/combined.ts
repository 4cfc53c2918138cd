import { type Formula, pair } from '../rules/formula'
import { type Idea, LAST, SECOND_LAST, type Shape, shape, THIRD_LAST, X, Y } from '../rules/shape'

// Shapes that combine earlier terms.

const sums: Idea = {
  id: 'sum-of-earlier',
  name: 'Earlier terms added',
  hint: 'Add a pair of neighbours, and compare the sum with the term after them.',
}

const longSums: Idea = {
  id: 'sum-of-three',
  name: 'Sums that reach three back',
  hint: 'Each term is a sum of earlier terms. Look further back than the pair before it.',
}

const differences: Idea = {
  id: 'difference-of-earlier',
  name: 'Earlier terms subtracted',
  hint: 'Take the gap between a pair of neighbours, and compare it with the term after them.',
}

const mixes: Idea = {
  id: 'mix-of-earlier',
  name: 'Earlier terms mixed',
  hint: 'Each term is built from the pair before it. Multiply before you add or subtract.',
}

const products: Idea = {
  id: 'product-of-earlier',
  name: 'Earlier terms multiplied',
  hint: 'Multiply a pair of neighbours, and compare the product with the term after them.',
}

const quotients: Idea = {
  id: 'quotient-of-earlier',
  name: 'Earlier terms divided',
  hint: 'Divide a term by its neighbour, and compare the result with the term after them.',
}

const powers: Idea = {
  id: 'power-of-earlier',
  name: 'Powers of earlier terms',
  hint: 'Try squaring or cubing an earlier term, and see what is left over.',
}

const sum = pair(SECOND_LAST, '+', LAST)
const rise = pair(LAST, '−', SECOND_LAST)
const fall = pair(SECOND_LAST, '−', LAST)
const product = pair(SECOND_LAST, '×', LAST)
const olderSum = pair(THIRD_LAST, '+', SECOND_LAST)
const sumOfThree = pair(olderSum, '+', LAST)

const squared = (formula: Formula): Formula => pair(formula, '^', 2)
const times = (formula: Formula): Formula => pair(formula, '×', X)
const plus = (formula: Formula): Formula => pair(formula, '+', X)

export const lastTwoAdded = shape(sums, 3, sum)
export const lastThreeAdded = shape(longSums, 4, sumOfThree)
export const lastTwoMixed = shape(mixes, 6, pair(times(LAST), '+', pair(SECOND_LAST, '×', Y)))

export const combinedShapes: Shape[] = [
  shape(sums, 4, plus(sum)),
  shape(sums, 5, times(sum)),
  shape(differences, 5, plus(fall)),
  shape(differences, 7, plus(rise)),
  shape(differences, 5, times(rise)),
  shape(differences, 6, times(fall)),
  shape(mixes, 6, pair(LAST, '+', times(SECOND_LAST))),
  shape(mixes, 6, pair(times(LAST), '+', SECOND_LAST)),
  shape(mixes, 7, pair(times(LAST), '−', SECOND_LAST)),
  shape(mixes, 9, plus(pair(pair(LAST, '×', 2), '+', SECOND_LAST))),
  shape(mixes, 9, plus(pair(LAST, '+', pair(SECOND_LAST, '×', 2)))),
  shape(products, 5, plus(product)),
  shape(products, 7, times(product)),
  shape(products, 8, pair(plus(SECOND_LAST), '×', LAST)),
  shape(products, 8, pair(plus(LAST), '×', SECOND_LAST)),
  shape(products, 10, plus(pair(product, '+', sum))),
  shape(products, 10, plus(pair(product, '−', sum))),
  shape(products, 10, plus(pair(product, '×', 2))),
  shape(quotients, 6, plus(pair(SECOND_LAST, '÷', LAST))),
  shape(quotients, 8, times(pair(SECOND_LAST, '÷', LAST))),
  shape(quotients, 8, times(pair(LAST, '÷', SECOND_LAST))),
  shape(powers, 6, plus(squared(LAST))),
  shape(powers, 8, pair(plus(LAST), '×', LAST)),
  shape(powers, 8, plus(pair(LAST, '^', 3))),
  shape(powers, 7, pair(squared(LAST), '+', times(SECOND_LAST))),
  shape(powers, 7, pair(squared(SECOND_LAST), '+', times(LAST))),
  shape(powers, 9, plus(squared(rise))),
  shape(powers, 9, plus(squared(sum))),
  shape(powers, 9, plus(pair(squared(SECOND_LAST), '+', squared(LAST)))),
  shape(powers, 9, plus(pair(squared(LAST), '−', squared(SECOND_LAST)))),
  shape(longSums, 6, plus(sumOfThree)),
  shape(longSums, 8, times(sumOfThree)),
  shape(longSums, 7, plus(olderSum)),
  shape(longSums, 7, plus(pair(THIRD_LAST, '+', LAST))),
]
