import { EventEmitter } from 'node:events'
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition'
import { startRecognitionSession } from './recognitionSession'

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { addListener: jest.fn(), start: jest.fn(), stop: jest.fn(), abort: jest.fn() },
}))
jest.useFakeTimers()

const emitter = new EventEmitter()
const onInterim = jest.fn()

async function startSession(previousRelease = Promise.resolve()) {
  const session = startRecognitionSession({ options: {}, previousRelease, onInterim, logger: { logError() {} } })
  await jest.advanceTimersByTimeAsync(0)
  return session
}

function emitInterim(transcript) {
  emitter.emit('result', { isFinal: false, results: [{ transcript }] })
}

function emitFinal(...transcripts) {
  emitter.emit('result', { isFinal: true, results: transcripts.map((transcript) => ({ transcript })) })
}

function emitError(error) {
  emitter.emit('error', { error })
}

beforeEach(() => {
  jest.resetAllMocks()
  jest.clearAllTimers()
  emitter.removeAllListeners()
  nativeModule.addListener.mockImplementation((eventName, listener) => {
    emitter.on(eventName, listener)
    return { remove: () => emitter.off(eventName, listener) }
  })
})

describe('results', () => {
  it('reports every alternative of the final result', async () => {
    const session = await startSession()
    emitFinal('io parlo', 'io Carlo')
    emitter.emit('end')

    expect(await session.outcome).toEqual({ type: 'transcript', alternatives: ['io parlo', 'io Carlo'] })
  })

  it('joins two finals that an empty final follows', async () => {
    const session = await startSession()
    emitFinal('Sono le')
    emitFinal(' due')
    emitFinal()
    emitter.emit('end')

    expect(await session.outcome).toEqual({ type: 'transcript', alternatives: ['Sono le due'] })
  })

  it('keeps the interim text when a client error replaces the final', async () => {
    const session = await startSession()
    emitInterim('io parlo')
    emitError('client')
    emitter.emit('end')

    expect(await session.outcome).toEqual({ type: 'transcript', alternatives: ['io parlo'] })
  })

  it('keeps the interim text when the final is blank', async () => {
    const session = await startSession()
    emitInterim('io parlo')
    emitFinal('')
    emitter.emit('end')

    expect(await session.outcome).toEqual({ type: 'transcript', alternatives: ['io parlo'] })
  })

  it('passes everything heard to onInterim once per change', async () => {
    await startSession()
    emitInterim('sono le')
    emitFinal('sono le')
    emitInterim(' due')

    expect(onInterim.mock.calls).toEqual([['sono le'], ['sono le due']])
  })

  it('reports silence for nomatch followed by an end', async () => {
    const session = await startSession()
    emitter.emit('nomatch')
    emitter.emit('end')

    expect(await session.outcome).toEqual({ type: 'silence' })
  })
})

describe('errors', () => {
  it.each([
    ['no-speech', 'silence'],
    ['speech-timeout', 'silence'],
    ['aborted', 'cancelled'],
    ['not-allowed', 'denied'],
    ['language-not-supported', 'modelMissing'],
    ['service-not-allowed', 'modelMissing'],
    ['network', 'unavailable'],
    ['client', 'unavailable'],
    ['busy', 'unavailable'],
  ])('reports the error %s with no end as %s', async (error, type) => {
    const session = await startSession()
    emitError(error)

    expect(await session.outcome).toEqual({ type })
  })

  it.each([
    ['client', 'silence'],
    ['network', 'unavailable'],
    ['service-not-allowed', 'unavailable'],
  ])('reports the error %s after stop as %s', async (error, type) => {
    const session = await startSession()
    session.stop()
    emitError(error)

    expect(await session.outcome).toEqual({ type })
  })

  it('discards the text when the system interrupts it, as iOS does in the background', async () => {
    const session = await startSession()
    emitInterim('io')
    emitError('interrupted')

    expect(await session.outcome).toEqual({ type: 'cancelled' })
  })

  it('reports unavailable when start throws', async () => {
    nativeModule.start.mockImplementation(() => {
      throw new ReferenceError('SpeechRecognition is not defined')
    })
    const session = await startSession()

    expect(await session.outcome).toEqual({ type: 'unavailable' })
  })
})

describe('stopping', () => {
  it('stops after 8 s of silence', async () => {
    await startSession()

    jest.advanceTimersByTime(7999)
    expect(nativeModule.stop).not.toHaveBeenCalled()
    jest.advanceTimersByTime(1)
    expect(nativeModule.stop).toHaveBeenCalledTimes(1)
  })

  it('restarts the silence timeout on each result', async () => {
    await startSession()
    jest.advanceTimersByTime(7000)
    emitInterim('io')

    jest.advanceTimersByTime(7999)
    expect(nativeModule.stop).not.toHaveBeenCalled()
    jest.advanceTimersByTime(1)
    expect(nativeModule.stop).toHaveBeenCalledTimes(1)
  })

  it('waits for the final result after stop', async () => {
    const session = await startSession()
    session.stop()
    emitFinal('io parlo')
    emitter.emit('end')

    expect(await session.outcome).toEqual({ type: 'transcript', alternatives: ['io parlo'] })
  })

  it('aborts and reports the interim text when stop emits nothing', async () => {
    const session = await startSession()
    emitInterim('io parlo')
    session.stop()
    jest.advanceTimersByTime(2000)

    expect(nativeModule.abort).toHaveBeenCalledTimes(1)
    expect(await session.outcome).toEqual({ type: 'transcript', alternatives: ['io parlo'] })
  })

  it.each(['stop', 'abort'])('never starts the recognizer when %s is called while it is queued', async (methodName) => {
    const session = await startSession(new Promise((resolve) => setTimeout(resolve, 100)))
    session[methodName]()
    await jest.advanceTimersByTimeAsync(100)

    expect(nativeModule.start).not.toHaveBeenCalled()
  })

  it('leaves no listener or timer after the end', async () => {
    await startSession()
    emitter.emit('end')

    expect(emitter.eventNames()).toEqual([])
    expect(jest.getTimerCount()).toBe(0)
  })
})
