import { fractionParts } from '../catalogue/special'
import { agrees, isBlank } from '../numbers/compare'
import { commonDivisor, toLowestTerms } from '../numbers/fractions'
import { raise } from '../rules/formula'
import type { Split } from './candidates'
import { areDivisible, COMMON_FACTORS } from './guessFactors'
import { getSeriesStats, type SeriesStats } from './seriesStats'

/** Replaces each value with its smallest multiple that keeps `row` strictly increasing. */
function getIncreasingMultiples(row: number[]): number[] {
  let previous = 0
  return row.map((value) => {
    if (!value) return value
    previous = value * (Math.floor(previous / value) + 1)
    return previous
  })
}

function getLeastCommonMultiple(row: number[]): number {
  return row.reduce((lcm, value) => (value ? (lcm / commonDivisor(lcm, value)) * value : lcm), 1)
}

/** Arithmetic, geometric and common series that pass through the largest value of `row`. */
function listRowsThroughPeak(row: number[]): number[][] {
  const { peakIndex } = getSeriesStats(row)
  const peak = row[peakIndex]
  const rows = [2, 3].map((ratio) =>
    row.map((_, i) => (peak * raise(ratio, i)) / raise(ratio, peakIndex)),
  )
  for (let index = 0; index < row.length; index++) {
    const step = (peak - row[index]) / (peakIndex - index)
    if (Number.isInteger(step)) rows.push(row.map((_, i) => peak + step * (i - peakIndex)))
  }
  for (const { values } of COMMON_FACTORS) if (values[peakIndex] === peak) rows.push(values)
  return rows
}

/** What `row`, the numerators or the denominators, may have been before the fractions were reduced. */
function guessUnreducedRows(row: number[]): number[][] {
  const lcm = getLeastCommonMultiple(row)
  return [row, getIncreasingMultiples(row), row.map(() => lcm)]
    .concat(listRowsThroughPeak(row))
    .filter((guess) => areDivisible(guess, row) && row.every((value, i) => !value || guess[i] > 0))
}

/** Every distinct pair of numerator and denominator series that the terms may have been reduced from. */
export function splitFractions({ terms, allIntegers }: SeriesStats): Split[] {
  if (allIntegers) return []
  const numerators: number[] = []
  const denominators: number[] = []
  for (const term of terms) {
    const ratio = isBlank(term) ? { top: NaN, bottom: NaN } : toLowestTerms(term)
    if (!ratio) return []
    numerators.push(ratio.top)
    // Zero can have any denominator.
    denominators.push(term === 0 ? NaN : ratio.bottom)
  }

  const splits: Split[] = []
  for (const row of [denominators, numerators.map(Math.abs)]) {
    for (const unreduced of guessUnreducedRows(row)) {
      const sides = [numerators, denominators].map((side) =>
        side.map((value, i) => (value === 0 ? 0 : (value * unreduced[i]) / row[i])),
      )
      const isDuplicate = splits.some((split) => agrees(sides[1], split.sides[1]))
      if (!isDuplicate) splits.push({ shape: fractionParts, sides })
    }
  }
  return splits
}
