import type { Drawing, Tile } from '../../solver'

const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹ⁿ⁺⁻⁽⁾'
const LOWERED = '₀₁₂₃₄₅₆₇₈₉ₙ₊₋₍₎'
const LEVEL = '0123456789n+−()'

const SUBSCRIPTED_TERM = new RegExp(`a([${LOWERED}]+)`, 'g')
const EXPONENT = new RegExp(`[${RAISED}]+`, 'g')

const POWERS: Record<string, string> = { '²': ' squared', '³': ' cubed' }
const NEIGHBOURS: Record<string, string> = {
  'ₙ₋₁': 'the term before',
  'ₙ₋₂': 'the term two before',
  'ₙ₋₃': 'the term three before',
}
const SIGNS: Record<string, string> = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '·': 'times',
  '÷': 'divided by',
  '/': 'over',
  '=': 'equals',
  '→': 'gives',
}

function levelled(text: string, alphabet: string): string {
  return [...text].map((glyph) => LEVEL[alphabet.indexOf(glyph)]).join('')
}

/** Screen readers skip or misname most of the signs in a sum, so they are given words. */
export function speak(text: string): string {
  return text
    .replace(
      SUBSCRIPTED_TERM,
      (_, place: string) => ` ${NEIGHBOURS[place] ?? `term ${levelled(place, LOWERED)}`}`,
    )
    .replace(EXPONENT, (power) => POWERS[power] ?? ` to the power ${levelled(power, RAISED)}`)
    .replace(/(\d|\bn|\))!/g, '$1 factorial')
    .replace(/\(([^()]*[+−×·÷/][^()]*)\)/g, ' open bracket $1 close bracket ')
    .replace(/(^|\s)\?/g, '$1blank')
    .replace(/[+−×·÷/=→]/g, (sign) => ` ${SIGNS[sign]} `)
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.])/g, '')
    .trim()
}

function speakTile({ text, role, caption }: Tile): string {
  const term = role === 'found' ? `${text} in the blank` : text
  return speak(caption ? `${term} is ${caption}` : term)
}

/** The picture in words: the terms, each row of hops from the lowest, then what comes next. */
export function speakDrawing({ tiles, hops }: Drawing): string {
  const rows = [...new Set(hops.map((hop) => hop.row))].sort((a, b) => a - b)
  const parts: [string, string[]][] = [
    ['Series', tiles.filter((tile) => tile.role !== 'next').map(speakTile)],
    ...rows.map((row, index): [string, string[]] => [
      index === 0 ? 'Hops' : 'Hops above those',
      hops.filter((hop) => hop.row === row).map((hop) => speak(hop.label)),
    ]),
    ['Next', tiles.filter((tile) => tile.role === 'next').map(speakTile)],
  ]
  return parts
    .filter(([, items]) => items.length > 0)
    .map(([name, items]) => `${name}: ${items.join(', ')}.`)
    .join(' ')
}
