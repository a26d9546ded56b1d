import { router, type ErrorBoundaryProps } from 'expo-router'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import { MessageScreen } from '@/components/MessageScreen'
import { useSetting, useStores } from '@/stores/storesContext'
import { ThemeRoot } from '@/theme/ThemeRoot'

/** Replaces the root layout, so it applies the theme itself. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { logger } = useStores().services

  useEffect(() => {
    hideSplashScreen()
    logger.logError('Rendering failed', error)
  }, [logger, error])

  async function goHome(): Promise<void> {
    await retry()
    router.dismissTo('/')
  }

  return (
    <ThemeRoot choice={useSetting('theme')}>
      <MessageScreen
        title="Что-то пошло не так"
        message="Этот экран не открылся. Ваши ответы сохранены, можно продолжать."
        onGoHome={goHome}
      />
    </ThemeRoot>
  )
}
