import type { ReactNode } from 'react'
import IconButton from '../components/ui/IconButton'
import TitleBar from '../components/ui/TitleBar'
import Page from '../features/page/Page'
import SolverBody from '../features/solver/SolverBody'
import type { TabProps } from '../navigation/routes'

export default function SolverScreen({ navigation }: TabProps<'Solver'>): ReactNode {
  const history = (
    <IconButton icon="time" label="History" onPress={() => navigation.navigate('History')} />
  )
  return (
    <Page overTabs bar={<TitleBar overline="Solver" title="What comes next?" action={history} />}>
      <SolverBody />
    </Page>
  )
}
