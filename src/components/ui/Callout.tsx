import type { ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { space } from '../../theme/metrics'
import Icon, { type IconName } from './Icon'
import Row from './Row'
import Sticker from './Sticker'
import Words from './Words'

type Props = ViewProps & { icon: IconName; title: string; fill: ColorName; color?: ColorName }

/** A tinted note under an icon and a title. */
export default function Callout({ icon, title, fill, color, children, ...rest }: Props): ReactNode {
  return (
    <Sticker shape="row" fill={fill} style={styles.callout} {...rest}>
      <Row before={<Icon name={icon} color={color} />}>
        <Words voice="strong" color={color}>
          {title}
        </Words>
      </Row>
      {children}
    </Sticker>
  )
}

const styles = StyleSheet.create({
  callout: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
})
