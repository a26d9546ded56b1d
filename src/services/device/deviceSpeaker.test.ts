import { startActivityAsync } from 'expo-intent-launcher'
import { openSettings } from 'expo-linking'
import * as Speech from 'expo-speech'
import { Platform } from 'react-native'
import { createDeviceSpeaker } from './deviceSpeaker'

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }))
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))
jest.mock('expo-intent-launcher', () => ({ ActivityAction: { TTS_SETTINGS: 'tts' }, startActivityAsync: jest.fn() }))
jest.useFakeTimers()

const russianVoice = { identifier: 'ru-ru-x-ruc-local', language: 'ru-RU' }
const networkVoice = { identifier: 'it-it-x-itb-network', language: 'it-IT' }
const localVoice = { identifier: 'it-it-x-itb-local', language: 'it-IT' }
const logger = { logError: jest.fn() }
let speaker

async function speakUtterance(fields) {
  const utterance = { text: 'ciao', rate: 1, onEnd: jest.fn(), ...fields }
  speaker.speak(utterance)
  await jest.advanceTimersByTimeAsync(0)
  return { onEnd: utterance.onEnd, options: Speech.speak.mock.lastCall?.[1] }
}

function getSpokenTexts() {
  return Speech.speak.mock.calls.map(([text]) => text)
}

beforeEach(() => {
  jest.resetAllMocks()
  Speech.getAvailableVoicesAsync.mockResolvedValue([russianVoice, networkVoice, localVoice])
  Speech.stop.mockResolvedValue()
  startActivityAsync.mockResolvedValue({})
  openSettings.mockResolvedValue()
  speaker = createDeviceSpeaker(logger)
})

describe('hasItalianVoice', () => {
  it('finds a voice that was installed after the first query', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([russianVoice])

    expect(await speaker.hasItalianVoice()).toBe(false)
    expect(await speaker.hasItalianVoice()).toBe(true)
  })

  it('keeps a known voice when a later query fails', async () => {
    await speaker.hasItalianVoice()
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'))

    const hasVoice = speaker.hasItalianVoice()
    await jest.runAllTimersAsync()

    expect(await hasVoice).toBe(true)
  })
})

describe('speak', () => {
  it('passes the language tag that the platform resolves to Italian', async () => {
    const { options } = await speakUtterance()

    expect(options.language).toBe(Platform.select({ android: 'it', ios: 'it-IT' }))
  })

  it('names an offline voice on Android and no voice on iOS', async () => {
    const { options } = await speakUtterance()

    expect(options.voice).toBe(Platform.select({ android: localVoice.identifier, ios: undefined }))
  })

  it.each([
    { rate: 0.5, android: 0.5, ios: 0.5 },
    { rate: 1, android: 1, ios: 1 },
    { rate: 1.3, android: 1.3, ios: 1.1 },
  ])('passes the rate $rate as $android on Android and $ios on iOS', async ({ rate, ...expectedRates }) => {
    const { options } = await speakUtterance({ rate })

    expect(options.rate).toBeCloseTo(expectedRates[Platform.OS])
  })

  it('stays silent without an Italian voice', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([russianVoice])

    await speakUtterance()

    expect(getSpokenTexts()).toEqual([])
  })

  it('stops the previous utterance first', async () => {
    await speakUtterance()

    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(Speech.speak.mock.invocationCallOrder[0])
  })

  it('speaks even when stopping rejects', async () => {
    Speech.stop.mockRejectedValue(new Error('The engine is not bound'))

    await speakUtterance({ text: 'ciao' })

    expect(getSpokenTexts()).toEqual(['ciao'])
  })

  it('speaks only the newest utterance after the first voice query returns an empty list', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([])

    await speakUtterance({ text: 'io' })
    await speakUtterance({ text: 'parlo' })
    await jest.runAllTimersAsync()

    expect(getSpokenTexts()).toEqual(['parlo'])
  })

  it('drops an utterance that is stopped before the engine starts', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValueOnce([])

    await speakUtterance()
    speaker.stop()
    await jest.runAllTimersAsync()

    expect(getSpokenTexts()).toEqual([])
  })
})

describe('onEnd', () => {
  it.each(['onDone', 'onStopped', 'onError'])('is called for %s', async (callbackName) => {
    const { options, onEnd } = await speakUtterance()

    options[callbackName]()

    expect(onEnd).toHaveBeenCalledTimes(1)
  })

  it('is called once when the engine reports two ends', async () => {
    const { options, onEnd } = await speakUtterance()

    options.onError()
    options.onDone()

    expect(onEnd).toHaveBeenCalledTimes(1)
  })

  it('is not called when a stopped utterance reports done', async () => {
    const { options, onEnd } = await speakUtterance()

    speaker.stop()
    options.onDone()

    expect(onEnd).not.toHaveBeenCalled()
  })

  it('is called for neither utterance when the replaced one reports done', async () => {
    const first = await speakUtterance()
    const second = await speakUtterance()

    first.options.onDone()

    expect(first.onEnd).not.toHaveBeenCalled()
    expect(second.onEnd).not.toHaveBeenCalled()
  })
})

describe('openVoiceSettings', () => {
  it('opens the speech settings on Android and the app settings on iOS', async () => {
    await speaker.openVoiceSettings()

    expect(startActivityAsync.mock.calls).toEqual(Platform.select({ android: [['tts']], ios: [] }))
    expect(openSettings).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }))
  })

  it('opens the app settings when the speech settings do not exist', async () => {
    startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'))

    await speaker.openVoiceSettings()

    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  it('logs the error when no screen opens', async () => {
    startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'))
    openSettings.mockRejectedValue(new Error('Could not open the Settings'))

    await speaker.openVoiceSettings()

    expect(logger.logError).toHaveBeenCalledTimes(1)
  })
})
