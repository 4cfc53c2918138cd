export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const page = {
  gutter: 18,
  maxWidth: 720,
  // Widths of the column, at ordinary text size.
  crampedBelow: 270,
  roomyFrom: 320,
} as const

export const radius = {
  sharp: 2,
  tile: 12,
  key: 16,
  row: 18,
  button: 22,
  card: 24,
  pill: 999,
} as const

export const stroke = { thin: 2, thick: 3 } as const

export const size = {
  /** The least that a thumb can hit. */
  touch: 44,
  key: 48,
  tile: 48,
  row: 60,
  button: 62,
  badge: 32,
  bullet: 22,
  segment: 18,
  emblem: 64,
  dialog: 380,
  chart: 170,
  /** How far a row must be dragged to delete it. */
  swipe: 96,
  /** Enough of a long card to show what it says. */
  glimpse: 280,
} as const

export const iconSize = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 } as const

type Outline = { borderWidth: number; borderBottomWidth: number; borderRadius: number }

function outline(borderWidth: number, borderBottomWidth: number, borderRadius: number): Outline {
  return { borderWidth, borderBottomWidth, borderRadius }
}

/** Depth comes from a thicker bottom edge, never from a shadow. */
export const shapes = {
  card: outline(stroke.thick, 8, radius.card),
  button: outline(stroke.thick, 8, radius.button),
  row: outline(stroke.thin, 5, radius.row),
  key: outline(stroke.thin, 5, radius.key),
  tile: outline(stroke.thin, 5, radius.tile),
  chip: outline(stroke.thin, 4, radius.pill),
}

export type ShapeName = keyof typeof shapes
