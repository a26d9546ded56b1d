import { screen } from 'expo-router/testing-library'
import { findLesson } from '@/content/course'
import { buildActivity, buildLessonProgress, buildMasteredMap, buildProgressMap } from '@test/builders'
import { getLessonCard, getStoredValue, launchApp, NOW, restartApp } from './harness/app'
import { describeOnAndroid, enterBackground, pressBackButton } from './harness/device'
import * as exercise from './harness/exercise'
import { answerTask, getPosition, getStripLabels, launchSession, playTasks, submitTokens } from './harness/exercise'
import { doubleTap, getButton, getHeading, getText, tap, tapButton } from './harness/gestures'

const EXIT_TITLE = 'Выйти из урока?'
const LAST_TASK_ID = exercise.FIRST_TASK_IDS.at(-1)

function launchAtLastTask(options = {}) {
  return launchSession({ taskIds: exercise.FIRST_TASK_IDS, verdicts: exercise.repeatVerdict(true, 9), ...options })
}

async function finishSession(options = {}) {
  const services = await launchAtLastTask(options)
  await playTasks([true])
  return services
}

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
    await finishSession()

    await pressBackButton()

    expect(screen).toHavePathname('/')
  })
})

describe('leaving and resuming', () => {
  it('goes back one screen on a double tap of «Выйти»', async () => {
    await launchApp()
    await exercise.startLesson(1)
    await tapButton('Завершить')

    await doubleTap(getButton('Выйти'))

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

  it('resumes a checked task at the next one and scores it once', async () => {
    const services = await launchSession()
    await answerTask()
    await exercise.leaveLesson()

    await tapButton(/^Продолжить урок/)

    expect(getPosition()).toBe('Задание 2 из 3')
    expect(getStoredValue(services, 'taskProgress')[exercise.NEGATION_TASK.id].attempts).toBe(1)
  })

  it('resumes at the summary when the last task was checked', async () => {
    const services = await launchAtLastTask()
    await answerTask()

    await restartApp(services)
    await tapButton(/Осталось посмотреть итоги/)

    expect(getHeading('Верно 10 из 10')).toBeOnTheScreen()
  })

  it('keeps a session for each lesson, and offers the latest in the banner', async () => {
    await launchApp({ url: '/lessons/2', session: exercise.buildSavedSessions(exercise.FIRST_TASK_IDS, [true]) })
    await tapButton('Начать')
    await exercise.leaveLesson()
    await tapButton('Назад')
    expect(getButton(/^Продолжить урок 2/)).toBeOnTheScreen()

    await tap(getLessonCard(1))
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

describe('summary', () => {
  it('repeats a mistake with its explanation and a replay', async () => {
    const { speaker } = await launchSession({ taskIds: [exercise.NEGATION_TASK.id, '01-001'], verdicts: [false] })
    await playTasks([true])

    await tapButton('Прослушать: Io non ballo.')

    expect(screen.getByText(/^Ваш ответ: io non no/)).toBeOnTheScreen()
    expect(getText(screen.root)).toContain(exercise.NEGATION_TASK.explanationRu.replaceAll('**', ''))
    expect(speaker.getSpokenTexts().at(-1)).toBe('Io non ballo.')
  })

  it('starts a new session on «Ещё раз»', async () => {
    await finishSession()

    await tapButton('Ещё раз')

    expect(getPosition()).toBe('Задание 1 из 10')
  })

  it('returns to the lesson list, which shows the score, on «К урокам»', async () => {
    await finishSession()

    await tapButton('К урокам')

    expect(getLessonCard(1)).toHaveAccessibleName(/Рекорд 10 из 10/)
  })

  const almostMasteredLesson = {
    ...buildMasteredMap(findLesson(1).taskIds),
    ...buildProgressMap([{ taskId: LAST_TASK_ID, attempts: 2, correctCount: 2, streak: 2 }]),
  }

  it.each([
    ['Perfetto! Новый рекорд', { lessonProgress: { 1: buildLessonProgress({ bestScore: 9 }) } }],
    ['Цель дня выполнена', { dailyAnswerCounts: buildActivity(1, NOW, 19) }],
    ['Урок 1 освоен', { taskProgress: almostMasteredLesson }],
    ['Награда «3 дня подряд»', { dailyAnswerCounts: buildActivity(3, NOW) }],
  ])('celebrates with «%s»', async (text, storedData) => {
    await finishSession(storedData)

    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it('does not celebrate again what was reached before the session', async () => {
    await finishSession({
      lessonProgress: { 1: buildLessonProgress({ bestScore: 10 }) },
      dailyAnswerCounts: buildActivity(1, NOW, 20),
      achievements: Object.fromEntries(['firstLesson', 'perfectScore', 'targetReached'].map((id) => [id, NOW])),
    })

    expect(screen.queryByText(/Новый рекорд|Цель дня выполнена|Награда/)).toBeNull()
  })
})
