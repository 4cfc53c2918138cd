import type { ReactNode } from 'react'
import type { ViewProps } from 'react-native'
import Animated from 'react-native-reanimated'
import { useMotions, type MotionName } from '../../theme/motion'

/** Plays a motion once, on appearing or on being given a different one. */
export default function Moving({
  motion,
  style,
  ...rest
}: ViewProps & { motion?: MotionName }): ReactNode {
  const motions = useMotions()
  return <Animated.View style={[style, motion && motions[motion]]} {...rest} />
}
