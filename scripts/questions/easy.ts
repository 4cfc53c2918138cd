import { interleave } from '../../src/solver/rules/rule'
import {
  byPlace,
  fromEarlier,
  primesFrom,
  type Recipe,
  scaling,
  stepping,
  withSigns,
} from './recipe'

/** One thing to notice. */
export const EASY: Recipe[] = [
  {
    name: 'add',
    kind: 'arithmetic',
    count: 22,
    make: (r) => stepping(r.int(1, 30), r.int(3, 12), r.int(5, 6)),
  },
  {
    name: 'subtract',
    kind: 'arithmetic',
    count: 14,
    make: (r) => stepping(r.int(55, 99), -r.int(3, 9), r.int(5, 6)),
  },
  {
    name: 'through zero',
    kind: 'arithmetic',
    count: 5,
    make: (r) => stepping(-r.int(1, 9), r.int(3, 7), 6).reverse(),
  },
  {
    name: 'double',
    kind: 'geometric',
    count: 12,
    make: (r) => scaling(r.int(1, 15), 2, r.int(5, 6)),
  },
  {
    name: 'multiply',
    kind: 'geometric',
    count: 8,
    make: (r) => scaling(r.int(1, 5), r.int(3, 5), r.int(4, 5)),
  },
  {
    name: 'divide',
    kind: 'geometric',
    count: 18,
    make: (r) => scaling(r.int(1, 20), r.pick([2, 2, 3]), r.int(5, 6)).reverse(),
  },
  {
    name: 'squares',
    kind: 'squares',
    count: 9,
    make: (r) => stepping(r.int(1, 8), 1, r.int(5, 6)).map((n) => n * n),
  },
  {
    name: 'triangular',
    kind: 'triangular',
    count: 8,
    make: (r) => stepping(r.int(1, 6), 1, r.int(6, 7)).map((n) => (n * (n + 1)) / 2),
  },
  { name: 'primes', kind: 'primes', count: 8, make: (r) => primesFrom(r.int(2, 13), r.int(6, 7)) },
  {
    name: 'add the last two',
    kind: 'fibonacci-like',
    count: 30,
    make: (r) => fromEarlier([r.int(1, 6), r.int(2, 10)], r.int(6, 7), ([a, b]) => a + b),
  },
  {
    name: 'cycle',
    kind: 'cycle',
    count: 20,
    make(r) {
      const round = r.shuffle(stepping(1, 1, 20)).slice(0, r.int(3, 4))
      return byPlace(2 * round.length + 2, (place) => round[place % round.length])
    },
  },
  {
    name: 'counting past a fixed number',
    kind: 'dual-arithmetic',
    count: 30,
    make: (r) =>
      interleave(
        [stepping(r.int(1, 20), r.int(2, 9), 5), stepping(r.int(1, 50), 0, 4)],
        r.pick([7, 9]),
      ),
  },
  {
    name: 'times table with signs',
    kind: 'alternating-sign',
    count: 22,
    make(r) {
      const step = r.pick([1, 2, 3, 4, 5, 10])
      return withSigns(stepping(step * r.int(1, 3), step, 6), r.pick([1, -1]))
    },
  },
]
