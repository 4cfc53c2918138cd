import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { colors } from '../../theme/colors'
import { radius, size, space, stroke } from '../../theme/metrics'
import Icon from './Icon'
import Moving from './Moving'
import Sticker from './Sticker'

/** Only the picture of a switch: the card around it takes the tap. */
export default function Toggle({ on }: { on: boolean }): ReactNode {
  return (
    <Sticker shape="chip" fill={on ? 'teal' : 'sand'} style={styles.track}>
      <Moving motion="respond" style={[styles.knob, on && styles.knobOn]}>
        {on && <Icon name="checkmark" size="sm" />}
      </Moving>
    </Sticker>
  )
}

const styles = StyleSheet.create({
  track: { padding: space.hair, paddingRight: space.hair + size.bullet },
  knob: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderColor: colors.ink,
    borderRadius: radius.pill,
    borderWidth: stroke.thin,
    height: size.bullet,
    justifyContent: 'center',
    width: size.bullet,
  },
  knobOn: { transform: [{ translateX: size.bullet }] },
})
