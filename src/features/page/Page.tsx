import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Column from '../../components/ui/Column'
import { space } from '../../theme/metrics'
import StorageBanner from './StorageBanner'

type Props = {
  bar?: ReactNode
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode
  /** The tab bar already keeps clear of the phone's home bar. */
  overTabs?: boolean
  children: ReactNode
}

export default function Page({ bar, footer, overTabs, children }: Props): ReactNode {
  const { top, left, right, bottom } = useSafeAreaInsets()
  const paddingBottom = overTabs ? 0 : bottom
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.fill}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: top + space.md, paddingLeft: left, paddingRight: right, paddingBottom },
        ]}
      >
        {bar && <Column style={styles.bar}>{bar}</Column>}
        <StorageBanner />
        {children}
        {footer && <Column style={styles.footer}>{footer}</Column>}
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingBottom: space.sm },
  footer: { paddingBottom: space.md, paddingTop: space.sm },
})
