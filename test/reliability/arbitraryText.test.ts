import { course } from '@/content/course'
import { getDayStreak } from '@/domain/activity'
import { findCurrentLesson } from '@/domain/currentLesson'
import { getWeakRules } from '@/domain/reviewSelection'
import { parseBackup } from '@/stores/storage/backupFile'
import { STORAGE_KEYS } from '@/stores/storage/userData'
import { createFakeServices } from '@test/fakes/createFakeServices'
import {
  answerTask,
  getExerciseState,
  getSession,
  getUserData,
  launchApp,
  launchLesson,
  restartApp,
} from '@test/fixtures/appDriver'
import backupJson from '@test/fixtures/schemaVersion1/backup.json'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'
import { getVoiceState } from '@test/fixtures/voiceDriver'
import * as fc from 'fast-check'

const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.json())

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(0, -1, 0.001, 10, 36_500, Number.MAX_SAFE_INTEGER, '__proto__', 'constructor', '01-999'),
  fc.constantFrom('0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '2027-02-31T12:00:00+14:00'),
)

function replaceRange(text, startIndex, length, replacement) {
  return text.slice(0, startIndex) + replacement + text.slice(startIndex + length)
}

/** Random text rarely passes the first validation step, so this also yields `validText` with one damaged part. */
function createDamagedTextArbitrary(validText) {
  const indexArbitrary = fc.nat(validText.length)
  const splicedText = fc
    .tuple(indexArbitrary, fc.nat(20), fc.string({ maxLength: 3 }))
    .map(([index, length, insertion]) => replaceRange(validText, index, length, insertion))

  const literals = [...validText.matchAll(/"[^"]*"|[\d.]+|true|false/g)]
  const textWithReplacedLiteral = fc
    .tuple(fc.constantFrom(...literals), replacementArbitrary)
    .map(([match, value]) => replaceRange(validText, match.index, match[0].length, JSON.stringify(value)))
  return fc.oneof(textArbitrary, splicedText, { arbitrary: textWithReplacedLiteral, weight: 4 })
}

/** Runs the rules that read each kind of stored data. */
function runRulesOnLoadedData(app) {
  const data = getUserData(app)
  findCurrentLesson(course.lessons, data)
  getDayStreak(data.dailyAnswerCounts, app.services.clock.currentTime)
  getWeakRules(course.tasks, data.taskProgress)
  for (const lessonId of [1, 2]) {
    getExerciseState(app).resume(lessonId)
    answerTask(app)
  }
  for (const type of ['due', 'mistakes']) {
    if (getExerciseState(app).start({ type })) answerTask(app)
  }
}

describe.each(STORAGE_KEYS)('arbitrary text stored as %s', (key) => {
  function assertAfterLaunch(verifyApp) {
    const property = fc.asyncProperty(createDamagedTextArbitrary(STORED_VALUES[key]), async (text) => {
      await verifyApp(await launchApp(createFakeServices({ ...STORED_VALUES, [key]: text })))
    })
    return fc.assert(property, { seed: 1, numRuns: 150 })
  }

  it('leaves the app usable', () => assertAfterLaunch((app) => expect(() => runRulesOnLoadedData(app)).not.toThrow()))

  it('does not affect another key', () =>
    assertAfterLaunch((app) => expect(getUserData(app)).toEqual({ ...STORED_USER_DATA, [key]: expect.anything() })))

  it('opens without damage on the second launch', () =>
    assertAfterLaunch(async (app) => expect((await restartApp(app)).services.logger.messages).toEqual([])))
})

it('rejects arbitrary text as a backup, or imports usable progress', async () => {
  const property = fc.asyncProperty(createDamagedTextArbitrary(JSON.stringify(backupJson)), async (text) => {
    const { backup, error } = parseBackup(text)
    if (error) return

    const app = await launchApp()
    app.actions.replaceProgress(backup.progress)

    expect(() => runRulesOnLoadedData(app)).not.toThrow()
  })

  await fc.assert(property, { seed: 1, numRuns: 1000 })
})

it('scores no arbitrary text as a transcript', async () => {
  const property = fc.asyncProperty(fc.array(textArbitrary, { maxLength: 5 }), async (alternatives) => {
    const app = await launchLesson()
    const { recognizer } = app.services
    recognizer.onListen = () => recognizer.finish({ type: 'transcript', alternatives })

    await getVoiceState(app).toggleListening()

    expect(getSession(app).results).toEqual([])
  })

  await fc.assert(property, { seed: 1, numRuns: 300 })
})
