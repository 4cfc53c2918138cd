import { format } from 'date-fns/format'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '../../components/ui/Card'
import Words from '../../components/ui/Words'
import type { TrendPoint } from '../../progress/figures'
import { space } from '../../theme/metrics'
import { thinTrend } from './thinTrend'
import TrendChart from './TrendChart'

export default function ProgressCard({ trend }: { trend: TrendPoint[] }): ReactNode {
  const { values, quizzesPerPoint } = thinTrend(trend.map((point) => point.iq))
  const ends = [trend[0], trend[trend.length - 1]]
  const [firstDay, lastDay] = ends.map((point) => format(point.finishedAt, 'd MMM yyyy'))
  const summary =
    trend.length === 1
      ? `1 quiz: ${ends[0].iq} on ${firstDay}`
      : `${trend.length} quizzes: from ${ends[0].iq} on ${firstDay} to ${ends[1].iq} on ${lastDay}`

  return (
    <Card style={styles.card}>
      <Words role="heading" aria-level={2} voice="strong">
        After each quiz
      </Words>
      <View accessible role="img" aria-label={`Your estimate over ${summary}`}>
        <TrendChart values={values} />
        <View style={[styles.days, firstDay === lastDay && styles.oneDay]}>
          {[...new Set([firstDay, lastDay])].map((day) => (
            <Words key={day} voice="mark" color="slate">
              {day}
            </Words>
          ))}
        </View>
      </View>
      {trend.length === 1 && (
        <Words voice="note" color="slate">
          Finish another quiz to start the line.
        </Words>
      )}
      {quizzesPerPoint > 1 && (
        <Words voice="note" color="slate">
          {trend.length} quizzes, averaged {quizzesPerPoint} at a time. The dot is your latest.
        </Words>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  oneDay: { justifyContent: 'center', paddingLeft: space.xl },
})
