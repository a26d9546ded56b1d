import { createFakeServices } from '@test/fakes/createFakeServices'
import {
  answerTask,
  changeTheme,
  getOpenTask,
  getUserData,
  launchApp,
  launchLesson,
  pickTokens,
  restartApp,
  waitUntilIdle,
} from '@test/fixtures/appDriver'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'
import { createStores } from '../createStores'
import { DEFAULT_USER_DATA } from './userData'

let services
let storage

beforeEach(() => {
  services = createFakeServices(STORED_VALUES)
  storage = services.keyValueStore
})

function getWrittenKeys() {
  return storage.operations.filter(({ type }) => type !== 'get').map(({ key }) => key)
}

describe('loading', () => {
  it('starts with defaults when nothing is stored', async () => {
    expect(getUserData(await launchApp())).toEqual(DEFAULT_USER_DATA)
  })

  it.each(Object.keys(STORED_VALUES))('keeps the other keys when %s is missing', async (key) => {
    storage.values.delete(key)

    expect(getUserData(await launchApp(services))).toEqual({ ...STORED_USER_DATA, [key]: DEFAULT_USER_DATA[key] })
  })

  it('writes nothing while a read is pending', async () => {
    storage.getFault = ({ key }) => (key === 'taskProgress' ? 'hang' : undefined)
    const app = createStores(services)
    void app.persistenceStore.getState().load()
    await waitUntilIdle()

    app.actions.updateSettings({ theme: 'dark' })
    app.actions.enterBackground()
    await waitUntilIdle()

    expect(getWrittenKeys()).toEqual([])
  })

  it('keeps progress for an unknown task id', async () => {
    const record = { ...STORED_USER_DATA.taskProgress['01-001'], taskId: '01-999' }
    storage.values.set('taskProgress', JSON.stringify({ schemaVersion: 1, data: { '01-999': record } }))
    const app = await launchLesson(services)

    answerTask(app)

    expect(getUserData(await restartApp(app)).taskProgress['01-999']).toEqual(record)
  })
})

describe('saving', () => {
  it('stores everything that a check changes', async () => {
    const app = await launchLesson(services)

    answerTask(app)

    expect(getUserData(await restartApp(app))).toEqual(getUserData(app))
  })

  it('writes the changed keys of a check, the session first', async () => {
    const app = await launchLesson(services)
    storage.operations.length = 0

    answerTask(app)
    await waitUntilIdle()

    expect(getWrittenKeys()).toEqual(['session', 'taskProgress', 'reviewCards', 'dailyAnswerCounts'])
  })

  it('writes nothing for a tile tap', async () => {
    const app = await launchLesson(services)
    storage.operations.length = 0

    pickTokens(app, getOpenTask(app).distractors.slice(0, 1))
    await waitUntilIdle()

    expect(getWrittenKeys()).toEqual([])
  })

  it('stores the newest value when an earlier write to the key is slow', async () => {
    const app = await launchApp(services)
    let finishWrite
    jest.spyOn(storage, 'set').mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => (finishWrite = resolve))
      storage.values.set(key, text)
    })

    await changeTheme(app, 'dark')
    await changeTheme(app, 'green')
    finishWrite()

    expect(getUserData(await restartApp(app)).settings.theme).toBe('green')
  })
})
