import { createContext, useMemo, useRef, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { space } from '../../theme/metrics'
import Column from './Column'

type Viewport = { height: number; show: (top: number, extent: number, enough: number) => void }

/** Null until the scroller has been measured. */
export const ViewportContext = createContext<Viewport | null>(null)

/** The scrolling body of a page. */
export default function Scroller({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null)
  const offset = useRef(0)
  const [height, setHeight] = useState(0)
  const animated = !useReducedMotion()

  const viewport = useMemo(() => {
    // Scrolls as little as shows the foot, and never so far as to lose the head.
    const show = (top: number, extent: number, enough: number): void => {
      if (top >= offset.current && top + enough <= offset.current + height) return
      const footInView = Math.max(offset.current, top + extent + space.sm - height)
      scroller.current?.scrollTo({ y: Math.min(footInView, top - space.xs), animated })
    }
    return { height, show }
  }, [height, animated])

  return (
    <ScrollView
      ref={scroller}
      // A page of plain text must scroll from a keyboard too.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y
      }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <Column style={styles.column}>
        <ViewportContext value={height > 0 ? viewport : null}>{children}</ViewportContext>
      </Column>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, gap: space.md, paddingBottom: space.xl, paddingTop: space.xs },
})
