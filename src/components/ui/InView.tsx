import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { ViewportContext } from './Scroller'

type Props = ViewProps & {
  when?: boolean
  /** It is being typed in, so it follows the keyboard. Anything else waits for the keyboard to go. */
  typing?: boolean
  /** If this much of it is in sight already, the page stays where it is. */
  lead?: number
}

/** A direct child of a Scroller that scrolls itself into sight on appearing or growing. */
export default function InView({
  when = true,
  typing,
  lead = Infinity,
  ...rest
}: Props): ReactNode {
  const view = useRef<View>(null)
  const viewport = use(ViewportContext)
  const keyboardUp = useKeyboardState((keyboard) => keyboard.isVisible)
  const wanted = when && (typing || !keyboardUp)
  const room = typing ? viewport?.height : undefined

  function show(): void {
    if (!wanted) return
    view.current?.measure((_x, y, _width, height) =>
      viewport?.show(y, height, Math.min(height, lead)),
    )
  }

  const showAgain = useEffectEvent(show)
  useEffect(() => showAgain(), [wanted, room])

  return <View ref={view} onLayout={show} {...rest} />
}
