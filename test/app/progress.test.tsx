import { screen } from 'expo-router/testing-library'
import { buildActivity, buildProgressMap } from '@test/builders'
import { restoreTimeZone, setTimeZone } from '@test/fixtures/timeZone'
import { launchApp, NOW } from './harness/app'
import { enterBackground, enterForeground } from './harness/device'
import { answerTask, launchSession, leaveLesson } from './harness/exercise'
import { advanceTime, getButton, getHeading, tapButton, tapRadio, tapTab } from './harness/gestures'

const url = '/progress'
const dailyAnswerCounts = buildActivity(3, NOW, 12)

function getCounterLabels() {
  return [getButton(/подряд$/), getButton(/^Цель дня/)].map((counter) => counter.props.accessibilityLabel)
}

async function reopenAppAt(clock, time) {
  await enterBackground()
  clock.currentTime = time
  await enterForeground()
}

afterEach(restoreTimeZone)

describe('«Успехи»', () => {
  it('says what will appear on a fresh install', async () => {
    await launchApp({ url })

    expect(getHeading('Всё впереди')).toBeOnTheScreen()
  })

  it('leads to the lessons on a fresh install', async () => {
    await launchApp({ url })

    await tapButton('К урокам')

    expect(screen).toHavePathname('/')
  })

  it('shows the accuracy of all answers', async () => {
    await launchApp({ url, dailyAnswerCounts, taskProgress: buildProgressMap([{ attempts: 4, correctCount: 3 }]) })

    expect(screen.getByText('75%')).toBeOnTheScreen()
  })

  it("adds an answer to today's bar and calendar day on a tab that is already mounted", async () => {
    await launchApp({ url, dailyAnswerCounts })
    await tapTab('Уроки')
    await tapButton(/^Начать урок/)

    await answerTask(false)
    await leaveLesson()
    await tapTab('Успехи')

    expect(screen.getAllByRole('img', { name: '14 января: 13 ответов' })).toHaveLength(2)
  })

  it('does not page the calendar past the current month', async () => {
    await launchApp({ url, dailyAnswerCounts })

    expect(getButton('Следующий месяц')).toBeDisabled()
  })

  it('pages the calendar to an earlier month', async () => {
    await launchApp({ url, dailyAnswerCounts: buildActivity(15, NOW) })

    await tapButton('Предыдущий месяц')

    expect(getHeading('Декабрь 2026')).toBeOnTheScreen()
    expect(screen.getByRole('img', { name: '31 декабря: 1 ответ' })).toBeOnTheScreen()
  })

  it('opens an achievement with its condition and date', async () => {
    await launchApp({ url, achievements: { streak3: NOW.toISOString() } })

    await tapButton(/^3 дня подряд/)

    expect(screen.getByText('За занятия три дня подряд')).toBeOnTheScreen()
    expect(screen.getByText('Получена 14 января 2027 года')).toBeOnTheScreen()
  })
})

describe('counters above the lessons', () => {
  it('opens the calendar from the streak', async () => {
    await launchApp({ dailyAnswerCounts })

    await tapButton('3 дня подряд')

    expect(getHeading('Январь 2027')).toBeOnTheScreen()
  })

  it('changes the daily goal in its sheet', async () => {
    await launchApp({ dailyAnswerCounts })
    await tapButton('Цель дня: 12 из 20')

    await tapRadio('10')

    expect(screen.getByText('Цель выполнена: сегодня 12 ответов.')).toBeOnTheScreen()
  })

  it('restarts the goal and keeps the streak when midnight passes on the open screen', async () => {
    const { clock } = await launchApp({ dailyAnswerCounts })

    clock.currentTime = new Date(2027, 0, 15, 0, 0, 30)
    await advanceTime(60_000)

    expect(getCounterLabels()).toEqual(['3 дня подряд', 'Цель дня: 0 из 20'])
  })

  it('counts an answer toward the new day when midnight passes during a session', async () => {
    const { clock } = await launchSession({ dailyAnswerCounts })

    clock.currentTime = new Date(2027, 0, 15, 0, 0, 30)
    await answerTask()
    await leaveLesson()

    expect(getCounterLabels()).toEqual(['4 дня подряд', 'Цель дня: 1 из 20'])
  })

  it('ends the streak after a whole day without an answer', async () => {
    const { clock } = await launchApp({ dailyAnswerCounts })

    await reopenAppAt(clock, new Date(2027, 0, 16, 0, 1))

    expect(getCounterLabels()).toEqual(['0 дней подряд', 'Цель дня: 0 из 20'])
  })

  it('keeps the streak when the clock is set back', async () => {
    const { clock } = await launchApp({ dailyAnswerCounts })

    await reopenAppAt(clock, new Date(2027, 0, 13, 12))

    expect(getButton('3 дня подряд')).toBeOnTheScreen()
  })

  it('keeps the streak over the start of daylight saving', async () => {
    setTimeZone('Europe/Rome')
    const { clock } = await launchApp({ dailyAnswerCounts: buildActivity(3, new Date(2027, 2, 28, 23, 30)) })

    await reopenAppAt(clock, new Date(2027, 2, 29, 0, 30))

    expect(getCounterLabels()).toEqual(['3 дня подряд', 'Цель дня: 0 из 20'])
  })

  it('follows the local day after a change of time zone', async () => {
    setTimeZone('Europe/Rome')
    const { clock } = await launchApp({ dailyAnswerCounts: buildActivity(3, new Date(2027, 0, 14, 12)) })

    setTimeZone('Asia/Vladivostok')
    await reopenAppAt(clock, new Date('2027-01-14T20:00:00Z'))

    expect(getCounterLabels()).toEqual(['3 дня подряд', 'Цель дня: 0 из 20'])
  })
})
