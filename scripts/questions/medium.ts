import { digitSum } from '../../src/solver/rules/moves'
import { interleave } from '../../src/solver/rules/rule'
import {
  byPlace,
  fromEarlier,
  type Recipe,
  scaling,
  signed,
  stepping,
  withGaps,
  withRatios,
  withSigns,
} from './recipe'

/** Two things to notice: the gaps, say, and then what the gaps do. */
export const MEDIUM: Recipe[] = [
  {
    name: 'growing gaps',
    kind: 'quadratic',
    count: 20,
    make: (r) => withGaps(r.int(1, 30), stepping(r.int(1, 7), r.int(1, 5), 5)),
  },
  {
    name: 'falling faster',
    kind: 'quadratic',
    count: 10,
    make: (r) => withGaps(r.int(70, 120), stepping(-r.int(1, 6), -r.int(1, 3), 5)),
  },
  {
    name: 'two counts in turn',
    kind: 'dual-arithmetic',
    count: 22,
    make: (r) =>
      interleave(
        r.shuffle([
          stepping(r.int(1, 15), r.int(2, 7), 4),
          stepping(r.int(25, 60), signed(r, 2, 6), 4),
        ]),
        r.int(7, 8),
      ),
  },
  {
    name: 'multiply, then add',
    kind: 'linear-recurrence',
    count: 24,
    make(r) {
      const [times, plus] = [r.pick([2, 2, 3]), signed(r, 1, 4)]
      return fromEarlier([r.int(2, 9)], 8 - times, ([last]) => last * times + plus)
    },
  },
  {
    name: 'growing multipliers',
    kind: 'multiply-by-increasing-factor',
    count: 10,
    make: (r) => withRatios(r.int(2, 12), stepping(r.int(1, 2), 1, r.int(4, 5))),
  },
  {
    name: 'shrinking divisors',
    kind: 'divisors',
    count: 5,
    make: (r) => withRatios(r.int(1, 6), stepping(r.int(1, 2), 1, r.int(4, 5))).reverse(),
  },
  {
    name: 'counting with signs',
    kind: 'alternating-sign',
    count: 12,
    make: (r) => withSigns(stepping(r.int(2, 15), r.int(6, 9), 6), r.pick([1, -1])),
  },
  {
    name: 'multiply and add in turn',
    kind: 'turns',
    count: 24,
    make(r) {
      const [times, plus, first] = [r.int(2, 3), signed(r, 1, 6), r.int(0, 1)]
      return fromEarlier([r.int(3, 12)], 7, ([last], hop) =>
        hop % 2 === first ? last * times : last + plus,
      )
    },
  },
  {
    name: 'square gaps',
    kind: 'gaps',
    count: 8,
    endOnly: true,
    make: (r) =>
      withGaps(
        r.int(2, 60),
        stepping(r.int(1, 3), 1, 4).map((n) => n * n),
      ),
  },
  {
    name: 'three gaps that repeat',
    kind: 'gaps',
    count: 14,
    make(r) {
      const round = r.shuffle([1, 2, 3, 4, 5, 6, 7, -1, -2]).slice(0, 3)
      return withGaps(
        r.int(3, 30),
        byPlace(7, (hop) => round[hop % 3]),
      )
    },
  },
  {
    name: 'add the last three',
    kind: 'tribonacci',
    count: 12,
    make: (r) => fromEarlier([r.int(1, 3), r.int(1, 4), r.int(2, 6)], 7, ([a, b, c]) => a + b + c),
  },
  {
    name: 'a count and a doubling in turn',
    kind: 'interleaved',
    count: 18,
    make: (r) =>
      interleave(
        r.shuffle([
          stepping(r.int(20, 50), signed(r, 2, 6), 5),
          scaling(r.int(1, 7), r.pick([2, 2, 3]), 5),
        ]),
        r.int(8, 9),
      ),
  },
  {
    name: 'add the digits',
    kind: 'digit-sum',
    count: 8,
    make: (r) => fromEarlier([r.int(10, 60)], 6, ([last]) => last + digitSum.on(last)),
  },
  {
    name: 'cubes',
    kind: 'cubes',
    count: 5,
    make: (r) => stepping(r.int(0, 3), 1, r.int(5, 6)).map((n) => n ** 3),
  },
  {
    name: 'subtract the last two',
    kind: 'difference-of-earlier',
    count: 12,
    endOnly: true,
    make: (r) => fromEarlier([r.int(2, 7), r.int(5, 14)], 6, ([a, b]) => a + b).reverse(),
  },
]
