import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/ui/Button'
import type { Question } from '../../questions/question'
import { coach } from '../../quiz/coaching'
import { space } from '../../theme/metrics'
import SeriesDrawing from '../series/SeriesDrawing'
import Steps from '../series/Steps'

type Props = { question: Question; onSolve: (text: string) => void }

export default function ReviewWorking({ question, onSolve }: Props): ReactNode {
  const { answered, solverText } = useMemo(() => coach(question), [question])
  return (
    <View style={styles.working}>
      {answered && <SeriesDrawing drawing={answered} />}
      <Steps steps={question.steps} />
      {solverText && (
        <Button
          small
          tone="plain"
          icon="sparkles"
          label="Open in Solver"
          onPress={() => onSolve(solverText)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  working: { gap: space.md, padding: space.lg, paddingTop: space.xs },
})
