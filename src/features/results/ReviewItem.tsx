import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Icon from '../../components/ui/Icon'
import InView from '../../components/ui/InView'
import Row from '../../components/ui/Row'
import Sticker from '../../components/ui/Sticker'
import Tappable from '../../components/ui/Tappable'
import Words from '../../components/ui/Words'
import type { Question } from '../../questions/question'
import type { ReviewRow } from '../../quiz/results'
import { showNumber } from '../../solver/numbers/show'
import { space } from '../../theme/metrics'
import { lookOf } from '../quiz/verdicts'
import { speak } from '../series/speech'
import ReviewWorking from './ReviewWorking'

type Props = { row: ReviewRow; onOpen: () => void; onSolve: (text: string) => void }

export default function ReviewItem({ row, onOpen, onSolve }: Props): ReactNode {
  const [open, setOpen] = useState(false)
  const look = lookOf(row.answer.correct)
  const title = titleOf(row.question)
  const outcome = outcomeOf(row)

  function toggle(): void {
    if (!open) onOpen()
    setOpen(!open)
  }

  return (
    <InView when={open}>
      <Sticker shape="row">
        <Tappable
          aria-expanded={open}
          aria-label={speak(
            `Question ${row.number}, ${look.word}: ${title}. ${outcome.join(', ')}`,
          )}
          onPress={toggle}
          style={styles.summary}
        >
          <Row
            gap="md"
            before={<Icon name={look.icon} size="lg" color={look.color} />}
            after={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
          >
            <Words voice="series">{title}</Words>
            <Words voice="detail" color="slate">
              {outcome.join(' · ')}
            </Words>
          </Row>
        </Tappable>
        {open && <ReviewWorking question={row.question} onSolve={onSolve} />}
      </Sticker>
    </InView>
  )
}

/** A series with a blank speaks for itself. Any other question needs its prompt. */
function titleOf({ prompt, terms, blankIndex }: Question): string {
  if (blankIndex === undefined || terms.length === 0) return prompt
  const shown = terms.map(showNumber)
  shown.splice(blankIndex, 0, '?')
  return shown.join(', ')
}

function outcomeOf({ question, answer }: ReviewRow): string[] {
  return [
    `You said ${showNumber(answer.given)}`,
    ...(answer.correct ? [] : [`answer ${showNumber(question.answer)}`]),
    ...(answer.hintUsed ? ['with a hint'] : []),
  ]
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', paddingHorizontal: space.md, paddingVertical: space.sm },
})
