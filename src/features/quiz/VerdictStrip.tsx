import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '../../components/ui/Icon'
import type { Round } from '../../quiz/quiz'
import { colors } from '../../theme/colors'
import { radius, size, space, stroke } from '../../theme/metrics'
import { lookOf } from './verdicts'

export default function VerdictStrip({
  rounds,
  current,
}: {
  rounds: Round[]
  current: number
}): ReactNode {
  const looks = rounds.map(({ verdict }) => verdict && lookOf(verdict.correct))
  const soFar = looks.flatMap((look) => look?.word ?? []).join(', ') || 'none yet'
  return (
    <View accessible role="img" aria-label={`Answers: ${soFar}`} style={styles.strip}>
      {looks.map((look, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[look?.tint ?? (index === current ? 'gold' : 'sand')] },
          ]}
        >
          {look && <Icon name={look.mark} size="xs" />}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs },
  segment: {
    alignItems: 'center',
    borderColor: colors.ink,
    borderRadius: radius.pill,
    borderWidth: stroke.thin,
    flex: 1,
    height: size.segment,
    justifyContent: 'center',
  },
})
