import { useState, type ReactNode } from 'react'
import ActionCard from '../components/ui/ActionCard'
import Dialog from '../components/ui/Dialog'
import Scroller from '../components/ui/Scroller'
import TitleBar from '../components/ui/TitleBar'
import Page from '../features/page/Page'
import { announce } from '../lib/announce'
import type { StackProps } from '../navigation/routes'
import { resetProgress } from '../progress/sessions'
import { setHintPenalty, useHintPenalty } from '../settings/settings'

export default function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactNode {
  const penalty = useHintPenalty()
  const [asking, setAsking] = useState(false)
  const [wasReset, setWasReset] = useState(false)

  function reset(): void {
    resetProgress()
    setAsking(false)
    setWasReset(true)
    announce('Progress reset')
  }

  return (
    <Page bar={<TitleBar title="Settings" onBack={navigation.goBack} />}>
      <Scroller>
        <ActionCard
          icon="bulb"
          title="Hint penalty"
          detail="A hint halves that question’s points."
          on={penalty}
          onPress={() => setHintPenalty(!penalty)}
        />
        <ActionCard
          icon={wasReset ? 'checkmark-circle' : 'refresh'}
          iconFill={wasReset ? 'correctWash' : 'wrongWash'}
          title="Reset quiz progress"
          detail={wasReset ? 'Done. You have a fresh start.' : 'Start your estimate afresh.'}
          onPress={() => setAsking(true)}
        />
        <ActionCard
          icon="shield-checkmark"
          iconFill="tealWash"
          title="About Numhop"
          detail="What happens to your data."
          onPress={() => navigation.navigate('About')}
        />
      </Scroller>
      <Dialog
        open={asking}
        icon="refresh"
        title="Reset quiz progress?"
        sentence="Your quizzes and IQ estimate are deleted for good."
        confirmLabel="Reset"
        onCancel={() => setAsking(false)}
        onConfirm={reset}
      />
    </Page>
  )
}
