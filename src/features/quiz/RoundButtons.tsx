import type { ReactNode } from 'react'
import ButtonRow from '../../components/ui/ButtonRow'
import { drawHint } from '../../quiz/coaching'
import type { Round } from '../../quiz/quiz'
import { useHintPenalty } from '../../settings/settings'

type Props = {
  round: Round
  onHint: () => void
  onCheck: () => void
  onNext: () => void
}

export default function RoundButtons({ round, onHint, onCheck, onNext }: Props): ReactNode {
  const { question, hintStage, verdict } = round
  const penalty = useHintPenalty()

  if (verdict) {
    return (
      <ButtonRow
        stage={`${question.id} checked`}
        buttons={[{ id: 'main', label: 'Next', onPress: onNext }]}
      />
    )
  }
  const offersSecondHint = hintStage === 1 && drawHint(question) !== null
  return (
    <ButtonRow
      stage={question.id}
      buttons={[
        {
          id: 'hint',
          tone: 'plain',
          icon: 'bulb',
          label: 'Hint',
          note: getHintNote(hintStage === 0 && penalty, offersSecondHint),
          disabled: hintStage > 0 && !offersSecondHint,
          share: 5,
          onPress: onHint,
        },
        { id: 'main', label: 'Check', share: 6, onPress: onCheck },
      ]}
    />
  )
}

function getHintNote(halvesPoints: boolean, offersSecondHint: boolean): string | undefined {
  if (halvesPoints) return 'halves the points'
  if (offersSecondHint) return 'show me more'
  return undefined
}
