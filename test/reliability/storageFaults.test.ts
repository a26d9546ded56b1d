import { lessons } from '@/content/course'
import { EMPTY_PROGRESS } from '@/domain/learnerProgress'
import { createStores } from '@/stores/createStores'
import { STORAGE_KEYS } from '@/stores/storage/userData'
import { createFakeServices } from '@test/fakes/createFakeServices'
import {
  answerTask,
  finishSession,
  getExerciseState,
  getStoredValues,
  getUserData,
  restartApp,
  startLesson,
  waitUntilIdle,
} from '@test/fixtures/appDriver'
import backupJson from '@test/fixtures/schemaVersion1/backup.json'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'

/** One damaged value adds the writes of a repair to the launch. */
const INITIAL_VALUES = { ...STORED_VALUES, achievements: STORED_VALUES.achievements.replace('"data":{', '$&"x":1,') }

const LESSON_STEPS = [
  (app) => void app.persistenceStore.getState().load(),
  (app) => startLesson(app, 3),
  ...Array.from({ length: 10 }, (_, index) => [
    (app) => answerTask(app, index % 3 !== 0),
    (app) => getExerciseState(app).advance(),
  ]).flat(),
]

const ALL_STEPS = [
  ...LESSON_STEPS,
  (app) => app.actions.leaveExercise(),
  (app) => app.actions.updateSettings({ theme: 'dark' }),
  (app) => app.actions.updateFeedbackDraft(() => ({ text: 'Идея', lessonId: null })),
  (app) => app.actions.resetLesson(lessons[0]),
  (app) => app.actions.replaceProgress(EMPTY_PROGRESS),
  (app) => app.actions.replaceProgress(backupJson.progress),
]

/**
 * Runs `steps` with `fault` at the storage operation with the index `faultIndex`, and ends with the step that triggers it.
 * Returns the app and its user data before that step.
 */
async function runUntilFault(steps, faultIndex, fault) {
  const app = createStores(createFakeServices(INITIAL_VALUES))
  const storage = app.services.keyValueStore
  storage.getFault = () => (storage.operations.length === faultIndex + 1 ? fault : undefined)

  let previousData = STORED_USER_DATA
  for (const runStep of steps) {
    runStep(app)
    await waitUntilIdle()
    if (storage.operations.length > faultIndex) break
    previousData = getUserData(app)
  }
  return { app, previousData }
}

async function getOperationIndexes(steps) {
  const { app } = await runUntilFault(steps, Infinity)
  return [...app.services.keyValueStore.operations.keys()]
}

it('covers reads, writes, removals and the copy of a damaged value', async () => {
  const { app } = await runUntilFault(ALL_STEPS, Infinity)

  expect(app.services.keyValueStore.operations).toEqual(
    expect.arrayContaining([
      ...STORAGE_KEYS.flatMap((key) => ['get', 'set'].map((type) => ({ type, key }))),
      { type: 'remove', key: 'taskProgress' },
      { type: 'set', key: 'achievements.corrupt' },
    ]),
  )
})

it('loses nothing after one failure at any operation, once it is retried', async () => {
  for (const faultIndex of await getOperationIndexes(ALL_STEPS)) {
    const { app } = await runUntilFault(ALL_STEPS, faultIndex, 'reject')
    const { app: referenceApp } = await runUntilFault(ALL_STEPS, faultIndex, undefined)

    for (const { actions } of [app, referenceApp]) actions.enterBackground()
    await waitUntilIdle()

    expect({ faultIndex, ...getStoredValues(app) }).toEqual({ faultIndex, ...getStoredValues(referenceApp) })
  }
})

it('loses at most the change in flight after a kill at any operation', async () => {
  for (const faultIndex of await getOperationIndexes(ALL_STEPS)) {
    const { app, previousData } = await runUntilFault(ALL_STEPS, faultIndex, 'hang')
    const { app: referenceApp } = await runUntilFault(ALL_STEPS, faultIndex, undefined)

    const restartedData = getUserData(await restartApp(app))

    for (const key of STORAGE_KEYS) {
      const allowedValues = [previousData, getUserData(referenceApp)].map((data) => [faultIndex, key, data[key]])
      expect(allowedValues).toContainEqual([faultIndex, key, restartedData[key]])
    }
  }
})

it('scores no task twice when a session is resumed after a kill at any operation', async () => {
  for (const faultIndex of await getOperationIndexes(LESSON_STEPS)) {
    const app = await restartApp((await runUntilFault(LESSON_STEPS, faultIndex, 'hang')).app)

    getExerciseState(app).resume(3)
    finishSession(app)

    const attemptCounts = lessons[2].taskIds.flatMap((taskId) => getUserData(app).taskProgress[taskId]?.attempts ?? [])
    expect([9, 10].map((taskCount) => [faultIndex, Array(taskCount).fill(1)])).toContainEqual([
      faultIndex,
      attemptCounts,
    ])
  }
})
