import fc from 'fast-check'
import { checkPrimeSync } from 'node:crypto'

import {
  generateByIndex,
  generateByRecurrence,
  getDigits,
  integer,
  nonZeroInteger,
} from './support'

// Generators of whole series, independent of the solver. The last three terms are the prediction.

const createFamily = (parameters, generate) =>
  fc.tuple(...parameters).map((values) => generate(...values))

const getNextPrime = (value) =>
  checkPrimeSync(BigInt(value + 1)) ? value + 1 : getNextPrime(value + 1)

const generatePrimes = (length, after) =>
  generateByRecurrence(length, [getNextPrime(after)], ([last]) => getNextPrime(last))

const getFactorial = (n) => (n < 2 ? 1 : n * getFactorial(n - 1))

const generateFibonacci = (length, seeds) => generateByRecurrence(length, seeds, ([a, b]) => a + b)

const generateFromGaps = (length, start, getGap) =>
  generateByRecurrence(length, [start], ([last], index) => last + getGap(index))

/** By detector id, in the order in which the detectors run. */
export const DETECTOR_FAMILIES = {
  constant: createFamily([integer(-1e12, 1e12), integer(6, 33)], (value, length) =>
    generateByIndex(length, () => value),
  ),
  arithmetic: createFamily(
    [integer(-1e11, 1e11), nonZeroInteger(1e9), integer(7, 33)],
    (start, step, length) => generateByIndex(length, (i) => start + step * i),
  ),
  geometric: createFamily(
    [nonZeroInteger(999), fc.constantFrom(-5, -2, 2, 3, 7, 10)],
    (start, ratio) => generateByIndex(8, (i) => start * ratio ** i),
  ),
  squares: createFamily([integer(0, 999_990)], (n) => generateByIndex(7, (i) => (n + i) ** 2)),
  cubes: createFamily([integer(0, 9990)], (n) => generateByIndex(7, (i) => (n + i) ** 3)),
  triangular: createFamily([integer(1, 1_400_000)], (n) =>
    generateByIndex(7, (i) => ((n + i) * (n + i + 1)) / 2),
  ),
  primes: createFamily([integer(1, 1e12 - 1e4)], (after) => generatePrimes(9, after)),
  factorials: createFamily([integer(0, 11)], (n) => generateByIndex(7, (i) => getFactorial(n + i))),
  'powers-of-2': createFamily([integer(0, 35)], (n) => generateByIndex(7, (i) => 2 ** (n + i))),
  fibonacci: createFamily([integer(0, 52)], (n) => generateFibonacci(n + 8, [0, 1]).slice(n)),
  'fibonacci-like': createFamily([integer(1, 999), integer(1, 999)], (second, drop) =>
    generateFibonacci(8, [second + drop, second]),
  ),
  tribonacci: createFamily([integer(1, 99), integer(1, 99), integer(1, 99)], (...seeds) =>
    generateByRecurrence(10, seeds, ([a, b, c]) => a + b + c),
  ),
  'alternating-sign': createFamily(
    [integer(1, 999), integer(1, 99), fc.constantFrom(1, -1)],
    (start, step, sign) => generateByIndex(9, (i) => sign * (-1) ** i * (start + step * i)),
  ),
  'dual-arithmetic': createFamily(
    [integer(1, 99), integer(1, 20), integer(300, 999), integer(-20, 20)],
    (odd, oddStep, even, evenStep) =>
      generateByIndex(9, (i) =>
        i % 2 ? even + (evenStep * (i - 1)) / 2 : odd + (oddStep * i) / 2,
      ),
  ),
  quadratic: createFamily([integer(-99, -1), integer(-99, 99), integer(-999, 999)], (a, b, c) =>
    generateByIndex(9, (n) => a * n ** 2 + b * n + c),
  ),
  cubic: createFamily(
    [integer(2, 20), integer(-99, 99), integer(-99, 99), integer(-999, 999)],
    (a, b, c, d) => generateByIndex(9, (n) => a * n ** 3 + b * n ** 2 + c * n + d),
  ),
  'linear-recurrence': createFamily(
    [integer(30, 999), integer(2, 9), nonZeroInteger(20)],
    (start, x, y) => generateByRecurrence(8, [start], ([last]) => x * last + y),
  ),
  'second-order-recurrence': createFamily(
    [integer(21, 40), integer(1, 20), integer(2, 6), integer(2, 6)],
    (first, second, x, y) => generateByRecurrence(9, [first, second], ([a, b]) => x * a + y * b),
  ),
  'digit-sum': createFamily([integer(1, 1e11)], (start) =>
    generateByRecurrence(33, [start], ([last]) => last + getDigits(last).reduce((a, b) => a + b)),
  ),
  'add-increasing-difference': createFamily(
    [integer(-999, 999), integer(1, 99), integer(3, 20)],
    (start, gap, step) => generateFromGaps(9, start, (i) => gap + step * i),
  ),
  'multiply-by-increasing-factor': createFamily(
    [integer(25, 99), integer(1, 5), integer(1, 3)],
    (start, factor, step) =>
      generateByRecurrence(8, [start], ([last], i) => last * (factor + step * i)),
  ),
  'squares-plus-constant': createFamily([integer(0, 999_000), nonZeroInteger(999)], (n, shift) =>
    generateByIndex(9, (i) => (n + i) ** 2 + shift),
  ),
}

