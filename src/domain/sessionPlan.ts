import type { Course } from './course'
import type { LearnerProgress } from './learnerProgress'
import { createRandom, shuffleItems } from './random'
import { getDueTaskIds, getMistakeTaskIds, getRuleTaskIds } from './reviewSelection'
import { SESSION_SIZE, type SessionSource } from './session'
import { selectTasks } from './taskSelection'

type PlanContext = { course: Course; progress: LearnerProgress; now: Date; seed: string }

/** Returns the task ids of a new session from `source`. A review source can have none. */
export function planSession(source: SessionSource, { course, progress, now, seed }: PlanContext): string[] {
  const { taskProgress, reviewCards } = progress
  switch (source.type) {
    case 'lesson': {
      const lessonTaskIds = course.lessons.find((lesson) => lesson.id === source.lessonId)?.taskIds ?? []
      return selectTasks(lessonTaskIds, taskProgress, seed)
    }
    case 'rule':
      return selectTasks(getRuleTaskIds(course.tasks, source.ruleId), taskProgress, seed)
    case 'due':
      return getDueTaskIds(course.taskIds, reviewCards, now).slice(0, SESSION_SIZE)
    case 'mistakes':
      return getMistakeTaskIds(course.taskIds, taskProgress).slice(0, SESSION_SIZE)
    case 'listening': {
      const attemptedIds = course.taskIds.filter((taskId) => taskProgress[taskId])
      return shuffleItems(attemptedIds, createRandom(seed)).slice(0, SESSION_SIZE)
    }
  }
}
