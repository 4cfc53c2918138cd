import type { Drawing, Hop, Tile } from '../../solver'
import { arc, type DrawingSize } from '../../theme/drawing'
import { textWidth } from './textWidth'

export type Span = { left: number; right: number }

/** The span is the room for the tile and its caption; `width` is the tile's own. */
export type PlacedTile = Span & { tile: Tile; width: number }

/** The span runs from foot to foot. */
type PlacedHop = Span & { hop: Hop; label: Span }

/** A whole series laid out along one endless line. */
export type Ribbon = { tiles: PlacedTile[]; hops: PlacedHop[] }

function around(centre: number, width: number): Span {
  return { left: centre - width / 2, right: centre + width / 2 }
}

/** Sets the tiles side by side, then moves them apart wherever a hop's label needs the room. */
export function unroll({ tiles, hops }: Drawing, size: DrawingSize): Ribbon {
  const widths = tiles.map(({ text }) =>
    Math.max(size.tileWidth, textWidth(text, size.termFont) + 2 * size.padding),
  )
  const labelWidth = (text: string): number => textWidth(text, size.labelFont) + arc.labelGap
  const rooms = tiles.map(({ caption = '' }, index) => Math.max(widths[index], labelWidth(caption)))

  const centres: number[] = []
  let edge = 0
  for (const room of rooms) {
    centres.push(edge + room / 2)
    edge += room + size.gap
  }

  const at = (place: number): number => (centres[Math.floor(place)] + centres[Math.ceil(place)]) / 2
  for (const { from, to, label } of hops) {
    const lackPerGap = Math.max(0, labelWidth(label) - (at(to) - at(from))) / (to - from)
    for (let index = Math.floor(from) + 1; index < centres.length; index++) {
      centres[index] += lackPerGap * (Math.min(index, Math.ceil(to)) - Math.floor(from))
    }
  }

  return {
    tiles: tiles.map((tile, index) => ({
      tile,
      width: widths[index],
      ...around(centres[index], rooms[index]),
    })),
    hops: hops.map((hop) => {
      const [left, right] = [at(hop.from), at(hop.to)]
      return { hop, left, right, label: around((left + right) / 2, labelWidth(hop.label)) }
    }),
  }
}
