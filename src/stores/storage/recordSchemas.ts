import * as v from 'valibot'
import { SESSION_SIZE } from '@/domain/session'
import { MASTERY_STREAK } from '@/domain/taskProgress'

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0))

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
)

const stringListSchema = v.array(v.string())

export const taskProgressSchema = v.pipe(
  v.object({
    taskId: v.string(),
    attempts: countSchema,
    correctCount: countSchema,
    streak: countSchema,
    mastered: v.boolean(),
    lastSeenAt: timestampSchema,
  }),
  v.check(({ correctCount, attempts }) => correctCount <= attempts),
  v.check(({ mastered, streak }) => (mastered ? streak >= MASTERY_STREAK : streak < MASTERY_STREAK)),
)

export const lessonProgressSchema = v.object({
  lessonId: countSchema,
  bestScore: v.pipe(countSchema, v.maxValue(SESSION_SIZE)),
  sessionsCompleted: countSchema,
  updatedAt: timestampSchema,
})

/** ts-fsrs throws on a stability or difficulty outside these ranges. */
export const reviewCardSchema = v.object({
  dueAt: timestampSchema,
  reviewedAt: timestampSchema,
  stability: v.pipe(v.number(), v.minValue(0.001), v.maxValue(36_500)),
  difficulty: v.pipe(v.number(), v.minValue(1), v.maxValue(10)),
})

export const savedSessionSchema = v.pipe(
  v.object({
    id: v.string(),
    lessonId: countSchema,
    taskIds: v.pipe(stringListSchema, v.maxLength(SESSION_SIZE)),
    index: countSchema,
    picks: stringListSchema,
    results: v.array(v.object({ taskId: v.string(), correct: v.boolean(), given: stringListSchema })),
    state: v.picklist(['answering', 'checked']),
    savedAt: timestampSchema,
    milestones: v.object({
      masteredCount: countSchema,
      isNewRecord: v.boolean(),
      isTargetReached: v.boolean(),
      masteredLessonIds: v.array(countSchema),
      achievementIds: stringListSchema,
    }),
  }),
  v.check(({ index, taskIds }) => index < taskIds.length),
  v.check(({ index, results, state }) => results.length === (state === 'checked' ? index + 1 : index)),
  v.check(({ results, taskIds }) => results.every((result, index) => result.taskId === taskIds[index])),
)
