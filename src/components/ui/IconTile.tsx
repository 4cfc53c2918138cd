import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { size } from '../../theme/metrics'
import Icon, { type IconName } from './Icon'
import Sticker from './Sticker'

type Props = { icon: IconName; fill?: ColorName; large?: boolean }

export default function IconTile({ icon, fill = 'goldWash', large }: Props): ReactNode {
  return (
    <Sticker
      shape={large ? 'row' : 'tile'}
      fill={fill}
      style={[styles.tile, large && styles.large]}
    >
      <Icon name={icon} size={large ? 'xl' : 'lg'} />
    </Sticker>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', height: size.tile, justifyContent: 'center', width: size.tile },
  large: { height: size.emblem, width: size.emblem },
})
