import { isBlank } from '../numbers/compare'

/** A series with the properties that the candidate generators test. */
export type SeriesStats = {
  terms: number[]
  knownCount: number
  allIntegers: boolean
  /** The index of the term with the largest magnitude, where a rule's main growth dominates. */
  peakIndex: number
  maxMagnitude: number
}

export function getSeriesStats(terms: number[]): SeriesStats {
  let knownCount = 0
  let allIntegers = true
  let peakIndex = 0
  let maxMagnitude = -Infinity
  for (let i = 0; i < terms.length; i++) {
    if (isBlank(terms[i])) continue
    knownCount++
    if (!Number.isInteger(terms[i])) allIntegers = false
    if (Math.abs(terms[i]) > maxMagnitude) {
      peakIndex = i
      maxMagnitude = Math.abs(terms[i])
    }
  }
  return { terms, knownCount, allIntegers, peakIndex, maxMagnitude }
}
