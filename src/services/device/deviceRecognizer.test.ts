import { EventEmitter } from 'node:events'
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import { createDeviceRecognizer } from './deviceRecognizer'

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }))
jest.useFakeTimers()

const emitter = new EventEmitter()
const onInterim = jest.fn()

async function createRecognizer() {
  const recognizer = createDeviceRecognizer({ logError() {} })
  await jest.advanceTimersByTimeAsync(0)
  return recognizer
}

async function startListening(recognizer) {
  const outcome = recognizer.listen({ contextualWords: ['io', 'parlo', 'parla'], onInterim })
  await jest.advanceTimersByTimeAsync(0)
  return { outcome }
}

async function emitErrorAndEnd(error) {
  emitter.emit('error', { error })
  emitter.emit('end')
  await jest.advanceTimersByTimeAsync(0)
}

function emitFinal(transcript) {
  emitter.emit('result', { isFinal: true, results: [{ transcript }] })
}

function getOnDeviceFlags() {
  return nativeModule.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition)
}

beforeEach(() => {
  jest.clearAllTimers()
  emitter.removeAllListeners()
  onInterim.mockClear()
  Object.assign(nativeModule, {
    start: jest.fn(),
    abort: jest.fn(),
    setCategoryIOS: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['ru-RU', 'it-IT'] })),
    addListener(eventName, listener) {
      emitter.on(eventName, listener)
      return { remove: () => emitter.off(eventName, listener) }
    },
  })
})

describe('options', () => {
  it('listens for Italian with the contextual words, continuously only on iOS', async () => {
    await startListening(await createRecognizer())

    expect(nativeModule.start).toHaveBeenCalledWith({
      lang: 'it-IT',
      interimResults: true,
      continuous: Platform.OS === 'ios',
      maxAlternatives: 5,
      contextualStrings: ['io', 'parlo', 'parla'],
      requiresOnDeviceRecognition: true,
    })
  })

  it.each([
    ['lacks Italian', async () => ({ installedLocales: ['ru-RU'] })],
    ['rejects', () => Promise.reject(new Error('Failed to retrieve supported locales'))],
    ['never settles', () => new Promise(() => {})],
  ])('requires on-device recognition only on iOS when the locale query %s', async (_, queryLocales) => {
    nativeModule.getSupportedLocales.mockImplementation(queryLocales)

    await startListening(await createRecognizer())

    expect(getOnDeviceFlags()).toEqual([Platform.OS === 'ios'])
  })

  it('retries with the network service when the on-device model is missing', async () => {
    await startListening(await createRecognizer())
    await emitErrorAndEnd('service-not-allowed')

    expect(getOnDeviceFlags()).toEqual([true, false])
  })
})

describe('outcomes', () => {
  it('reports unavailable when the network service also refuses', async () => {
    const { outcome } = await startListening(await createRecognizer())
    await emitErrorAndEnd('service-not-allowed')
    await emitErrorAndEnd('service-not-allowed')

    expect(await outcome).toEqual({ type: 'unavailable' })
  })

  it('reports not-allowed as denied when the permission agrees', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false })
    const { outcome } = await startListening(await createRecognizer())
    await emitErrorAndEnd('not-allowed')

    expect(await outcome).toEqual({ type: 'denied' })
  })

  it('reports not-allowed as unavailable when the permission is granted', async () => {
    const { outcome } = await startListening(await createRecognizer())
    await emitErrorAndEnd('not-allowed')

    expect(await outcome).toEqual({ type: 'unavailable' })
  })

  it('cancels and ignores a late result when the app aborts on going to the background', async () => {
    const recognizer = await createRecognizer()
    const { outcome } = await startListening(recognizer)

    recognizer.abort()
    emitFinal('io parlo')
    await emitErrorAndEnd('aborted')

    expect(nativeModule.abort).toHaveBeenCalledTimes(1)
    expect(onInterim).not.toHaveBeenCalled()
    expect(await outcome).toEqual({ type: 'cancelled' })
  })
})

describe('restarting', () => {
  it('does not deliver the events of an aborted recognition to the next one', async () => {
    const recognizer = await createRecognizer()
    await startListening(recognizer)
    recognizer.abort()

    const { outcome } = await startListening(recognizer)
    await emitErrorAndEnd('aborted')
    emitFinal('io parlo')
    emitter.emit('end')

    expect(await outcome).toEqual({ type: 'transcript', alternatives: ['io parlo'] })
  })

  it('starts again 1 s after an error with no end', async () => {
    const recognizer = await createRecognizer()
    await startListening(recognizer)
    emitter.emit('error', { error: 'not-allowed' })

    await startListening(recognizer)
    expect(nativeModule.start).toHaveBeenCalledTimes(1)
    await jest.advanceTimersByTimeAsync(1000)
    expect(nativeModule.start).toHaveBeenCalledTimes(2)
  })

  it('aborts again on iOS when the recognizer starts after the abort', async () => {
    const recognizer = await createRecognizer()
    await startListening(recognizer)
    recognizer.abort()
    await emitErrorAndEnd('aborted')

    emitter.emit('start')

    expect(nativeModule.abort).toHaveBeenCalledTimes(Platform.select({ ios: 2, android: 1 }))
  })

  it('does not abort a recognizer that starts on time', async () => {
    await startListening(await createRecognizer())

    emitter.emit('start')

    expect(nativeModule.abort).not.toHaveBeenCalled()
  })
})

describe('the iOS audio category', () => {
  const playbackCategory = { category: 'playback', categoryOptions: ['mixWithOthers'], mode: 'default' }
  const expectedCalls = Platform.select({ ios: [[playbackCategory]], android: [] })

  it('is playback at launch', async () => {
    await createRecognizer()

    expect(nativeModule.setCategoryIOS.mock.calls).toEqual(expectedCalls)
  })

  it('is playback again after a recognition', async () => {
    await startListening(await createRecognizer())
    nativeModule.setCategoryIOS.mockClear()

    emitter.emit('end')

    expect(nativeModule.setCategoryIOS.mock.calls).toEqual(expectedCalls)
  })

  it('does not prevent the launch when setting it throws', async () => {
    nativeModule.setCategoryIOS.mockImplementation(() => {
      throw new Error('OSStatus error -50')
    })

    await expect(createRecognizer()).resolves.toBeDefined()
  })
})
