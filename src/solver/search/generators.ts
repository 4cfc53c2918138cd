import { combinedShapes } from '../catalogue/combined'
import { divisors, gaps, neighbourShapes, ratios } from '../catalogue/hops'
import { createGuess, type Guess, type Split } from './candidates'
import { guessFactors, guessOffsets } from './guessFactors'
import { ADDEND_GUESSES, guessMultipliers } from './guessMultipliers'
import { guessPowers, splitRoots } from './guessPowers'
import { guessSigns, guessTurns } from './guessTurns'
import type { SeriesStats } from './seriesStats'
import { splitDecimals, splitDigits, splitReversed } from './splitDigits'
import { splitFractions } from './splitFractions'

type CandidateGenerator<Candidate> = {
  /** The shape budget below which the generator is not called. */
  minBudget: number
  /** The shape budget that its candidates use in addition to their shape's cost. */
  extraBudget: number
  generate: (stats: SeriesStats) => Candidate[]
}

const RISING_HOP_GUESSES = [createGuess(gaps), createGuess(ratios)]
const FALLING_HOP_GUESSES = [...RISING_HOP_GUESSES, createGuess(divisors)]

export function guessHops({ terms, peakIndex }: SeriesStats): Guess[] {
  return peakIndex < terms.length / 2 ? FALLING_HOP_GUESSES : RISING_HOP_GUESSES
}

const RECURRENCE_GUESSES = [...neighbourShapes, ...combinedShapes].map((shape) =>
  createGuess(shape),
)

export const GUESS_GENERATORS: CandidateGenerator<Guess>[] = [
  { minBudget: 3, extraBudget: 0, generate: guessSigns },
  { minBudget: 4, extraBudget: 3, generate: guessPowers },
  { minBudget: 5, extraBudget: 2, generate: guessTurns },
  { minBudget: 5, extraBudget: 2, generate: guessMultipliers },
  { minBudget: 4, extraBudget: 0, generate: () => RECURRENCE_GUESSES },
  { minBudget: 7, extraBudget: 2, generate: () => ADDEND_GUESSES },
  { minBudget: 5, extraBudget: 3, generate: guessFactors },
  { minBudget: 7, extraBudget: 3, generate: guessOffsets },
]

export const SPLIT_GENERATORS: CandidateGenerator<Split>[] = [
  { minBudget: 4, extraBudget: 2, generate: splitRoots },
  { minBudget: 5, extraBudget: 3, generate: splitFractions },
  { minBudget: 7, extraBudget: 0, generate: splitDecimals },
  { minBudget: 7, extraBudget: 0, generate: splitDigits },
  { minBudget: 7, extraBudget: 1, generate: splitReversed },
]
