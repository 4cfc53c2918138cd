import type { ReactNode } from 'react'
import ButtonRow from '../components/ui/ButtonRow'
import Scroller from '../components/ui/Scroller'
import Words from '../components/ui/Words'
import Page from '../features/page/Page'
import Figures from '../features/results/Figures'
import ReviewItem from '../features/results/ReviewItem'
import ScoreCard from '../features/results/ScoreCard'
import { solveSeries } from '../features/solver/solverForm'
import type { StackProps } from '../navigation/routes'
import { markExplanationViewed } from '../progress/sessions'
import { useResults } from '../quiz/results'

export default function ResultsScreen({ navigation }: StackProps<'Results'>): ReactNode {
  const results = useResults()
  if (!results) return null

  function openInSolver(text: string): void {
    solveSeries(text)
    navigation.navigate('ReviewSolver')
  }

  const buttons = (
    <ButtonRow
      stage="results"
      buttons={[
        {
          id: 'retry',
          label: 'Retry',
          share: 1.3,
          onPress: () => navigation.replace('Quiz', { difficulty: results.difficulty }),
        },
        {
          id: 'home',
          label: 'Home',
          tone: 'plain',
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        },
        {
          id: 'iq',
          label: 'IQ',
          tone: 'plain',
          share: 0.8,
          onPress: () => navigation.popTo('Tabs', { screen: 'IQ' }),
        },
      ]}
    />
  )
  return (
    <Page footer={buttons}>
      <Scroller>
        <ScoreCard results={results} />
        <Figures results={results} />
        <Words role="heading" aria-level={2} voice="overline" color="teal">
          Review
        </Words>
        {results.review.map((row) => (
          <ReviewItem
            key={row.number}
            row={row}
            onOpen={() => markExplanationViewed(row.answer.id)}
            onSolve={openInSolver}
          />
        ))}
      </Scroller>
    </Page>
  )
}
