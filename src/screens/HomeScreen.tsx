import type { ReactNode } from 'react'
import ActionCard from '../components/ui/ActionCard'
import Callout from '../components/ui/Callout'
import Chip from '../components/ui/Chip'
import Scroller from '../components/ui/Scroller'
import TitleBar from '../components/ui/TitleBar'
import Words from '../components/ui/Words'
import HomeBar from '../features/home/HomeBar'
import LevelCard from '../features/home/LevelCard'
import Page from '../features/page/Page'
import { useIsOffline } from '../lib/connectivity'
import type { TabProps } from '../navigation/routes'
import { useProgress } from '../progress/progress'
import { DIFFICULTIES } from '../questions/question'

export default function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  const { estimate, levels } = useProgress()
  const offline = useIsOffline()
  return (
    <Page overTabs bar={<HomeBar onSettings={() => navigation.navigate('Settings')} />}>
      <Scroller>
        {offline && (
          <Callout role="status" icon="cloud-offline" title="You’re offline" fill="sand">
            <Words>Quizzes use the questions on this device.</Words>
          </Callout>
        )}
        <TitleBar overline="Ten questions" title="Spot the pattern" />
        <Chip
          icon="trending-up"
          fill="goldWash"
          label={estimate ? `IQ ${estimate.iq} · ${estimate.label}` : 'No IQ estimate yet'}
          onPress={() => navigation.navigate('IQ')}
        />
        {DIFFICULTIES.map((difficulty) => (
          <LevelCard
            key={difficulty}
            difficulty={difficulty}
            bestAccuracy={levels[difficulty].bestAccuracy}
            onPress={() => navigation.navigate('Quiz', { difficulty })}
          />
        ))}
        <ActionCard
          icon="sparkles"
          title="Stuck on a series?"
          detail="Type it in and see the rule."
          onPress={() => navigation.navigate('Solver')}
        />
      </Scroller>
    </Page>
  )
}
