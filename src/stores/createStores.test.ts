import { lessons } from '@/content/course'
import { EMPTY_PROGRESS } from '@/domain/learnerProgress'
import {
  finishSession,
  getProgress,
  getUserData,
  launchApp,
  playTasks,
  restartApp,
  startLesson,
} from '@test/fixtures/appDriver'

const lessonKeys = ['session', 'taskProgress', 'lessonProgress', 'reviewCards']
let app

function playLesson(lessonId) {
  startLesson(app, lessonId)
  finishSession(app)
  startLesson(app, lessonId)
  playTasks(app, [false])
}

beforeEach(async () => {
  app = await launchApp()
  playLesson(2)
})

describe('resetting a lesson', () => {
  it.each(lessonKeys)('removes only the entries of that lesson from %s', async (key) => {
    const expected = getProgress(app)[key]
    playLesson(1)

    app.actions.resetLesson(lessons[0])

    expect(getProgress(await restartApp(app))[key]).toEqual(expected)
  })

  it.each(['dailyAnswerCounts', 'achievements'])('keeps %s', async (key) => {
    const expected = getProgress(app)[key]

    app.actions.resetLesson(lessons[1])

    expect(getProgress(await restartApp(app))[key]).toEqual(expected)
  })

  it('does not save the open session again on going to the background', () => {
    app.actions.resetLesson(lessons[1])

    app.actions.enterBackground()

    expect(getUserData(app).session).toEqual({})
  })
})

describe('resetting everything', () => {
  it('removes all progress', async () => {
    app.actions.replaceProgress(EMPTY_PROGRESS)

    expect(getProgress(await restartApp(app))).toEqual(EMPTY_PROGRESS)
  })

  it('keeps the settings', async () => {
    app.actions.updateSettings({ theme: 'sepia' })

    app.actions.replaceProgress(EMPTY_PROGRESS)

    expect(getUserData(await restartApp(app)).settings.theme).toBe('sepia')
  })

  it('does not save the open session again on going to the background', () => {
    app.actions.replaceProgress(EMPTY_PROGRESS)

    app.actions.enterBackground()

    expect(getUserData(app).session).toEqual({})
  })
})

it('keeps the feedback draft over a restart', async () => {
  app.actions.updateFeedbackDraft(() => ({ text: 'Идея', lessonId: 3 }))

  expect(getUserData(await restartApp(app)).feedbackDraft).toEqual({ text: 'Идея', lessonId: 3 })
})
