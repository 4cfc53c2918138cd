import { aroundAnyPoint, aroundThePoint, reversedTerms, sideBySide } from '../catalogue/digits'
import { agrees, getDifference, isBlank } from '../numbers/compare'
import { raise } from '../rules/formula'
import { applyMove, reversed } from '../rules/moves'
import type { Split } from './candidates'
import type { SeriesStats } from './seriesStats'

/** Returns how many of a term's `digitCount` digits belong to its suffix. */
type SuffixLength = (digitCount: number) => number

const SUFFIX_LENGTHS: SuffixLength[] = [
  (digitCount) => digitCount - 1,
  (digitCount) => digitCount - 2,
  () => 1,
  () => 2,
  (digitCount) => Math.floor(digitCount / 2),
  (digitCount) => Math.ceil(digitCount / 2),
]

function stripTrailingZeros(value: number): number {
  return value > 0 && value % 10 === 0 ? stripTrailingZeros(value / 10) : value
}

/** Splits non-negative decimals of up to four places into integer and fractional parts. */
export function splitDecimals({ terms, allIntegers }: SeriesStats): Split[] {
  if (allIntegers || terms.some((term) => term < 0)) return []
  const integers = terms.map(Math.floor)
  for (let decimalPlaces = 1; decimalPlaces <= aroundThePoint.length; decimalPlaces++) {
    const scale = raise(10, decimalPlaces)
    const decimals = terms.map((term, i) => getDifference(term * scale, integers[i] * scale))
    if (decimals.every((value) => isBlank(value) || Number.isInteger(value))) {
      return [
        { shape: aroundThePoint[decimalPlaces - 1], sides: [integers, decimals] },
        { shape: aroundAnyPoint, sides: [integers, decimals.map(stripTrailingZeros)] },
      ]
    }
  }
  return []
}

/** Returns null if a prefix or suffix would be empty, or a suffix would have a leading zero. */
function splitAtSuffix(terms: number[], getSuffixLength: SuffixLength): Split | null {
  const prefixes: number[] = []
  const suffixes: number[] = []
  for (const term of terms) {
    const scale = raise(10, getSuffixLength(String(term).length))
    const prefix = Math.floor(term / scale)
    const suffix = term - prefix * scale
    const hasLeadingZero = scale > 10 && suffix < scale / 10
    if (prefix === 0 || prefix === term || hasLeadingZero) return null
    prefixes.push(prefix)
    suffixes.push(suffix)
  }
  return { shape: sideBySide, sides: [prefixes, suffixes] }
}

/** Every distinct way to read the terms as two concatenated numbers. */
export function splitDigits({ terms, allIntegers, maxMagnitude }: SeriesStats): Split[] {
  if (!allIntegers || maxMagnitude < 100 || terms.some((term) => term < 10)) return []
  const splits: Split[] = []
  for (const getSuffixLength of SUFFIX_LENGTHS) {
    const split = splitAtSuffix(terms, getSuffixLength)
    if (split && !splits.some(({ sides }) => agrees(sides[0], split.sides[0]))) splits.push(split)
  }
  return splits
}

/** The terms with their digits reversed. A trailing zero would be lost, so it rules this out. */
export function splitReversed({ terms, allIntegers, maxMagnitude }: SeriesStats): Split[] {
  const isReversible = allIntegers && !terms.some((term) => term < 0 || term % 10 === 0)
  if (!isReversible || maxMagnitude < 10) return []
  return [{ shape: reversedTerms, sides: [terms.map((term) => applyMove(reversed, term))] }]
}
