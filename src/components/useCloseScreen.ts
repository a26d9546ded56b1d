import { router, useNavigation } from 'expo-router'

/** Returns a function that closes the current screen. A second call, from a double tap, does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation()
  return function closeScreen() {
    if (!navigation.isFocused()) return
    if (router.canGoBack()) router.back()
    else router.replace('/')
  }
}
