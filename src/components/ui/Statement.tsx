import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '../../theme/colors'
import { size, space } from '../../theme/metrics'
import type { IconName } from './Icon'
import IconTile from './IconTile'
import Words from './Words'

type Props = {
  icon: IconName
  fill?: ColorName
  title: string
  sentence: string
  children?: ReactNode
}

/** An icon, a title and one sentence, centred: an empty page, a wait, or the top of a dialog. */
export default function Statement({ icon, fill, title, sentence, children }: Props): ReactNode {
  return (
    <View style={styles.statement}>
      <IconTile large icon={icon} fill={fill} />
      <Words role="heading" aria-level={2} voice="heading" centred>
        {title}
      </Words>
      <Words color="slate" centred>
        {sentence}
      </Words>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  statement: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    gap: space.sm,
    justifyContent: 'center',
    maxWidth: size.dialog,
    padding: space.sm,
    width: '100%',
  },
  below: { alignSelf: 'stretch', marginTop: space.md },
})
