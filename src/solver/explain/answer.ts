import { Fraction } from 'fraction.js'

import type { Detector, Fit } from '../detect/detectors'
import { same } from '../numbers/compare'
import { toFraction } from '../numbers/fractions'
import type { Notation } from '../numbers/show'
import { generateTerms } from '../rules/rule'
import type { Term } from '../types'
import { type Exact, workOut } from './exact'
import { formulaAt, scopeAt, type Standing, type Working, workThrough } from './working'

/** How many terms are predicted. */
const AHEAD = 3

/** A fit, worked through exactly. */
export type Answer = {
  working: Working
  detector: Detector | null
  /** The place of the blank, or else of the next term. */
  asked: number
  /** The rule gives out before three more terms, as when it comes to divide by zero. */
  ends: boolean
}

export function showTerm(term: Term): string {
  return term.text.replace('-', '−')
}

export function notationOf(texts: string[]): Notation {
  return texts.some((text) => text.includes('/')) ? 'fractions' : 'decimals'
}

export function asTyped(term: Term | null): Exact | null {
  if (!term) return null
  const value = term.text.includes('/') ? new Fraction(term.text) : toFraction(term.value)
  return { value, text: showTerm(term), rounded: false }
}

/** Near 10¹² a ratio can match within the tolerance while the term it gives is off by one. */
function holdsExactly(working: Working): boolean {
  if (working.rule.kind === 'strands') return working.sides.every(holdsExactly)
  return working.typed.every((term, at) => {
    if (!term || at < working.order) return true
    const made = workOut(formulaAt(working, at), scopeAt(working, at)).value
    if (made.equals(term.value)) return true
    const hasDecimals = working.typed.some((other) => other?.text.includes('.'))
    return hasDecimals && same(term.value.valueOf(), made.valueOf())
  })
}

/** Null when the fit does not stand up to exact sums, or cannot say what was asked. */
export function answerWith({ rule, detector }: Fit, typed: (Exact | null)[]): Answer | null {
  const standings = typed.map((term): Standing => (term ? 'seen' : 'hidden'))
  const rough = generateTerms(rule, typed.length + AHEAD)
  while (Math.abs(rough[standings.length]) < 1e300) standings.push('ahead')
  const asked = typed.includes(null) ? typed.indexOf(null) : typed.length
  if (asked >= standings.length || !Number.isFinite(rough[asked])) return null

  const notation = notationOf(typed.map((term) => term?.text ?? ''))
  const working = workThrough(rule, { noun: 'term', standings, typed, notation })
  if (!holdsExactly(working)) return null
  return { working, detector, asked, ends: standings.length < rough.length }
}
