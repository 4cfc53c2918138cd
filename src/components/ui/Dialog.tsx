import type { ReactNode } from 'react'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { colors } from '../../theme/colors'
import { size, space } from '../../theme/metrics'
import { duration } from '../../theme/motion'
import Button from './Button'
import Card from './Card'
import type { IconName } from './Icon'
import Statement from './Statement'

type Props = {
  open: boolean
  icon: IconName
  title: string
  sentence: string
  cancelLabel?: string
  confirmLabel: string
  onCancel: () => void
  onConfirm: () => void
  onClosed?: () => void
}

/** Asks before something that cannot be undone. */
export default function Dialog({
  open,
  cancelLabel = 'Cancel',
  confirmLabel,
  onCancel,
  onConfirm,
  onClosed,
  ...statement
}: Props): ReactNode {
  // The library reads a time of 0 as "use the default".
  const time = useReducedMotion() ? 1 : duration.dialog
  return (
    <Modal
      isVisible={open}
      aria-label={statement.title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={time}
      animationOutTiming={time}
      backdropTransitionInTiming={time}
      backdropTransitionOutTiming={time}
      // The library's own backdrop reads `element.ref`, which React 19 reports as an error.
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={styles.backdrop} />
      }
      onBackButtonPress={onCancel}
      onModalHide={() => onClosed?.()}
    >
      <Card style={styles.card}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false}>
          <Statement fill="wrongWash" {...statement} />
        </ScrollView>
        <View style={styles.buttons}>
          <Button label={cancelLabel} tone="plain" onPress={onCancel} style={styles.button} />
          <Button label={confirmLabel} tone="danger" onPress={onConfirm} style={styles.button} />
        </View>
      </Card>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.ink, flex: 1 },
  card: { alignSelf: 'center', flexShrink: 1, maxWidth: size.dialog, width: '100%' },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
})
