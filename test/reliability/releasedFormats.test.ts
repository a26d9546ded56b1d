import { parseBackup } from '@/stores/storage/backupFile'
import { SCHEMA_VERSION } from '@/stores/storage/storedValue'
import { STORAGE_KEYS } from '@/stores/storage/userData'
import { createFakeServices } from '@test/fakes/createFakeServices'
import {
  finishSession,
  getExerciseState,
  getProgress,
  getStoredValues,
  getUserData,
  launchApp,
  restartApp,
} from '@test/fixtures/appDriver'
import backupJson from '@test/fixtures/schemaVersion1/backup.json'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'
import { existsSync } from 'node:fs'
import path from 'node:path'

it('has fixtures for the current schemaVersion', () => {
  expect(existsSync(path.join(__dirname, `../fixtures/schemaVersion${SCHEMA_VERSION}`))).toBe(true)
})

// Learners' devices hold data in this format. When a test here fails, add a migration and leave the fixtures unchanged.
describe('schemaVersion 1', () => {
  function launchFixture() {
    return launchApp(createFakeServices(STORED_VALUES))
  }

  it.each(STORAGE_KEYS)('opens the stored value of %s whole', async (key) => {
    expect(getUserData(await launchFixture())[key]).toEqual(STORED_USER_DATA[key])
  })

  it('leaves the stored values unchanged at launch', async () => {
    expect(getStoredValues(await launchFixture())).toEqual(STORED_VALUES)
  })

  it.each([
    [1, 9],
    [2, 10],
  ])('finishes the saved session of lesson %i with the best score %i', async (lessonId, expected) => {
    const app = await launchFixture()

    getExerciseState(app).resume(lessonId)
    finishSession(app)

    expect(getUserData(app).lessonProgress[lessonId]).toMatchObject({
      bestScore: expected,
      updatedAt: app.services.clock.currentTime.toISOString(),
    })
  })

  it('imports the backup file whole', async () => {
    const app = await launchApp()

    app.actions.replaceProgress(parseBackup(JSON.stringify(backupJson)).backup.progress)

    expect(getProgress(await restartApp(app))).toEqual(backupJson.progress)
  })
})
