import { strandOf } from '../rules/rule'
import type { Drawing, Tile } from '../types'
import { hopLabel } from './hopLabel'
import { printSum } from './print'
import {
  formulaAt,
  hasSigns,
  isCycle,
  isGrouped,
  scopeAt,
  type Standing,
  type Working,
} from './working'

const ROWS = 4
const ROLES: Record<Standing, Tile['role']> = { seen: 'given', hidden: 'found', ahead: 'next' }

/** Where a value is drawn, and the first and last tiles that it comes from. */
type Spot = { x: number; first: number; last: number }

function addHop(drawing: Drawing, from: Spot, to: Spot, row: number, label: string): void {
  const predicted = [from.first, from.last, to.first, to.last].some(
    (tile) => drawing.tiles[tile].role !== 'given',
  )
  const { strand } = drawing.tiles[to.last]
  drawing.hops.push({ from: from.x, to: to.x, row, label, reach: to.last, predicted, strand })
}

/** Draws a series' hops from `row` up, stacking those of its gaps. Returns the next free row. */
function addHops(
  drawing: Drawing,
  working: Working,
  spots: Spot[],
  row: number,
  top: number,
): number {
  const span = working.rule.kind === 'constant' ? 1 : working.order
  if (span === 0 || row + span > top) return row
  const between: Spot[] = []
  for (let at = span; at < spots.length; at++) {
    const label = hopLabel(working, at)
    if (label === null) return row
    const [from, to] = [spots[at - span], spots[at]]
    addHop(drawing, from, to, row + (at % span), label)
    between.push({ x: (from.x + to.x) / 2, first: from.first, last: to.last })
  }
  const stacks = span === 1 && working.rule.kind === 'chain' && working.rule.shape.idea.measure
  const [side] = working.sides
  const isArithmetic = side?.formulas[0]?.kind !== 'move'
  return stacks && side && isArithmetic ? addHops(drawing, side, between, row + 1, top) : row + span
}

function addCaptions(drawing: Drawing, working: Working, spots: Spot[]): void {
  for (let at = working.order; at < spots.length; at++) {
    const tile = drawing.tiles[spots[at].last]
    const formula = formulaAt(working, at)
    const shown = formula.kind === 'move' && !formula.move.spell ? formula.of : formula
    const caption = printSum(shown, scopeAt(working, at))
    if (caption !== tile.text) tile.caption = caption
  }
}

/** Hops where one term leads to the next, and captions where a term is built some other way. */
function addSeries(
  drawing: Drawing,
  working: Working,
  spots: Spot[],
  row: number,
  top: number,
): number {
  const free = addHops(drawing, working, spots, row, top)
  if (free === row) addCaptions(drawing, working, spots)
  return free
}

function addStrands(drawing: Drawing, working: Working, spots: Spot[]): void {
  const count = working.sides.length
  const cycles = isCycle(working)
  drawing.tiles.forEach((tile, at) => {
    tile.strand = cycles ? Math.floor(at / count) % 2 : at % count
    if (cycles && at > 0 && at % count === 0)
      addHop(drawing, spots[at - count], spots[at], 0, 'again')
  })
  if (cycles) return
  let row = 0
  working.sides.forEach((side, i) => {
    row = addSeries(drawing, side, strandOf(spots, i, count), row, row + Math.floor(ROWS / count))
  })
}

/** The hops of side series that are read straight off the tiles: `+1 / +2`, or `size +3`. */
function addSideHops(drawing: Drawing, { sides }: Working, spots: Spot[], frame: string): void {
  if (sides.some((side) => side.order !== 1)) return
  for (let at = 1; at < spots.length; at++) {
    const labels = sides.map((side) => hopLabel(side, at))
    if (labels.includes(null)) return
    addHop(
      drawing,
      spots[at - 1],
      spots[at],
      0,
      frame.replace(/#/g, () => labels.shift() ?? ''),
    )
  }
}

export function draw(working: Working): Drawing {
  const { rule, formulas, standings } = working
  const tiles: Tile[] = working.values.map(({ text }, at) => ({ text, role: ROLES[standings[at]] }))
  const drawing: Drawing = { tiles, hops: [] }
  const spots = tiles.map((_, at) => ({ x: at, first: at, last: at }))
  const [formula] = formulas

  if (rule.kind === 'strands') {
    addStrands(drawing, working, spots)
  } else if (hasSigns(rule)) {
    addSideHops(drawing, working, spots, 'size #')
    if (drawing.hops.length === 0) addCaptions(drawing, working.sides[0], spots)
  } else {
    addSeries(drawing, working, spots, 0, ROWS)
    if (formula?.kind === 'pair' && (formula.op === '/' || formula.op === '|')) {
      const frames = [formula.left, formula.right].map((half) =>
        half.kind === 'part' ? '#' : '+0',
      )
      addSideHops(drawing, working, spots, frames.join(` ${formula.op} `))
    }
    if (isGrouped(working)) {
      tiles.forEach((tile, at) => (tile.strand = Math.floor(at / formulas.length) % 2))
    }
  }
  return drawing
}
