export const TOLERANCE = 1e-9

/**
 * Whole numbers compare exactly and decimals within the tolerance. It shrinks for tiny values,
 * which would otherwise all be equal, and allows large decimals their last bit of rounding.
 */
export function same(a: number, b: number): boolean {
  if (a === b) return true
  const apart = Math.abs(a - b)
  return apart <= Math.abs(a) * (apart <= TOLERANCE ? 1e-6 : 5e-16)
}

/** `a − b` without floating-point cancellation error: 1000000.2 − 1000000.1 is exactly 0.1. */
export function getDifference(a: number, b: number): number {
  const unrounded = a - b
  if (unrounded % 1 === 0 || !Number.isFinite(unrounded)) return unrounded
  const scale = 10 ** (14 - Math.floor(Math.log10(Math.max(Math.abs(a), Math.abs(b)))))
  return Math.round(unrounded * scale) / scale
}

/** In the search an unknown term is NaN, so whatever is worked out from it is unknown too. */
export function isBlank(value: number): boolean {
  return value !== value
}

export function countKnown(values: number[]): number {
  let known = 0
  for (let i = 0; i < values.length; i++) if (!isBlank(values[i])) known++
  return known
}

/** The first known place from `start` on, or the length when there is none. */
export function knownFrom(values: number[], start: number): number {
  let i = start
  while (i < values.length && isBlank(values[i])) i++
  return i
}

/** Whether `made` has each of the known `values` in its place. */
export function agrees(values: number[], made: number[]): boolean {
  for (let i = 0; i < values.length; i++) {
    if (!isBlank(values[i]) && !same(values[i], made[i])) return false
  }
  return true
}
