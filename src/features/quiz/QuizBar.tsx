import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '../../components/ui/IconButton'
import Row from '../../components/ui/Row'
import Words from '../../components/ui/Words'
import { QUIZ_LENGTH, type Difficulty } from '../../questions/question'
import { levels } from '../levels'

type Props = { difficulty: Difficulty; number?: number; onClose: () => void }

/** The count stands to the side, so that a toast never hides it. */
export default function QuizBar({ difficulty, number, onClose }: Props): ReactNode {
  const { name } = levels[difficulty]
  return (
    <Row before={<IconButton icon="close" label="Close the quiz" onPress={onClose} />}>
      <View
        accessible
        role="heading"
        aria-label={number ? `${name}, question ${number} of ${QUIZ_LENGTH}` : name}
        style={styles.count}
      >
        <Words voice="overline" color="teal">
          {name}
        </Words>
        {number !== undefined && (
          <Words voice="number">
            {number}/{QUIZ_LENGTH}
          </Words>
        )}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  count: { alignItems: 'flex-end', alignSelf: 'flex-end' },
})
