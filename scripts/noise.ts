import type { Random } from './lib/random'

/** Rows of different whole numbers from 1 to 200, every other row sorted. */
export function noiseRows(random: Random, length: number, count: number): string[] {
  return Array.from({ length: count }, (_, row) => {
    const drawn = new Set<number>()
    while (drawn.size < length) drawn.add(random.int(1, 200))
    const terms = [...drawn]
    return (row % 2 === 0 ? terms : terms.sort((a, b) => a - b)).join(', ')
  })
}
