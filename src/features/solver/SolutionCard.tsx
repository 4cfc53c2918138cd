import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '../../components/ui/Card'
import Fold from '../../components/ui/Fold'
import InView from '../../components/ui/InView'
import Moving from '../../components/ui/Moving'
import type { Solution } from '../../solver'
import { colors } from '../../theme/colors'
import { size, space, stroke } from '../../theme/metrics'
import NoPattern from './NoPattern'
import PatternWorking from './PatternWorking'

type Props = { solution: Solution; onCorrect: (text: string) => void }

function SolutionCard({ solution, onCorrect }: Props): ReactNode {
  const { pattern, alsoKnownAs, alsoFits } = solution
  return (
    <InView lead={size.glimpse}>
      <Moving motion="rise">
        <Card role="region" aria-label="Result">
          {pattern ? (
            <PatternWorking pattern={pattern} otherNames={alsoKnownAs} />
          ) : (
            <NoPattern solution={solution} onCorrect={onCorrect} />
          )}
          {alsoFits.length > 0 && (
            <Fold label={`Also fits: ${alsoFits.map((rival) => rival.name).join('; ')}`}>
              {alsoFits.map((rival, index) => (
                <View key={index} style={styles.rival}>
                  <PatternWorking pattern={rival} />
                </View>
              ))}
            </Fold>
          )}
        </Card>
      </Moving>
    </InView>
  )
}

export default memo(SolutionCard)

const styles = StyleSheet.create({
  rival: {
    borderColor: colors.sand,
    borderTopWidth: stroke.thin,
    gap: space.md,
    paddingTop: space.md,
  },
})
