import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static'
import type { ReactNode } from 'react'
import { colors, type ColorName } from '../../theme/colors'
import { iconSize } from '../../theme/metrics'

export type IconName = IoniconsIconName

type Props = { name: IconName; size?: keyof typeof iconSize; color?: ColorName }

/** Always decoration: unhidden, the glyph would leak into its control's accessible name. */
export default function Icon({ name, size = 'md', color = 'ink' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={iconSize[size]} color={colors[color]} />
}
