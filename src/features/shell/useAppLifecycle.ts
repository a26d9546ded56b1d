import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useStores } from '@/stores/storesContext'

export function useAppLifecycle(): void {
  const { actions, persistenceStore } = useStores()

  useEffect(() => {
    void persistenceStore.getState().load()
    actions.enterForeground()
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') actions.enterForeground()
      if (appState === 'background') actions.enterBackground()
    })
    return () => subscription.remove()
  }, [actions, persistenceStore])
}
