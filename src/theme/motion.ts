import { css, useReducedMotion } from 'react-native-reanimated'
import { space } from './metrics'

export const duration = {
  press: 50,
  dialog: 160,
  enter: 300,
  /** Two taps closer together than this are one double tap. */
  doubleTap: 400,
  toast: 2000,
} as const

const entrance = { animationDuration: duration.enter, animationTimingFunction: 'ease-out' } as const

// Nothing fades in from invisible: an answer is readable in the first frame after the tap.
const motions = css.create({
  respond: {
    transitionProperty: ['transform', 'backgroundColor', 'borderColor'],
    transitionDuration: [duration.press, duration.press, duration.enter],
  },
  rise: {
    ...entrance,
    animationName: css.keyframes({
      from: { transform: [{ translateY: space.md }] },
      to: { transform: [{ translateY: 0 }] },
    }),
  },
  pop: {
    ...entrance,
    animationName: css.keyframes({
      from: { transform: [{ scale: 0.9 }] },
      '50%': { transform: [{ scale: 1.06 }] },
      to: { transform: [{ scale: 1 }] },
    }),
  },
  shake: {
    ...entrance,
    animationName: css.keyframes({
      from: { transform: [{ translateX: 0 }] },
      '25%': { transform: [{ translateX: -space.sm }] },
      '50%': { transform: [{ translateX: space.sm }] },
      '75%': { transform: [{ translateX: -space.xs }] },
      to: { transform: [{ translateX: 0 }] },
    }),
  },
})

export type MotionName = keyof typeof motions

/** Styles for an `Animated.View`. There are none when the learner has asked for less motion. */
export function useMotions(): Partial<typeof motions> {
  return useReducedMotion() ? {} : motions
}
