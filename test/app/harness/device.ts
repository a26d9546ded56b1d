import { act } from 'expo-router/testing-library'
import { AccessibilityInfo, AppState, DeviceEventEmitter, Dimensions, Platform, useColorScheme } from 'react-native'
import { createStore, useStore } from 'zustand'
import { waitUntilSettled } from './gestures'

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 }

const colorSchemeStore = createStore(() => 'light')

/** An iPhone has no back button. */
export const describeOnAndroid = Platform.OS === 'android' ? describe : () => {}

function mockEventSource(module, sourceName) {
  module.addEventListener.mockImplementation((eventName, listener) =>
    DeviceEventEmitter.addListener(`${sourceName}.${eventName}`, listener),
  )
}

async function emitEvent(eventName, value) {
  act(() => DeviceEventEmitter.emit(eventName, value))
  await waitUntilSettled()
}

/** Connects React Native's inert mocks to the functions below, and restores the defaults. */
export function resetDevice() {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW })
  mockEventSource(AppState, 'AppState')
  mockEventSource(AccessibilityInfo, 'AccessibilityInfo')
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false)
  AccessibilityInfo.announceForAccessibility.mockClear()
  colorSchemeStore.setState('light')
  useColorScheme.mockImplementation(function useMockColorScheme() {
    return useStore(colorSchemeStore)
  })
}

export function pressBackButton() {
  return emitEvent('hardwareBackPress')
}

export function enterBackground() {
  return emitEvent('AppState.change', 'background')
}

export function enterForeground() {
  return emitEvent('AppState.change', 'active')
}

export function enableScreenReader() {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)
  return emitEvent('AccessibilityInfo.screenReaderChanged', true)
}

export function setColorScheme(colorScheme) {
  act(() => colorSchemeStore.setState(colorScheme, true))
}

export function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { ...PHONE_WINDOW, width, height } }))
}
