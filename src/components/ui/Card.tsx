import type { ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { space } from '../../theme/metrics'
import Sticker from './Sticker'

export default function Card({ style, ...rest }: ViewProps & { fill?: ColorName }): ReactNode {
  return <Sticker shape="card" style={[styles.card, style]} {...rest} />
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
})
