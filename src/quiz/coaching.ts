import type { Question } from '../questions/question'
import { type Drawing, lessonOn, type Tile } from '../solver'
import { same } from '../solver/numbers/compare'
import { showNumber } from '../solver/numbers/show'

/** What the solver can add to a question. Its prompt, key, hint and steps stay as written. */
export type Coaching = {
  /** The tiles with the blank. Null for a word problem, or a prompt that lists its own terms. */
  asked: Drawing | null
  /** The same with the first hops, for the second hint. Null when there is no second hint. */
  hinted: Drawing | null
  /** The blank filled in, with every hop if the solver agrees with the key. */
  answered: Drawing | null
  /** The series as text for the Solver tab. */
  solverText: string | null
  slipFor: (given: number) => string | null
}

type Series = Pick<Question, 'terms' | 'blankIndex'>

const HINTED_MARKS = 3
const FEWEST_TERMS = 3

function numbersIn(text: string): string[] {
  return text.match(/\d+(\.\d+)?/g) ?? []
}

/** Whether a text shows a number, with either sign. */
export function mentions(text: string, value: number): boolean {
  return numbersIn(text).some((found) => Number(found) === Math.abs(value))
}

function listsTerms(prompt: string, terms: number[]): boolean {
  const wanted = ` ${numbersIn(terms.map(showNumber).join(' ')).join(' ')} `
  const withoutThousands = prompt.replace(/(\d),(?=\d{3}\b)/g, '$1')
  return [prompt, withoutThousands].some((text) =>
    ` ${numbersIn(text).join(' ')} `.includes(wanted),
  )
}

function tilesAround({ terms, blankIndex }: Series, blank: Tile): Tile[] {
  const tiles = terms.map((term): Tile => ({ text: showNumber(term), role: 'given' }))
  if (blankIndex !== undefined) tiles.splice(blankIndex, 0, blank)
  return tiles
}

const BLANK: Tile = { text: '?', role: 'blank' }

export function seriesText(series: Series): string {
  return tilesAround(series, BLANK)
    .map((tile) => tile.text)
    .join(', ')
}

/** The first few hops or captions that neither touch the blank nor happen to show its value. */
function drawHint({ tiles, hops }: Drawing, blankIndex: number, answer: number): Drawing | null {
  const blank = tiles[blankIndex]
  const strandHops = hops.filter((hop) => hop.strand === blank.strand)
  // The hops of a cycle belong to its repetitions, so the blank's own may have none.
  const relevantHops = strandHops.length > 0 || blank.caption ? strandHops : hops
  const lowestRow = Math.min(...relevantHops.map((hop) => hop.row))
  const shownHops = hops
    .filter((hop) => hop.row === lowestRow && !hop.predicted && !mentions(hop.label, answer))
    .slice(0, HINTED_MARKS)
  const captioned = tiles
    .slice(0, blankIndex)
    .filter(({ caption }) => caption && !mentions(caption, answer))
    .slice(0, HINTED_MARKS - 1)
  if (shownHops.length + captioned.length === 0) return null
  return {
    hops: shownHops,
    tiles: tiles.map((tile, index) => {
      if (index === blankIndex) return { ...BLANK, strand: tile.strand }
      return captioned.includes(tile) ? tile : { ...tile, caption: undefined }
    }),
  }
}

export function coach(question: Series & Pick<Question, 'prompt' | 'answer'>): Coaching {
  const { prompt, terms, answer } = question
  const solverText = terms.length >= FEWEST_TERMS ? seriesText(question) : null
  const found = solverText === null ? null : lessonOn(solverText)
  const lesson = found && same(found.answer, answer) ? found : null

  // With no blank placed, the question may ask for a sum or a tenth term. Only the solver's
  // agreement shows that it asks for the next one.
  const blankIndex = question.blankIndex ?? (lesson ? terms.length : undefined)
  const filled: Tile = { text: showNumber(answer), role: 'found' }
  const showsTiles =
    terms.length > 0 && (question.blankIndex !== undefined || !listsTerms(prompt, terms))
  const plain = (blank: Tile): Drawing | null =>
    showsTiles ? { tiles: tilesAround({ terms, blankIndex }, blank), hops: [] } : null
  const slipFor = (given: number): string | null =>
    lesson?.slips.find((slip) => same(slip.value, given))?.message ?? null
  if (!lesson)
    return { asked: plain(BLANK), hinted: null, answered: plain(filled), solverText, slipFor }

  const { tiles, hops } = lesson.pattern.drawing
  const blank = question.blankIndex ?? terms.length
  return {
    asked: plain(BLANK),
    hinted: drawHint({ tiles, hops }, blank, answer),
    answered: {
      tiles: tiles.map((tile, at) => (at === blank ? { ...tile, ...filled } : tile)),
      hops,
    },
    solverText,
    slipFor,
  }
}
