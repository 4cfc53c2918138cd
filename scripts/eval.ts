import { parseArgs } from 'node:util'

import { solve } from '../src/solver'
import { same } from '../src/solver/numbers/compare'
import { readNumber } from '../src/solver/reading/readNumber'
import { type ExamRow, KINDS, readExam } from './exam'
import { seededRandom } from './lib/random'
import { noiseRows } from './noise'

const NOISE_ROWS = 4000
const NOISE_LENGTHS = [4, 5, 6, 7, 8]

type Mark = 'right' | 'wrong' | 'unanswered'

function reply({ kind, input }: ExamRow): number | undefined {
  const solution = solve(input)
  if ('error' in solution) return undefined
  if (kind === 'wrong') return solution.suspect?.found
  return solution.pattern?.missing ?? solution.pattern?.next[0]
}

function mark(row: ExamRow): Mark {
  const key = readNumber(row.answer)
  if ('error' in key) throw new Error(`The answer "${row.answer}" is not a number`)
  const value = reply(row)
  if (value === undefined) return 'unanswered'
  return same(key.value, value) ? 'right' : 'wrong'
}

function share<Item>(items: Item[], counts: (item: Item) => unknown): string {
  return `${((100 * items.filter(counts).length) / items.length).toFixed(1)}%`
}

function printExam(rows: ExamRow[], listsMisses: boolean): void {
  const marked = rows.map((row) => ({ ...row, mark: mark(row) }))
  if (listsMisses) console.table(marked.filter((row) => row.mark !== 'right'))
  const table = KINDS.flatMap((kind) => {
    const ofKind = marked.filter((row) => row.kind === kind)
    const of = (wanted: Mark): string => share(ofKind, (row) => row.mark === wanted)
    const figures = {
      rows: ofKind.length,
      right: of('right'),
      wrong: of('wrong'),
      unanswered: of('unanswered'),
    }
    return ofKind.length > 0 ? [[kind, figures]] : []
  })
  console.table(Object.fromEntries(table))
}

function printNoise(): void {
  const table = NOISE_LENGTHS.map((length) => {
    const solutions = noiseRows(seededRandom(length), length, NOISE_ROWS).map(solve)
    const figures = {
      rows: NOISE_ROWS,
      'patterns invented': share(solutions, (each) => 'pattern' in each && each.pattern),
      'suspects invented': share(solutions, (each) => 'suspect' in each && each.suspect),
    }
    return [`noise of ${length} terms`, figures]
  })
  console.table(Object.fromEntries(table))
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { misses: { type: 'boolean', default: false } },
})
for (const file of positionals) printExam(readExam(file), values.misses)
printNoise()
