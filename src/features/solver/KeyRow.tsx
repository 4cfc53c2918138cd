import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/ui/Button'
import Tappable from '../../components/ui/Tappable'
import Words from '../../components/ui/Words'
import { size, space } from '../../theme/metrics'

const keys = [
  // With its space, so that 1 and 100 are never taken for 1,100.
  { name: 'Comma', types: ', ' },
  { name: 'Minus', types: '−' },
  { name: 'Fraction bar', types: '/' },
  { name: 'Blank', types: '?' },
]

type Props = { onKey: (characters: string) => void; onSolve: () => void }

export default function KeyRow({ onKey, onSolve }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {keys.map(({ name, types }) => (
        <Tappable
          key={name}
          shape="key"
          aria-label={name}
          onPress={() => onKey(types)}
          style={styles.key}
        >
          <Words voice="number" centred>
            {types.trim()}
          </Words>
        </Tappable>
      ))}
      <Button small label="Solve" onPress={onSolve} style={styles.solve} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.hair },
  key: { height: size.key, justifyContent: 'center' },
  solve: { flexGrow: 1 },
})
