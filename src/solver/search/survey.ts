import { isBlank } from '../numbers/compare'
import type { Rule } from '../rules/rule'
import type { Shape } from '../rules/shape'

/** A series with the few facts that every guess starts from. */
export type Survey = {
  terms: number[]
  known: number
  whole: boolean
  /** The place of the term furthest from zero, where a rule's main growth shows best. */
  peak: number
  largest: number
}

/** A shape to try, with all its side series guessed but the last. */
export type Guess = { shape: Shape; guides: Rule[] }

/** A shape whose side series are all read off the terms, like numerators and denominators. */
export type Split = { shape: Shape; sides: number[][] }

export function survey(terms: number[]): Survey {
  const facts = { terms, known: 0, whole: true, peak: 0, largest: -1 }
  for (let i = 0; i < terms.length; i++) {
    if (isBlank(terms[i])) continue
    facts.known++
    if (terms[i] % 1 !== 0) facts.whole = false
    if (Math.abs(terms[i]) > facts.largest) {
      facts.peak = i
      facts.largest = Math.abs(terms[i])
    }
  }
  return facts
}

/** The place of the larger known term beside the peak, or two places off if there is none. */
export function besidePeak({ terms, peak }: Survey): number {
  const before = Math.abs(terms[peak - 1])
  const after = Math.abs(terms[peak + 1])
  if (isBlank(before) && isBlank(after)) return peak >= 2 ? peak - 2 : peak + 2
  return isBlank(before) || after > before ? peak + 1 : peak - 1
}
