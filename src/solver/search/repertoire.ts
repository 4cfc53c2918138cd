import { combinedShapes } from '../catalogue/combined'
import { divisors, gaps, neighbourShapes, ratios } from '../catalogue/hops'
import { guessMultipliers, guessSigns, guessTurns } from './guessHops'
import { guessFactors, guessPowers, guessShifts, splitRoots } from './guessSpecial'
import { T } from '../tune'
import { splitDigits } from './splitDigits'
import { splitFractions } from './splitFractions'
import type { Guess, Split, Survey } from './survey'

/** A source of things to try, and the room that it uses up beyond their shapes' own cost. */
type Proposer<T> = { uses: number; propose: (series: Survey) => T[] }

const PLAIN_SHAPES = [gaps, ratios, divisors, ...neighbourShapes, ...combinedShapes]
const PLAIN_GUESSES: Guess[] = PLAIN_SHAPES.map((shape) => ({ shape, guides: [] }))

export const GUESSERS: Proposer<Guess>[] = [
  { uses: 0, propose: () => PLAIN_GUESSES },
  { uses: 0, propose: guessSigns },
  { uses: 2, propose: guessMultipliers },
  { uses: T.powUses, propose: guessPowers },
  { uses: 2, propose: guessTurns },
  { uses: 3, propose: guessFactors },
  { uses: 3, propose: guessShifts },
]

export const SPLITTERS: Proposer<Split>[] = [
  { uses: 3, propose: splitRoots },
  { uses: 3, propose: splitFractions },
  { uses: 0, propose: splitDigits },
]
