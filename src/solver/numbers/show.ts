import type { Fraction } from 'fraction.js'

import { hasFiniteDecimal, toFraction, toNumber } from './fractions'

/** `fractions` writes 3/4 where `decimals` writes 0.75. A third is 1/3 in both. */
export type Notation = 'decimals' | 'fractions'

type Written = { text: string; rounded: boolean }

const LARGEST_PLAIN = 1_000_000_000_000_000n
const MOST_PLACES = 18
const SCALE = BigInt('1' + '0'.repeat(MOST_PLACES))

/** Raises a whole number, or a sum in n such as `n + 1`. */
export function superscript(text: string): string {
  return text.replace(/./g, (sign) => '⁰¹²³⁴⁵⁶⁷⁸⁹⁻⁻⁺ⁿ'.charAt('0123456789-−+n'.indexOf(sign)))
}

function writeRounded(size: number): string {
  if (size >= 1e-6 && size <= 1e15) return String(Number(size.toPrecision(15)))
  const [mantissa, exponent] = size.toExponential(5).split('e')
  return `${Number(mantissa)} × 10${superscript(String(Number(exponent)))}`
}

function writeExactly(top: bigint, bottom: bigint, notation: Notation): string | null {
  if (top > LARGEST_PLAIN * bottom) return null
  if (bottom === 1n) return String(top)
  if (notation === 'fractions' || !hasFiniteDecimal(bottom)) {
    return bottom <= SCALE ? `${top}/${bottom}` : null
  }
  if (SCALE % bottom !== 0n) return null
  const places = String(((top % bottom) * SCALE) / bottom).padStart(MOST_PLACES, '0')
  return `${top / bottom}.${places.replace(/0+$/, '')}`
}

/** A number as the learner sees it: exact where that is readable, and scientific above 10¹⁵. */
export function formatFraction(value: Fraction, notation: Notation): Written {
  const exact = writeExactly(value.n, value.d, notation)
  const size = exact ?? writeRounded(Math.abs(toNumber(value)))
  return { text: value.s < 0n && value.n !== 0n ? `−${size}` : size, rounded: exact === null }
}

export function showNumber(value: number): string {
  return formatFraction(toFraction(value), 'decimals').text
}
