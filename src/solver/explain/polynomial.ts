import { Fraction } from 'fraction.js'

import { gaps } from '../catalogue/hops'
import { type Notation, superscript, formatFraction } from '../numbers/show'
import type { Rule } from '../rules/rule'
import { GRIP, type Piece } from './print'
import type { Working } from './working'

/** The rounds of gaps that lead to a constant, or Infinity if they lead to anything else. */
export function degreeOf(rule: Rule): number {
  if (rule.kind === 'constant') return 0
  return rule.kind === 'chain' && rule.shape === gaps ? 1 + degreeOf(rule.parts[0]) : Infinity
}

/** Newton's forward formula multiplied out, lowest power first, with n = `from` at `values[0]`. */
function coefficients(values: Fraction[], from: number): Fraction[] {
  if (values.length === 1) return values
  const steps = values.slice(1).map((value, i) => value.sub(values[i]).div(from))
  const inner = coefficients(steps, from + 1)
  return [values[0], ...inner].map((lower, power) => lower.sub(inner[power]?.mul(from) ?? 0))
}

function printPowers(all: Fraction[], notation: Notation): Piece {
  const terms = all.flatMap((coefficient, power) => {
    if (coefficient.n === 0n) return []
    const size = formatFraction(coefficient.abs(), notation).text
    const n = power > 1 ? `n${superscript(String(power))}` : 'n'.repeat(power)
    return `${coefficient.s < 0n ? '−' : '+'} ${size === '1' && n ? '' : size}${n}`
  })
  // 7 − n reads better than −n + 7.
  if (terms.length !== 2 || terms[0][0] === '−' || terms[1][0] === '+') terms.reverse()
  const text = terms.join(' ').replace(/^\+ /, '').replace(/^− /, '−')
  if (terms.length > 1) return { text, grip: GRIP.sum }
  return { text, grip: text === 'n' ? GRIP.whole : GRIP.product }
}

/** A series whose gaps lead to a constant, as a formula in n: `(n² + n)/2`. */
export function polynomialIn({ rule, values, notation }: Working): Piece {
  const all = coefficients(
    values.slice(0, degreeOf(rule) + 1).map(({ value }) => value),
    1,
  )
  const bottom = all.reduce((common, coefficient) => common.lcm(coefficient.d), new Fraction(1))
  if (bottom.n === 1n) return printPowers(all, notation)
  const top = printPowers(
    all.map((coefficient) => coefficient.mul(bottom)),
    notation,
  )
  return {
    text: `${top.grip === GRIP.sum ? `(${top.text})` : top.text}/${bottom.n}`,
    grip: GRIP.product,
  }
}
