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
    const term = terms[i]
    if (isBlank(term)) continue
    knownCount++
    if (term % 1 !== 0) allIntegers = false
    const magnitude = term < 0 ? -term : term
    if (magnitude > maxMagnitude) {
      peakIndex = i
      maxMagnitude = magnitude
    }
  }
  return { terms, knownCount, allIntegers, peakIndex, maxMagnitude }
}
