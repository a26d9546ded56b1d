import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader speak `message` when it appears or changes. On a phone, `role="alert"` alone stays silent. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
