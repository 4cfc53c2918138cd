import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useRef, useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import Dialog from '../../components/ui/Dialog'

/** Asks first, whichever way the learner leaves: the close button, back, a swipe or the browser. */
export default function LeaveGuard({ active }: { active: boolean }): ReactNode {
  const navigation = useNavigation()
  const [asking, setAsking] = useState<NavigationAction | null>(null)
  const agreed = useRef<NavigationAction>(null)

  usePreventRemove(active, ({ data }) => {
    Keyboard.dismiss()
    setAsking(data.action)
  })

  return (
    <Dialog
      open={asking !== null}
      icon="exit"
      title="Leave this quiz?"
      sentence="An unfinished quiz isn’t scored."
      cancelLabel="Stay"
      confirmLabel="Leave"
      onCancel={() => setAsking(null)}
      onConfirm={() => {
        agreed.current ??= asking
        setAsking(null)
      }}
      // iOS cannot remove a screen while it is still presenting a modal.
      onClosed={() => agreed.current && navigation.dispatch(agreed.current)}
    />
  )
}
