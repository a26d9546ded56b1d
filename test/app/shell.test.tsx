import { screen, within } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { LEARNERS } from '../../dev/learners'
import { getLessonCard, getStoredValue, launchApp, NOW, removeVoice, restartApp } from './harness/app'
import { enterBackground, enterForeground } from './harness/device'
import { answerTask, launchSession, NEGATION_TASK, playTasks } from './harness/exercise'
import { getButton, getHeading, tapButton, tapTab } from './harness/gestures'

const ACTIVE_LEARNER = LEARNERS.active(NOW)
const VOICE_NOTICE = /^На телефоне нет итальянского голоса/
const SAVE_WARNING = /^Прогресс не сохраняется/

describe('without an Italian voice', () => {
  it('shows the notice until it is dismissed, and not after a restart', async () => {
    const services = await launchApp({ configureServices: removeVoice })
    expect(screen.getByText(VOICE_NOTICE)).toBeOnTheScreen()

    await tapButton('Скрыть подсказку')
    await restartApp(services)

    expect(screen.queryByText(VOICE_NOTICE)).toBeNull()
  })

  it("leads from the notice to the platform's installation steps", async () => {
    await launchApp({ configureServices: removeVoice })

    await tapButton('Установить голос')

    expect(screen.getByText(Platform.OS === 'ios' ? /Устный контент/ : /синтеза речи/)).toBeOnTheScreen()
  })

  it('leads from the installation steps to the system settings', async () => {
    const { speaker } = await launchApp({ configureServices: removeVoice })
    await tapButton('Установить голос')

    await tapButton('Открыть настройки')

    expect(speaker.settingsOpenCount).toBe(1)
  })

  it('removes the notice when the learner returns with a voice installed', async () => {
    const { speaker } = await launchApp({ configureServices: removeVoice })

    await enterBackground()
    speaker.isVoiceInstalled = true
    await enterForeground()

    expect(screen.queryByText(VOICE_NOTICE)).toBeNull()
  })

  it('explains the silence on a replay', async () => {
    await launchSession({ configureServices: removeVoice })
    await answerTask()

    await tapButton('Прослушать ответ')

    expect(getHeading('Нет итальянского голоса')).toBeOnTheScreen()
  })
})

describe('storage faults', () => {
  it('loses nothing stored after one failed read at launch', async () => {
    const configureServices = ({ keyValueStore }) => keyValueStore.failNext('get', 1, 'taskProgress')
    const services = await launchSession({ ...ACTIVE_LEARNER, configureServices })
    await answerTask()

    await restartApp(services)

    expect(within(getLessonCard(1)).getByText('70%')).toBeOnTheScreen()
  })

  it('launches with defaults over a corrupt value', async () => {
    await launchApp({ configureServices: ({ keyValueStore }) => keyValueStore.values.set('taskProgress', '{"sch') })

    expect(within(getLessonCard(1)).getByText('0%')).toBeOnTheScreen()
  })

  it('warns at the third failed write in a row', async () => {
    const { keyValueStore } = await launchSession()
    keyValueStore.failNext('set', Infinity)
    await playTasks([true])
    expect(screen.queryByText(SAVE_WARNING)).toBeNull()

    await answerTask()

    expect(screen.getByText(SAVE_WARNING)).toBeOnTheScreen()
  })

  /** The check, the advance and the next check write once each. */
  async function failThreeWrites() {
    const services = await launchSession()
    services.keyValueStore.failNext('set', 3)
    await playTasks([true])
    await answerTask()
    expect(screen.getByText(SAVE_WARNING)).toBeOnTheScreen()
    return services
  }

  it('removes the warning when it is dismissed', async () => {
    await failThreeWrites()

    await tapButton('Понятно')

    expect(screen.queryByText(SAVE_WARNING)).toBeNull()
  })

  it('removes the warning once a write succeeds', async () => {
    await failThreeWrites()

    await enterBackground()

    expect(screen.queryByText(SAVE_WARNING)).toBeNull()
  })

  it('saves the earlier answers once a write succeeds', async () => {
    const services = await failThreeWrites()

    await enterBackground()

    expect(getStoredValue(services, 'taskProgress')[NEGATION_TASK.id].attempts).toBe(1)
  })
})

describe('error screens', () => {
  it.each([
    ['/unknown', 'Такой страницы нет'],
    ['/lessons/17', 'Такого урока нет'],
    ['/lessons/abc/words', 'Такого урока нет'],
  ])('leads home from %s', async (url, title) => {
    await launchApp({ url })
    expect(getHeading(title)).toBeOnTheScreen()

    await tapButton('К урокам')

    expect(getLessonCard(1)).toBeOnTheScreen()
  })

  it('opens the lesson list for a link to the exercise without a session', async () => {
    await launchApp({ url: '/exercise' })

    expect(getLessonCard(1)).toBeOnTheScreen()
  })

  async function causeRenderError() {
    const services = await launchApp(ACTIVE_LEARNER)
    // React reports each error that a boundary catches.
    console.error.mockImplementation(() => {})
    services.clock.currentTime = new Date(NaN)
    await tapTab('Успехи')
    console.error.mockRestore()
    jest.spyOn(console, 'error')
    services.clock.currentTime = NOW
    return services
  }

  it('logs a render error', async () => {
    const { logger } = await causeRenderError()

    expect(logger.messages).toEqual(['Rendering failed'])
  })

  it('leads home from a render error', async () => {
    await causeRenderError()
    expect(getHeading('Что-то пошло не так')).toBeOnTheScreen()

    await tapButton('К урокам')

    expect(getButton(/^Продолжить урок 2/)).toBeOnTheScreen()
  })
})
