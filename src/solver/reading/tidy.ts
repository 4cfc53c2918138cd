import { plainCharacters } from './characters'

/** Thirty of the longest fractions fit with room to spare. */
export const MAX_LENGTH = 2000

/** `Find the next term:`, `What comes next?` or `a =`. It holds no digit, so no term is lost. */
const LEAD_IN = /^\s*[a-z](?:[a-z\s']*[:=]|[a-z\s']{8,}[a-z]\?)/i
const BRACKETED_BLANK = /[([][\s?_.-]*[)\]]|\.{2,9}\?\.{2,9}/g
/** A spreadsheet quotes the cells of a row that hold a comma: `625,"3,125"`. */
const QUOTED_CELL = /"-?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?"/g
/** Only around a term. Inside one, as in 2(3), a bracket means something, and the term is refused. */
const OPENING_MARKS = /(^|[\s,;?])[()[\]{}"'`]+/g
const CLOSING_MARKS = /[)\]}"'`]{1,9}(?![^\s,;?.]|\.\d)/g
/** All but the marks at the end, which only ask what comes next. */
const UP_TO_THE_ENDING = /^[^]*[^\s,;.?_=]/

/** Leaves the terms, blanks and separators of a text, without the decoration around them. */
export function tidy(text: string): string {
  const bare = plainCharacters(text)
    .replace(/\s{2,}/g, (gap) => (gap.includes('\n') ? '\n' : '  '))
    .replace(/(\d)'(?=\d{3}(?!\d))/g, '$1')
    .replace(/(?:--?|=)>|[|&]|\b(?:and|then)\b/gi, ';')
    .replace(QUOTED_CELL, (cell) => (/",|,"/.test(text) ? cell.replaceAll(',', '') : cell))
    .replace(BRACKETED_BLANK, '?')
    .replace(OPENING_MARKS, '$1 ')
    .replace(CLOSING_MARKS, ' ')
    .replace(LEAD_IN, '')
    .replace(/(\d)\s?[×x*]\s?10\^(?=-?\d)/g, '$1e')
    .replace(/[^\S\n]*\/[^\S\n]*/g, '/')
    .replace(/((?:^|[,;])\s*[-+])[^\S\n]+(?=\.?\d)/g, '$1')
  return UP_TO_THE_ENDING.exec(bare)?.[0].trim() ?? ''
}
