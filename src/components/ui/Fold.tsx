import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../theme/metrics'
import Icon from './Icon'
import Tappable from './Tappable'
import Words from './Words'

type Props = { label: string; openLabel?: string; onOpen?: () => void; children: ReactNode }

/** More to read, folded away at the foot of a card. */
export default function Fold({ label, openLabel = label, onOpen, children }: Props): ReactNode {
  const [open, setOpen] = useState(false)
  const shownLabel = open ? openLabel : label

  function toggle(): void {
    if (!open) onOpen?.()
    setOpen(!open)
  }

  return (
    <View style={styles.fold}>
      <Tappable aria-label={shownLabel} aria-expanded={open} onPress={toggle} style={styles.handle}>
        <Words voice="label" style={styles.label}>
          {shownLabel}
        </Words>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && children}
    </View>
  )
}

const styles = StyleSheet.create({
  fold: { gap: space.sm },
  // Taller to the touch than it looks.
  handle: { alignItems: 'center', flexDirection: 'row', gap: space.xs, marginVertical: -space.xs },
  label: { flexShrink: 1 },
})
