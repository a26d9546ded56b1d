import { useFonts } from 'expo-font'
import { Stack } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { OverlayScope } from '@/components/OverlayScope'
import { VoiceHelpDialog } from '@/features/speech'
import { useSetting, useStores } from '@/stores/storesContext'
import { ThemeRoot } from '@/theme/ThemeRoot'
import { FONT_SOURCES } from '@/theme/typography'
import { SaveFailureToast } from './SaveFailureToast'
import { StackScreenLayout } from './StackScreenLayout'
import { useAppLifecycle } from './useAppLifecycle'

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const isDataLoaded = useStore(useStores().persistenceStore, (state) => state.isLoaded)
  const themeChoice = useSetting('theme')
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null)
  useAppLifecycle()

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <ThemeRoot choice={themeChoice}>
      <OverlayScope>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
        >
          <Stack.Screen name="(tabs)" />
          {/* BackHandler does not see the iOS swipe, which would skip the exit confirmation. */}
          <Stack.Screen name="exercise" options={{ gestureEnabled: false }} />
        </Stack>
        <VoiceHelpDialog />
      </OverlayScope>
      <SaveFailureToast />
    </ThemeRoot>
  )
}
