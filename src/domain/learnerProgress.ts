import { EMPTY_ACTIVITY, type Activity } from './activity'
import type { Lesson } from './course'
import type { LessonProgressMap } from './lessonProgress'
import { omitKeys } from './records'
import type { ReviewCardMap } from './reviewCards'
import type { Session } from './session'
import type { TaskProgressMap } from './taskProgress'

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
