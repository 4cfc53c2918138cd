import type { Refusal } from '../types'
import { quote, THIN } from './characters'

/** A mark that separates terms in `100,200,300`, but groups digits in `1,000, 2,000, 3,000`. */
type Mark = {
  character: string
  betweenDigits: RegExp
  /** Splits a line at every separator but this mark. */
  otherSeparators: RegExp
  /** One number in thousands, or in India's lakhs and crores. */
  grouped: RegExp
}

function groupingMark(character: string, otherSeparators: RegExp): Mark {
  const head = `[1-9]\\d{0,2}(?:${character}\\d{3})*|[1-9]\\d?(?:${character}\\d\\d)+`
  const whole = `(?:(?:${head})${character}\\d{3}|\\d+)`
  return {
    character,
    betweenDigits: new RegExp(`(\\d)${character}(?=\\d)`),
    otherSeparators,
    grouped: new RegExp(`^[-+]?${whole}(?:\\.\\d+|/${whole})?$`),
  }
}

const COMMA = groupingMark(',', /,?[\s;][\s;,]*/)
const SPACE = groupingMark(' ', /\s*[,;\n]\s*|\s\s/)
const MARKS = [COMMA, groupingMark(THIN, /\s*[,;\n ]\s*/), SPACE]

const DECIMAL_COMMA = /^[-+]?(?:\d+|\d{1,3}(?:\.\d{3})+),\d+$/
const POINT_GROUPED = /^[-+]?[1-9]\d{0,2}\.\d{3}$/

const hasDigit = (piece: string): boolean => /\d/.test(piece)

/** How many times larger each term is than the one before, as a logarithm. */
function leaps(pieces: string[]): number[] {
  const logs = pieces.map((piece) => Math.log1p(Math.abs(parseFloat(piece))))
  return logs.slice(1).map((log, index) => log - logs[index])
}

function runsOneWay(pieces: string[]): boolean {
  const all = leaps(pieces)
  return all.every((leap) => leap >= 0) || all.every((leap) => leap <= 0)
}

const widestLeap = (pieces: string[]): number => Math.max(...leaps(pieces).map(Math.abs))

/** Both signs must agree, since either alone would misread some real series. */
const isLikelier = (reading: string[], rival: string[]): boolean =>
  runsOneWay(reading) && widestLeap(reading) < widestLeap(rival)

/** Nobody writes a term as 024, unless every term is padded to that width. */
const hasStrandedGroup = (pieces: string[]): boolean =>
  pieces.some((piece) => /^0\d\d(?!\d)/.test(piece)) &&
  pieces.some((piece) => /^[-+]?\d\d?$|\//.test(piece) || piece === '000') &&
  !/^0\d\d/.test(pieces[0])

/** `1,5; 2,5; 3,5` may be three decimals or three pairs, so a decimal comma is never assumed. */
function mayBeDecimals(items: string[], marked: string[], line: string): boolean {
  if (!marked.every((item) => DECIMAL_COMMA.test(item))) return false
  const commasSeparate = /,\s/.test(line)
  const listedInRows = !commasSeparate && /[;\n]/.test(line)
  if (items.length >= 3 && (listedInRows || marked.length === items.length)) return true
  if (runsOneWay(items.flatMap((item) => item.split(',')))) return false
  return !commasSeparate || runsOneWay(items.map((item) => item.replace(',', '.')))
}

/** What the mark does in the items that the other separators leave. */
function roleOf(mark: Mark, items: string[], line: string): 'groups' | 'separates' | 'unclear' {
  const marked = items.filter((item) => item.includes(mark.character))
  const allGrouped = marked.every((item) => mark.grouped.test(item))
  const apart = items.flatMap((item) => item.split(mark.character))
  if (hasStrandedGroup(apart)) return allGrouped && items.length > 1 ? 'groups' : 'unclear'
  if (items.length === 1) return 'separates'

  const together = items.flatMap((item) => ungroup(item).split(mark.character))
  const longEnough = together.length >= 3
  if (longEnough && isLikelier(together, apart)) return allGrouped ? 'groups' : 'unclear'
  if (!allGrouped) return mayBeDecimals(items, marked, line) ? 'unclear' : 'separates'
  if (longEnough && marked.length === items.length) return runsOneWay(apart) ? 'unclear' : 'groups'
  if (longEnough && runsOneWay(together)) return runsOneWay(apart) ? 'separates' : 'unclear'
  return runsOneWay(apart) || widestLeap(apart) < Math.LN10 ? 'separates' : 'unclear'
}

function askAbout(mark: Mark, items: string[]): Refusal {
  const marked = items.filter((item) => mark.betweenDigits.test(item))
  const item = marked.find((each) => mark.grouped.test(each)) ?? marked[0]
  const advice =
    DECIMAL_COMMA.test(item) && !mark.grouped.test(item)
      ? 'Write decimals with a point'
      : 'Write thousands with digits only'
  return {
    error: `Is ${quote(item)} one number? ${advice}, and put a comma and a space between numbers`,
  }
}

/** `500, 1.000, 2.000` is in order only if its points group thousands. */
export function askAboutPoints(pieces: string[]): Refusal | null {
  const pointed = pieces.filter((piece) => piece.includes('.'))
  if (pointed.length === 0 || !pointed.every((piece) => POINT_GROUPED.test(piece))) return null
  const numbers = pieces.filter(hasDigit)
  if (runsOneWay(numbers) || !runsOneWay(numbers.map((piece) => piece.replace('.', ''))))
    return null
  return {
    error: `Is ${quote(pointed[0])} a decimal? If so, write ${pointed[0]}0. If not, leave out the point`,
  }
}

/** Joins the digit groups in a tidied line, or asks where it could be read two ways. */
export function joinGroups(tidied: string): string | Refusal {
  let line = tidied
  for (const mark of MARKS) {
    if (!mark.betweenDigits.test(line)) continue
    const items = line.split(mark.otherSeparators)
    const role = roleOf(mark, items.filter(hasDigit), line)
    if (role === 'unclear') return askAbout(mark, items)
    if (role === 'groups') line = line.replace(new RegExp(mark.betweenDigits, 'g'), '$1')
  }
  return line
}

/** Takes the grouping marks out of one number, and leaves any other text as it is. */
export function ungroup(text: string): string {
  const mark = MARKS.find(({ grouped }) => grouped.test(text))
  return mark ? text.replaceAll(mark.character, '') : text
}
