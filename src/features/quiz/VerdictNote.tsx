import type { ReactNode } from 'react'
import Callout from '../../components/ui/Callout'
import Fold from '../../components/ui/Fold'
import InView from '../../components/ui/InView'
import Moving from '../../components/ui/Moving'
import { useCramped } from '../../components/ui/useColumn'
import { keepSumsWhole } from '../series/keepSumsWhole'
import Maths from '../series/Maths'
import Steps from '../series/Steps'
import type { Feedback } from './feedback'

type Props = { feedback: Feedback; steps: string[]; onExplain: () => void }

export default function VerdictNote({
  feedback: { look, title, slip },
  steps,
  onExplain,
}: Props): ReactNode {
  const isCramped = useCramped()
  return (
    <InView>
      <Moving motion="rise">
        <Callout
          role="region"
          aria-label="Verdict"
          icon={look.icon}
          title={title}
          fill={look.wash}
          color={look.color}
        >
          {slip && <Maths>{isCramped ? slip : keepSumsWhole(slip)}</Maths>}
          <Fold label="Show explanation" openLabel="Hide explanation" onOpen={onExplain}>
            <Steps steps={steps} />
          </Fold>
        </Callout>
      </Moving>
    </InView>
  )
}
