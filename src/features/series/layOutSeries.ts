import type { Drawing, Hop } from '../../solver'
import { arc, drawingSizes, type DrawingSize } from '../../theme/drawing'
import { unroll, type PlacedTile, type Ribbon, type Span } from './ribbon'

/** The part of a hop that falls on one line. An open end carries on from, or to, another line. */
export type Arc = Span & { hop: Hop; label: Span | null; openLeft: boolean; openRight: boolean }

/** A stretch of the ribbon. Everything in it keeps its place along the ribbon. */
type Line = Span & { tiles: PlacedTile[]; arcs: Arc[] }

type Layout = { size: DrawingSize; lines: Line[] }

const SHRINK = 0.92
/** A window can report no width at all, and shrinking to fit that would never end. */
const NARROWEST = 120

/** The line that holds the tiles from `first` to `last`. A place between two goes with the later. */
function cut(ribbon: Ribbon, first: number, last: number): Line {
  const tiles = ribbon.tiles.slice(first, last + 1)
  const arcs = ribbon.hops
    .filter(({ hop }) => Math.ceil(hop.from) <= last && Math.ceil(hop.to) >= first)
    .map((placed): Arc => {
      const { from, to } = placed.hop
      const crown = Math.ceil((from + to) / 2)
      return {
        ...placed,
        label: crown >= first && crown <= last ? placed.label : null,
        openLeft: Math.ceil(from) < first,
        openRight: Math.ceil(to) > last,
      }
    })

  const edges = [tiles[0].left, tiles[tiles.length - 1].right]
  for (const { left, right, label, openLeft, openRight } of arcs) {
    if (label) edges.push(label.left, label.right)
    if (!openLeft) edges.push(left, left + arc.tail)
    if (!openRight) edges.push(right, right - arc.tail)
  }
  const [left, right] = [Math.min(...edges), Math.max(...edges)]
  for (const part of arcs) {
    if (part.openLeft) part.left = left
    if (part.openRight) part.right = right
  }
  return { left, right, tiles, arcs }
}

function fits(line: Line, width: number): boolean {
  return line.right - line.left <= width
}

/** Fills each line in turn with as many tiles as fit, up to `most`. */
function fill(ribbon: Ribbon, width: number, most = Infinity): Line[] {
  const lines: Line[] = []
  for (let first = 0; first < ribbon.tiles.length;) {
    const end = Math.min(ribbon.tiles.length, first + most)
    let last = first
    while (last + 1 < end && fits(cut(ribbon, first, last + 1), width)) last++
    lines.push(cut(ribbon, first, last))
    first = last + 1
  }
  return lines
}

function knownCount(ribbon: Ribbon): number {
  return ribbon.tiles.filter(({ tile }) => tile.role !== 'next').length
}

/** Fewer lines are better, and so is a first line that holds all that the learner typed. */
function untidiness(ribbon: Ribbon, lines: Line[]): number {
  return lines.length + (lines[0].tiles.length < knownCount(ribbon) ? 0.5 : 0)
}

/** Avoids a stranded last tile: the predicted terms move down together, or the lines are evened. */
function balance(ribbon: Ribbon, width: number, lines: Line[]): Line[] {
  const known = knownCount(ribbon)
  const most =
    known <= lines[0].tiles.length ? known : Math.ceil(ribbon.tiles.length / lines.length)
  const balanced = fill(ribbon, width, most)
  return balanced.length === lines.length && balanced.every((line) => fits(line, width))
    ? balanced
    : lines
}

function zoomed(size: DrawingSize, zoom: number): DrawingSize {
  const entries = Object.entries(size).map(([name, length]) => [name, length * zoom])
  return Object.fromEntries(entries) as DrawingSize
}

/**
 * Lays a series out in full, so that no term is ever off screen: at the roomiest size that takes
 * the fewest lines, and smaller still only if a single term would not otherwise fit.
 */
export function layOutSeries(drawing: Drawing, width: number, zoom: number): Layout {
  let best: (Layout & { ribbon: Ribbon }) | undefined
  for (const size of drawingSizes.map((each) => zoomed(each, zoom))) {
    const ribbon = unroll(drawing, size)
    const lines = fill(ribbon, width)
    if (!lines.every((line) => fits(line, Math.max(width, NARROWEST)))) continue
    if (lines.length === 1) return { size, lines }
    if (!best || untidiness(ribbon, lines) < untidiness(best.ribbon, best.lines))
      best = { size, ribbon, lines }
  }
  if (!best) return layOutSeries(drawing, width, zoom * SHRINK)
  return { size: best.size, lines: balance(best.ribbon, width, best.lines) }
}
