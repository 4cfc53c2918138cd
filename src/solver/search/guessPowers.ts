import { powerPlus } from '../catalogue/special'
import { counting } from '../detect/basics'
import { nearestRoot } from '../detect/specialSeries'
import { isBlank } from '../numbers/compare'
import { createRange } from '../numbers/range'
import { raise } from '../rules/formula'
import { constant, interleaveRules } from '../rules/rule'
import { createGuess, type Guess, type Split } from './candidates'
import type { SeriesStats } from './seriesStats'

/** The largest distance at which a term still counts as close to a power. */
const MAX_DISTANCE = 12

/** Below this magnitude nearly every integer is close to some power. */
const MIN_PEAK = 8

/** Above this exponent only `SMALL_BASES` are tried. */
const MAX_ROOT_EXPONENT = 8
const SMALL_BASES = [2, 3, 5]

type Power = { base: number; exponent: number }

/** How the base and the exponent may change from one term to the next. */
const POWER_STEPS: Power[] = createRange(-1, 1)
  .flatMap((exponent) => createRange(-2, 2).map((base) => ({ base, exponent })))
  .filter(({ base, exponent }) => base !== 0 || exponent !== 0)

/** Small terms get a smaller tolerance, because small powers lie close together. */
function getTolerance({ maxMagnitude }: SeriesStats): number {
  return Math.min(MAX_DISTANCE, maxMagnitude / 6)
}

function isNearPower(stats: SeriesStats, index: number, base: number, exponent: number): boolean {
  const distance = Math.abs(stats.terms[index] - raise(base, exponent))
  return distance <= getTolerance(stats)
}

/** The powers that are close to the peak term. */
function findPeakPowers(stats: SeriesStats): Power[] {
  const { terms, peakIndex, maxMagnitude, allIntegers } = stats
  const peak = terms[peakIndex]
  const powers: Power[] = []
  for (let exponent = 2; exponent <= MAX_ROOT_EXPONENT; exponent++) {
    if (raise(2, exponent) > maxMagnitude + MAX_DISTANCE) break
    powers.push({ base: nearestRoot(peak, exponent), exponent })
  }
  for (const base of SMALL_BASES) {
    if (raise(base, MAX_ROOT_EXPONENT + 1) > maxMagnitude + MAX_DISTANCE) break
    powers.push({ base, exponent: Math.round(Math.log(maxMagnitude) / Math.log(base)) })
  }
  if (!allIntegers && Number.isInteger(peak)) powers.push({ base: peak, exponent: 1 })
  return powers.filter(
    ({ base, exponent }) => Math.abs(base) >= 2 && isNearPower(stats, peakIndex, base, exponent),
  )
}

/**
 * Whether the terms are close to the powers that pass through `peak` in steps of `step`. The last
 * term of a falling series is exempt, because its adjustment is the largest.
 */
function followsPowers(stats: SeriesStats, peak: Power, step: Power, tolerance: number): boolean {
  const { terms, peakIndex } = stats
  const testedCount = peakIndex === 0 ? terms.length - 1 : terms.length
  for (let i = 0; i < testedCount; i++) {
    const offset = i - peakIndex
    if (offset === 0 || isBlank(terms[i])) continue
    const error =
      terms[i] - raise(peak.base + step.base * offset, peak.exponent + step.exponent * offset)
    if (error > tolerance || error < -tolerance) return false
  }
  return true
}

/** Bases and exponents with fixed steps that pass through `peak`. */
function guessSteppedPowers(stats: SeriesStats, peak: Power): Guess[] {
  const { terms, peakIndex } = stats
  const tolerance = getTolerance(stats)
  const guesses: Guess[] = []
  for (let i = 0; i < POWER_STEPS.length; i++) {
    const step = POWER_STEPS[i]
    if (peak.exponent === 1 && step.exponent === 0) continue
    if (!followsPowers(stats, peak, step, tolerance)) continue
    const bases = counting(peak.base - step.base * peakIndex, step.base)
    const exponents = counting(peak.exponent - step.exponent * peakIndex, step.exponent)
    guesses.push(createGuess(powerPlus, [bases, exponents], terms.length))
  }
  return guesses
}

/** Squares and cubes in turn, of bases that count up through `power`. */
function guessAlternatingPowers(stats: SeriesStats, { base, exponent }: Power): Guess[] {
  if (exponent !== 2 && exponent !== 3) return []
  const { terms, peakIndex } = stats
  const otherExponent = exponent === 2 ? 3 : 2
  const hasPrevious = peakIndex > 0 && !isBlank(terms[peakIndex - 1])
  if (hasPrevious && !isNearPower(stats, peakIndex - 1, base - 1, otherExponent)) return []
  const cycle = [constant(exponent), constant(otherExponent)]
  const exponents = interleaveRules(peakIndex % 2 === 0 ? cycle : cycle.reverse(), 0)
  return [createGuess(powerPlus, [counting(base - peakIndex, 1), exponents], terms.length)]
}

export function guessPowers(stats: SeriesStats): Guess[] {
  if (stats.allIntegers && stats.maxMagnitude < MIN_PEAK) return []
  const guesses: Guess[] = []
  for (const power of findPeakPowers(stats)) {
    guesses.push(...guessSteppedPowers(stats, power), ...guessAlternatingPowers(stats, power))
  }
  return guesses
}

/** The `exponent`th roots of `terms` minus `shift`, or null unless all are integers. */
function extractRoots(terms: number[], exponent: number, shift: number): number[] | null {
  const roots: number[] = []
  for (let i = 0; i < terms.length; i++) {
    const root = nearestRoot(terms[i] - shift, exponent)
    if (!isBlank(root) && raise(root, exponent) + shift !== terms[i]) return null
    roots.push(root)
  }
  return roots
}

/** Squares or cubes of any series, plus one constant. */
export function splitRoots({ terms, peakIndex, allIntegers, maxMagnitude }: SeriesStats): Split[] {
  if (!allIntegers || maxMagnitude <= MAX_DISTANCE) return []
  const splits: Split[] = []
  for (let exponent = 2; exponent <= 3; exponent++) {
    const shift = terms[peakIndex] - raise(nearestRoot(terms[peakIndex], exponent), exponent)
    const bases = extractRoots(terms, exponent, shift)
    if (!bases) continue
    const sides = [bases, terms.map(() => exponent), terms.map(() => shift)]
    splits.push({ shape: powerPlus, sides })
  }
  return splits
}
