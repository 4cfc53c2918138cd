import { type Operator, pair } from '../rules/formula'
import { type Idea, LAST, SECOND_LAST, type Shape, shape, TERM, X, Y } from '../rules/shape'

// Shapes that lead from one term to the next.

export const gaps = shape(
  {
    id: 'gaps',
    name: 'Gaps',
    hint: 'Write down the gaps between neighbours.',
    nouns: ['gap'],
    lead: 'Find the gaps between the #s',
    measure: pair(TERM, '−', LAST),
  },
  1,
  pair(LAST, '+', X),
)

export const ratios = shape(
  {
    id: 'ratios',
    name: 'Multipliers',
    hint: 'Divide each term by the term before it.',
    lead: 'Divide each # by the one before to find the multipliers',
    measure: pair(TERM, '÷', LAST),
  },
  2,
  pair(LAST, '×', X),
)

export const divisors = shape(
  {
    id: 'divisors',
    name: 'Divisors',
    hint: 'Divide each term by the term after it.',
    lead: 'Divide each # by the next to find the divisors',
    measure: pair(LAST, '÷', TERM),
  },
  3,
  pair(LAST, '÷', X),
)

const pairSums: Idea = {
  id: 'neighbour-sums',
  name: 'Neighbour sums',
  hint: 'Add each term to its neighbour.',
  nouns: ['sum'],
  lead: 'Add each # to the next',
  measure: pair(LAST, '+', TERM),
}

const tripleSums: Idea = {
  id: 'triple-sums',
  name: 'Sums of three',
  hint: 'Add each term to both of its neighbours.',
  nouns: ['sum'],
  lead: 'Add every three #s in a row',
  measure: pair(pair(SECOND_LAST, '+', LAST), '+', TERM),
}

const pairProducts: Idea = {
  id: 'neighbour-products',
  name: 'Neighbour products',
  hint: 'Multiply each term by its neighbour.',
  nouns: ['product'],
  lead: 'Multiply each # by the next',
  measure: pair(LAST, '×', TERM),
}

const longGaps: Idea = {
  id: 'long-gaps',
  name: 'Leaps over a term',
  hint: 'Skip a term each time, and write down the gaps.',
  nouns: ['leap'],
  lead: 'Find the leap from each # to the one two places on',
  measure: pair(TERM, '−', SECOND_LAST),
}

export const neighbourShapes = [
  shape(pairSums, 4, pair(X, '−', LAST)),
  shape(tripleSums, 6, pair(pair(X, '−', SECOND_LAST), '−', LAST)),
  shape(pairProducts, 7, pair(X, '÷', LAST)),
  shape(longGaps, 6, pair(SECOND_LAST, '+', X)),
]

const signs: Idea = {
  id: 'alternating-sign',
  name: 'Alternating sign',
  hint: 'The signs take turns. Cover them and look at the sizes alone.',
  nouns: ['size'],
}

export const plusFirst = shape(signs, 3, X, pair(X, '×', -1))
export const minusFirst = shape(signs, 3, pair(X, '×', -1), X)

export const multiplyThenAdd = shape(
  {
    id: 'multiply-then-add',
    name: 'Multiply, then adjust',
    hint: 'Multiply each term to land close to the next. What is left over each time?',
  },
  2,
  pair(pair(LAST, '×', X), '+', Y),
)

/** The same idea, for when the number added is guessed and the multipliers are worked out. */
export const multiplyThenNudge = shape(multiplyThenAdd.idea, 5, pair(pair(LAST, '×', Y), '+', X))

export const addThenDivide = shape(
  {
    id: 'add-then-divide',
    name: 'Adjust, then divide',
    hint: 'Read it backwards: multiply each term to land close to the term before it.',
  },
  4,
  pair(pair(LAST, '+', Y), '÷', X),
)

const turns: Idea = {
  id: 'turns',
  name: 'Operations that take turns',
  hint: 'The hops are not all alike: different operations take turns.',
  nouns: ['hop number'],
}

export function createTurnsShape(operators: Operator[]): Shape {
  const cost = 2 * operators.length - 1 + (operators.includes('^') ? 2 : 0)
  return shape(turns, cost, ...operators.map((op) => pair(LAST, op, X)))
}
