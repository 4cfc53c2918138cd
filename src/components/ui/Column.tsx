import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { page } from '../../theme/metrics'

export default function Column({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...rest} />
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    maxWidth: page.maxWidth,
    paddingHorizontal: page.gutter,
    width: '100%',
  },
})
