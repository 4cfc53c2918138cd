import type { Question } from '../questions/question'
import { type Drawing, type Lesson, lessonOn, type Tile } from '../solver'
import { same } from '../solver/numbers/compare'
import { showNumber } from '../solver/numbers/show'

// What the solver adds to a question. The prompt, key, hint and steps are never changed.

type Series = Pick<Question, 'terms' | 'blankIndex'>
type CoachedQuestion = Series & Pick<Question, 'prompt' | 'answer'>

const HINT_HOP_COUNT = 3
const HINT_CAPTION_COUNT = 2
const MIN_TERM_COUNT = 3

const BLANK_TILE: Tile = { text: '?', role: 'blank' }

function extractNumbers(text: string): string[] {
  return text.match(/\d+(\.\d+)?/g) ?? []
}

/** Whether `text` contains `value`, with either sign. */
export function containsNumber(text: string, value: number): boolean {
  return extractNumbers(text).some((digits) => Number(digits) === Math.abs(value))
}

function promptListsTerms({ prompt, terms }: CoachedQuestion): boolean {
  const joinNumbers = (text: string): string => ` ${extractNumbers(text).join(' ')} `
  const expected = joinNumbers(terms.map(showNumber).join(' '))
  const withoutThousands = prompt.replace(/(\d),(?=\d{3}\b)/g, '$1')
  return [prompt, withoutThousands].some((text) => joinNumbers(text).includes(expected))
}

function createTiles({ terms, blankIndex }: Series, blankTile: Tile): Tile[] {
  const tiles = terms.map((term): Tile => ({ text: showNumber(term), role: 'given' }))
  if (blankIndex !== undefined) tiles.splice(blankIndex, 0, blankTile)
  return tiles
}

export function formatSeries(series: Series): string {
  return createTiles(series, BLANK_TILE)
    .map((tile) => tile.text)
    .join(', ')
}

/** The series as input for the solver, or null if it has too few terms. */
export function getSolverInput(series: Series): string | null {
  return series.terms.length >= MIN_TERM_COUNT ? formatSeries(series) : null
}

const lessonCache = new WeakMap<CoachedQuestion, Lesson | null>()

/** The solver's lesson on `question`, or null unless the solver reaches its key. Cached. */
export function getLesson(question: CoachedQuestion): Lesson | null {
  if (!lessonCache.has(question)) {
    const input = getSolverInput(question)
    const lesson = input === null ? null : lessonOn(input)
    lessonCache.set(question, lesson && same(lesson.answer, question.answer) ? lesson : null)
  }
  return lessonCache.get(question) ?? null
}

/** Without `blankIndex`, only the solver's agreement shows that the next term is what is asked. */
function getBlankIndex(question: CoachedQuestion): number | undefined {
  return question.blankIndex ?? (getLesson(question) ? question.terms.length : undefined)
}

/** The terms and `blankTile`. Null for a word problem, or a prompt that lists the terms itself. */
export function drawQuestion(question: CoachedQuestion, blankTile = BLANK_TILE): Drawing | null {
  const { terms, blankIndex } = question
  if (terms.length === 0 || (blankIndex === undefined && promptListsTerms(question))) return null
  return { tiles: createTiles({ terms, blankIndex: getBlankIndex(question) }, blankTile), hops: [] }
}

/** The first hops or captions that neither touch the blank nor show its value. Null if none do. */
export function drawHint(question: CoachedQuestion): Drawing | null {
  const lesson = getLesson(question)
  if (!lesson) return null
  const { tiles, hops } = lesson.pattern.drawing
  const { answer, terms, blankIndex = terms.length } = question
  const blank = tiles[blankIndex]

  const strandHops = hops.filter((hop) => hop.strand === blank.strand)
  // The hops of a cycle belong to its repetitions, so the blank's repetition may have none.
  const relevantHops = strandHops.length > 0 || blank.caption ? strandHops : hops
  const lowestRow = Math.min(...relevantHops.map((hop) => hop.row))
  const shownHops = hops
    .filter((hop) => hop.row === lowestRow && !hop.predicted && !containsNumber(hop.label, answer))
    .slice(0, HINT_HOP_COUNT)
  const captionedTiles = tiles
    .slice(0, blankIndex)
    .filter(({ caption }) => caption && !containsNumber(caption, answer))
    .slice(0, HINT_CAPTION_COUNT)
  if (shownHops.length + captionedTiles.length === 0) return null

  return {
    hops: shownHops,
    tiles: tiles.map((tile) => {
      if (tile === blank) return { ...BLANK_TILE, strand: tile.strand }
      return captionedTiles.includes(tile) ? tile : { ...tile, caption: undefined }
    }),
  }
}

/** The terms with the blank filled in, and every hop if the solver reaches the key. */
export function drawAnswer(question: CoachedQuestion): Drawing | null {
  const { answer, terms, blankIndex = terms.length } = question
  const answerTile: Tile = { text: showNumber(answer), role: 'found' }
  const lesson = getLesson(question)
  if (!lesson) return drawQuestion(question, answerTile)
  const { tiles, hops } = lesson.pattern.drawing
  return {
    tiles: tiles.map((tile, index) => (index === blankIndex ? { ...tile, ...answerTile } : tile)),
    hops,
  }
}

export function explainSlip(question: CoachedQuestion, given: number): string | null {
  return getLesson(question)?.slips.find((slip) => same(slip.value, given))?.message ?? null
}
