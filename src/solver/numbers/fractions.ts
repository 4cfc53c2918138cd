import { Fraction } from 'fraction.js'

import { TOLERANCE } from './compare'

type Ratio = { top: number; bottom: number }

/** The simplest fraction within `slack` of a value, by continued fractions, in plain numbers. */
function findNearestRatio(value: number, slack: number, maxBottom: number): Ratio | null {
  const size = Math.abs(value)
  let rest = size
  let top = 1
  let bottom = 0
  let lastTop = 0
  let lastBottom = 1
  for (;;) {
    const whole = Math.floor(rest)
    const nextTop = whole * top + lastTop
    const nextBottom = whole * bottom + lastBottom
    if (!(nextBottom <= maxBottom)) return null
    lastTop = top
    lastBottom = bottom
    top = nextTop
    bottom = nextBottom
    if (Math.abs(size - top / bottom) <= slack) return { top: Math.sign(value) * top, bottom }
    rest = 1 / (rest - whole)
  }
}

/** A value in lowest terms, if its denominator is of a size that a series might use. */
export function toLowestTerms(value: number): Ratio | null {
  return findNearestRatio(value, Math.abs(value) * 1e-12, 1e5)
}

export function commonDivisor(a: number, b: number): number {
  return b === 0 ? Math.abs(a) : commonDivisor(b, a % b)
}

export function hasFiniteDecimal(bottom: bigint): boolean {
  let rest = bottom
  while (rest % 2n === 0n) rest /= 2n
  while (rest % 5n === 0n) rest /= 5n
  return rest === 1n
}

/** The exact number that a floating-point value stands for: 0.1 is 1/10, and 0.3333333333 is 1/3. */
export function toFraction(value: number): Fraction {
  if (Number.isSafeInteger(value)) return new Fraction(value)
  const size = Math.abs(value)
  const rounded = findNearestRatio(value, TOLERANCE * Math.min(1, size), 100)
  if (rounded && !hasFiniteDecimal(BigInt(rounded.bottom))) {
    return new Fraction(rounded.top, rounded.bottom)
  }

  const [mantissa, exponent] = size.toExponential(14).split('e')
  const digits = mantissa.replace('.', '').replace(/0+$/, '')
  const ratio = digits.length > 13 && findNearestRatio(value, size * 1e-14, Math.sqrt(2e12 / size))
  if (ratio) return new Fraction(ratio.top, ratio.bottom)
  const scale = new Fraction(10).pow(Number(exponent) + 1 - digits.length)
  return scale.mul(BigInt(digits)).mul(Math.sign(value))
}

/** Goes through a string, because `Number(value)` is wrong on Hermes 0.12 above 64 bits. */
export function convertBigInt(value: bigint): number {
  return Number(String(value))
}

export function toNumber({ s, n, d }: Fraction): number {
  return convertBigInt(s * n) / convertBigInt(d)
}
