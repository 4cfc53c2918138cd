import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/ui/Button'
import type { Question } from '../../questions/question'
import { drawAnswer, getSolverInput } from '../../quiz/coaching'
import { space } from '../../theme/metrics'
import SeriesDrawing from '../series/SeriesDrawing'
import Steps from '../series/Steps'

type Props = { question: Question; onSolve: (text: string) => void }

export default function ReviewWorking({ question, onSolve }: Props): ReactNode {
  const drawing = useMemo(() => drawAnswer(question), [question])
  const solverInput = getSolverInput(question)
  return (
    <View style={styles.working}>
      {drawing && <SeriesDrawing drawing={drawing} />}
      <Steps steps={question.steps} />
      {solverInput && (
        <Button
          small
          tone="plain"
          icon="sparkles"
          label="Open in Solver"
          onPress={() => onSolve(solverInput)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  working: { gap: space.md, padding: space.lg, paddingTop: space.xs },
})
