import { findNewAchievements, type CheckedAnswer } from './achievements'
import { countAnswer, getAnswerCount } from './activity'
import type { Course } from './course'
import type { LearnerProgress, Milestones } from './learnerProgress'
import { applySessionScore } from './lessonProgress'
import { scheduleReview } from './reviewCards'
import { getScore, isEveryTaskAnswered } from './session'
import { applyAnswer, isEveryTaskMastered } from './taskProgress'

type ScoringContext = CheckedAnswer & { readonly course: Course; readonly dailyAnswerTarget: number }

function scoreTask(progress: LearnerProgress, { source, session, answeredAt }: CheckedAnswer): LearnerProgress {
  const result = session.results.at(-1)
  if (!result || source.type === 'listening') return progress
  const { taskId, correct } = result
  const { taskProgress, reviewCards } = progress
  return {
    ...progress,
    taskProgress: { ...taskProgress, [taskId]: applyAnswer(taskProgress[taskId] ?? { taskId }, correct, answeredAt) },
    reviewCards: { ...reviewCards, [taskId]: scheduleReview(reviewCards[taskId], correct, answeredAt) },
  }
}

/** The score counts at the last check, so leaving before the summary does not lose it. */
function scoreLesson(progress: LearnerProgress, { source, session, answeredAt }: CheckedAnswer): LearnerProgress {
  if (source.type !== 'lesson' || !isEveryTaskAnswered(session)) return progress
  const { lessonId } = source
  const record = applySessionScore(progress.lessonProgress[lessonId] ?? { lessonId }, getScore(session), answeredAt)
  return { ...progress, lessonProgress: { ...progress.lessonProgress, [lessonId]: record } }
}

function awardAchievements(progress: LearnerProgress, context: ScoringContext): LearnerProgress {
  const newEntries = findNewAchievements({ ...context, progress }).map((id) => [id, context.answeredAt.toISOString()])
  if (newEntries.length === 0) return progress
  return { ...progress, achievements: { ...progress.achievements, ...Object.fromEntries(newEntries) } }
}

/** Returns the progress after one checked answer. Unchanged properties keep their identity. */
export function scoreAnswer(progress: LearnerProgress, context: ScoringContext): LearnerProgress {
  const dailyAnswerCounts = countAnswer(progress.dailyAnswerCounts, context.answeredAt)
  const progressAfterTask = scoreTask({ ...progress, dailyAnswerCounts }, context)
  const progressAfterLesson = scoreLesson(progressAfterTask, context)
  return awardAchievements(progressAfterLesson, context)
}

type ProgressChange = { readonly before: LearnerProgress; readonly after: LearnerProgress }

/** Adds to `milestones` what one `scoreAnswer` call achieved. */
export function addMilestones(
  milestones: Milestones,
  { before, after }: ProgressChange,
  context: ScoringContext,
): Milestones {
  const { source, session, course, answeredAt, dailyAnswerTarget } = context
  const isNewlyTrue = (predicate: (progress: LearnerProgress) => boolean) => predicate(after) && !predicate(before)
  const getBestScore = (progress: LearnerProgress) =>
    source.type === 'lesson' ? (progress.lessonProgress[source.lessonId]?.bestScore ?? 0) : 0

  const masteredTaskIds = session.taskIds.filter((taskId) =>
    isNewlyTrue((progress) => isEveryTaskMastered([taskId], progress.taskProgress)),
  )
  const masteredLessons = course.lessons.filter((lesson) =>
    isNewlyTrue((progress) => isEveryTaskMastered(lesson.taskIds, progress.taskProgress)),
  )
  const newAchievementIds = Object.keys(after.achievements).filter((id) => !(id in before.achievements))

  return {
    masteredCount: milestones.masteredCount + masteredTaskIds.length,
    isNewRecord: getBestScore(after) > getBestScore(before),
    isTargetReached:
      milestones.isTargetReached ||
      isNewlyTrue((progress) => getAnswerCount(progress.dailyAnswerCounts, answeredAt) >= dailyAnswerTarget),
    masteredLessonIds: [...milestones.masteredLessonIds, ...masteredLessons.map((lesson) => lesson.id)],
    achievementIds: [...milestones.achievementIds, ...newAchievementIds],
  }
}
