import type { ReactNode } from 'react'
import Icon from './Icon'
import Row from './Row'
import Warning from './Warning'

export default function InlineError({ message }: { message: string }): ReactNode {
  return (
    <Row before={<Icon name="alert-circle" color="wrong" />}>
      <Warning voice="series" color="wrong" message={message} />
    </Row>
  )
}
