import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors } from '../../theme/colors'
import { arc, leading, type DrawingSize } from '../../theme/drawing'
import { space, stroke } from '../../theme/metrics'
import Glyphs from './Glyphs'
import type { Arc } from './layOutSeries'
import { strands } from './strands'

export function hopHeight(size: DrawingSize): number {
  return size.labelFont * leading + arc.height + space.hair
}

type Props = { part: Arc; origin: number; top: number; size: DrawingSize }

/**
 * The top of a rounded box, seen through a slot. Phones dash only a whole border, and an open end
 * is just the box running on past the slot.
 */
export default function HopArc({ part, origin, top, size }: Props): ReactNode {
  const { hop, label, openLeft, openRight } = part
  const color = hop.predicted ? 'teal' : 'slate'
  const left = part.left + (openLeft ? 0 : arc.inset)
  const right = part.right - (openRight ? 0 : arc.inset)
  return (
    <>
      {label && (
        <Glyphs
          testID="hop"
          fontSize={size.labelFont}
          color={color}
          style={[
            styles.label,
            { top, left: label.left - origin, width: label.right - label.left },
          ]}
        >
          {hop.label}
        </Glyphs>
      )}
      <View
        style={[
          styles.slot,
          { top: top + size.labelFont * leading, left: left - origin, width: right - left },
        ]}
      >
        <View
          style={[
            styles.box,
            { borderColor: colors[color], borderStyle: strands[hop.strand ?? 0].borderStyle },
            openLeft && styles.openLeft,
            openRight && styles.openRight,
          ]}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  slot: { height: arc.height, overflow: 'hidden', position: 'absolute' },
  box: { borderRadius: arc.height, borderWidth: stroke.thin, height: 2 * arc.height },
  openLeft: { marginLeft: -arc.height },
  openRight: { marginRight: -arc.height },
})
