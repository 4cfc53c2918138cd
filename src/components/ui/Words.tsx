import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { textColors } from '../../theme/colorStyles'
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
      style={[voices[voice].style, textColors[color], centred && styles.centred, style]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
})
