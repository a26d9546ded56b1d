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
  const routes = require.context('../app')

  registerRootComponent(function App() {
    return (
      <StoresContext value={stores}>
        <ExpoRoot context={routes} />
      </StoresContext>
    )
  })
}
