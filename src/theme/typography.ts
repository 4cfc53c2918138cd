import { Platform, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native'
import type { FontName } from './fonts'

// Phones enlarge text by themselves. A browser leaves pixel sizes alone, so its setting is applied here.
const BROWSER_DEFAULT_SIZE = 16
const browserScale =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_SIZE
    : 1

/** How much the learner has asked for text to be enlarged. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * browserScale
}

/** Reading text may double. What is already large, or pinned over the page, grows less. */
export const growth = { reading: 2, heading: 1.5, pinned: 1.3 } as const

type Voice = { style: TextStyle; fontSize: number; maxScale: number }

function createVoice(
  fontFamily: FontName,
  fontSize: number,
  lineHeight: number,
  maxScale: number,
  extra?: TextStyle,
): Voice {
  const scale = Math.min(browserScale, maxScale)
  const { style } = StyleSheet.create({
    style: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale, ...extra },
  })
  return { style, fontSize, maxScale }
}

// Nunito has no ₙ ₋ ₊ ⁿ, so whatever the solver or a question says takes one of the Inter voices.
export const voices = {
  score: createVoice('Nunito_900Black', 60, 70, growth.pinned),
  title: createVoice('Nunito_900Black', 29, 36, growth.pinned, { letterSpacing: -0.6 }),
  heading: createVoice('Nunito_900Black', 22, 28, growth.heading),
  bar: createVoice('Nunito_900Black', 22, 28, growth.pinned),
  button: createVoice('Nunito_900Black', 18, 24, growth.pinned),
  strong: createVoice('Nunito_900Black', 17, 23, growth.reading),
  label: createVoice('Nunito_800ExtraBold', 15, 20, growth.reading),
  tag: createVoice('Nunito_800ExtraBold', 14, 18, growth.pinned),
  body: createVoice('Nunito_600SemiBold', 16, 22, growth.reading),
  note: createVoice('Nunito_600SemiBold', 13, 18, growth.reading),
  overline: createVoice('JetBrainsMono_600SemiBold', 11, 16, growth.heading, {
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  }),
  figure: createVoice('Inter_700Bold', 24, 30, growth.heading),
  number: createVoice('Inter_700Bold', 19, 26, growth.heading),
  rule: createVoice('Inter_700Bold', 17, 24, growth.heading),
  series: createVoice('Inter_700Bold', 15, 21, growth.reading),
  working: createVoice('Inter_500Medium', 15, 22, growth.reading),
  detail: createVoice('Inter_500Medium', 13, 18, growth.reading),
  mark: createVoice('Inter_700Bold', 12, 16, growth.pinned),
}

export type VoiceName = keyof typeof voices

/** The size at which a voice is really drawn. */
export function useFontSize(name: VoiceName): number {
  return voices[name].fontSize * Math.min(useTextScale(), voices[name].maxScale)
}
