import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors } from '../../theme/colors'
import { page, radius, size, space } from '../../theme/metrics'
import { duration } from '../../theme/motion'
import Icon from './Icon'
import Moving from './Moving'
import { hideToast, useToast } from './toast'
import Words from './Words'

/** The toast sits in the middle of the title bar, the one place where no page has a control. */
export default function ToastLayer(): ReactNode {
  const { toast } = useToast()
  const { top } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(hideToast, duration.toast)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <View style={[styles.layer, { top: top + space.md }]}>
      <Moving key={toast.text} testID="toast" motion="pop" style={styles.toast}>
        <Icon name={toast.icon} color="gold" />
        <Words voice="tag" color="white" style={styles.text}>
          {toast.text}
        </Words>
      </Moving>
    </View>
  )
}

const clearOfButtons = page.gutter + size.key + space.sm

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    left: clearOfButtons,
    pointerEvents: 'none',
    position: 'absolute',
    right: clearOfButtons,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.ink,
    borderRadius: radius.key,
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.key,
    paddingHorizontal: space.md,
  },
  text: { flexShrink: 1 },
})
