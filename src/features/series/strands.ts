import { radius } from '../../theme/metrics'

/** Interleaved series differ in the shape of their tiles and the line of their hops, and in tint. */
export const strands = [
  { fill: 'white', borderRadius: radius.tile, borderStyle: 'solid' },
  { fill: 'tealWash', borderRadius: radius.pill, borderStyle: 'dashed' },
  { fill: 'lilacWash', borderRadius: radius.sharp, borderStyle: 'dotted' },
] as const
