import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCramped } from '../../components/ui/useColumn'
import Words from '../../components/ui/Words'
import { colors } from '../../theme/colors'
import { radius, size, space } from '../../theme/metrics'
import { insertLineBreaks } from './insertLineBreaks'
import { keepSumsWhole } from './keepSumsWhole'
import Maths from './Maths'

export default function Steps({ steps }: { steps: string[] }): ReactNode {
  const cramped = useCramped()
  return (
    <View role="list" aria-label="Steps" style={styles.list}>
      {steps.map(insertLineBreaks).map((step, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <View style={styles.disc}>
            <Words voice="mark" color="white" centred>
              {index + 1}
            </Words>
          </View>
          <Maths style={styles.text}>{cramped ? step : keepSumsWhole(step)}</Maths>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  step: { alignItems: 'flex-start', flexDirection: 'row', gap: space.sm },
  disc: {
    backgroundColor: colors.ink,
    borderRadius: radius.pill,
    height: size.bullet,
    justifyContent: 'center',
    minWidth: size.bullet,
  },
  text: { flex: 1, minWidth: 0 },
})
