import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '../components/ui/Icon'
import Moving from '../components/ui/Moving'
import { getStickerStyle } from '../components/ui/Sticker'
import Tappable from '../components/ui/Tappable'
import Words from '../components/ui/Words'
import { colors } from '../theme/colors'
import { iconSize, page, size, space, stroke } from '../theme/metrics'
import type { TabRoutes } from './routes'

const icons: Record<string, IconName> = {
  Home: 'home',
  Solver: 'sparkles',
  IQ: 'trending-up',
} satisfies Record<keyof TabRoutes, IconName>

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index
          const color = active ? 'ink' : 'slate'
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={styles.perch}>
                <Moving
                  motion={active ? 'rise' : undefined}
                  style={active && [getStickerStyle({ shape: 'chip', fill: 'gold' }), styles.disc]}
                >
                  <Icon name={icons[name]} size="lg" color={color} />
                </Moving>
              </View>
              <Words voice="tag" color={color}>
                {name}
              </Words>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.white, borderColor: colors.ink, borderTopWidth: stroke.thick },
  tabs: { alignSelf: 'center', flexDirection: 'row', maxWidth: page.maxWidth, width: '100%' },
  tab: { alignItems: 'center', flex: 1, gap: space.xs, paddingVertical: space.sm },
  perch: { height: iconSize.lg, justifyContent: 'flex-end' },
  disc: { alignItems: 'center', height: size.key, justifyContent: 'center', width: size.key },
})
