import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { colors, type ColorName } from '../../theme/colors'
import { size, space } from '../../theme/metrics'
import type { MotionName } from '../../theme/motion'
import { voices } from '../../theme/typography'
import InlineError from './InlineError'
import InView from './InView'
import Moving from './Moving'
import { getStickerStyle } from './Sticker'

type Props = TextInputProps & {
  ref?: Ref<TextInput>
  label: string
  error?: string | null
  fill?: ColorName
  edge?: ColorName
  motion?: MotionName
  /** Sits inside the field, at its end. */
  accessory?: ReactNode
}

/** A field for numbers. */
export default function Field({
  label,
  error,
  fill,
  edge,
  motion,
  accessory,
  ...rest
}: Props): ReactNode {
  const [focused, setFocused] = useState(false)
  const restingEdge = edge ?? (focused ? 'teal' : 'ink')
  return (
    <InView typing when={focused || Boolean(error)} style={styles.field}>
      <Moving
        motion={motion}
        style={[
          getStickerStyle({ shape: 'row', fill, edge: error ? 'wrong' : restingEdge }),
          styles.box,
        ]}
      >
        <TextInput
          aria-label={label}
          // The numeric keypads have no minus sign on iOS.
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          submitBehavior="submit"
          maxFontSizeMultiplier={voices.number.maxScale}
          placeholderTextColor={colors.slate}
          cursorColor={colors.teal}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
          {...rest}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </Moving>
      {error && <InlineError message={error} />}
    </InView>
  )
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: { flexDirection: 'row', minHeight: size.row },
  input: {
    color: colors.ink,
    flex: 1,
    // No line height: iOS draws the text of a one-line field too low when it has one.
    fontFamily: voices.number.style.fontFamily,
    fontSize: voices.number.style.fontSize,
    minWidth: 0,
    // The whole sticker shows the focus, in place of the browser's square ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  accessory: { alignItems: 'center', justifyContent: 'center', width: size.key },
})
