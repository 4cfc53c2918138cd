import { digitProduct, digitSum } from '../../src/solver/rules/moves'
import { interleave } from '../../src/solver/rules/rule'
import {
  fromEarlier,
  primesFrom,
  type Recipe,
  scaling,
  signed,
  stepping,
  withGaps,
  withSigns,
} from './recipe'

/** The ideas that aptitude exams use, on numbers small enough for the head. */
export const HARD: Recipe[] = [
  {
    name: 'multiply, then add a changing number',
    kind: 'multiply-then-add',
    count: 18,
    make(r) {
      const [first, way] = [r.int(1, 3), r.pick([1, -1])]
      return fromEarlier([r.int(2, 12)], 6, ([last], hop) => last * 2 + way * (first + hop))
    },
  },
  {
    name: 'a changing multiplier, then add',
    kind: 'multiply-then-add',
    count: 16,
    make(r) {
      const [plus, grows] = [signed(r, 1, 3), r.int(0, 1)]
      return fromEarlier(
        [r.int(1, 8) + Math.max(0, -2 * plus)],
        6,
        ([last], hop) => last * (hop + 1) + plus + Math.sign(plus) * grows * hop,
      )
    },
  },
  {
    name: 'operations in turn on counting numbers',
    kind: 'turns',
    count: 14,
    make(r) {
      const [first, way, turn] = [r.int(1, 3), r.pick([1, -1]), r.int(0, 1)]
      return fromEarlier([r.int(2, 12)], 7, ([last], hop) =>
        hop % 2 === turn ? last * (first + hop) : last + way * (first + hop),
      )
    },
  },
  {
    name: 'three operations in turn',
    kind: 'turns',
    count: 10,
    make(r) {
      const [plus, minus] = r.shuffle([1, 2, 3, 4, 5])
      return fromEarlier(
        [r.int(2, 9)],
        9,
        ([last], hop) => [last + plus, last * 2, last - minus][hop % 3],
      )
    },
  },
  {
    name: 'shifted cubes',
    kind: 'powers',
    count: 10,
    endOnly: true,
    make(r) {
      const shift = signed(r, 1, 4)
      return stepping(r.int(1, 4), 1, 5).map((n) => n ** 3 + shift)
    },
  },
  {
    name: 'powers, up and down by turns',
    kind: 'powers',
    count: 12,
    make(r) {
      const [shift, power] = [signed(r, 1, 2), r.int(2, 3)]
      return stepping(r.int(1, 4), 1, 6).map((n) => n ** power + shift * (-1) ** n)
    },
  },
  {
    name: 'squares of primes',
    kind: 'powers',
    count: 5,
    make(r) {
      const shift = r.int(-1, 1)
      return primesFrom(r.int(2, 3), 6).map((prime) => prime * prime + shift)
    },
  },
  {
    name: 'prime gaps',
    kind: 'gaps',
    count: 12,
    make: (r) => withGaps(r.int(3, 60), primesFrom(r.int(2, 5), 6)),
  },
  {
    name: 'square gaps, up and down by turns',
    kind: 'turns',
    count: 10,
    make: (r) =>
      withGaps(
        r.int(30, 90),
        withSigns(
          stepping(r.int(1, 3), 1, 5).map((n) => n * n),
          r.pick([1, -1]),
        ),
      ),
  },
  {
    name: 'gaps with growing gaps',
    kind: 'cubic',
    count: 14,
    make: (r) =>
      withGaps(r.int(1, 20), withGaps(r.int(1, 6), stepping(r.int(1, 4), r.int(1, 3), 5))),
  },
  {
    name: 'add the last two, then adjust',
    kind: 'sum-of-earlier',
    count: 12,
    make(r) {
      const plus = signed(r, 1, 3)
      return fromEarlier([r.int(1, 6), r.int(4, 9)], 7, ([a, b]) => a + b + plus)
    },
  },
  {
    name: 'multiply the last two',
    kind: 'product-of-earlier',
    count: 10,
    make(r) {
      const plus = r.int(-2, 2)
      return fromEarlier([r.int(1, 4), r.int(1, 4)], 6, ([a, b]) => a * b + plus)
    },
  },
  {
    name: 'mix the last two',
    kind: 'second-order-recurrence',
    count: 12,
    make(r) {
      const [near, far] = r.pick([
        [2, 1],
        [1, 2],
        [3, -1],
      ])
      return fromEarlier([r.int(1, 4), r.int(1, 5)], 7, ([a, b]) => near * a + far * b)
    },
  },
  {
    name: 'three series in turn',
    kind: 'interleaved',
    count: 8,
    make: (r) =>
      interleave(
        r.shuffle([
          stepping(r.int(1, 9), r.int(2, 6), 4),
          stepping(r.int(30, 60), -r.int(2, 7), 4),
          scaling(r.int(2, 6), 2, 4),
        ]),
        r.int(10, 11),
      ),
  },
  {
    name: 'squares and multiples in turn',
    kind: 'interleaved',
    count: 10,
    make: (r) =>
      interleave(
        r.shuffle([
          stepping(r.int(2, 8), 1, 5).map((n) => n * n),
          scaling(r.int(2, 7), r.int(2, 3), 5),
        ]),
        r.int(8, 9),
      ),
  },
  {
    name: 'subtract the digits',
    kind: 'digit-arithmetic',
    count: 5,
    make: (r) => fromEarlier([r.int(100, 160)], 6, ([last]) => last - digitSum.on(last)),
  },
  {
    name: 'add the digit product',
    kind: 'digit-arithmetic',
    count: 7,
    make: (r) =>
      fromEarlier([r.int(11, 60)], r.int(5, 6), ([last]) => last + digitProduct.on(last)),
  },
  {
    name: 'neighbours that add up to squares or primes',
    kind: 'neighbour-sums',
    count: 8,
    make(r) {
      const sums = r.pick([
        primesFrom(r.int(5, 17), 6),
        stepping(r.int(3, 5), 1, 6).map((n) => n * n),
      ])
      return fromEarlier([r.int(1, 9)], r.int(6, 7), ([last], hop) => sums[hop] - last)
    },
  },
  {
    name: 'multiples of primes',
    kind: 'scaled',
    count: 8,
    make(r) {
      const times = r.int(2, 7)
      return primesFrom(r.int(2, 5), 7).map((prime) => prime * times)
    },
  },
  {
    name: 'multipliers that rise by a half',
    kind: 'multiply-by-increasing-factor',
    count: 6,
    make(r) {
      const first = r.pick([0.5, 1])
      return fromEarlier([4 * r.int(1, 6)], 6, ([last], hop) => last * (first + hop / 2))
    },
  },
]
