import type { ReactNode } from 'react'
import Field from '../../components/ui/Field'
import Icon from '../../components/ui/Icon'
import type { Verdict } from '../../quiz/quiz'
import { lookOf } from './verdicts'

type Props = {
  text: string
  error: string | null
  verdict: Verdict | null
  onEdit: (text: string) => void
  onSubmit: () => void
}

export default function AnswerField({ text, error, verdict, onEdit, onSubmit }: Props): ReactNode {
  const look = verdict && lookOf(verdict.correct)
  return (
    <Field
      label={look ? `Your answer, ${look.word}` : 'Your answer'}
      placeholder="Your answer"
      returnKeyType="done"
      value={text}
      error={error}
      readOnly={verdict !== null}
      fill={look?.wash}
      edge={look?.color}
      motion={look?.motion}
      accessory={look && <Icon name={look.icon} size="xl" color={look.color} />}
      onChangeText={onEdit}
      onSubmitEditing={onSubmit}
    />
  )
}
