import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { backgroundColors, borderColors } from '../../theme/colorStyles'
import { shapes, type ShapeName } from '../../theme/metrics'

export type StickerLook = { shape: ShapeName; fill?: ColorName; edge?: ColorName }

export function getStickerStyle({
  shape,
  fill = 'white',
  edge = 'ink',
}: StickerLook): StyleProp<ViewStyle> {
  return [styles[shape], backgroundColors[fill], borderColors[edge]]
}

/** The outlined surface that every card, row and tile is cut from. */
export default function Sticker({
  shape,
  fill,
  edge,
  style,
  ...rest
}: StickerLook & ViewProps): ReactNode {
  return <View style={[getStickerStyle({ shape, fill, edge }), style]} {...rest} />
}

const styles = StyleSheet.create(shapes)
