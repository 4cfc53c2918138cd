import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { size, space } from '../../theme/metrics'
import Icon, { type IconName } from './Icon'
import Tappable from './Tappable'
import Words from './Words'

const tones = {
  main: { fill: 'teal', color: 'white' },
  plain: { fill: 'white', color: 'ink' },
  danger: { fill: 'wrong', color: 'white' },
  spent: { fill: 'sand', color: 'slate' },
} as const

type Props = {
  label: string
  /** Small print under the label, for what a press will cost. */
  note?: string
  icon?: IconName
  tone?: 'main' | 'plain' | 'danger'
  small?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
  onPress: () => void
}

export default function Button({
  label,
  note,
  icon,
  tone = 'main',
  small,
  disabled,
  style,
  onPress,
}: Props): ReactNode {
  const { fill, color } = tones[disabled ? 'spent' : tone]
  return (
    <Tappable
      aria-label={note ? `${label}, ${note}` : label}
      shape={small ? 'key' : 'button'}
      fill={fill}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, small && styles.small, style]}
    >
      <View style={styles.line}>
        {icon && <Icon name={icon} color={color} />}
        <Words voice="button" color={color} centred style={styles.label}>
          {label}
        </Words>
      </View>
      {note && (
        <Words voice="mark" color="slate" centred>
          {note}
        </Words>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.button,
    paddingHorizontal: space.xs,
  },
  small: { minHeight: size.key, paddingHorizontal: space.sm },
  line: { alignItems: 'center', flexDirection: 'row', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
})
