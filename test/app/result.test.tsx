import { screen, within } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'
import { estimateSpeechDurationMs } from '@/domain/speechTiming'
import { navigateTo, removeVoice } from './harness/app'
import { enableScreenReader, enterBackground, enterForeground } from './harness/device'
import * as exercise from './harness/exercise'
import { answerTask, getPosition, getVerdict, launchSession, submitTokens } from './harness/exercise'
import { advanceTime, doubleTap, getButton, getHeading, getText, tap, tapButton } from './harness/gestures'

const ADVANCE_DELAY_MS = 1500

describe('correct answer', () => {
  it("shows and speaks the learner's version, and offers another", async () => {
    const { speaker } = await launchSession()

    await submitTokens(['non', 'ballo'])

    expect(screen.getByText('Non ballo.')).toBeOnTheScreen()
    expect(speaker.getSpokenTexts().at(-1)).toBe('Non ballo.')
    expect(screen.getByText('Можно и так: Io non ballo.')).toBeOnTheScreen()
  })

  it('changes the praise for the next answer', async () => {
    const getPraise = () => getText(within(screen.getByTestId('result-correct')).getByRole('heading'))
    await launchSession({ settings: { autoAdvance: false } })
    await answerTask()
    const firstPraise = getPraise()

    await tapButton('Далее')
    await answerTask()

    expect(getPraise()).not.toBe(firstPraise)
  })

  it('plays haptics for each pick and for the verdict', async () => {
    const { haptics } = await launchSession()

    await submitTokens(['non', 'ballo'])

    expect(haptics.effects).toEqual(['selection', 'selection', 'success'])
  })
})

describe('wrong answer', () => {
  it('marks one gap and no word for `io ballo`', async () => {
    await launchSession()
    await submitTokens(['io', 'ballo'])

    await tapButton('Проверить')

    expect(screen.getAllByRole('img', { name: 'Пропущено слово' })).toHaveLength(1)
    expect(exercise.getStripLabels()).toEqual(['io', 'ballo'])
  })

  it('marks only the wrong word, under «Почти!»', async () => {
    await launchSession()

    await submitTokens(['io', 'no', 'ballo'])

    expect(exercise.getStripLabels()).toEqual(['io', 'no: ошибка', 'ballo'])
    expect(getHeading('Почти! Правильно так:')).toBeOnTheScreen()
  })

  it('omits «Почти!» for two mistakes', async () => {
    await launchSession()

    await submitTokens(['io', 'no', 'balli'])

    expect(getHeading('Правильно так:')).toBeOnTheScreen()
  })

  it('explains the task and links to its rule', async () => {
    await launchSession()
    await answerTask(false)
    const explanation = exercise.NEGATION_TASK.explanationRu.replaceAll('**', '')
    expect(getText(screen.getByTestId('result-wrong'))).toContain(explanation)

    await tapButton(/^Правило: /)

    expect(getHeading('Отрицание с non')).toBeOnTheScreen()
  })

  it('locks the tiles', async () => {
    await launchSession()
    await submitTokens(['io', 'no', 'ballo'])

    await tap(screen.getAllByTestId('strip-tile')[1])

    expect(exercise.getStripLabels()).toHaveLength(3)
  })
})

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
    ['a touch on the result', [() => tap(getHeading(/Правильно так/))]],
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

    await doubleTap(getButton('Пауза'), () => getButton('Далее'))

    expect(getVerdict()).toBe('correct')
  })

  it('does not start the microphone of the next task on a double tap of «Далее»', async () => {
    const { recognizer } = await launchSession({ settings: { autoAdvance: false } })
    await answerTask()

    await doubleTap(getButton('Далее'), () => getButton('Ответить голосом'))

    expect(getPosition()).toBe('Задание 2 из 3')
    expect(recognizer.isListening).toBe(false)
  })

  it('announces the result to a screen reader and waits for «Далее»', async () => {
    await enableScreenReader()
    await launchSession()

    await submitTokens(['io', 'no', 'ballo'])
    await advanceTime(exercise.ADVANCE_TIMEOUT_MS)

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ошибка. Правильно так: Io non ballo.')
    expect(getButton('Далее')).toBeOnTheScreen()
  })
})
