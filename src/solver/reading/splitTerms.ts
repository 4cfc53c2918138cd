import type { Refusal } from '../types'
import { MIXED, quote } from './characters'
import { askAboutPoints, joinGroups } from './grouping'

const WHOLE_THEN_FRACTION = /(?:^|[\s,;])([-+]?\d+[ \u2009](\d+)\/(\d+))/g

/** `1 1/2` is one number where it stands alone between separators. */
function joinMixedNumbers(line: string): string | Refusal {
  if (!line.includes('/')) return line
  const items = line.split(/\s*[,;\n]\s*|\s\s/)
  const unclear: string[] = []
  const joined = line.replace(WHOLE_THEN_FRACTION, (all, pair: string, top, bottom) => {
    if (Number(top) >= Number(bottom)) return all
    if (items.includes(pair)) return all.replace(pair, pair.replace(/\s/, MIXED))
    unclear.push(pair)
    return all
  })
  // One such pair is just a series passing 1, as in 4 2 1 1/2 1/4.
  if (unclear.length < 2) return joined
  return { error: `Is ${quote(unclear[0])} one mixed number? Put commas between the numbers` }
}

/** Splits a tidied line into one piece for each term or blank. */
export function splitTerms(tidied: string): string[] | Refusal {
  const ungrouped = joinGroups(tidied)
  if (typeof ungrouped !== 'string') return ungrouped
  const line = joinMixedNumbers(ungrouped)
  if (typeof line !== 'string') return line
  const pieces = line.match(/[^\s,;]+/g) ?? []
  return askAboutPoints(pieces) ?? pieces
}
