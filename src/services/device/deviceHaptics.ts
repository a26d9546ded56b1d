import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'
import type { HapticEffect, Haptics } from '../haptics'

export function createDeviceHaptics(): Haptics {
  return {
    play(effect) {
      // A device without a vibration motor can reject every call, which is not an error of the app.
      playEffect(effect).catch(() => {})
    },
  }
}

function playEffect(effect: HapticEffect): Promise<void> {
  switch (effect) {
    case 'selection':
      return selectionAsync()
    case 'success':
      return notificationAsync(NotificationFeedbackType.Success)
    case 'error':
      return notificationAsync(NotificationFeedbackType.Error)
  }
}
