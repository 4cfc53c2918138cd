import type { ReactNode } from 'react'
import TitleBar from '../components/ui/TitleBar'
import Page from '../features/page/Page'
import SolverBody from '../features/solver/SolverBody'
import type { StackProps } from '../navigation/routes'

/** The solver on top of Results. Going to its tab would close the review for good. */
export default function ReviewSolverScreen({ navigation }: StackProps<'ReviewSolver'>): ReactNode {
  return (
    <Page bar={<TitleBar overline="From your review" title="Solver" onBack={navigation.goBack} />}>
      <SolverBody />
    </Page>
  )
}
