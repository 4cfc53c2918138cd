import type { Refusal, Term } from '../types'
import { ungroup } from './grouping'
import { readTerm } from './readTerm'
import { splitTerms } from './splitTerms'
import { MAX_LENGTH, tidy } from './tidy'

const JUST_ONE = { error: 'Enter just one number' }

/** Reads a typed answer, in any form that a term of a series may take. */
export function readNumber(text: string): Term | Refusal {
  if (text.length > MAX_LENGTH) return JUST_ONE
  const line = ungroup(tidy(text))
  if (/^[-+]?\d*,\d+$/.test(line)) return { error: 'Write decimals with a point, like 2.5' }
  const pieces = splitTerms(line)
  if ('error' in pieces || pieces.length > 1) return JUST_ONE
  return pieces.length === 0 ? { error: 'Enter a number' } : readTerm(pieces[0])
}
