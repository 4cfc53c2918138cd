import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { space } from '../../theme/metrics'
import Icon, { type IconName } from './Icon'
import Tappable from './Tappable'
import Words from './Words'

type Props = { label: string; icon?: IconName; fill?: ColorName; onPress: () => void }

export default function Chip({ label, icon, fill, onPress }: Props): ReactNode {
  return (
    <Tappable shape="chip" fill={fill} aria-label={label} onPress={onPress} style={styles.chip}>
      {icon && <Icon name={icon} />}
      <Words voice="series" style={styles.label}>
        {label}
      </Words>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
})
