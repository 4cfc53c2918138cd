import fc from 'fast-check'

import { solve } from '..'

export const SEEDED = { seed: 2027, numRuns: 100 }

export const integer = (min, max) => fc.integer({ min, max })

export const nonZeroInteger = (max) => integer(-max, max).filter((value) => value !== 0)

/** Solves `series`, which is text or an array of terms, and throws if it is refused. */
export function solveSeries(series) {
  const text = Array.isArray(series) ? series.join(', ') : series
  const solution = solve(text)
  if ('error' in solution) throw new Error(`solve("${text}") was refused: ${solution.error}`)
  return solution
}

export const generateByIndex = (length, getTerm) =>
  Array.from({ length }, (_, index) => getTerm(index) + 0)

/** `getNext` receives the earlier terms, nearest first, and the number of terms it has generated. */
export function generateByRecurrence(length, seeds, getNext) {
  const reversed = [...seeds].reverse()
  while (reversed.length < length) {
    reversed.unshift(getNext(reversed, reversed.length - seeds.length) + 0)
  }
  return reversed.reverse()
}

export const getDigits = (value) => [...String(value)].map(Number)