export const SEARCH_FAMILIES = {
  'prime gaps': createFamily([integer(20, 999), integer(1, 12)], (start, after) =>
    generateFromGaps(10, start, (i) => generatePrimes(9, after)[i]),
  ),
  'cube gaps': createFamily([integer(1, 999), integer(1, 5)], (start, n) =>
    generateFromGaps(9, start, (i) => (n + i) ** 3),
  ),
  'prime multipliers': createFamily([integer(1, 30), integer(1, 4)], (start, after) =>
    generateByRecurrence(9, [start], ([last], i) => last * generatePrimes(8, after)[i]),
  ),
  'two interleaved series': createFamily(
    [integer(1, 20), integer(2, 4), integer(50, 99), nonZeroInteger(9)],
    (odd, ratio, even, step) =>
      generateByIndex(11, (i) => (i % 2 ? even + (step * (i - 1)) / 2 : odd * ratio ** (i / 2))),
  ),
  'three interleaved series': createFamily(
    [integer(1, 20), integer(50, 70), integer(100, 150), integer(2, 9)],
    (first, second, third, step) =>
      generateByRecurrence(15, [first, second, third], ([, , term], i) => {
        return [term * 2, term + step, term - step][i % 3]
      }),
  ),
  cycle: fc
    .uniqueArray(integer(1, 99), { minLength: 3, maxLength: 5 })
    .map((cycle) => generateByIndex(3 * cycle.length + 3, (i) => cycle[i % cycle.length])),
  'alternating operations': createFamily(
    [integer(20, 99), integer(2, 5), nonZeroInteger(9)],
    (start, factor, addend) =>
      generateByRecurrence(11, [start], ([last], i) => (i % 2 ? last + addend : last * factor)),
  ),
  'multiply, then add a changing number': createFamily(
    [integer(10, 99), integer(2, 5), nonZeroInteger(3)],
    (start, factor, step) =>
      generateByRecurrence(10, [start], ([last], i) => last * factor + step * (i + 1)),
  ),
  'multiply by a changing number, then add': createFamily(
    [integer(10, 99), integer(1, 4), nonZeroInteger(3)],
    (start, factor, addend) =>
      generateByRecurrence(10, [start], ([last], i) => last * (factor + i) + addend),
  ),
  'cubes with an alternating offset': createFamily(
    [integer(2, 20), nonZeroInteger(5)],
    (n, offset) => generateByIndex(10, (i) => (n + i) ** 3 + offset * (-1) ** i),
  ),
  'squares of primes': createFamily([integer(1, 30), integer(-3, 3)], (after, shift) =>
    generatePrimes(10, after).map((prime) => prime ** 2 + shift),
  ),
  'sum of two terms plus a constant': createFamily(
    [integer(10, 50), integer(10, 50), nonZeroInteger(5)],
    (first, second, addend) =>
      generateByRecurrence(11, [first, second], ([a, b]) => a + b + addend),
  ),
  'subtract the digit sum': createFamily([integer(500, 99_999)], (start) =>
    generateByRecurrence(13, [start], ([last]) => last - getDigits(last).reduce((a, b) => a + b)),
  ).filter(([start]) => start % 9 !== 0),
}

const familySeries = fc
  .oneof(...Object.values(DETECTOR_FAMILIES), ...Object.values(SEARCH_FAMILIES))
  .map((series) => series.slice(0, -3))

const smallFamilySeries = familySeries.filter((series) =>
  series.every((term) => Math.abs(term) < 1e8),
)

/** Series that mostly have a rule: as integers, decimals or fractions, truncated, or with a blank. */
export const patternedSeries = fc
  .tuple(
    fc.oneof(
      familySeries,
      smallFamilySeries.map((series) => series.map((term) => term / 100)),
      smallFamilySeries.map((series) => series.map((term, i) => `${term}/${i + 2}`)),
      fc.array(integer(-3, 12), { minLength: 4, maxLength: 5 }),
    ),
    integer(4, 16),
    integer(0, 16),
  )
  .map(([series, length, blankIndex]) =>
    series.slice(0, length).map((term, i) => (i === blankIndex && series.length > 3 ? '?' : term)),
  )
