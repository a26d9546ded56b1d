import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { BackHandler, Platform } from 'react-native'

/**
 * Handles Android's back button while the screen is focused. `onPress` must be stable: the newest listener wins, so
 * registering again would take the button away from an open dialog.
 */
export function useBackButton(onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress()
        return true
      })
      return () => subscription.remove()
    }, [onPress]),
  )
}
