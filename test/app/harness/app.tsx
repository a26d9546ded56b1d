import { renderRouter, screen, testRouter } from 'expo-router/testing-library'
import { DEFAULT_SETTINGS } from '@/domain/settings'
import { createStores } from '@/stores/createStores'
import { parseValue, serializeValue } from '@/stores/storage/storedValue'
import { StoresContext } from '@/stores/storesContext'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { resetDevice } from './device'
import { getButton, waitUntilSettled } from './gestures'

/** The fake clock's initial time: Thursday, 14 January 2027, at noon. */
export const NOW = createFakeServices().clock.getCurrentTime()

beforeEach(() => {
  resetDevice()
  jest.spyOn(console, 'error').mockClear()
  jest.spyOn(console, 'warn').mockClear()
})

afterEach(() => {
  jest.clearAllTimers()
  expect(console.error).not.toHaveBeenCalled()
  expect(console.warn).not.toHaveBeenCalled()
})

async function renderApp(services, url) {
  const stores = createStores(services)
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  })
  await waitUntilSettled()
  return services
}

/**
 * Opens `url` and returns the fake services. `storedData` holds the value of each storage key, with only the changed
 * `settings`. `configureServices` scripts the fakes before the launch.
 */
export function launchApp({ url = '/', configureServices = () => {}, ...storedData } = {}) {
  const storedEntries = Object.entries(storedData).map(([key, value]) => [
    key,
    serializeValue(key === 'settings' ? { ...DEFAULT_SETTINGS, ...value } : value),
  ])
  const services = createFakeServices(Object.fromEntries(storedEntries))
  configureServices(services)
  return renderApp(services, url)
}

/** Copies the storage before unmounting, because a killed process runs no cleanup. Returns the new services. */
export function restartApp({ keyValueStore, clock, speaker }, url = '/') {
  const services = createFakeServices(Object.fromEntries(keyValueStore.values))
  services.clock.currentTime = clock.currentTime
  services.speaker.isVoiceInstalled = speaker.isVoiceInstalled
  screen.unmount()
  return renderApp(services, url)
}

/** Follows a deep link while the app is open. */
export function navigateTo(url) {
  testRouter.navigate(url)
  return waitUntilSettled()
}

export function removeVoice({ speaker }) {
  speaker.isVoiceInstalled = false
}

export function getStoredValue({ keyValueStore }, key) {
  return parseValue(key, keyValueStore.values.get(key)).value
}

export function getLessonCard(lessonId) {
  return getButton(new RegExp(`^Урок ${lessonId}\\.`))
}
