import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '../../components/ui/Icon'
import Row from '../../components/ui/Row'
import Tappable from '../../components/ui/Tappable'
import { useColumnWidth } from '../../components/ui/useColumn'
import Words from '../../components/ui/Words'
import type { Question } from '../../questions/question'
import type { Verdict } from '../../quiz/quiz'
import { showNumber } from '../../solver/numbers/show'
import { colors } from '../../theme/colors'
import { radius, shapes, size, space } from '../../theme/metrics'
import { useFontSize } from '../../theme/typography'
import { speak } from '../series/speech'
import { textWidth } from '../series/textWidth'
import { lookOf } from './verdicts'

const LETTERS = 'ABCD'
const AROUND_NUMBER = 2 * (shapes.row.borderWidth + space.sm) + size.badge + space.sm

type Props = {
  question: Question
  picked: number | null
  verdict: Verdict | null
  onPick: (option: number) => void
}

export default function Options({ question, picked, verdict, onPick }: Props): ReactNode {
  const fontSize = useFontSize('number')
  const texts = question.options.map(showNumber)
  const widest = Math.max(...texts.map((text) => textWidth(text, fontSize)))
  const paired = 2 * (widest + AROUND_NUMBER) + space.sm <= useColumnWidth()

  return (
    <View role="radiogroup" aria-label="Options" style={styles.grid}>
      {question.options.map((option, index) => {
        const chosen = option === picked
        const right = option === question.answer
        const look = verdict && (right || chosen) ? lookOf(right) : null
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={chosen}
            aria-label={speak(texts[index]) + (look ? `, ${look.word}` : '')}
            disabled={verdict !== null}
            shape="row"
            fill={look?.wash ?? (chosen ? 'tealWash' : 'white')}
            edge={look?.color ?? (chosen ? 'teal' : 'ink')}
            onPress={() => onPick(option)}
            motion={look?.motion}
            style={[styles.option, paired && styles.paired]}
          >
            <Row
              before={
                look ? (
                  <Icon name={look.icon} size="xl" color={look.color} />
                ) : (
                  <View style={[styles.letter, chosen && styles.chosenLetter]}>
                    <Words voice="mark" color={chosen ? 'white' : 'ink'} centred>
                      {LETTERS[index]}
                    </Words>
                  </View>
                )
              }
            >
              <Words voice="number" color={look?.color}>
                {texts[index]}
              </Words>
            </Row>
          </Tappable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { flexBasis: '100%', justifyContent: 'center', minHeight: size.row, padding: space.sm },
  paired: { flexBasis: '40%', flexGrow: 1 },
  letter: {
    backgroundColor: colors.sand,
    borderRadius: radius.tile,
    height: size.badge,
    justifyContent: 'center',
    width: size.badge,
  },
  chosenLetter: { backgroundColor: colors.teal },
})
