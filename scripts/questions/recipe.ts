import { isPrime, neighbour } from '../../src/solver/numbers/primes'
import type { Random } from '../lib/random'

/** A family of series. It makes only numbers: every word of a question comes from the solver. */
export type Recipe = {
  /** Seeds its draws, so that a change to one recipe leaves the others' series alone. */
  name: string
  /** The solver's id for the pattern. A series that it reads some other way is thrown out. */
  kind: string
  count: number
  /** The shown terms and the answer. */
  make: (random: Random) => number[]
  /** The blank is always last, because an inner one would hide too much. */
  endOnly?: boolean
}

export function byPlace(length: number, term: (place: number) => number): number[] {
  return Array.from({ length }, (_, place) => term(place))
}

/** `next` gets the earlier terms, the nearest first, and how many it has made so far. */
export function fromEarlier(
  seeds: number[],
  length: number,
  next: (earlier: number[], hop: number) => number,
): number[] {
  const earlier = [...seeds].reverse()
  while (earlier.length < length) earlier.unshift(next(earlier, earlier.length - seeds.length))
  return earlier.reverse()
}

export function stepping(start: number, step: number, length: number): number[] {
  return byPlace(length, (place) => start + step * place)
}

export function scaling(start: number, ratio: number, length: number): number[] {
  return byPlace(length, (place) => start * ratio ** place)
}

export function withGaps(start: number, gaps: number[]): number[] {
  return fromEarlier([start], gaps.length + 1, ([last], hop) => last + gaps[hop])
}

export function withRatios(start: number, ratios: number[]): number[] {
  return fromEarlier([start], ratios.length + 1, ([last], hop) => last * ratios[hop])
}

export function withSigns(sizes: number[], first: number): number[] {
  return sizes.map((size, place) => size * first * (-1) ** place)
}

/** The first primes from `least` up. */
export function primesFrom(least: number, length: number): number[] {
  return fromEarlier([least - 1], length + 1, ([last]) => neighbour(isPrime, last, 1)).slice(1)
}

export function signed(random: Random, least: number, most: number): number {
  return random.int(least, most) * random.pick([1, -1])
}
