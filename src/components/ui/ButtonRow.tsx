import { useEffect, useState, type ComponentProps, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../theme/metrics'
import { duration } from '../../theme/motion'
import Button from './Button'

type Slot = Omit<ComponentProps<typeof Button>, 'style'> & {
  /** A button that keeps its id keeps the keyboard's and the screen reader's focus. */
  id: string
  /** Its share of the width. */
  share?: number
}

type Props = {
  /** Changes whenever the buttons take on new meanings. */
  stage: string
  buttons: Slot[]
}

/**
 * Buttons that take the place of others. For a moment after each change they ignore touches,
 * so the second half of a double tap presses nothing.
 */
export default function ButtonRow({ stage, buttons }: Props): ReactNode {
  const [settledStage, setSettledStage] = useState<string>()
  const settled = settledStage === stage

  useEffect(() => {
    const timer = setTimeout(() => setSettledStage(stage), duration.doubleTap)
    return () => clearTimeout(timer)
  }, [stage])

  return (
    <View style={[styles.row, !settled && styles.settling]}>
      {buttons.map(({ id, share = 1, onPress, ...button }) => (
        <Button
          key={id}
          // A phone can deliver a touch that landed before the change was drawn.
          onPress={() => settled && onPress()}
          style={{ flex: share }}
          {...button}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  settling: { pointerEvents: 'none' },
})
