import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '../../components/ui/Icon'
import Row from '../../components/ui/Row'
import Words from '../../components/ui/Words'
import type { Pattern } from '../../solver'
import { colors } from '../../theme/colors'
import { radius, space } from '../../theme/metrics'
import { keepSumsWhole } from '../series/keepSumsWhole'
import Maths from '../series/Maths'
import SeriesDrawing from '../series/SeriesDrawing'
import Steps from '../series/Steps'
import { getAnswers } from './answers'

type Props = { pattern: Pattern; otherNames?: string[] }

export default function PatternWorking({ pattern, otherNames = [] }: Props): ReactNode {
  const { name, rule, drawing, support, tentative, steps } = pattern
  return (
    <>
      <View style={styles.names}>
        <Maths role="heading" aria-level={2} voice="heading">
          {name}
        </Maths>
        <Maths voice="rule" color="teal">
          {rule}
        </Maths>
        {otherNames.length > 0 && (
          <Maths voice="detail" color="slate">{`Also known as ${otherNames.join('; ')}`}</Maths>
        )}
      </View>
      {/* Above the drawing, where a long series cannot push the answer off the screen. */}
      <View style={styles.answers}>
        {getAnswers(pattern).map((answer) => (
          <View key={answer.name} style={[styles.answer, { backgroundColor: colors[answer.fill] }]}>
            <Words voice="overline">{answer.name}</Words>
            <Maths voice="rule" style={styles.terms}>
              {keepSumsWhole(answer.terms)}
            </Maths>
          </View>
        ))}
      </View>
      <Row
        gap="xs"
        before={
          tentative ? <Icon name="help-circle" /> : <Icon name="checkmark-circle" color="correct" />
        }
      >
        <Words voice="label" color={tentative ? 'ink' : 'correct'}>
          {support}
        </Words>
      </Row>
      <SeriesDrawing drawing={drawing} />
      <Steps steps={steps} />
    </>
  )
}

const styles = StyleSheet.create({
  names: { gap: space.hair },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: {
    alignItems: 'center',
    borderRadius: radius.tile,
    columnGap: space.sm,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  terms: { flexShrink: 1, minWidth: 0 },
})
