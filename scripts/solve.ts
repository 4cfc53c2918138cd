// Reads one series a line from standard input, and prints one line of JSON for each.
import { createInterface } from 'node:readline'

import { type Solution, solve } from '../src/solver'

function report({ terms, pattern, suspect, alsoKnownAs, alsoFits }: Solution): object {
  return {
    terms,
    patternId: pattern?.id ?? null,
    patternName: pattern?.name ?? null,
    rule: pattern?.rule ?? null,
    next: pattern?.next ?? [],
    steps: pattern?.steps ?? [],
    missing: pattern?.missing ?? undefined,
    suspect: suspect ?? undefined,
    tentative: pattern?.tentative,
    support: pattern?.support,
    alsoKnownAs,
    alsoFits: alsoFits.map(({ name }) => name),
  }
}

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  const start = performance.now()
  const result = solve(line)
  const ms = performance.now() - start
  console.log(JSON.stringify({ ...('error' in result ? result : report(result)), ms }))
})
