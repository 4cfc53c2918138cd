import type { Reading, Refusal } from '../types'
import { quote } from './characters'
import { readTerm } from './readTerm'
import { splitTerms } from './splitTerms'
import { MAX_LENGTH, tidy } from './tidy'

const MIN_TERMS = 3
const MAX_TERMS = 30

const BLANK = /^(?:[?_-]+|x+|n)$/i

/** Forms with two honest readings, where a guess could solve a series that nobody typed. */
const UNCLEAR: [form: RegExp, advice: string][] = [
  [/\b\d+(?:-\s*|\s+-\s+)\.?\d+/, 'has a dash that may be a minus. Put commas between the numbers'],
  [/\.{2,}/, 'may hide any number of terms. Type ? for one missing number'],
  [/,\s+,/, 'has nothing between its commas. Remove one, or type ? for a missing number'],
]
/** `12.`, `3)` or `(4)` before a number, as exam papers mark their questions and options. */
const NUMBERING = /(?:^|\s)(\d{1,3}\.|\(\d{1,2}\)|^\d{1,3}\))\s+[-−]?\d/

/** Reads a series as people type or paste it. */
export function readSeries(text: string): Reading | Refusal {
  if (text.length > MAX_LENGTH) {
    return { error: `That text is too long. Enter at most ${MAX_TERMS} numbers` }
  }
  const numbering = NUMBERING.exec(text)
  if (numbering) {
    return {
      error: `${quote(numbering[1])} looks like a label. Enter only the terms, with commas between`,
    }
  }
  const line = tidy(text)
  for (const [form, advice] of UNCLEAR) {
    const found = form.exec(line)
    if (found) return { error: `${quote(found[0])} ${advice}` }
  }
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
