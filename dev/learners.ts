import { addDays } from 'date-fns/addDays'
import { course, getTask } from '@/content/course'
import { ACHIEVEMENT_IDS } from '@/domain/achievements'
import { getDayKey } from '@/domain/activity'
import { EMPTY_PROGRESS, NO_MILESTONES, type LearnerProgress, type SavedSession } from '@/domain/learnerProgress'
import { scheduleReview, type ReviewCard } from '@/domain/reviewCards'
import { createSession } from '@/domain/session'
import { applyAnswer, type TaskProgress } from '@/domain/taskProgress'

type History = { taskId: string; verdicts: readonly boolean[] }

function replayHistories(histories: readonly History[], now: Date) {
  const taskProgress: Record<string, TaskProgress> = {}
  const reviewCards: Record<string, ReviewCard> = {}
  for (const { taskId, verdicts } of histories) {
    verdicts.forEach((isCorrect, index) => {
      const answeredAt = addDays(now, index - verdicts.length - 1)
      taskProgress[taskId] = applyAnswer(taskProgress[taskId] ?? { taskId }, isCorrect, answeredAt)
      reviewCards[taskId] = scheduleReview(reviewCards[taskId], isCorrect, answeredAt)
    })
  }
  return { taskProgress, reviewCards }
}

/** `answerCounts` run from today back. */
function createActivity(answerCounts: readonly number[], now: Date): LearnerProgress['dailyAnswerCounts'] {
  const entries = answerCounts.map(
    (answerCount, dayOffset) => [getDayKey(addDays(now, -dayOffset)), answerCount] as const,
  )
  return {
    countsByDay: Object.fromEntries(entries.filter(([, answerCount]) => answerCount > 0)),
    lastAnswerAt: now.toISOString(),
  }
}

/** `bestScores` are those of the first lessons. */
function createLessonProgress(bestScores: readonly number[], now: Date): LearnerProgress['lessonProgress'] {
  return Object.fromEntries(
    bestScores.map((bestScore, index) => [
      index + 1,
      { lessonId: index + 1, bestScore, sessionsCompleted: 5, updatedAt: now.toISOString() },
    ]),
  )
}

/** Returns a session that stands at `taskIds[verdicts.length]`. */
export function createSavedSession(taskIds: readonly string[], verdicts: readonly boolean[], now: Date): SavedSession {
  const tasks = taskIds.map(getTask)
  const results = tasks.slice(0, verdicts.length).map((task, index) => ({
    taskId: task.id,
    correct: verdicts[index] === true,
    given: verdicts[index] ? task.answerTokens : [...task.answerTokens.slice(0, -1), ...task.distractors.slice(0, 1)],
  }))
  return {
    ...createSession('preview', taskIds),
    index: results.length,
    results,
    lessonId: tasks[0]?.lessonId ?? 1,
    savedAt: now.toISOString(),
    milestones: NO_MILESTONES,
  }
}

/** Three weeks in: most of lesson 1 mastered, and a session of lesson 2 left at its fourth task. */
function createActiveLearner(now: Date): LearnerProgress {
  const getHistories = (startIndex: number, endIndex: number, verdicts: boolean[]) =>
    course.taskIds.slice(startIndex, endIndex).map((taskId) => ({ taskId, verdicts }))
  const histories = [
    ...getHistories(0, 42, [true, true, true]),
    ...getHistories(42, 52, [false, false, false, true]),
    ...getHistories(60, 67, [true, true, true]),
    ...getHistories(67, 73, [false, true, false, false]),
    ...getHistories(73, 79, [true]),
  ]
  const earnedIds = ['firstLesson', 'perfectScore', 'streak3', 'spokenAnswer', 'targetReached']
  return {
    ...replayHistories(histories, now),
    session: { 2: createSavedSession(course.taskIds.slice(76, 86), [true, true, false], now) },
    lessonProgress: createLessonProgress([10, 8], now),
    dailyAnswerCounts: createActivity([12, 20, 40, 10, 30, 0, 20, 10, 0, 25, 20, 0, 0, 10, 20, 30, 0, 10], now),
    achievements: Object.fromEntries(earnedIds.map((id) => [id, now.toISOString()])),
  }
}

/** The largest data that the app can hold: every task mastered, and ten years of daily answers. */
function createVeteranLearner(now: Date): LearnerProgress {
  return {
    ...replayHistories(
      course.taskIds.map((taskId) => ({ taskId, verdicts: [false, true, true, true] })),
      now,
    ),
    session: {},
    lessonProgress: createLessonProgress(
      course.lessons.map(() => 10),
      now,
    ),
    dailyAnswerCounts: createActivity(
      Array.from({ length: 3653 }, (_, index) => 10 + ((index * 7) % 40)),
      now,
    ),
    achievements: Object.fromEntries(ACHIEVEMENT_IDS.map((id) => [id, now.toISOString()])),
  }
}

export const LEARNERS = {
  fresh: () => EMPTY_PROGRESS,
  active: createActiveLearner,
  veteran: createVeteranLearner,
}
