import { EMPTY_ACTIVITY, type Activity } from './activity'
import type { Lesson } from './course'
import type { LessonProgressMap } from './lessonProgress'
import { omitKeys } from './records'
import type { ReviewCardMap } from './reviewCards'
import type { Session } from './session'
import { getPercent, getTaskTotals, isEveryTaskMastered, type TaskProgressMap } from './taskProgress'

/** What a session's answers achieved, for its summary. */
export type Milestones = {
  readonly masteredCount: number
  readonly isNewRecord: boolean
  readonly isTargetReached: boolean
  readonly masteredLessonIds: readonly number[]
  readonly achievementIds: readonly string[]
}

export const NO_MILESTONES: Milestones = {
  masteredCount: 0,
  isNewRecord: false,
  isTargetReached: false,
  masteredLessonIds: [],
  achievementIds: [],
}

export type SavedSession = Session & {
  readonly lessonId: number
  readonly savedAt: string
  readonly milestones: Milestones
}

/** Each property is stored under the storage key of the same name. */
export type LearnerProgress = {
  /** The last unfinished session of each lesson, by lesson id. */
  readonly session: Readonly<Record<string, SavedSession>>
  readonly taskProgress: TaskProgressMap
  readonly lessonProgress: LessonProgressMap
  readonly reviewCards: ReviewCardMap
  readonly dailyAnswerCounts: Activity
  /** The time at which each achievement was earned, by achievement id. */
  readonly achievements: Readonly<Record<string, string>>
}

export const EMPTY_PROGRESS: LearnerProgress = {
  session: {},
  taskProgress: {},
  lessonProgress: {},
  reviewCards: {},
  dailyAnswerCounts: EMPTY_ACTIVITY,
  achievements: {},
}

export function removeLessonProgress(progress: LearnerProgress, lesson: Lesson): LearnerProgress {
  return {
    ...progress,
    session: omitKeys(progress.session, [lesson.id]),
    taskProgress: omitKeys(progress.taskProgress, lesson.taskIds),
    lessonProgress: omitKeys(progress.lessonProgress, [lesson.id]),
    reviewCards: omitKeys(progress.reviewCards, lesson.taskIds),
  }
}

function findLatest<Item>(items: readonly Item[], getTimestamp: (item: Item) => string): Item | undefined {
  return [...items].sort((first, second) => Date.parse(getTimestamp(second)) - Date.parse(getTimestamp(first)))[0]
}

/** Each wrong answer clears a mastery, so a learner with 80% accuracy practically never has a whole lesson mastered. */
const LEARNED_LESSON_PERCENT = 80

function isLessonLearned(lesson: Lesson, progressMap: TaskProgressMap): boolean {
  const { taskCount, attemptedCount, masteredCount } = getTaskTotals(lesson.taskIds, progressMap)
  return attemptedCount === taskCount && getPercent(masteredCount, taskCount) >= LEARNED_LESSON_PERCENT
}

/**
 * Returns the lesson to offer next: the one with the most recently saved session, or else the first one that is not
 * learned, searching from the one completed last, or else the first one with an unmastered task.
 * Returns undefined when the whole course is mastered.
 */
export function findCurrentLesson(
  lessons: readonly Lesson[],
  progress: Pick<LearnerProgress, 'session' | 'lessonProgress' | 'taskProgress'>,
): Lesson | undefined {
  const savedSession = findLatest(Object.values(progress.session), (session) => session.savedAt)
  const savedLesson = lessons.find((lesson) => lesson.id === savedSession?.lessonId)
  if (savedLesson) return savedLesson

  const lastLessonId = findLatest(Object.values(progress.lessonProgress), (record) => record.updatedAt)?.lessonId ?? 0
  const unlearnedLessons = lessons.filter((lesson) => !isLessonLearned(lesson, progress.taskProgress))
  return (
    unlearnedLessons.find((lesson) => lesson.id >= lastLessonId) ??
    unlearnedLessons[0] ??
    lessons.find((lesson) => !isEveryTaskMastered(lesson.taskIds, progress.taskProgress))
  )
}
