/** The sizes at which a series can be drawn, roomiest first. */
export const drawingSizes = [
  { termFont: 23, labelFont: 14, tileWidth: 56, tileHeight: 58, padding: 10, gap: 10 },
  { termFont: 19, labelFont: 13, tileWidth: 47, tileHeight: 48, padding: 6, gap: 7 },
  { termFont: 18, labelFont: 12, tileWidth: 41, tileHeight: 48, padding: 5, gap: 5 },
  { termFont: 17, labelFont: 12, tileWidth: 36, tileHeight: 48, padding: 5, gap: 4 },
  { termFont: 15, labelFont: 11, tileWidth: 31, tileHeight: 44, padding: 4, gap: 3 },
]

export type DrawingSize = (typeof drawingSizes)[number]

export const arc = {
  height: 10,
  /** Keeps the feet of neighbouring arcs apart. */
  inset: 3,
  labelGap: 8,
  /** The least that shows of an arc that a line break cuts. */
  tail: 14,
} as const

/** Line height of the text in a drawing, as a multiple of its size. */
export const leading = 1.35
