import { screen } from 'expo-router/testing-library'
import { getLessonCard, getStoredValue, launchApp, restartApp } from './harness/app'
import { describeOnAndroid, enterBackground, pressBackButton } from './harness/device'
import * as exercise from './harness/exercise'
import { answerTask, getPosition, getStripLabels, launchSession, submitTokens } from './harness/exercise'
import { doubleTapElement, getButton, getHeading, tapButton, tapElement } from './harness/gestures'

const EXIT_TITLE = 'Выйти из урока?'

describeOnAndroid('back button', () => {
  it('asks before leaving when the strip is empty', async () => {
    await launchSession()

    await pressBackButton()

    expect(getHeading(EXIT_TITLE)).toBeOnTheScreen()
  })

  it('asks before leaving after the check', async () => {
    await launchSession()
    await answerTask(false)

    await pressBackButton()

    expect(getHeading(EXIT_TITLE)).toBeOnTheScreen()
  })

  it.each([
    ['Завершить', EXIT_TITLE],
    ['Показать правило', 'Отрицание с non'],
  ])('closes only what «%s» opened', async (buttonName, title) => {
    await launchSession()
    await submitTokens(['io'])
    await tapButton(buttonName)
    expect(getHeading(title)).toBeOnTheScreen()

    await pressBackButton()

    expect(screen.queryByText(title)).toBeNull()
    expect(getStripLabels()).toEqual(['io'])
  })

  it('leaves the summary without a question', async () => {
    await exercise.finishSession()

    await pressBackButton()

    expect(screen).toHavePathname('/')
  })
})

describe('leaving and resuming', () => {
  it('goes back one screen on a double tap of «Выйти»', async () => {
    await launchApp()
    await exercise.startLesson(1)
    await tapButton('Завершить')

    await doubleTapElement(getButton('Выйти'))

    expect(screen).toHavePathname('/lessons/1')
  })

  it('restores the strip and the pool after the app was killed in the background', async () => {
    const services = await launchSession()
    const poolWords = exercise.getPoolWords()
    await submitTokens(['io', 'non'])
    await enterBackground()

    await restartApp(services)
    await tapButton(/^Продолжить урок/)

    expect(getStripLabels()).toEqual(['io', 'non'])
    expect(exercise.getPoolWords()).toEqual(poolWords)
  })

  async function resumeAfterCheck() {
    const services = await launchSession()
    await answerTask()
    await exercise.leaveLesson()
    await tapButton(/^Продолжить урок/)
    return services
  }

  it('resumes a checked task at the next one', async () => {
    await resumeAfterCheck()

    expect(getPosition()).toBe('Задание 2 из 3')
  })

  it('does not score a checked task again on resuming', async () => {
    const services = await resumeAfterCheck()

    expect(getStoredValue(services, 'taskProgress')[exercise.NEGATION_TASK.id].attempts).toBe(1)
  })

  it('resumes at the summary when the last task was checked', async () => {
    const services = await exercise.launchAtLastTask()
    await answerTask()

    await restartApp(services)
    await tapButton(/Осталось посмотреть итоги/)

    expect(getHeading('Верно 10 из 10')).toBeOnTheScreen()
  })

  async function saveSessionsOfTwoLessons() {
    await launchApp({ url: '/lessons/2', session: exercise.buildSavedSessions(exercise.FIRST_TASK_IDS, [true]) })
    await tapButton('Начать')
    await exercise.leaveLesson()
    await tapButton('Назад')
  }

  it('offers the latest saved session in the banner', async () => {
    await saveSessionsOfTwoLessons()

    expect(getButton(/^Продолжить урок 2/)).toBeOnTheScreen()
  })

  it('keeps a session for each lesson', async () => {
    await saveSessionsOfTwoLessons()

    await tapElement(getLessonCard(1))
    await tapButton('Продолжить')

    expect(getPosition()).toBe('Задание 2 из 10')
  })

  it('replaces the saved session on «Начать»', async () => {
    await launchApp({ url: '/lessons/1', session: exercise.buildSavedSessions(exercise.FIRST_TASK_IDS, [true]) })

    await tapButton('Начать')
    await exercise.leaveLesson()
    await tapButton('Продолжить')

    expect(getPosition()).toBe('Задание 1 из 10')
  })

  it('drops a saved task that the course no longer has', async () => {
    const { 1: savedSession } = exercise.buildSavedSessions(['01-001'])

    await launchSession({ session: { 1: { ...savedSession, taskIds: ['01-999', '01-001'] } } })

    expect(getPosition()).toBe('Задание 1 из 1')
  })
})
