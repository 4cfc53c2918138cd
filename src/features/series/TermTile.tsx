import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Moving from '../../components/ui/Moving'
import Sticker from '../../components/ui/Sticker'
import type { DrawingSize } from '../../theme/drawing'
import { space, stroke } from '../../theme/metrics'
import Glyphs from './Glyphs'
import type { PlacedTile } from './ribbon'
import { strands } from './strands'

const fills = { given: undefined, blank: 'goldWash', found: 'mint', next: 'gold' } as const

type Props = { placed: PlacedTile; origin: number; top: number; size: DrawingSize }

export default function TermTile({ placed, origin, top, size }: Props): ReactNode {
  const { tile, left, right, width } = placed
  const { fill, borderRadius } = strands[tile.strand ?? 0]
  const face = (
    <Sticker
      testID={`tile-${tile.role}`}
      shape="tile"
      fill={fills[tile.role] ?? fill}
      style={[
        styles.tile,
        { width, height: size.tileHeight, borderRadius },
        tile.role === 'blank' && styles.blank,
      ]}
    >
      <Glyphs fontSize={size.termFont}>{tile.text}</Glyphs>
    </Sticker>
  )
  return (
    <View style={[styles.room, { top, left: left - origin, width: right - left }]}>
      {tile.role === 'found' ? <Moving motion="pop">{face}</Moving> : face}
      {tile.caption && (
        <Glyphs fontSize={size.labelFont} color={tile.role === 'given' ? 'slate' : 'teal'}>
          {tile.caption}
        </Glyphs>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', gap: space.hair, position: 'absolute' },
  tile: { justifyContent: 'center' },
  // iOS dashes a border only if it is equally thick all round.
  blank: { borderBottomWidth: stroke.thin, borderStyle: 'dashed' },
})
