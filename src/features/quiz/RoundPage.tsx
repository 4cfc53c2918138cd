import { useEffect, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import Callout from '../../components/ui/Callout'
import InlineError from '../../components/ui/InlineError'
import InView from '../../components/ui/InView'
import Moving from '../../components/ui/Moving'
import Scroller from '../../components/ui/Scroller'
import { announce } from '../../lib/announce'
import { drawHint, drawQuestion } from '../../quiz/coaching'
import { showHint, viewExplanation, type Round } from '../../quiz/quiz'
import Page from '../page/Page'
import Maths from '../series/Maths'
import { speak, speakDrawing } from '../series/speech'
import AnswerField from './AnswerField'
import { getFeedback, proclaim } from './feedback'
import Options from './Options'
import QuestionCard from './QuestionCard'
import RoundButtons from './RoundButtons'
import { useAttempt } from './useAttempt'
import { useRoundDrawing } from './useRoundDrawing'
import VerdictNote from './VerdictNote'
import VerdictStrip from './VerdictStrip'

type Props = { bar: ReactNode; rounds: Round[]; index: number; onNext: () => void }

export default function RoundPage({ bar, rounds, index, onNext }: Props): ReactNode {
  const round = rounds[index]
  const { question, hintStage, verdict } = round
  const drawing = useRoundDrawing(round)
  const attempt = useAttempt(question, (result) => proclaim(getFeedback(question, result)))
  const hopsHinted = hintStage === 2 && !verdict

  useEffect(() => {
    // A screen reader stays on the button after Next, and would not find the question by itself.
    if (index === 0) return
    const series = drawQuestion(question)
    announce(
      `Question ${index + 1}. ${speak(question.prompt)} ${series ? speakDrawing(series) : ''}`,
    )
  }, [index, question])

  function handleHint(): void {
    Keyboard.dismiss()
    attempt.clearError()
    showHint()
    const hintDrawing = hintStage > 0 && drawHint(question)
    announce(hintDrawing ? speakDrawing(hintDrawing) : speak(question.hint))
  }

  return (
    <Page
      bar={bar}
      footer={
        <RoundButtons round={round} onHint={handleHint} onCheck={attempt.check} onNext={onNext} />
      }
    >
      <Scroller key={index}>
        <VerdictStrip rounds={rounds} current={index} />
        <InView when={hopsHinted}>
          <QuestionCard prompt={question.prompt} drawing={drawing} />
        </InView>
        {question.answerType === 'choice' ? (
          <>
            <Options
              question={question}
              picked={attempt.picked}
              verdict={verdict}
              onPick={attempt.pick}
            />
            {attempt.error && (
              <InView>
                <InlineError message={attempt.error} />
              </InView>
            )}
          </>
        ) : (
          <AnswerField
            text={attempt.text}
            error={attempt.error}
            verdict={verdict}
            onEdit={attempt.edit}
            onSubmit={attempt.check}
          />
        )}
        {hintStage > 0 && !verdict && (
          <InView when={!hopsHinted}>
            <Moving motion="rise">
              <Callout role="region" aria-label="Hint" icon="bulb" title="Hint" fill="goldWash">
                <Maths>{question.hint}</Maths>
              </Callout>
            </Moving>
          </InView>
        )}
        {verdict && (
          <VerdictNote
            feedback={getFeedback(question, verdict)}
            steps={question.steps}
            onExplain={() => viewExplanation(index)}
          />
        )}
      </Scroller>
    </Page>
  )
}
