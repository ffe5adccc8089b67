import { AccessibilityInfo } from 'react-native'

/** Queues `message` for the screen reader. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
}
