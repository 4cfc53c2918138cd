import { aroundAnyPoint, aroundThePoint, sideBySide } from '../catalogue/digits'
import { difference, isBlank } from '../numbers/compare'
import type { Split, Survey } from './survey'

/** After the first one or two digits, or before the last one or two. */
const CUTS = [1, 2, -1, -2]

function splitAtPoint(terms: number[]): Split[] {
  const wholes = terms.map(Math.floor)
  for (let places = 1; places <= aroundThePoint.length; places++) {
    const scale = 10 ** places
    const rests = terms.map((term, i) => difference(term * scale, wholes[i] * scale))
    if (rests.every((rest) => isBlank(rest) || Number.isInteger(rest))) {
      const written = rests.map((rest) => Number(String(rest).replace(/0+$/, '')))
      return [
        { shape: aroundThePoint[places - 1], sides: [wholes, rests] },
        { shape: aroundAnyPoint, sides: [wholes, written] },
      ]
    }
  }
  return []
}

export function splitDigits({ terms, whole, largest }: Survey): Split[] {
  if (terms.some((term) => term < (whole ? 10 : 0))) return []
  if (!whole) return splitAtPoint(terms)
  if (largest < 100) return []

  const splits = new Map<string, Split>()
  for (const cut of CUTS) {
    const fronts = terms.map((term) => (isBlank(term) ? NaN : Number(String(term).slice(0, cut))))
    const backs = terms.map((term) => (isBlank(term) ? NaN : Number(String(term).slice(cut))))
    if (terms.every((term, i) => isBlank(term) || `${fronts[i]}${backs[i]}` === String(term))) {
      splits.set(fronts.join(), { shape: sideBySide, sides: [fronts, backs] })
    }
  }
  return Array.from(splits.values())
}
