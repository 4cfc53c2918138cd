import type { Refusal, Term } from '../types'
import { MIXED, quote } from './characters'

const MAX_SIZE = 1e12
const MAX_PLACES = 30

const DECIMAL = /^([-+]?)(?=\.?\d)(\d*)(?:\.(\d+))?(?:e([-+]?\d+))?$/i
const FRACTION = new RegExp(`^([-+]?)(?:(\\d+)${MIXED})?(\\d+)/(-?)(\\d+)$`)
const POWER = /^(\d+)\^(\d{1,3})$/

const tooLarge = (piece: string): Refusal => ({
  error: `${quote(piece)} is too large. Numbers can go up to a trillion (10¹²)`,
})

function signed(negative: boolean, size: number, text: string): Term {
  return negative && size > 0 ? { value: -size, text: `-${text}` } : { value: size, text }
}

function readDecimal([piece, sign, whole, decimals = '', exponent = '']: string[]): Term | Refusal {
  const size = Math.abs(Number(piece))
  if (size > MAX_SIZE) return tooLarge(piece)
  if (!decimals && !exponent) return signed(sign === '-', size, String(size))

  const significant = /[1-9](?:\d*[1-9])?/.exec(whole + decimals)
  if (!significant) return { value: 0, text: '0' }
  const digits = significant[0]
  const beforePoint = whole.length - significant.index + Number(exponent)
  const heldExactly = size.toExponential().replace(/\.|e.*/g, '') === digits
  if (!heldExactly || digits.length - beforePoint > MAX_PLACES) {
    return { error: `${quote(piece)} has too many decimal places. Round it, or use a fraction` }
  }
  const text = beforePoint > 0 ? String(size) : `0.${'0'.repeat(-beforePoint)}${digits}`
  return signed(sign === '-', size, text)
}

function readFraction([piece, sign, whole = '', top, lowerSign, bottom]: string[]): Term | Refusal {
  const denominator = Number(bottom)
  const numerator = Number(whole) * denominator + Number(top)
  if (denominator === 0) return { error: `${quote(piece)} divides by zero` }
  if (numerator > MAX_SIZE || denominator > MAX_SIZE) return tooLarge(piece)
  const negative = (sign === '-') !== (lowerSign === '-')
  return signed(negative, numerator / denominator, `${numerator}/${denominator}`)
}

function readPower([piece, base, exponent]: string[]): Term | Refusal {
  const value = Math.round(Number(base) ** Number(exponent))
  return value > MAX_SIZE ? tooLarge(piece) : { value, text: String(value) }
}

/** Reads one tidied piece: `-12`, `.5`, `1e6`, `3/4`, a mixed number or `2^5`. */
export function readTerm(piece: string): Term | Refusal {
  const decimal = DECIMAL.exec(piece)
  if (decimal) return readDecimal(decimal)
  const fraction = FRACTION.exec(piece)
  if (fraction) return readFraction(fraction)
  const power = POWER.exec(piece)
  return power ? readPower(power) : { error: `${quote(piece)} is not a number` }
}
