import { addThenDivide, multiplyThenAdd, multiplyThenNudge } from '../catalogue/hops'
import { counting, multiplying } from '../detect/basics'
import { createRange } from '../numbers/range'
import { constant, type Rule } from '../rules/rule'
import { createGuess, type Guess } from './candidates'
import type { SeriesStats } from './seriesStats'

/** These are tried whatever the ratio of the terms, because a large addend can hide them. */
const COMMON_MULTIPLIERS = [2, 3].map((value) => constant(value))

const OTHER_MULTIPLIERS: Rule[] = [
  ...[...createRange(-6, -2), ...createRange(4, 13)].map((value) => constant(value)),
  ...createRange(-2, 5).map((value) => constant(value + 0.5)),
  ...createRange(0, 11).map((start) => counting(start, 1)),
  ...createRange(2, 13).map((start) => counting(start, -1)),
  ...createRange(0, 6).map((start) => counting(start, 2)),
  ...[0.5, 1].flatMap((start) => [counting(start, 0.5), multiplying(start, 2)]),
]

const COMMON_GUESSES = COMMON_MULTIPLIERS.map((rule) => createGuess(multiplyThenAdd, [rule]))
const OTHER_GUESSES = OTHER_MULTIPLIERS.map((rule) => createGuess(multiplyThenAdd, [rule]))
const DIVISOR_GUESSES = [...COMMON_MULTIPLIERS, ...OTHER_MULTIPLIERS].map((rule) =>
  createGuess(addThenDivide, [rule]),
)

/** Guesses that fix a small addend, and leave the multipliers to be solved. */
export const ADDEND_GUESSES = [1, -1, 2, -2, 3, -3].map((addend) =>
  createGuess(multiplyThenNudge, [constant(addend)]),
)

/** The index of the hop between the largest neighbours, where the addend matters least. */
function findLargestHopIndex(terms: number[]): number {
  let hopIndex = 0
  let maxProduct = 0
  for (let i = 1; i < terms.length; i++) {
    const product = Math.abs(terms[i] * terms[i - 1])
    if (product > maxProduct) {
      hopIndex = i - 1
      maxProduct = product
    }
  }
  return hopIndex
}

function filterNearRatio(guesses: Guess[], ratio: number, hopIndex: number): Guess[] {
  return guesses.filter(({ fixedValues }) => {
    const factor = fixedValues[0][hopIndex]
    const distance = Math.abs(factor - ratio)
    return distance < 0.3 || (distance <= 1 && Number.isInteger(factor))
  })
}

/** Multipliers and divisors that are close to the ratio of the largest neighbouring terms. */
export function guessMultipliers({ terms }: SeriesStats): Guess[] {
  const hopIndex = findLargestHopIndex(terms)
  const ratio = terms[hopIndex + 1] / terms[hopIndex]
  const isShrinking = Math.abs(ratio) < 0.7
  return COMMON_GUESSES.concat(
    filterNearRatio(OTHER_GUESSES, ratio, hopIndex),
    isShrinking ? filterNearRatio(DIVISOR_GUESSES, 1 / ratio, hopIndex) : [],
  )
}
