import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { space } from '../../theme/metrics'
import Icon, { type IconName } from './Icon'
import IconTile from './IconTile'
import Row from './Row'
import Tappable from './Tappable'
import Toggle from './Toggle'
import { useRoomy } from './useColumn'
import Words from './Words'

type Props = {
  icon: IconName
  iconFill?: ColorName
  title: string
  detail: string
  /** Makes the whole card a switch. */
  on?: boolean
  onPress: () => void
}

export default function ActionCard({
  icon,
  iconFill,
  title,
  detail,
  on,
  onPress,
}: Props): ReactNode {
  const roomy = useRoomy()
  const isSwitch = on !== undefined
  return (
    <Tappable
      shape="card"
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={on}
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row
        gap="md"
        before={roomy && <IconTile icon={icon} fill={iconFill} />}
        after={isSwitch ? <Toggle on={on} /> : <Icon name="chevron-forward" size="lg" />}
      >
        <Words voice="strong">{title}</Words>
        <Words color="slate">{detail}</Words>
      </Row>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  card: { paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.md },
})
