import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '../../components/ui/Icon'
import Row from '../../components/ui/Row'
import Tappable from '../../components/ui/Tappable'
import { useCramped } from '../../components/ui/useColumn'
import Words from '../../components/ui/Words'
import { DIFFICULTIES, type Difficulty } from '../../questions/question'
import { space } from '../../theme/metrics'
import { levels } from '../levels'

type Props = { difficulty: Difficulty; bestAccuracy: number | null; onPress: () => void }

export default function LevelCard({ difficulty, bestAccuracy, onPress }: Props): ReactNode {
  const { name, stars, fill, taster } = levels[difficulty]
  const cramped = useCramped()
  const record = bestAccuracy === null ? 'not played' : `best ${bestAccuracy}%`
  return (
    <Tappable
      shape="card"
      fill={fill}
      aria-label={`${name}, ${stars} of ${DIFFICULTIES.length} stars, ${record}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs" after={<Icon name="chevron-forward" size="lg" />}>
        <View style={!cramped && styles.sideBySide}>
          <View style={styles.level}>
            <View style={styles.name}>
              <Words voice="heading">{name}</Words>
              <View style={styles.stars}>
                {DIFFICULTIES.map((each, index) => (
                  <Icon key={each} name={index < stars ? 'star' : 'star-outline'} size="sm" />
                ))}
              </View>
            </View>
            <Words voice="series">{taster}</Words>
          </View>
          {bestAccuracy === null ? (
            <Words voice="tag" style={!cramped && styles.unplayed}>
              Not played
            </Words>
          ) : (
            <View style={cramped ? styles.name : styles.best}>
              <Words voice="overline">Best</Words>
              <Words voice="number">{bestAccuracy}%</Words>
            </View>
          )}
        </View>
      </Row>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  card: { padding: space.lg, paddingRight: space.md },
  sideBySide: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  level: { flexGrow: 1, gap: space.xs },
  name: { alignItems: 'center', columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
  stars: { flexDirection: 'row' },
  unplayed: { flexShrink: 1, textAlign: 'right' },
  best: { alignItems: 'flex-end' },
})
