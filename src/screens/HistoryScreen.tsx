import { useCallback, useState, type ReactNode } from 'react'
import Button from '../components/ui/Button'
import Dialog from '../components/ui/Dialog'
import Scroller from '../components/ui/Scroller'
import Statement from '../components/ui/Statement'
import TitleBar from '../components/ui/TitleBar'
import SolveList from '../features/history/SolveList'
import Page from '../features/page/Page'
import { showSeries } from '../features/solver/solverForm'
import { clearSolves, useSolves } from '../history/history'
import type { StackProps } from '../navigation/routes'

export default function HistoryScreen({ navigation }: StackProps<'History'>): ReactNode {
  const solves = useSolves()
  const [asking, setAsking] = useState(false)
  const toSolver = useCallback(() => navigation.popTo('Tabs', { screen: 'Solver' }), [navigation])

  const reload = useCallback(
    (text: string) => {
      showSeries(text)
      toSolver()
    },
    [toSolver],
  )

  return (
    <Page
      bar={<TitleBar overline="Solver" title="History" onBack={navigation.goBack} />}
      footer={
        solves.length > 0 && (
          <Button
            small
            tone="plain"
            icon="trash"
            label="Clear all"
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {solves.length > 0 ? (
        <SolveList solves={solves} onOpen={reload} />
      ) : (
        <Scroller>
          <Statement
            icon="time"
            title="No sequences solved yet"
            sentence="Every series you solve is kept here."
          >
            <Button label="Solve a series" onPress={toSolver} />
          </Statement>
        </Scroller>
      )}
      <Dialog
        open={asking}
        icon="trash"
        title="Clear all history?"
        sentence="Every saved solve is deleted for good."
        confirmLabel="Clear"
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          clearSolves()
          setAsking(false)
        }}
      />
    </Page>
  )
}
