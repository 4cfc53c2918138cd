import type { ReactNode } from 'react'
import Callout from '../components/ui/Callout'
import Scroller from '../components/ui/Scroller'
import TitleBar from '../components/ui/TitleBar'
import Words from '../components/ui/Words'
import Page from '../features/page/Page'
import type { StackProps } from '../navigation/routes'

const sections = [
  {
    icon: 'shield-checkmark',
    fill: 'mint',
    title: 'We collect nothing',
    text: 'Numhop collects no user data and shares none with third parties. There is no account, no advertising and no analytics.',
  },
  {
    icon: 'phone-portrait',
    fill: 'white',
    title: 'Kept on this device',
    text: 'Your answers, IQ estimate, solved series and settings are stored here, and Numhop never sends them anywhere. They are left out of cloud backups too.',
  },
  {
    icon: 'cloud-download',
    fill: 'white',
    title: 'Online only for questions',
    text: 'When a quiz starts, Numhop asks Google’s Cloud Firestore for questions of the level you chose. As with any request on the internet, Google sees your IP address. The solver never goes online.',
  },
  {
    icon: 'trash',
    fill: 'white',
    title: 'Yours to delete',
    text: 'Reset quiz progress in Settings, clear the solver’s history, or remove the app to delete everything.',
  },
] as const

export default function AboutScreen({ navigation }: StackProps<'About'>): ReactNode {
  return (
    <Page bar={<TitleBar title="About Numhop" onBack={navigation.goBack} />}>
      <Scroller>
        {sections.map(({ text, ...section }) => (
          <Callout key={section.title} {...section}>
            <Words>{text}</Words>
          </Callout>
        ))}
      </Scroller>
    </Page>
  )
}
