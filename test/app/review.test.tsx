import { screen } from 'expo-router/testing-library'
import { getTask } from '@/content/course'
import { buildProgressMap, buildReviewCard } from '@test/builders'
import { getLessonCard, launchApp } from './harness/app'
import { enterBackground, enterForeground } from './harness/device'
import * as exercise from './harness/exercise'
import { getShownTask, NEGATION_TASK, playTasks } from './harness/exercise'
import { getButton, getHeading, queryButton, tapButton, tapTab } from './harness/gestures'

const url = '/review'

function buildCardDueOn(dayOfMonth) {
  return buildReviewCard({ dueAt: new Date(2027, 0, dayOfMonth, 12).toISOString() })
}

it('says what will appear in each kind of review on a fresh install', async () => {
  await launchApp({ url })

  for (const text of [
    'Начните с урока',
    'Появятся после неверного ответа',
    'Фразы появятся после первого урока',
    'Пока таких нет',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

describe('due sentences', () => {
  const reviewCards = { '01-001': buildCardDueOn(14), '02-016': buildCardDueOn(10), '01-002': buildCardDueOn(15) }

  it('shows their count on the tab', async () => {
    await launchApp({ reviewCards })

    expect(screen.getByRole('tab', { name: 'Повторение: 2' })).toBeOnTheScreen()
  })

  it('starts with the most overdue, across lessons', async () => {
    await launchApp({ url, reviewCards })

    await tapButton('Повторить')

    expect(getShownTask()).toBe(getTask('02-016'))
    expect(exercise.getPosition()).toBe('Задание 1 из 2')
  })

  async function answerDueTasks() {
    await launchApp({ url, reviewCards })
    await tapButton('Повторить')
    await playTasks([true, true])
  }

  it('offers no «Ещё раз» once all are answered', async () => {
    await answerDueTasks()

    expect(getButton('К повторению')).toBeOnTheScreen()
    expect(queryButton('Ещё раз')).toBeNull()
  })

  it('says when the next review is once all are answered', async () => {
    await answerDueTasks()

    await tapButton('К повторению')

    expect(screen.getByText('Следующее повторение — завтра')).toBeOnTheScreen()
  })

  it('removes their count from the tab once all are answered', async () => {
    await answerDueTasks()

    await tapButton('К повторению')

    expect(screen.getByRole('tab', { name: 'Повторение' })).toBeOnTheScreen()
  })

  it('updates the task progress but sets no best score', async () => {
    const taskProgress = buildProgressMap([{ taskId: '01-001', attempts: 2, correctCount: 2, streak: 2 }])
    await launchApp({ url, taskProgress, reviewCards: { '01-001': buildCardDueOn(14) } })
    await tapButton('Повторить')
    await playTasks([true])
    await tapButton('К повторению')

    await tapTab('Уроки')

    expect(getLessonCard(1)).toHaveAccessibleName(/Освоено 1 из 60$/)
  })

  it('asks «Закончить повторение?» before leaving', async () => {
    await launchApp({ url, reviewCards })
    await tapButton('Повторить')

    await tapButton('Завершить')

    expect(getHeading('Закончить повторение?')).toBeOnTheScreen()
  })

  it('leaves without saving a session', async () => {
    const services = await launchApp({ url, reviewCards })
    await tapButton('Повторить')

    await tapButton('Завершить')
    await tapButton('Закончить')

    expect(screen).toHavePathname(url)
    expect(services.keyValueStore.values.has('session')).toBe(false)
  })

  it('become due when the app returns on their day', async () => {
    const { clock } = await launchApp({ url, reviewCards: { '01-001': buildCardDueOn(20) } })
    expect(screen.getByText('Следующее повторение — 20 января')).toBeOnTheScreen()

    await enterBackground()
    clock.currentTime = new Date(2027, 0, 20, 0, 1)
    await enterForeground()

    expect(getHeading(/^Пора повторить 1\sфразу$/)).toBeOnTheScreen()
  })
})

describe('«Мои ошибки»', () => {
  it('holds a sentence from its wrong answer until its correct one', async () => {
    await exercise.launchSession()
    await exercise.answerTask(false)
    await exercise.leaveLesson()
    await tapTab('Повторение')

    await tapButton('Мои ошибки. 1 фраза')
    expect(getShownTask()).toBe(NEGATION_TASK)
    await playTasks([true])
    await tapButton('К повторению')

    expect(screen.getByText('Появятся после неверного ответа')).toBeOnTheScreen()
  })
})

describe('«Трудные правила»', () => {
  const taskProgress = buildProgressMap([{ taskId: NEGATION_TASK.id, attempts: 5, correctCount: 3 }])

  it('lists a rule with under 80% from five answers', async () => {
    await launchApp({ url, taskProgress })

    expect(screen.getByText('Урок 1 · верно 60%')).toBeOnTheScreen()
  })

  it('starts a session of the chosen rule', async () => {
    await launchApp({ url, taskProgress })

    await tapButton('Тренировать: Отрицание с non')

    expect(getShownTask().ruleId).toBe(NEGATION_TASK.ruleId)
  })
})
