import type { ReactNode } from 'react'
import ButtonRow from '../../components/ui/ButtonRow'
import type { Round } from '../../quiz/quiz'
import { useHintPenalty } from '../../settings/settings'

type Props = {
  round: Round
  /** Whether there are hops for a second hint to draw. */
  drawable: boolean
  onHint: () => void
  onCheck: () => void
  onNext: () => void
}

export default function RoundButtons({
  round,
  drawable,
  onHint,
  onCheck,
  onNext,
}: Props): ReactNode {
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
  return (
    <ButtonRow
      stage={question.id}
      buttons={[
        {
          id: 'hint',
          tone: 'plain',
          icon: 'bulb',
          label: 'Hint',
          note: hintNote(hintStage, penalty, drawable),
          disabled: hintStage === (drawable ? 2 : 1),
          share: 5,
          onPress: onHint,
        },
        { id: 'main', label: 'Check', share: 6, onPress: onCheck },
      ]}
    />
  )
}

function hintNote(
  stage: Round['hintStage'],
  penalty: boolean,
  drawable: boolean,
): string | undefined {
  if (stage === 0 && penalty) return 'halves the points'
  if (stage === 1 && drawable) return 'show me more'
  return undefined
}
