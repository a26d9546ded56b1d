import { notificationAsync, selectionAsync } from 'expo-haptics'
import { createDeviceHaptics } from './deviceHaptics'

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}))

beforeEach(() => jest.clearAllMocks())

it('plays the selection effect', () => {
  createDeviceHaptics().play('selection')

  expect(selectionAsync).toHaveBeenCalledTimes(1)
})

it.each(['success', 'error'])('plays the %s notification', (effect) => {
  createDeviceHaptics().play(effect)

  expect(notificationAsync).toHaveBeenCalledWith(effect)
})

it('handles a rejected call', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'))
  const catchSpy = jest.spyOn(rejection, 'catch')
  selectionAsync.mockReturnValueOnce(rejection)

  createDeviceHaptics().play('selection')

  expect(catchSpy).toHaveBeenCalled()
})
