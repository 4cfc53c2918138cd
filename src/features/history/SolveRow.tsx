import { format } from 'date-fns/format'
import { memo, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import Icon from '../../components/ui/Icon'
import Sticker from '../../components/ui/Sticker'
import Tappable from '../../components/ui/Tappable'
import Words from '../../components/ui/Words'
import type { SolveRecord } from '../../history/history'
import { size, space } from '../../theme/metrics'
import { speak } from '../series/speech'
import { NO_PATTERN } from '../solver/answers'

type Props = { solve: SolveRecord; onOpen: (text: string) => void; onDelete: (id: string) => void }

function SolveRow({ solve, onOpen, onDelete }: Props): ReactNode {
  // With a mouse, a swipe ends in a click on the row.
  const swiping = useRef(false)
  const text = solve.text.trim()
  const name = solve.patternName ?? NO_PATTERN
  const when = format(solve.createdAt, 'd MMM yyyy, HH:mm')

  return (
    <Swipeable
      rightThreshold={size.swipe}
      renderRightActions={underside}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => onDelete(solve.id)}
    >
      <Sticker shape="row" style={styles.row}>
        <Tappable
          aria-label={`${speak(text)}. ${name}. ${when}`}
          onPress={() => swiping.current || onOpen(solve.text)}
          style={styles.entry}
        >
          <Words voice="series" numberOfLines={2}>
            {text}
          </Words>
          <View style={styles.facts}>
            <Words voice="detail" color={solve.patternName ? 'teal' : 'slate'} style={styles.fact}>
              {name}
            </Words>
            <Words voice="detail" color="slate" style={styles.fact}>
              {when}
            </Words>
          </View>
        </Tappable>
        <Tappable
          aria-label={`Delete ${speak(text)}`}
          onPress={() => swiping.current || onDelete(solve.id)}
          style={styles.bin}
        >
          <Icon name="trash-outline" color="slate" />
        </Tappable>
      </Sticker>
    </Swipeable>
  )
}

export default memo(SolveRow)

function underside(): ReactNode {
  return (
    <Sticker aria-hidden shape="row" fill="wrong" style={styles.underside}>
      <Icon name="trash" size="lg" color="white" />
    </Sticker>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: size.row },
  entry: { flex: 1, justifyContent: 'center', paddingLeft: space.lg, paddingVertical: space.sm },
  facts: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
  fact: { flexShrink: 1 },
  bin: { alignItems: 'center', justifyContent: 'center', width: size.key },
  underside: { alignItems: 'flex-end', flex: 1, justifyContent: 'center', paddingRight: space.lg },
})
