import { memo, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import Chip from '../../components/ui/Chip'
import { page, space } from '../../theme/metrics'

const examples = [
  '2, 4, 8, 16',
  '1, 1, 2, 3, 5',
  '1, 4, 9, 16',
  '3, 6, ?, 24, 48',
  '5, 11, 24, 51, 106',
  '2, 2, 6, 4, 18, 8, 54',
  '1/2, 2/3, 3/4, 4/5',
]

function Examples({ onPick }: { onPick: (text: string) => void }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Examples"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {examples.map((text) => (
        <Chip key={text} label={text} onPress={() => onPick(text)} />
      ))}
    </ScrollView>
  )
}

export default memo(Examples)

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginBottom: -space.xs, marginHorizontal: -page.gutter },
  // The room below is for a pressed chip to sink into.
  chips: { gap: space.sm, paddingBottom: space.xs, paddingHorizontal: page.gutter },
})
