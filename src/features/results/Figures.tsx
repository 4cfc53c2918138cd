import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Sticker from '../../components/ui/Sticker'
import Words from '../../components/ui/Words'
import type { Results } from '../../quiz/results'
import { showNumber } from '../../solver/numbers/show'
import { space } from '../../theme/metrics'
import { speak } from '../series/speech'

export default function Figures({
  results: { estimate, change, hintCount },
}: {
  results: Results
}): ReactNode {
  const figures = [
    [`${estimate.iq}`, `IQ · ${estimate.label}`],
    change === null
      ? ['New', 'First estimate']
      : [(change > 0 ? '+' : '') + showNumber(change), 'Change'],
    [`${hintCount}`, 'Hints used'],
  ]
  return (
    <View style={styles.row}>
      {figures.map(([value, name]) => (
        <Sticker
          key={name}
          accessible
          role="group"
          aria-label={`${name.replace(' ·', ',')}: ${speak(value)}`}
          shape="row"
          style={styles.figure}
        >
          <Words voice="figure" centred>
            {value}
          </Words>
          <Words voice="note" color="slate" centred>
            {name}
          </Words>
        </Sticker>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.md },
})
