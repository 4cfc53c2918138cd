import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { size } from '../../theme/metrics'
import Icon, { type IconName } from './Icon'
import Tappable from './Tappable'

type Props = { icon: IconName; label: string; onPress: () => void }

export default function IconButton({ icon, label, onPress }: Props): ReactNode {
  return (
    <Tappable shape="key" aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size="lg" />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', height: size.key, justifyContent: 'center', width: size.key },
})
