import { lessons } from '@/content/course'
import { findCurrentLesson } from '@/domain/currentLesson'
import {
  answerTask,
  finishSession,
  getExerciseState,
  getOpenTask,
  getSession,
  getUserData,
  launchLesson,
  pickTokens,
  playTasks,
  restartApp,
  startLesson,
} from '@test/fixtures/appDriver'

let app

beforeEach(async () => {
  app = await launchLesson()
})

async function restartAndResume(lessonId = 1) {
  app = await restartApp(app)
  getExerciseState(app).resume(lessonId)
}

function replaceSavedTaskIds(taskIds) {
  app.userDataStore.setState(({ session }) => ({ session: { 1: { ...session[1], taskIds } } }))
}

it('resumes at task 4 with the earlier results', async () => {
  playTasks(app, [true, false, true])
  const session = getSession(app)

  await restartAndResume()

  expect(getSession(app)).toMatchObject({ ...session, index: 3 })
})

it.each(['leaveExercise', 'enterBackground'])('saves the strip on %s', async (actionName) => {
  pickTokens(app, getOpenTask(app).distractors.slice(0, 1))
  const { picks } = getSession(app)

  app.actions[actionName]()
  await restartAndResume()

  expect(getSession(app).picks).toEqual(picks)
})

it('resumes a session saved after a check at the next task', async () => {
  answerTask(app)

  await restartAndResume()

  expect(getSession(app)).toMatchObject({ state: 'answering', index: 1, picks: [] })
})

describe('a session saved after its last check', () => {
  beforeEach(async () => {
    playTasks(app, Array(9).fill(true))
    answerTask(app)
    await restartAndResume()
  })

  it('resumes at the summary', () => {
    expect(getSession(app).state).toBe('finished')
  })

  it('is scored once', () => {
    expect(getUserData(app).lessonProgress[1].sessionsCompleted).toBe(1)
  })

  it('keeps its milestones for the summary', () => {
    expect(getExerciseState(app).exercise.milestones.achievementIds).toEqual(['firstLesson', 'perfectScore'])
  })
})

it('keeps no saved session after the summary is left', async () => {
  finishSession(app)

  app.actions.leaveExercise()

  expect(getUserData(await restartApp(app)).session).toEqual({})
})

it('keeps the saved session of each lesson', async () => {
  playTasks(app, [true, true])
  startLesson(app, 2)
  playTasks(app, [true])

  expect(getUserData(await restartApp(app)).session).toMatchObject({ 1: { index: 2 }, 2: { index: 1 } })
})

it('replaces the saved session when the lesson is started again', async () => {
  playTasks(app, [true, true])

  startLesson(app)
  await restartAndResume()

  expect(getSession(app).results).toEqual([])
})

it.each([
  ['later', 60_000],
  ['in the same millisecond', 0],
  ['after the clock was set back', -3_600_000],
])('offers the lesson that was saved last, %s', (_, offsetMs) => {
  const { clock } = app.services
  clock.currentTime = new Date(clock.currentTime.getTime() + offsetMs)

  startLesson(app, 2)

  expect(findCurrentLesson(lessons, getUserData(app)).id).toBe(2)
})

it('starts a new session when the lesson has no saved one', async () => {
  await restartAndResume(2)

  expect(getOpenTask(app).lessonId).toBe(2)
})

it('drops a saved task that no longer exists', async () => {
  replaceSavedTaskIds(['01-999', '01-002'])

  await restartAndResume()

  expect(getSession(app).taskIds).toEqual(['01-002'])
})

it('starts a new session when no saved task exists any more', async () => {
  replaceSavedTaskIds(['01-999'])

  await restartAndResume()

  expect(getSession(app).taskIds).toHaveLength(10)
})
