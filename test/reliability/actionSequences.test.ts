import assert from 'node:assert/strict'
import { lessons } from '@/content/course'
import { isAnswerCorrect } from '@/domain/answer'
import { EMPTY_PROGRESS } from '@/domain/learnerProgress'
import { getCurrentTask } from '@/stores/activeExercise'
import { parseBackup, serializeBackup } from '@/stores/storage/backupFile'
import { buildProgressMap } from '@test/builders'
import {
  answerTask,
  getExerciseState,
  getProgress,
  getSession,
  getUserData,
  launchApp,
  restartApp,
  startLesson,
  waitUntilIdle,
} from '@test/fixtures/appDriver'
import { getVoiceState } from '@test/fixtures/voiceDriver'
import * as fc from 'fast-check'
import { createSequenceArbitrary, runAction, selectLesson } from './actions'

jest.useFakeTimers()

/** These start one answer short of mastery, so that short sequences reach the mastery rule. */
const PRACTICED_TASK_IDS = lessons[0].taskIds.slice(0, 5)

/** A model of the scoring rules that is independent of the domain code: it only records the verdicts that it sees. */
class VerdictLog {
  verdictsByTaskId = new Map(PRACTICED_TASK_IDS.map((taskId) => [taskId, [true, true]]))
  scoredTaskKeys = new Set()

  observeApp(app) {
    app.exerciseStore.subscribe(({ exercise }, { exercise: previous }) => {
      if (exercise?.session.state === 'checked' && exercise.session !== previous?.session) this.addVerdict(exercise)
    })
  }

  addVerdict(exercise) {
    const { taskId, correct, given } = exercise.session.results.at(-1)
    const taskKey = `${exercise.session.id}/${taskId}`
    assert.ok(!this.scoredTaskKeys.has(taskKey), `${taskKey} was scored twice`)
    assert.equal(correct, isAnswerCorrect(getCurrentTask(exercise), given))
    this.scoredTaskKeys.add(taskKey)
    if (exercise.source.type === 'listening') return
    this.verdictsByTaskId.set(taskId, [...(this.verdictsByTaskId.get(taskId) ?? []), correct])
  }

  applyReset(name, index) {
    if (name === 'resetProgress') this.verdictsByTaskId.clear()
    if (name === 'resetLesson') for (const taskId of selectLesson(index).taskIds) this.verdictsByTaskId.delete(taskId)
  }

  assertMatches(taskProgress) {
    assert.equal(Object.keys(taskProgress).length, this.verdictsByTaskId.size)
    for (const [taskId, verdicts] of this.verdictsByTaskId) {
      const streak = verdicts.length - verdicts.lastIndexOf(false) - 1
      const record = taskProgress[taskId]
      assert.deepEqual([record.attempts, record.streak, record.mastered], [verdicts.length, streak, streak >= 3])
    }
  }
}

/** Runs `actions` in a started lesson, asserts the scoring rules, and returns the last app. */
async function runSequence(actions) {
  jest.clearAllTimers()
  const log = new VerdictLog()
  let app = await launchApp()
  const records = PRACTICED_TASK_IDS.map((taskId) => ({ taskId, attempts: 2, correctCount: 2, streak: 2 }))
  app.actions.replaceProgress({ ...EMPTY_PROGRESS, taskProgress: buildProgressMap(records) })
  log.observeApp(app)
  startLesson(app)

  for (const [name, index] of actions) {
    if (name === 'restartApp') {
      jest.clearAllTimers()
      app = await restartApp(app)
      // A session id includes the time, which always advances during a real restart.
      app.services.clock.currentTime = new Date(app.services.clock.currentTime.getTime() + 1)
      log.observeApp(app)
    } else {
      runAction(app, name, index)
      log.applyReset(name, index)
      await waitUntilIdle()
    }
    assert.deepEqual(app.services.logger.messages, [])
  }
  log.assertMatches(getUserData(app).taskProgress)
  return app
}

it('never crashes, scores a task twice or breaks the mastery rule in 10,000 action sequences', async () => {
  const property = fc.asyncProperty(createSequenceArbitrary(12), async (actions) => {
    await runSequence(actions)
  })

  await fc.assert(property, { seed: 1, numRuns: 10_000 })
}, 300_000)

describe('after any action sequence', () => {
  function assertAfterSequence(verifyApp) {
    const property = fc.asyncProperty(createSequenceArbitrary(60), async (actions) => {
      await verifyApp(await runSequence(actions))
    })
    return fc.assert(property, { seed: 1, numRuns: 200 })
  }

  it('can play the session to its end', () =>
    assertAfterSequence((app) => {
      if (!getSession(app)) getExerciseState(app).resume(1)

      for (let taskCount = 0; taskCount < 10; taskCount++) {
        answerTask(app)
        getExerciseState(app).advance()
      }

      expect(getSession(app).state).toBe('finished')
    }))

  it('shows the status listening exactly while the microphone is on', () =>
    assertAfterSequence((app) => {
      expect(getVoiceState(app).status.type === 'listening').toBe(app.services.recognizer.isListening)
    }))

  it('has the same data after a restart', () =>
    assertAfterSequence(async (app) => {
      expect(getUserData(await restartApp(app))).toEqual(getUserData(app))
    }))

  it('restores the same progress by export, reset and import', () =>
    assertAfterSequence(async (app) => {
      const progress = getProgress(app)
      const fileText = serializeBackup({ exportedAt: app.services.clock.currentTime, progress })

      app.actions.replaceProgress(EMPTY_PROGRESS)
      await waitUntilIdle()
      app.actions.replaceProgress(parseBackup(fileText).backup.progress)

      expect(getProgress(await restartApp(app))).toEqual(progress)
    }))
})
