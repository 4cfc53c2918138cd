import { moved, pair } from '../rules/formula'
import * as moves from '../rules/moves'
import { type Idea, LAST, shape, X, Y, Z } from '../rules/shape'

// Shapes built on well-known numbers: powers, primes, factorials, factors and fractions.

const powers: Idea = {
  id: 'powers',
  name: 'Powers',
  hint: 'Compare each term with the nearest square, cube or higher power.',
  nouns: ['base', 'exponent'],
}

const power = pair(X, '^', Y)
export const powerPlus = shape(powers, 1, pair(power, '+', Z))
export const powerTimes = shape(
  { ...powers, hint: 'Each term can be divided by a square or a cube. What is left?' },
  3,
  pair(power, '×', Z),
)

export const factorialPlus = shape(
  {
    id: 'factorials',
    name: 'Factorials',
    hint: 'Compare the terms with the factorials: the counting numbers multiplied together.',
    nouns: ['counting number'],
    lead: 'Each # is made from a factorial',
    note: 'A factorial multiplies the counting numbers up to it: 4! = 1 × 2 × 3 × 4 = 24.',
  },
  5,
  pair(moved(moves.factorial, X), '+', Y),
)

const primes: Idea = {
  id: 'primes',
  name: 'Primes',
  hint: 'The gaps will not help. What can these numbers be divided by?',
  note: 'A prime can be divided only by 1 and by itself.',
}

export const primesUp = shape(primes, 3, moved(moves.nextPrime, LAST))
export const primesDown = shape(
  { ...primes, id: 'primes-down', name: 'Primes going down' },
  5,
  moved(moves.previousPrime, LAST),
)
export const everyOtherPrime = shape(
  { ...primes, id: 'alternate-primes', name: 'Alternate primes' },
  6,
  moved(moves.nextPrimeButOne, LAST),
)
export const composites = shape(
  {
    id: 'composites',
    name: 'Composite numbers',
    hint: 'Look at the numbers that are left out.',
    note: 'A composite number is not a prime: it can be divided by more than 1 and itself.',
  },
  6,
  moved(moves.nextComposite, LAST),
)

export const primesPlus = shape(
  {
    id: 'shifted-primes',
    name: 'Shifted primes',
    hint: 'Write the primes under the terms and compare.',
    nouns: ['prime'],
    lead: 'Each # is made from a prime',
  },
  3,
  pair(X, '+', Y),
)

export const factors = shape(
  {
    id: 'factors',
    name: 'Two series multiplied',
    hint: 'Write each term as a product. Look for a pattern in each factor.',
    nouns: ['first factor', 'second factor'],
    lead: 'Write each # as a product',
  },
  3,
  pair(X, '×', Y),
)

export const scaled = shape(
  {
    id: 'scaled',
    name: 'A common factor',
    hint: 'All the terms share a factor. Divide it out and look again.',
    nouns: ['other factor'],
    lead: 'The #s share a factor',
  },
  2,
  pair(X, '×', Y),
)

export const fractionParts = shape(
  {
    id: 'fraction-parts',
    name: 'Numerators and denominators',
    hint: 'Read the tops and the bottoms as separate series. Some may have been cancelled down.',
    nouns: ['numerator', 'denominator'],
    lead: 'Write the #s as fractions, without cancelling',
  },
  1,
  pair(X, '/', Y),
)
