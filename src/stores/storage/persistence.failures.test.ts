import { EMPTY_PROGRESS } from '@/domain/learnerProgress'
import { createFakeServices } from '@test/fakes/createFakeServices'
import {
  answerTask,
  changeTheme,
  getProgress,
  getStoredValues,
  getUserData,
  launchApp,
  launchLesson,
  playTasks,
  restartApp,
  startLesson,
  waitUntilIdle,
} from '@test/fixtures/appDriver'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'

let services
let storage

beforeEach(() => {
  services = createFakeServices(STORED_VALUES)
  storage = services.keyValueStore
})

describe('a read that throws', () => {
  it('is retried twice', async () => {
    storage.failNext('get', 2, 'taskProgress')

    expect(getUserData(await launchApp(services))).toEqual(STORED_USER_DATA)
  })

  it('falls back to defaults after three attempts', async () => {
    storage.failNext('get', 3, 'taskProgress')

    expect(getUserData(await launchApp(services))).toEqual({ ...STORED_USER_DATA, taskProgress: {} })
  })

  it('is logged', async () => {
    storage.failNext('get', 3, 'taskProgress')

    await launchApp(services)

    expect(services.logger.messages).toContain('Failed to read "taskProgress"')
  })

  it('is repeated before the first write, and the stored data wins', async () => {
    storage.failNext('get', 3, 'taskProgress')
    const app = await launchLesson(services)

    playTasks(app, Array(10).fill(false))

    expect(getUserData(await restartApp(app)).taskProgress).toMatchObject(STORED_USER_DATA.taskProgress)
  })

  it('keeps the pending change when the repeated read finds nothing', async () => {
    storage.values.delete('settings')
    storage.failNext('get', 3, 'settings')
    const app = await launchApp(services)

    await changeTheme(app, 'dark')

    expect(getUserData(await restartApp(app)).settings.theme).toBe('dark')
  })

  it('protects the stored value for as long as it fails', async () => {
    storage.failNext('get', Infinity, 'taskProgress')
    const app = await launchLesson(services)

    playTasks(app, [true, true])
    await waitUntilIdle()

    expect(getStoredValues(app).taskProgress).toBe(STORED_VALUES.taskProgress)
  })

  it('does not undo a reset of everything', async () => {
    storage.failNext('get', 3, 'taskProgress')
    const app = await launchApp(services)

    app.actions.replaceProgress(EMPTY_PROGRESS)

    expect(getProgress(await restartApp(app))).toEqual(EMPTY_PROGRESS)
  })
})

describe('a write that throws', () => {
  it.each([
    ['the next check', answerTask],
    ['going to the background in a session', (app) => app.actions.enterBackground()],
  ])('is retried on %s', async (_, triggerRetry) => {
    const app = await launchLesson(services)
    storage.failNext('set', 1)
    await changeTheme(app, 'dark')

    triggerRetry(app)

    expect(getUserData(await restartApp(app)).settings.theme).toBe('dark')
  })

  it('is retried on going to the background outside a session', async () => {
    const app = await launchApp(services)
    storage.failNext('set', 1)
    await changeTheme(app, 'dark')

    app.actions.enterBackground()

    expect(getUserData(await restartApp(app)).settings.theme).toBe('dark')
  })

  it('is logged', async () => {
    const app = await launchApp(services)
    storage.failNext('set', 1)

    startLesson(app)
    await waitUntilIdle()

    expect(services.logger.messages).toEqual(['Failed to write "session"'])
  })

  it.each([
    ['reject reject', false],
    ['reject reject reject', true],
    ['reject reject reject resolve', false],
    ['reject reject resolve reject', false],
  ])('after the write outcomes "%s", warns the learner: %s', async (outcomes, expected) => {
    const app = await launchApp(services)

    for (const outcome of outcomes.split(' ')) {
      storage.failNext('set', outcome === 'reject' ? 1 : 0)
      await changeTheme(app, 'dark')
    }

    expect(app.persistenceStore.getState().isSaveFailing).toBe(expected)
  })
})
