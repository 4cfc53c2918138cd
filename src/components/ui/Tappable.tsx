import { useState, type ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import Animated from 'react-native-reanimated'
import { size, stroke } from '../../theme/metrics'
import { useMotions, type MotionName } from '../../theme/motion'
import { getStickerStyle, type StickerLook } from './Sticker'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

type Props = Partial<StickerLook> &
  Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
    motion?: MotionName
    style?: StyleProp<ViewStyle>
    children: ReactNode
  }

/** A thumb-sized control that sinks while held. With a `shape` it is a sticker too. */
export default function Tappable({ shape, fill, edge, motion, style, ...rest }: Props): ReactNode {
  const [held, setHeld] = useState(false)
  const motions = useMotions()
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[
        styles.target,
        shape && getStickerStyle({ shape, fill, edge }),
        style,
        motions.respond,
        motion && motions[motion],
        held && styles.sunk,
      ]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  sunk: { transform: [{ translateY: stroke.thick }] },
})
