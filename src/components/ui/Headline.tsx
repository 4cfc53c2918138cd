import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../../theme/metrics'
import Card from './Card'
import Moving from './Moving'
import Words from './Words'

type Props = { overline: string; figure: string; spoken: string; remark: string }

/** The one figure that a page is about. */
export default function Headline({ overline, figure, spoken, remark }: Props): ReactNode {
  return (
    <Card fill="teal" style={styles.card}>
      <Words voice="overline" color="white" centred>
        {overline}
      </Words>
      <Moving motion="pop">
        <Words role="heading" aria-label={spoken} voice="score" color="white" centred>
          {figure}
        </Words>
      </Moving>
      <Words voice="strong" color="white" centred>
        {remark}
      </Words>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xl },
})
