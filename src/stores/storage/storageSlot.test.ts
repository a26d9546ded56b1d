import { createFakeServices } from '@test/fakes/createFakeServices'
import { getStoredValues, getUserData, launchApp, restartApp, waitUntilIdle } from '@test/fixtures/appDriver'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'

const { taskProgress } = STORED_USER_DATA

describe.each([
  ['unparsable text', STORED_VALUES.taskProgress.slice(0, -5), {}],
  ['a missing schemaVersion', JSON.stringify(taskProgress), {}],
  ['a newer schemaVersion', JSON.stringify({ schemaVersion: 2, data: taskProgress }), {}],
  ['an invalid record', JSON.stringify({ schemaVersion: 1, data: { ...taskProgress, '01-009': 7 } }), taskProgress],
])('a stored value with %s', (_, text, expectedTaskProgress) => {
  let services

  beforeEach(() => {
    services = createFakeServices({ ...STORED_VALUES, taskProgress: text })
  })

  it('loses only the damaged part', async () => {
    expect(getUserData(await launchApp(services))).toEqual({ ...STORED_USER_DATA, taskProgress: expectedTaskProgress })
  })

  it('is logged', async () => {
    await launchApp(services)

    expect(services.logger.messages).toEqual([expect.stringContaining('"taskProgress" is damaged')])
  })

  it('is copied to <key>.corrupt', async () => {
    expect(getStoredValues(await launchApp(services))['taskProgress.corrupt']).toBe(text)
  })

  it('is not overwritten while the copy fails', async () => {
    services.keyValueStore.failNext('set', Infinity, 'taskProgress.corrupt')
    const app = await launchApp(services)

    app.actions.enterBackground()
    await waitUntilIdle()

    expect(getStoredValues(app).taskProgress).toBe(text)
  })

  it('is repaired for the next launch', async () => {
    const restartedApp = await restartApp(await launchApp(services))

    expect(restartedApp.services.logger.messages).toEqual([])
  })
})
