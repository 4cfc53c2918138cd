import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { space } from '../../theme/metrics'

type Props = ViewProps & { before?: ReactNode; after?: ReactNode; gap?: keyof typeof space }

/** Text that takes, and wraps within, the room between two things of fixed size. */
export default function Row({
  before,
  after,
  gap = 'sm',
  children,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <View style={[styles.row, { gap: space[gap] }, style]} {...rest}>
      {before}
      <View style={styles.middle}>{children}</View>
      {after}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  middle: { flex: 1 },
})
