import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Button from '../../components/ui/Button'
import Column from '../../components/ui/Column'
import Row from '../../components/ui/Row'
import Sticker from '../../components/ui/Sticker'
import Warning from '../../components/ui/Warning'
import { dismissKeptAside, retrySaves, useStorageTrouble } from '../../lib/storage/trouble'
import { space } from '../../theme/metrics'

const troubles = {
  saveFailed: {
    message: 'Your latest changes aren’t saved yet.',
    fill: 'wrongWash',
    label: 'Try again',
    onPress: retrySaves,
  },
  keptAside: {
    message: 'Some saved data couldn’t be read. It has been kept aside, and the rest is here.',
    fill: 'goldWash',
    label: 'OK',
    onPress: dismissKeptAside,
  },
} as const

export default function StorageBanner(): ReactNode {
  const trouble = useStorageTrouble()
  // Covered pages stay mounted, and each would announce it.
  const inFront = useIsFocused()
  if (!trouble || !inFront) return null

  const { message, fill, ...button } = troubles[trouble]
  return (
    <Column>
      <Sticker shape="row" fill={fill} style={styles.banner}>
        <Row after={<Button small tone="plain" {...button} />}>
          <Warning voice="tag" message={message} />
        </Row>
      </Sticker>
    </Column>
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.sm, padding: space.sm, paddingLeft: space.md },
})
