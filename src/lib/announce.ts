import { AccessibilityInfo } from 'react-native'

/** Queued, or VoiceOver would drop it in favour of the button that was just pressed. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
}
