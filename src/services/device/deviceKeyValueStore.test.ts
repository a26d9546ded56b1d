import AsyncStorage from '@react-native-async-storage/async-storage'
import { createDeviceKeyValueStore } from './deviceKeyValueStore'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

const store = createDeviceKeyValueStore()

beforeEach(() => AsyncStorage.clear())

it('returns the value that was set', async () => {
  await store.set('settings', '{"theme":"dark"}')

  expect(await store.get('settings')).toBe('{"theme":"dark"}')
})

it('returns null for a removed key', async () => {
  await store.set('settings', '{}')
  await store.remove('settings')

  expect(await store.get('settings')).toBeNull()
})

it('rejects a failed read instead of reporting a missing key', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'))

  await expect(store.get('settings')).rejects.toThrow('database is locked')
})

it('rejects a failed write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))

  await expect(store.set('settings', '{}')).rejects.toThrow('database or disk is full')
})
