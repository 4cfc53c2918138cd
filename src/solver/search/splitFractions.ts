import { fractionParts } from '../catalogue/special'
import { isBlank } from '../numbers/compare'
import { commonDivisor, lowestTerms } from '../numbers/fractions'
import { COMMON_FACTORS, divideEvenly } from './guessSpecial'
import type { Split, Survey } from './survey'

/** Each number raised to its smallest multiple that keeps the row growing. */
function growingMultiples(row: number[]): number[] {
  let last = 0
  return row.map((value) => {
    if (!value) return value
    last = value * (Math.floor(last / value) + 1)
    return last
  })
}

function commonMultiple(row: number[]): number {
  return row.reduce((all, value) => (value ? (all / commonDivisor(all, value)) * value : all), 1)
}

/** What a row of numerators or denominators may have been before the fractions were cancelled. */
function uncancelled(row: number[]): number[][] {
  const common = commonMultiple(row)
  const rows = [
    row,
    growingMultiples(row),
    row.map(() => common),
    ...COMMON_FACTORS.map((factor) => factor.values),
  ]
  // Two fractions that were not cancelled fix a steady row.
  for (let to = 1; to < row.length; to++) {
    for (let from = Math.max(0, to - 3); from < to; from++) {
      const step = (row[to] - row[from]) / (to - from)
      if (Number.isInteger(step)) rows.push(row.map((_, i) => row[to] + step * (i - to)))
    }
    for (const ratio of [2, 3]) rows.push(row.map((_, i) => (row[to] * ratio ** i) / ratio ** to))
  }
  return rows.filter(
    (wider) => divideEvenly(wider, row) && row.every((value, i) => !value || wider[i] > 0),
  )
}

export function splitFractions({ terms, whole }: Survey): Split[] {
  if (whole) return []
  const tops: number[] = []
  const bottoms: number[] = []
  for (const term of terms) {
    const ratio = isBlank(term) ? { top: NaN, bottom: NaN } : lowestTerms(term)
    if (!ratio) return []
    tops.push(ratio.top)
    // Zero can have any denominator.
    bottoms.push(term === 0 ? NaN : ratio.bottom)
  }

  const splits = new Map<string, Split>()
  for (const row of [bottoms, tops.map(Math.abs)]) {
    for (const wider of uncancelled(row)) {
      const sides = [tops, bottoms].map((side) =>
        side.map((value, i) => (value === 0 ? 0 : (value * wider[i]) / row[i])),
      )
      splits.set(sides[1].join(), { shape: fractionParts, sides })
    }
  }
  return Array.from(splits.values())
}
