/** These bases make the Miller–Rabin test exact below 2.15 × 10¹². */
const WITNESSES = [2, 3, 5, 7, 11]
const LIMIT = 2e12
const SMALL_PRIMES = [...WITNESSES, 13, 17, 19, 23, 29, 31, 37, 41, 43, 47]
const LIMB = 2048

/** Multiplies eleven bits at a time, which stays exact without BigInt, slow on Hermes. */
function timesModulo(a: number, b: number, modulus: number): number {
  if (a * b <= Number.MAX_SAFE_INTEGER) return (a * b) % modulus
  const high = Math.floor(b / LIMB)
  return (timesModulo(a, high, modulus) * LIMB + a * (b - high * LIMB)) % modulus
}

function passes(witness: number, n: number): boolean {
  let odd = n - 1
  while (odd % 2 === 0) odd /= 2
  let x = 1
  for (let base = witness, rest = odd; rest > 0; rest = Math.floor(rest / 2)) {
    if (rest % 2 === 1) x = timesModulo(x, base, n)
    base = timesModulo(base, base, n)
  }
  if (x === 1) return true
  for (let power = odd; power < n - 1; power *= 2) {
    if (x === n - 1) return true
    x = timesModulo(x, x, n)
  }
  return false
}

const MAX_CACHE_SIZE = 1000
const primalityCache = new Map<number, boolean>()

/** Cached, because the search for a wrong term tests the same numbers once for each term. */
function passesMillerRabin(n: number): boolean {
  if (primalityCache.size >= MAX_CACHE_SIZE) primalityCache.clear()
  const result = primalityCache.get(n) ?? WITNESSES.every((witness) => passes(witness, n))
  primalityCache.set(n, result)
  return result
}

export function isPrime(n: number): boolean {
  if (!Number.isInteger(n) || n < 2 || n > LIMIT) return false
  for (let i = 0; i < SMALL_PRIMES.length; i++) {
    if (SMALL_PRIMES[i] ** 2 > n) return true
    if (n % SMALL_PRIMES[i] === 0) return false
  }
  return passesMillerRabin(n)
}

export function isComposite(n: number): boolean {
  return Number.isInteger(n) && n > 3 && n <= LIMIT && !isPrime(n)
}

/** The nearest number of a kind above or below `from`, or Infinity when there is none. */
export function neighbour(isOfKind: (n: number) => boolean, from: number, way: 1 | -1): number {
  for (let n = from + way; n >= 2 && n <= LIMIT; n += way) if (isOfKind(n)) return n
  return Infinity
}
