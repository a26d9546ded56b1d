import { estimateSpeechDurationMs, getSpeechTimeoutMs } from '@/domain/speechTiming'
import { answerTask, getExerciseState, getSession, launchLesson, waitUntilIdle } from '@test/fixtures/appDriver'

jest.useFakeTimers()

const text = 'Non parlo russo.'
let app
let speaker
let speech
let onEnd

beforeEach(async () => {
  app = await launchLesson()
  speaker = app.services.speaker
  speech = app.speechStore.getState()
  onEnd = jest.fn()
})

/** Runs all timers and returns the time until `onEnd` of the utterance was called. */
function measureSpeechDurationMs() {
  const startTime = Date.now()
  let durationMs = null
  speech.speak(text, { onEnd: () => (durationMs = Date.now() - startTime) })
  jest.runAllTimers()
  return durationMs
}

it('speaks at the rate in the settings', () => {
  app.actions.updateSettings({ speechRate: 1.3 })

  speech.speak(text)

  expect(speaker.utterances).toMatchObject([{ text, rate: 1.3 }])
})

it('prefers the rate of the call', () => {
  speech.speak(text, { rate: 0.6 })

  expect(speaker.utterances).toMatchObject([{ rate: 0.6 }])
})

it('ends when the speaker calls back', () => {
  speaker.durationMs = 700

  expect(measureSpeechDurationMs()).toBe(700)
})

it('ends after the timeout when the speaker never calls back', () => {
  speaker.durationMs = null

  expect(measureSpeechDurationMs()).toBe(getSpeechTimeoutMs(text, 1))
})

it.each([0.5, 1])('ends without a voice after the time that the text would take at rate %f', async (speechRate) => {
  speaker.isVoiceInstalled = false
  await speech.refreshVoice()
  app.actions.updateSettings({ speechRate })

  expect(measureSpeechDurationMs()).toBe(estimateSpeechDurationMs(text, speechRate))
})

it.each([500, 60_000])('reports the end once when the speaker calls back after %i ms', (durationMs) => {
  speaker.durationMs = durationMs

  speech.speak(text, { onEnd })
  jest.runAllTimers()

  expect(onEnd).toHaveBeenCalledTimes(1)
})

it('ignores the late callback of a replaced utterance', () => {
  speech.speak(text, { onEnd })
  speech.speak('Ciao!', { onEnd })

  speaker.utterances[0].onEnd()

  expect(onEnd).not.toHaveBeenCalled()
})

it.each(['leaveExercise', 'enterBackground'])('does not report the end after %s', (actionName) => {
  speech.speak(text, { onEnd })

  app.actions[actionName]()
  jest.runAllTimers()

  expect(onEnd).not.toHaveBeenCalled()
})

it('advances exactly once when a replay is followed by a manual advance', () => {
  const { advance } = getExerciseState(app)
  answerTask(app)
  speech.speak(text, { onEnd: advance })

  speech.speak(text)
  advance()
  answerTask(app)
  jest.runAllTimers()

  expect(getSession(app).index).toBe(1)
})

it('finds a newly installed voice on return to the foreground', async () => {
  speaker.isVoiceInstalled = false
  await speech.refreshVoice()
  speaker.isVoiceInstalled = true

  app.actions.enterForeground()
  await waitUntilIdle()

  expect(app.speechStore.getState().hasVoice).toBe(true)
})
