import { course } from '@/content/course'
import { getDayStreak } from '@/domain/activity'
import { findCurrentLesson } from '@/domain/currentLesson'
import { createRandom } from '@/domain/random'
import { getDueTaskIds } from '@/domain/reviewSelection'
import { getCurrentTaskId } from '@/domain/session'
import { getExerciseState, getSession, getUserData, launchApp, playTasks, startLesson } from '@test/fixtures/appDriver'
import { restoreTimeZone, setTimeZone } from '@test/fixtures/timeZone'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { uniformInt } from 'pure-rand/distribution/uniformInt'

const DAY_COUNT = 90
const ACCURACY_PERCENT = 80

const random = createRandom('learner')
const answers = []
let app

function playSession() {
  while (getSession(app).state !== 'finished') {
    const taskId = getCurrentTaskId(getSession(app))
    const previousCard = getUserData(app).reviewCards[taskId]
    const isCorrect = uniformInt(random, 1, 100) <= ACCURACY_PERCENT
    playTasks(app, [isCorrect])
    const { reviewCards, taskProgress } = getUserData(app)
    answers.push({ isCorrect, previousCard, card: reviewCards[taskId], streak: taskProgress[taskId].streak })
  }
}

/** The learner plays one session of the current lesson, then one review session for each ten due tasks. */
function playDay() {
  startLesson(app, findCurrentLesson(course.lessons, getUserData(app)).id)
  playSession()
  while (getExerciseState(app).start({ type: 'due' })) playSession()
}

function getIntervalDays({ dueAt, reviewedAt }) {
  return differenceInCalendarDays(dueAt, reviewedAt)
}

function getMeanIntervalDays(isIncluded) {
  const intervals = answers.filter(isIncluded).map(({ card }) => getIntervalDays(card))
  return intervals.reduce((sum, interval) => sum + interval) / intervals.length
}

beforeAll(async () => {
  // The 90 days include the start of daylight saving.
  setTimeZone('Europe/Rome')
  app = await launchApp()
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    app.services.clock.currentTime = new Date(2027, 0, 14 + dayIndex, uniformInt(random, 7, 22))
    playDay()
  }
})

afterAll(restoreTimeZone)

it.each([1, 2, 3, 4])('gets a longer mean interval when a streak of %i grows by one', (streak) => {
  const [shorterMean, longerMean] = [streak, streak + 1].map((length) =>
    getMeanIntervalDays((answer) => answer.streak === length),
  )

  expect(longerMean).toBeGreaterThan(shorterMean)
})

it('gets mistakes back several times sooner than correct answers', () => {
  expect(getMeanIntervalDays(({ isCorrect }) => !isCorrect)).toBeLessThan(
    getMeanIntervalDays(({ isCorrect }) => isCorrect) / 3,
  )
})

it('never gets a longer interval for a mistake', () => {
  const repeatedMistakes = answers.filter(({ isCorrect, previousCard }) => !isCorrect && previousCard)

  expect(
    repeatedMistakes.filter(({ card, previousCard }) => getIntervalDays(card) > getIntervalDays(previousCard)),
  ).toEqual([])
})

it('reviews every task by the day it is due', () => {
  const lateAnswers = answers.filter(
    ({ card, previousCard }) => previousCard && differenceInCalendarDays(card.reviewedAt, previousCard.dueAt) > 0,
  )

  expect(lateAnswers).toEqual([])
})

it('ends with no due task', () => {
  expect(getDueTaskIds(course.taskIds, getUserData(app).reviewCards, app.services.clock.currentTime)).toEqual([])
})

it('attempts every task of the first two lessons', () => {
  const taskIds = course.lessons.slice(0, 2).flatMap((lesson) => lesson.taskIds)

  expect(taskIds.filter((taskId) => !getUserData(app).taskProgress[taskId])).toEqual([])
})

it('has a streak of 90 days', () => {
  expect(getDayStreak(getUserData(app).dailyAnswerCounts, app.services.clock.currentTime)).toBe(DAY_COUNT)
})
