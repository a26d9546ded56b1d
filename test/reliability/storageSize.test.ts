import { course } from '@/content/course'
import { ACHIEVEMENT_IDS } from '@/domain/achievements'
import { MAX_FEEDBACK_LENGTH } from '@/domain/feedback'
import { readBackup, serializeBackup } from '@/stores/storage/backupFile'
import { STORAGE_KEYS } from '@/stores/storage/userData'
import { buildActivity, buildLessonProgress, buildProgressMap, buildReviewCard } from '@test/builders'
import {
  answerTask,
  getProgress,
  getStoredValues,
  launchApp,
  playTasks,
  startLesson,
  waitUntilIdle,
} from '@test/fixtures/appDriver'

const MAX_VALUE_SIZE_BYTES = 500_000
const TEN_YEARS_DAY_COUNT = 3653

/** Every number has at least as many digits as ten years of daily use can give it. */
function buildTenYearProgress(now) {
  const card = buildReviewCard({ stability: 12345.12345678, difficulty: 9.12345678 })
  const counts = { attempts: 99_999, correctCount: 99_999, streak: 99_999, mastered: true }
  return {
    session: {},
    taskProgress: buildProgressMap(course.taskIds.map((taskId) => ({ taskId, ...counts }))),
    lessonProgress: Object.fromEntries(
      course.lessons.map(({ id }) => [id, buildLessonProgress({ lessonId: id, sessionsCompleted: 99_999 })]),
    ),
    reviewCards: Object.fromEntries(course.taskIds.map((taskId) => [taskId, card])),
    dailyAnswerCounts: buildActivity(TEN_YEARS_DAY_COUNT, now, 9999),
    achievements: Object.fromEntries(ACHIEVEMENT_IDS.map((id) => [id, now.toISOString()])),
  }
}

let app

beforeAll(async () => {
  app = await launchApp()
  app.actions.replaceProgress(buildTenYearProgress(app.services.clock.currentTime))
  app.actions.updateSettings({ theme: 'sepia' })
  app.actions.updateFeedbackDraft(() => ({ text: '🍕'.repeat(MAX_FEEDBACK_LENGTH), lessonId: 16 }))
  for (const lesson of course.lessons) {
    startLesson(app, lesson.id)
    playTasks(app, Array(9).fill(true))
    answerTask(app)
  }
  await waitUntilIdle()
})

it.each(STORAGE_KEYS)('keeps %s under 500 KB with every task attempted and ten years of activity', (key) => {
  expect(Buffer.byteLength(getStoredValues(app)[key])).toBeLessThan(MAX_VALUE_SIZE_BYTES)
})

it('imports the backup of ten years', async () => {
  const { fileExchange, clock } = app.services
  const backup = { exportedAt: clock.currentTime, progress: getProgress(app) }
  fileExchange.pickedText = serializeBackup(backup)

  expect(await readBackup(await fileExchange.pickFile())).toEqual({ backup })
})
