import type { ReactNode } from 'react'
import Button from '../components/ui/Button'
import Headline from '../components/ui/Headline'
import Scroller from '../components/ui/Scroller'
import Statement from '../components/ui/Statement'
import TitleBar from '../components/ui/TitleBar'
import Words from '../components/ui/Words'
import LevelTable from '../features/iq/LevelTable'
import ProgressCard from '../features/iq/ProgressCard'
import Page from '../features/page/Page'
import type { TabProps } from '../navigation/routes'
import { SCORED_ANSWERS } from '../progress/estimate'
import { useProgress } from '../progress/progress'

export default function IqScreen({ navigation }: TabProps<'IQ'>): ReactNode {
  const { estimate, trend, levels } = useProgress()
  return (
    <Page overTabs bar={<TitleBar overline="Your progress" title="IQ estimate" />}>
      <Scroller>
        {estimate ? (
          <>
            <Headline
              overline="Right now"
              figure={`${estimate.iq}`}
              spoken={`IQ ${estimate.iq}`}
              remark={estimate.label}
            />
            {trend.length > 0 && <ProgressCard trend={trend} />}
            <LevelTable figures={levels} />
          </>
        ) : (
          <Statement
            icon="trending-up"
            title="Complete a quiz to get your estimate"
            sentence="Ten questions on any level are enough."
          >
            <Button label="Choose a level" onPress={() => navigation.navigate('Home')} />
          </Statement>
        )}
        <Words voice="note" color="slate" centred>
          This estimate is just for fun. It comes from your latest {SCORED_ANSWERS} answers and is
          not a real IQ test.
        </Words>
      </Scroller>
    </Page>
  )
}
