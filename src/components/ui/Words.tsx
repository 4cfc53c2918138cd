import type { ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { colors, type ColorName } from '../../theme/colors'
import { voices, type VoiceName } from '../../theme/typography'

export type WordsProps = TextProps & { voice?: VoiceName; color?: ColorName; centred?: boolean }

export default function Words({
  voice = 'body',
  color = 'ink',
  centred,
  style,
  ...rest
}: WordsProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={voices[voice].maxScale}
      style={[
        voices[voice].style,
        { color: colors[color] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  )
}
