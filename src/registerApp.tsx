import '@expo/metro-runtime'
import '../global.css'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { Services } from '@/services/services'
import { createStores } from '@/stores/createStores'
import { StoresContext } from '@/stores/storesContext'

export function registerApp(services: Services): void {
  void preventAutoHideAsync()
  const stores = createStores(services)
  // Reading overlaps with the first render, which waits for it.
  void stores.persistenceStore.getState().load()
  const routes = require.context('../app')

  registerRootComponent(function App() {
    return (
      <StoresContext value={stores}>
        <ExpoRoot context={routes} />
      </StoresContext>
    )
  })
}
