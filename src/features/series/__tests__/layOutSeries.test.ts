import * as fc from 'fast-check'
import type { Drawing, Hop } from '../../../solver'
import { layOutSeries } from '../layOutSeries'
import type { Span } from '../ribbon'

const DUST = 1e-6

/** Stacked rows rest on the row below. Strands each take a row, and hop over one another's tiles. */
function hopsOver(count: number, rows: number, stacked: boolean, label: (n: number) => string) {
  const hops: Hop[] = []
  for (let row = 0; row < rows; row++) {
    const stride = stacked ? 1 : rows
    const margin = stacked ? row / 2 : 0
    for (let from = stacked ? margin : row; from + stride <= count - 1 - margin; from += stride) {
      hops.push({
        from,
        to: from + stride,
        row,
        label: label(hops.length),
        reach: 0,
        predicted: false,
      })
    }
  }
  return hops
}

function series(texts: string[], predicted: number): Drawing {
  return {
    tiles: texts.map((text, index) => ({
      text,
      role: index < texts.length - predicted ? 'given' : 'next',
    })),
    hops: hopsOver(texts.length, 2, true, () => '+12'),
  }
}

function lineLengths(drawing: Drawing, width: number) {
  return layOutSeries(drawing, width, 1).lines.map((line) => line.tiles.length)
}

function inOrder(spans: Span[], line: Span) {
  const edges = [line.left, ...spans.flatMap(({ left, right }) => [left, right]), line.right]
  return edges.every((edge, index) => index === 0 || edge >= edges[index - 1] - DUST)
}

test('eight short terms share a line on a 390-point phone', () => {
  expect(lineLengths(series(Array(8).fill('48'), 3), 324)).toEqual([8])
})

test('predicted terms that do not fit move down together', () => {
  expect(lineLengths(series(Array(8).fill('480'), 3), 254)).toEqual([5, 3])
})

test('no tile is stranded on a line of its own', () => {
  expect(lineLengths(series(Array(8).fill('480'), 0), 324)).toEqual([4, 4])
})

test('a window with no width still gets a layout', () => {
  expect(lineLengths(series(['1', '2', '3'], 0), -66)).toEqual([1, 1, 1])
})

test('any drawing shows every tile and label once, within the width and clear of the others', () => {
  const text = fc
    .oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 28 }))
    .map((length) => '8'.repeat(length))
  const drawings = fc
    .tuple(
      fc.array(fc.record({ text, caption: fc.option(text, { nil: undefined }) }), {
        minLength: 3,
        maxLength: 33,
        size: 'max',
      }),
      fc.integer({ min: 0, max: 4 }),
      fc.boolean(),
      fc.array(text, { minLength: 1 }),
    )
    .map(([tiles, rows, stacked, labels]): Drawing => ({
      tiles: tiles.map((tile) => ({ ...tile, role: 'given' })),
      hops: hopsOver(tiles.length, rows, stacked, (n) => labels[n % labels.length]),
    }))

  fc.assert(
    fc.property(
      drawings,
      fc.integer({ min: 254, max: 654 }),
      fc.constantFrom(1, 1.5),
      (drawing, width, zoom) => {
        const { lines } = layOutSeries(drawing, width, zoom)
        expect(lines.flatMap((line) => line.tiles.map(({ tile }) => tile))).toEqual(drawing.tiles)
        expect(lines.flatMap((line) => line.arcs.filter(({ label }) => label))).toHaveLength(
          drawing.hops.length,
        )
        for (const line of lines) {
          const rows = [0, 1, 2, 3].map((row) => line.arcs.filter(({ hop }) => hop.row === row))
          const labels = rows.map((arcs) => arcs.flatMap(({ label }) => label ?? []))
          expect(line.right - line.left).toBeLessThanOrEqual(width)
          expect([line.tiles, ...rows, ...labels].every((spans) => inOrder(spans, line))).toBe(true)
        }
      },
    ),
    { seed: 1, numRuns: 150 },
  )
})
