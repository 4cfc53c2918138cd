import type { ReactNode } from 'react'
import IconButton from './IconButton'
import Row from './Row'
import { useRoomy } from './useColumn'
import Words from './Words'

type Props = { overline?: string; title: string; onBack?: () => void; action?: ReactNode }

export default function TitleBar({ overline, title, onBack, action }: Props): ReactNode {
  const roomy = useRoomy() && !onBack
  return (
    <Row
      gap="md"
      before={onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      after={action}
    >
      {overline && (
        <Words voice="overline" color="teal">
          {overline}
        </Words>
      )}
      <Words role="heading" voice={roomy ? 'title' : 'bar'}>
        {title}
      </Words>
    </Row>
  )
}
