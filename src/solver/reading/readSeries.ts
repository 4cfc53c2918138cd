import type { Reading, Refusal } from '../types'
import { quote } from './characters'
import { readTerm } from './readTerm'
import { splitTerms } from './splitTerms'
import { MAX_LENGTH, tidy } from './tidy'

const MIN_TERMS = 3
const MAX_TERMS = 30

const BLANK = /^(?:[?_-]+|x+|n)$/i

/** A form with two honest readings, where a guess could solve a series that nobody typed. */
type Unclear = [form: RegExp, advice: string]

const UNCLEAR_AS_TYPED: Unclear[] = [
  [/\B\(\d+(?:\.\d+)?\)/, 'may be a label or a negative number. Write it without brackets'],
  [
    /(?:^|\s)\d{1,3}\.(?=\s+[-−]?\d)|^\d{1,3}\)/,
    'looks like a label. Enter only the terms, with commas between',
  ],
]
const UNCLEAR_WHEN_TIDIED: Unclear[] = [
  [/\b\d+(?:-\s*|\s+-\s+)\.?\d+/, 'has a dash that may be a minus. Put commas between the numbers'],
  [/\.{2,}/, 'may hide any number of terms. Type ? for one missing number'],
  [/,\s+,/, 'has nothing between its commas. Remove one, or type ? for a missing number'],
]

function findUnclear(text: string, forms: Unclear[]): Refusal | null {
  for (const [form, advice] of forms) {
    const found = form.exec(text)
    if (found) return { error: `${quote(found[0].trim())} ${advice}` }
  }
  return null
}

/** Reads a series as people type or paste it. */
export function readSeries(text: string): Reading | Refusal {
  if (text.length > MAX_LENGTH) {
    return { error: `That text is too long. Enter at most ${MAX_TERMS} numbers` }
  }
  const line = tidy(text)
  const unclear = findUnclear(text, UNCLEAR_AS_TYPED) ?? findUnclear(line, UNCLEAR_WHEN_TIDIED)
  if (unclear) return unclear
  const pieces = splitTerms(line)
  if ('error' in pieces) return pieces

  const terms: Reading['terms'] = []
  for (const piece of pieces) {
    const term = BLANK.test(piece) ? null : readTerm(piece)
    if (term && 'error' in term) return term
    terms.push(term)
  }
  while (terms[terms.length - 1] === null) terms.pop()

  const count = terms.filter(Boolean).length
  if (count < MIN_TERMS) return { error: `Enter at least ${MIN_TERMS} numbers` }
  if (count > MAX_TERMS) return { error: `Enter at most ${MAX_TERMS} numbers. This has ${count}` }
  if (terms.length - count > 1) return { error: 'Only one number can be left blank' }
  return { terms }
}
