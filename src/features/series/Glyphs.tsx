import type { ReactNode } from 'react'
import Words, { type WordsProps } from '../../components/ui/Words'
import { leading } from '../../theme/drawing'

/** Text in a drawing, whose layout has already allowed for the learner's text size. */
export default function Glyphs({
  fontSize,
  style,
  ...rest
}: WordsProps & { fontSize: number }): ReactNode {
  return (
    <Words
      voice="number"
      centred
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * leading }, style]}
      {...rest}
    />
  )
}
