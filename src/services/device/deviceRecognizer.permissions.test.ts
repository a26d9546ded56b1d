import { openSettings } from 'expo-linking'
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition'
import { createDeviceRecognizer } from './deviceRecognizer'

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener() {},
    setCategoryIOS() {},
    getSupportedLocales: async () => ({ installedLocales: [] }),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
}))

const responses = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
  restricted: { status: 'denied', granted: false, canAskAgain: false, restricted: true },
}
const logger = { logError: jest.fn() }
const recognizer = createDeviceRecognizer(logger)

beforeEach(() => {
  jest.resetAllMocks()
  nativeModule.getPermissionsAsync.mockResolvedValue(responses.undetermined)
})

it.each(Object.entries(responses))('reads the permission %s', async (permission, response) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response)

  expect(await recognizer.getPermission()).toBe(permission)
})

it('reads a permission that was denied and then granted in the system settings', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue(responses.blocked)
  openSettings.mockImplementation(async () => nativeModule.getPermissionsAsync.mockResolvedValue(responses.granted))

  expect(await recognizer.requestPermission()).toBe('blocked')
  await recognizer.openPermissionSettings()
  expect(await recognizer.getPermission()).toBe('granted')
})

it('does not request a permission that is already granted', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue(responses.granted)

  expect(await recognizer.requestPermission()).toBe('granted')
  expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled()
})

it('requests a blocked permission again, because Android also reports a dismissed prompt as blocked', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue(responses.blocked)
  nativeModule.requestPermissionsAsync.mockResolvedValue(responses.granted)

  expect(await recognizer.requestPermission()).toBe('granted')
})

it('reports undetermined when the request rejects', async () => {
  nativeModule.requestPermissionsAsync.mockRejectedValue(new Error('Permissions module not found'))

  expect(await recognizer.requestPermission()).toBe('undetermined')
})

it('logs the error when the settings do not open', async () => {
  openSettings.mockRejectedValue(new Error('Could not open the Settings'))

  await recognizer.openPermissionSettings()

  expect(logger.logError).toHaveBeenCalledTimes(1)
})
