import type { Lesson } from './course'
import type { LearnerProgress } from './learnerProgress'
import { getPercent, getTaskTotals, isEveryTaskMastered, type TaskProgressMap } from './taskProgress'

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
