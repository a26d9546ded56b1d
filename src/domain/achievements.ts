import { getAnswerCount, getDayStreak } from './activity'
import type { Course } from './course'
import type { LearnerProgress } from './learnerProgress'
import { getScore, isEveryTaskAnswered, SESSION_SIZE, type Session, type SessionSource } from './session'
import { getTaskTotals, isEveryTaskMastered } from './taskProgress'

export type CheckedAnswer = {
  readonly source: SessionSource
  /** The session in the state `checked`: its last result is this answer. */
  readonly session: Session
  readonly isSpoken: boolean
  readonly answeredAt: Date
}

type AchievementContext = CheckedAnswer & {
  /** Already includes the answer. */
  readonly progress: LearnerProgress
  readonly course: Course
  readonly dailyAnswerTarget: number
}

type Condition = (context: AchievementContext) => boolean

function requireDayStreak(dayCount: number): Condition {
  return ({ progress, answeredAt }) => getDayStreak(progress.dailyAnswerCounts, answeredAt) >= dayCount
}

/** The keys are stored in learners' progress: never rename one. */
const CONDITIONS = {
  firstLesson: ({ source, session }) => source.type === 'lesson' && isEveryTaskAnswered(session),
  perfectScore: ({ source, session }) => source.type === 'lesson' && getScore(session) === SESSION_SIZE,
  streak3: requireDayStreak(3),
  spokenAnswer: ({ source, session, isSpoken }) =>
    source.type !== 'listening' && isSpoken && session.results.at(-1)?.correct === true,
  mastered100: ({ course, progress }) => getTaskTotals(course.taskIds, progress.taskProgress).masteredCount >= 100,
  lessonMastered: ({ course, progress }) =>
    course.lessons.some((lesson) => isEveryTaskMastered(lesson.taskIds, progress.taskProgress)),
  targetReached: ({ progress, answeredAt, dailyAnswerTarget }) =>
    getAnswerCount(progress.dailyAnswerCounts, answeredAt) >= dailyAnswerTarget,
  firstReview: ({ source, session }) =>
    source.type !== 'lesson' && source.type !== 'listening' && isEveryTaskAnswered(session),
  streak7: requireDayStreak(7),
  everyLessonPlayed: ({ course, progress }) => course.lessons.every((lesson) => lesson.id in progress.lessonProgress),
  streak30: requireDayStreak(30),
  courseMastered: ({ course, progress }) => isEveryTaskMastered(course.taskIds, progress.taskProgress),
} satisfies Record<string, Condition>

export type AchievementId = keyof typeof CONDITIONS

export const ACHIEVEMENT_IDS = Object.keys(CONDITIONS) as AchievementId[]

export function findNewAchievements(context: AchievementContext): AchievementId[] {
  return ACHIEVEMENT_IDS.filter((id) => !(id in context.progress.achievements) && CONDITIONS[id](context))
}
