import { useEffect, type ReactNode } from 'react'
import { hideToast, showToast } from '../components/ui/toast'
import Page from '../features/page/Page'
import LeaveGuard from '../features/quiz/LeaveGuard'
import QuizBar from '../features/quiz/QuizBar'
import RoundPage from '../features/quiz/RoundPage'
import Waiting from '../features/quiz/Waiting'
import type { StackProps } from '../navigation/routes'
import type { QuestionSource } from '../questions/question'
import { leaveQuiz, nextQuestion, startQuiz, useQuiz } from '../quiz/quiz'

type Props = StackProps<'Quiz'> & { source: QuestionSource }

export default function QuizScreen({ navigation, route, source }: Props): ReactNode {
  const { difficulty } = route.params
  const { phase, rounds, index, offline } = useQuiz()

  useEffect(() => {
    void startQuiz(difficulty, source)
    return () => {
      leaveQuiz()
      hideToast()
    }
  }, [difficulty, source])

  useEffect(() => {
    if (offline) showToast({ icon: 'cloud-offline', text: 'Offline questions' })
  }, [offline])

  function next(): void {
    hideToast()
    if (phase === 'finished') navigation.replace('Results')
    else nextQuestion()
  }

  const loading = phase === 'loading'
  const bar = (
    <QuizBar
      difficulty={difficulty}
      number={loading ? undefined : index + 1}
      onClose={navigation.goBack}
    />
  )
  return (
    <>
      {loading ? (
        <Page bar={bar}>
          <Waiting />
        </Page>
      ) : (
        <RoundPage bar={bar} rounds={rounds} index={index} onNext={next} />
      )}
      <LeaveGuard active={phase === 'playing'} />
    </>
  )
}
