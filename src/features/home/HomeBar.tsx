import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import IconButton from '../../components/ui/IconButton'
import Row from '../../components/ui/Row'
import Sticker from '../../components/ui/Sticker'
import Words from '../../components/ui/Words'
import { size } from '../../theme/metrics'

export default function HomeBar({ onSettings }: { onSettings: () => void }): ReactNode {
  return (
    <Row
      gap="md"
      before={
        <Sticker aria-hidden shape="tile" fill="gold" style={styles.mark}>
          <Words voice="bar" centred>
            ?
          </Words>
        </Sticker>
      }
      after={<IconButton icon="settings-sharp" label="Settings" onPress={onSettings} />}
    >
      <Words voice="bar">Numhop</Words>
    </Row>
  )
}

const styles = StyleSheet.create({
  mark: { height: size.touch, justifyContent: 'center', width: size.touch },
})
