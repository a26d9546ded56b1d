import { createRandom, shuffleItems } from './random'
import { SESSION_SIZE } from './session'
import {
  compareLastSeen,
  getAttemptedProgress,
  isLastAnswerWrong,
  type TaskProgress,
  type TaskProgressMap,
} from './taskProgress'

/** Leaves room for new tasks, while the attempted ones return often enough to be mastered in the third session. */
const MAX_LEADING_ATTEMPTED_COUNT = 7

function comparePriority(first: TaskProgress, second: TaskProgress): number {
  return (
    Number(isLastAnswerWrong(second)) - Number(isLastAnswerWrong(first)) ||
    second.streak - first.streak ||
    compareLastSeen(first, second)
  )
}

/** Selects one session from `taskIds`, which are in course order: unmastered tasks first, then mastered ones. */
export function selectTasks(taskIds: readonly string[], progressMap: TaskProgressMap, seed: string): string[] {
  const random = createRandom(seed)
  const newIds = taskIds.filter((taskId) => !progressMap[taskId])
  const masteredIds = taskIds.filter((taskId) => progressMap[taskId]?.mastered)
  const attemptedIds = getAttemptedProgress(taskIds, progressMap)
    .filter((progress) => !progress.mastered)
    .sort(comparePriority)
    .map((progress) => progress.taskId)

  const unmasteredIds = [
    ...attemptedIds.slice(0, MAX_LEADING_ATTEMPTED_COUNT),
    ...newIds,
    ...attemptedIds.slice(MAX_LEADING_ATTEMPTED_COUNT),
  ].slice(0, SESSION_SIZE)

  return [...shuffleItems(unmasteredIds, random), ...shuffleItems(masteredIds, random)].slice(0, SESSION_SIZE)
}
