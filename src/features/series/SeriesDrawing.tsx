import { memo, useDeferredValue, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColumnWidth } from '../../components/ui/useColumn'
import type { Drawing } from '../../solver'
import { leading } from '../../theme/drawing'
import { shapes, space } from '../../theme/metrics'
import { growth, useTextScale } from '../../theme/typography'
import HopArc, { hopHeight } from './HopArc'
import { layOutSeries } from './layOutSeries'
import { speakDrawing } from './speech'
import TermTile from './TermTile'

type Props = {
  drawing: Drawing
  /** Keeps room for one row of hops, so that the page stays still when they appear. */
  headroom?: boolean
}

// A drawing may run a little into the padding of the card that holds it.
const BLEED = space.xs
const CARD_INSET = shapes.card.borderWidth + space.lg - BLEED

function SeriesDrawing({ drawing, headroom }: Props): ReactNode {
  const width = useColumnWidth() - 2 * CARD_INSET
  const { size, lines } = layOutSeries(drawing, width, Math.min(useTextScale(), growth.heading))
  // Hops are most of a drawing's views and do not affect its layout, so they render after the rest.
  const showsHops = useDeferredValue<Drawing | null>(drawing, null) === drawing

  const spare = width - Math.max(...lines.map(({ left, right }) => right - left))

  return (
    <View
      accessible
      role="img"
      aria-label={speakDrawing(drawing)}
      style={[styles.drawing, { paddingLeft: Math.min(BLEED, spare / 2) }]}
    >
      {lines.map(({ left, right, tiles, arcs }, index) => {
        const rows = Math.max(
          headroom && index === 0 ? 1 : 0,
          ...arcs.map(({ hop }) => hop.row + 1),
        )
        const floor = rows * hopHeight(size)
        const captioned = tiles.some(({ tile }) => tile.caption)
        const height =
          floor + size.tileHeight + (captioned ? size.labelFont * leading + space.hair : 0)
        return (
          <View key={index} style={{ width: right - left, height }}>
            {showsHops &&
              arcs.map((part) => (
                <HopArc
                  key={`${part.hop.row} ${part.hop.from}`}
                  part={part}
                  origin={left}
                  top={floor - (part.hop.row + 1) * hopHeight(size)}
                  size={size}
                />
              ))}
            {tiles.map((placed, place) => (
              <TermTile key={place} placed={placed} origin={left} top={floor} size={size} />
            ))}
          </View>
        )
      })}
    </View>
  )
}

export default memo(SeriesDrawing)

const styles = StyleSheet.create({
  drawing: { gap: space.sm, marginHorizontal: -BLEED },
})
