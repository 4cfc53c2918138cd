import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Icon from '../../components/ui/Icon'
import Row from '../../components/ui/Row'
import Tappable from '../../components/ui/Tappable'
import Words from '../../components/ui/Words'
import type { Solution } from '../../solver'
import { space } from '../../theme/metrics'
import Maths from '../series/Maths'
import { NO_PATTERN } from './answers'

type Props = { solution: Solution; onCorrect: (text: string) => void }

export default function NoPattern({ solution: { shown, suspect }, onCorrect }: Props): ReactNode {
  return (
    <>
      <Words role="heading" aria-level={2} voice="heading">
        {NO_PATTERN}
      </Words>
      {suspect && (
        <Tappable
          shape="row"
          fill="goldWash"
          onPress={() => onCorrect(suspect.corrected)}
          style={styles.suspect}
        >
          <Row after={<Icon name="chevron-forward" />}>
            <Maths voice="series">{suspect.message}</Maths>
            <Words voice="note">Tap to change it and solve</Words>
          </Row>
        </Tappable>
      )}
      <Maths voice="series" color="slate">
        {shown}
      </Maths>
      <Words>Check each number, or add more terms: a longer series gives more clues.</Words>
    </>
  )
}

const styles = StyleSheet.create({
  suspect: { padding: space.md },
})
