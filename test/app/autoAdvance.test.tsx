import { estimateSpeechDurationMs } from '@/domain/speechTiming'
import { navigateTo, removeVoice } from './harness/app'
import { enableScreenReader, enterBackground, enterForeground } from './harness/device'
import * as exercise from './harness/exercise'
import { answerTask, getPosition, getVerdict, launchSession } from './harness/exercise'
import { advanceTime, doubleTapElement, getButton, getHeading, tapButton, tapElement } from './harness/gestures'

const ADVANCE_DELAY_MS = 1500

describe('auto-advance', () => {
  async function expectAdvanceAfter(durationMs) {
    await exercise.pickTokens(['non', 'ballo'])
    await advanceTime(durationMs - 100)
    expect(getButton('Пауза')).toBeOnTheScreen()
    await advanceTime(200)
    expect(getPosition()).toBe('Задание 2 из 3')
  }

  it('opens the next task 1.5 s after the speech ends', async () => {
    const { speaker } = await launchSession()

    await expectAdvanceAfter(speaker.durationMs + ADVANCE_DELAY_MS)
  })

  it('waits for the time that the sentence would take when there is no voice', async () => {
    await launchSession({ configureServices: removeVoice })

    await expectAdvanceAfter(estimateSpeechDurationMs('Non ballo.', 1) + ADVANCE_DELAY_MS)
  })

  it('advances when the speech never calls back', async () => {
    const { speaker } = await launchSession()
    speaker.durationMs = null

    await answerTask()
    await advanceTime(exercise.ADVANCE_TIMEOUT_MS)

    expect(getPosition()).toBe('Задание 2 из 3')
  })

  it.each([
    ['«Пауза»', [() => tapButton('Пауза')]],
    ['a touch on the result', [() => tapElement(getHeading(/Правильно так/))]],
    ['the rule sheet', [() => tapButton('Показать правило'), () => tapButton('Закрыть')]],
    ['the exit dialog', [() => tapButton('Завершить'), () => tapButton('Остаться')]],
    ['leaving the screen', [() => navigateTo('/settings'), () => tapButton('Назад')]],
    ['the background', [enterBackground, enterForeground]],
    ['a screen reader that is turned on', [enableScreenReader]],
  ])('is cancelled by %s', async (_, steps) => {
    await launchSession()
    await answerTask(false)

    for (const runStep of steps) await runStep()
    await advanceTime(exercise.ADVANCE_TIMEOUT_MS)

    expect(getVerdict()).toBe('wrong')
    expect(getButton('Далее')).toBeOnTheScreen()
  })

  it('runs again for the task after a pause', async () => {
    await launchSession()
    await answerTask()
    await tapButton('Пауза')
    await tapButton('Далее')

    await answerTask()
    await advanceTime(exercise.AUTO_ADVANCE_DURATION_MS)

    expect(getPosition()).toBe('Задание 3 из 3')
  })

  it('advances exactly once for a replay followed by «Далее»', async () => {
    const { speaker } = await launchSession()
    await answerTask()

    await tapButton('Прослушать ответ')
    await tapButton('Далее')
    await advanceTime(exercise.ADVANCE_TIMEOUT_MS)

    expect(speaker.getSpokenTexts().slice(-2)).toEqual(['Io non ballo.', 'Io non ballo.'])
    expect(getPosition()).toBe('Задание 2 из 3')
  })

  it('stays on the result after a double tap of «Пауза»', async () => {
    await launchSession()
    await answerTask()

    await doubleTapElement(getButton('Пауза'), () => getButton('Далее'))

    expect(getVerdict()).toBe('correct')
  })

  it('does not start the microphone of the next task on a double tap of «Далее»', async () => {
    const { recognizer } = await launchSession({ settings: { autoAdvance: false } })
    await answerTask()

    await doubleTapElement(getButton('Далее'), () => getButton('Ответить голосом'))

    expect(getPosition()).toBe('Задание 2 из 3')
    expect(recognizer.isListening).toBe(false)
  })

  it('waits for «Далее» when a screen reader is on at launch', async () => {
    await enableScreenReader()
    await launchSession()

    await answerTask(false)
    await advanceTime(exercise.ADVANCE_TIMEOUT_MS)

    expect(getButton('Далее')).toBeOnTheScreen()
  })
})
