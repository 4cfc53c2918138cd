import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { css, steps, useReducedMotion } from 'react-native-reanimated'
import Scroller from '../../components/ui/Scroller'
import Statement from '../../components/ui/Statement'
import { FETCH_LIMIT_MS } from '../../questions/loadQuestions'
import { colors } from '../../theme/colors'
import { radius, size, stroke } from '../../theme/metrics'

const TITLE = 'Getting your questions'

/** A load that ends within this time shows nothing, so that the message does not flash. */
const DISPLAY_DELAY_MS = 250

const filling = css.keyframes({ from: { width: '0%' }, to: { width: '100%' } })
const onceASecond = steps(FETCH_LIMIT_MS / 1000)

/** The bar is full at the moment when the app gives up and deals offline questions. */
export default function Waiting(): ReactNode {
  const pace = useReducedMotion() ? onceASecond : 'ease-out'
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isVisible) return null
  return (
    <Scroller>
      <Statement icon="cloud-download" title={TITLE} sentence="This takes a few seconds at most.">
        <View accessible role="progressbar" aria-label={TITLE} style={styles.track}>
          <Animated.View
            style={[
              styles.bar,
              {
                animationName: filling,
                animationDuration: FETCH_LIMIT_MS - DISPLAY_DELAY_MS,
                animationTimingFunction: pace,
              },
            ]}
          />
        </View>
      </Statement>
    </Scroller>
  )
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.sand,
    borderColor: colors.ink,
    borderRadius: radius.pill,
    borderWidth: stroke.thin,
    height: size.segment,
    overflow: 'hidden',
  },
  bar: { backgroundColor: colors.gold, flex: 1 },
})
