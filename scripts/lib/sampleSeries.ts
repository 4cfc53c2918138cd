import { checkPrimeSync } from 'node:crypto'

import { bundledQuestions } from '../../src/questions/bundle'
import { DIFFICULTIES } from '../../src/questions/question'
import { type Random, seededRandom } from './random'

type Maker = (random: Random, length: number) => (number | string)[]

const fill = <Term>(length: number, term: (index: number) => Term): Term[] =>
  Array.from({ length }, (_, index) => term(index))

function chain(
  length: number,
  first: number,
  next: (last: number, index: number) => number,
): number[] {
  let last = first
  return fill(length, (index) => (last = next(last, index)))
}

function primeAfter(number: number): number {
  return checkPrimeSync(BigInt(number + 1)) ? number + 1 : primeAfter(number + 1)
}

const NEAR_LIMIT = [999e9, 1e12 - 1e4] as const

const MAKERS: Maker[] = [
  // No pattern
  ({ int }, length) => fill(length, () => int(1, 200)),
  ({ int }, length) => fill(length, () => int(-1e12, 1e12)),
  ({ int }, length) => fill(length, () => int(0, 2)),
  ({ int }, length) => fill(length, () => 2 ** int(0, 3)),
  ({ int }, length) => fill(length, () => int(-9999, 9999) / 1000),
  ({ int }, length) => fill(length, () => `${int(1, 9)}/${int(1, 9)}`),
  ({ int }, length) => fill(length, () => `${int(...NEAR_LIMIT)}/${int(...NEAR_LIMIT)}`),
  ({ int }, length) => chain(length, 0, (last) => last + int(1, 4)),
  ({ int }, length) => chain(length, int(...NEAR_LIMIT), (last) => last + int(1, 99)),
  // A pattern
  ({ int }, length) => chain(length, int(...NEAR_LIMIT), primeAfter),
  ({ int }, length) => chain(length, int(1, 99), primeAfter).map((prime, n) => prime * prime + n),
  ({ int }, length) => chain(length, int(1, 9), (last, n) => last + n * n * n),
  ({ int }, length) => chain(length, int(1, 9), (last, n) => n - 2 * last),
  ({ int }, length) => chain(length, int(1, 9), (last, n) => (n % 2 ? last * 3 : last - 1)),
  ({ int }, length) => chain(Math.min(length, 4), int(1, 9), (last) => last * 500),
  ({ int }, length) => chain(Math.min(length, 12), int(1, 99), (last) => last * 1.5),
  ({ int }, length) =>
    chain(length, int(1, 9), (last) => last + 2).map((top, n) => `${top}/${2 ** n}`),
]

/**
 * Series of 3 to 30 terms that make the solver work hard. A third have a blank, and a third have
 * one term swapped for another.
 */
export function variedSeries(count: number): string[] {
  const random = seededRandom(1)
  return fill(count, (index) => {
    const length = random.pick([random.int(3, 8), random.int(9, 29), 30])
    const terms = MAKERS[index % MAKERS.length](random, length)
    const place = random.int(0, terms.length - 1)
    terms[place] = random.pick([terms[place], '?', random.pick(terms)])
    return terms.join(', ')
  })
}

/** Every bundled question, as a learner would type it into the solver. */
export function bundledSeries(): string[] {
  return DIFFICULTIES.flatMap(bundledQuestions).map(({ terms, blankIndex = terms.length }) =>
    [...terms.slice(0, blankIndex), '?', ...terms.slice(blankIndex)].join(', '),
  )
}
