import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Card from '../../components/ui/Card'
import type { Drawing } from '../../solver'
import { space } from '../../theme/metrics'
import Maths from '../series/Maths'
import SeriesDrawing from '../series/SeriesDrawing'

/** A few words make a headline. A word problem, or anything with numbers in it, is text to read. */
const HEADLINE = /^[a-z ,?]{1,40}$/i

function QuestionCard({ prompt, drawing }: { prompt: string; drawing: Drawing | null }): ReactNode {
  return (
    <Card style={styles.card}>
      <Maths role="heading" aria-level={2} voice={HEADLINE.test(prompt) ? 'heading' : 'rule'}>
        {prompt}
      </Maths>
      {drawing && <SeriesDrawing headroom drawing={drawing} />}
    </Card>
  )
}

export default memo(QuestionCard)

const styles = StyleSheet.create({
  card: { gap: space.xs },
})
