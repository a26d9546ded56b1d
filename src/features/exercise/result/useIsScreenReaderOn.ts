import { useEffect, useState } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

export function useIsScreenReaderOn(): boolean {
  const [isOn, setIsOn] = useState(false)

  useEffect(() => {
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    if (Platform.OS === 'web') return
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn)
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn)
    return () => subscription.remove()
  }, [])

  return isOn
}
