import { createTiles, getWords } from '@/domain/tiles'
import { joinTokens } from '@/domain/tokens'
import { answerTask, getOpenTask, getSession, launchLesson, pickTokens, waitUntilIdle } from '@test/fixtures/appDriver'
import { finishListening, getVoiceState, tapMicrophone } from '@test/fixtures/voiceDriver'

jest.useFakeTimers()

let app
let recognizer
let task

beforeEach(async () => {
  app = await launchLesson()
  recognizer = app.services.recognizer
  task = getOpenTask(app)
})

describe('the microphone permission', () => {
  it('is not requested before the first tap', async () => {
    app.actions.enterForeground()
    await waitUntilIdle()

    expect(recognizer.permissionRequestCount).toBe(0)
  })

  it('is requested once on a double tap', async () => {
    await Promise.all([tapMicrophone(app), tapMicrophone(app)])

    expect(recognizer.permissionRequestCount).toBe(1)
  })

  it.each(['denied', 'blocked', 'restricted'])('is reported when the request returns %s', async (permission) => {
    recognizer.promptResponse = permission

    await tapMicrophone(app)

    expect(getVoiceState(app)).toMatchObject({ permission, status: { type: 'notPermitted' } })
  })

  it('does not block the tiles when it is denied', async () => {
    recognizer.promptResponse = 'denied'
    await tapMicrophone(app)

    pickTokens(app, task.answerTokens)

    expect(getSession(app).state).toBe('checked')
  })

  it('is read again when it is revoked while listening', async () => {
    await tapMicrophone(app)
    recognizer.permission = 'blocked'

    await finishListening(app, { type: 'denied' })

    expect(getVoiceState(app)).toMatchObject({ permission: 'blocked', status: { type: 'notPermitted' } })
  })

  it('is read again on return from the system settings', async () => {
    recognizer.promptResponse = 'blocked'
    await tapMicrophone(app)
    recognizer.permission = 'granted'

    app.actions.enterForeground()
    await waitUntilIdle()

    expect(getVoiceState(app)).toMatchObject({ permission: 'granted', status: { type: 'idle' } })
  })

  it.each([
    ['enterBackground', true],
    ['leaveExercise', false],
  ])('that is granted after %s starts listening: %s', async (actionName, expected) => {
    const tap = tapMicrophone(app)

    app.actions[actionName]()
    await tap

    expect(recognizer.isListening).toBe(expected)
  })
})

describe('starting to listen', () => {
  it('passes every tile word to the recognizer', async () => {
    recognizer.onListen = jest.fn()

    await tapMicrophone(app)

    expect(recognizer.onListen.mock.calls[0][0].contextualWords).toEqual(getWords(createTiles(task)))
  })

  it('stops speech', async () => {
    const stopSpeaker = jest.spyOn(app.services.speaker, 'stop')

    await tapMicrophone(app)

    expect(stopSpeaker).toHaveBeenCalled()
  })

  it('is not possible after the check', async () => {
    answerTask(app)

    await tapMicrophone(app)

    expect(recognizer.isListening).toBe(false)
  })
})

describe('while listening', () => {
  beforeEach(() => tapMicrophone(app))

  it('shows the words heard so far', () => {
    recognizer.emitInterim('io non')

    expect(getVoiceState(app).status).toEqual({ type: 'listening', transcript: 'io non' })
  })

  it('stops on a second tap and uses what was heard', async () => {
    recognizer.emitInterim(joinTokens(task.answerTokens))

    await tapMicrophone(app)

    expect(getSession(app).results).toMatchObject([{ correct: true }])
  })

  it.each([
    [1499, true],
    [1500, false],
  ])('%i ms after a whole answer, still listens: %s', (elapsedMs, expected) => {
    recognizer.emitInterim(joinTokens(task.answerTokens))

    jest.advanceTimersByTime(elapsedMs)

    expect(recognizer.isListening).toBe(expected)
  })

  it('keeps listening after a part of the answer', () => {
    recognizer.emitInterim(task.distractors[0])

    jest.advanceTimersByTime(5000)

    expect(recognizer.isListening).toBe(true)
  })

  it.each(['leaveExercise', 'enterBackground'])('stops on %s', (actionName) => {
    app.actions[actionName]()

    expect(recognizer.isListening).toBe(false)
  })

  it('stops on a manual check', () => {
    answerTask(app)

    expect(recognizer.isListening).toBe(false)
  })
})
