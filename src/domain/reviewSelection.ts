import { endOfDay } from 'date-fns/endOfDay'
import type { Task } from './course'
import type { ReviewCardMap } from './reviewCards'
import {
  compareLastSeen,
  getAttemptedProgress,
  getPercent,
  getTaskTotals,
  isLastAnswerWrong,
  type TaskProgressMap,
} from './taskProgress'

const WEAK_RULE_COUNT = 3
const WEAK_RULE_MIN_ANSWER_COUNT = 5
const WEAK_RULE_PERCENT_LIMIT = 80

type WeakRule = { readonly ruleId: string; readonly lessonId: number; readonly accuracyPercent: number }

function getDueTimes(taskIds: readonly string[], cards: ReviewCardMap) {
  return taskIds.flatMap((taskId) => (cards[taskId] ? [{ taskId, dueTime: Date.parse(cards[taskId].dueAt) }] : []))
}

/** Returns the most overdue first. A card is due on the whole of its local day, whatever the hour of its last answer. */
export function getDueTaskIds(taskIds: readonly string[], cards: ReviewCardMap, now: Date): string[] {
  const endOfToday = endOfDay(now).getTime()
  return getDueTimes(taskIds, cards)
    .filter(({ dueTime }) => dueTime <= endOfToday)
    .sort((first, second) => first.dueTime - second.dueTime)
    .map(({ taskId }) => taskId)
}

export function findEarliestDueDate(taskIds: readonly string[], cards: ReviewCardMap): Date | null {
  const dueTimes = getDueTimes(taskIds, cards).map(({ dueTime }) => dueTime)
  return dueTimes.length === 0 ? null : new Date(Math.min(...dueTimes))
}

/** Returns the tasks last answered wrong, the least recently seen first. */
export function getMistakeTaskIds(taskIds: readonly string[], progressMap: TaskProgressMap): string[] {
  return getAttemptedProgress(taskIds, progressMap)
    .filter(isLastAnswerWrong)
    .sort(compareLastSeen)
    .map((progress) => progress.taskId)
}

export function getRuleTaskIds(tasks: readonly Task[], ruleId: string): string[] {
  return tasks.filter((task) => task.ruleId === ruleId).map((task) => task.id)
}

/** Returns the rules with the lowest accuracy, the lowest first. */
export function getWeakRules(tasks: readonly Task[], progressMap: TaskProgressMap): WeakRule[] {
  const lessonIdsByRuleId = new Map(tasks.map((task) => [task.ruleId, task.lessonId]))
  return [...lessonIdsByRuleId]
    .map(([ruleId, lessonId]) => {
      const { answerCount, correctCount } = getTaskTotals(getRuleTaskIds(tasks, ruleId), progressMap)
      return { ruleId, lessonId, answerCount, accuracyPercent: getPercent(correctCount, answerCount) }
    })
    .filter((rule) => rule.answerCount >= WEAK_RULE_MIN_ANSWER_COUNT && rule.accuracyPercent < WEAK_RULE_PERCENT_LIMIT)
    .sort((first, second) => first.accuracyPercent - second.accuracyPercent)
    .slice(0, WEAK_RULE_COUNT)
}
