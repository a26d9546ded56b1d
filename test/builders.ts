import { subDays } from 'date-fns/subDays'
import { getDayKey } from '@/domain/activity'

/** Returns a task whose `answer`, `alternatives` and `distractors` are given as space-separated tokens. */
export function buildTask({ answer = 'io non parlo', alternatives = [], distractors = 'parli no', ...fields } = {}) {
  return {
    id: '01-001',
    lessonId: 1,
    ruleId: '01-negation',
    form: 'negative',
    promptRu: 'Я не говорю.',
    explanationRu: '«Не» — это **non**.',
    answerTokens: answer.split(' '),
    altAnswers: alternatives.map((alternative) => alternative.split(' ')),
    distractors: distractors.split(' '),
    ...fields,
  }
}

export function buildTaskProgress(fields = {}) {
  return {
    taskId: '01-001',
    attempts: 1,
    correctCount: 1,
    streak: 1,
    mastered: false,
    lastSeenAt: '2027-01-01T12:00:00.000Z',
    ...fields,
  }
}

/** Returns a task progress map with one record per element of `fieldsList`. */
export function buildProgressMap(fieldsList) {
  return Object.fromEntries(fieldsList.map(buildTaskProgress).map((progress) => [progress.taskId, progress]))
}

/** Returns `count` task ids of one lesson, such as `01-001`. */
export function buildTaskIds(count, lessonId = 1) {
  const prefix = String(lessonId).padStart(2, '0')
  return Array.from({ length: count }, (_, index) => `${prefix}-${String(index + 1).padStart(3, '0')}`)
}

export function buildMasteredMap(taskIds) {
  return buildProgressMap(
    taskIds.map((taskId) => ({ taskId, attempts: 3, correctCount: 3, streak: 3, mastered: true })),
  )
}

export function buildCourse({ lessonCount = 2, tasksPerLesson = 10 } = {}) {
  const lessons = Array.from({ length: lessonCount }, (_, index) => ({
    id: index + 1,
    taskIds: buildTaskIds(tasksPerLesson, index + 1),
  }))
  const tasks = lessons.flatMap(({ id: lessonId, taskIds }) =>
    taskIds.map((id) => buildTask({ id, lessonId, ruleId: `rule-${lessonId}` })),
  )
  return { lessons, tasks, taskIds: tasks.map((task) => task.id) }
}

/** Returns a session in the state `checked`, with one result per element of `verdicts`. */
export function buildCheckedSession(verdicts, taskIds = buildTaskIds(10)) {
  const results = verdicts.map((correct, index) => ({ taskId: taskIds[index], correct, given: ['parlo'] }))
  return { id: 'session', taskIds, index: verdicts.length - 1, picks: ['parlo#0'], results, state: 'checked' }
}

export function buildLessonProgress(fields = {}) {
  return { lessonId: 1, bestScore: 7, sessionsCompleted: 1, updatedAt: '2027-01-01T12:00:00.000Z', ...fields }
}

export function buildReviewCard(fields = {}) {
  return {
    dueAt: '2027-01-04T12:00:00.000Z',
    reviewedAt: '2027-01-01T12:00:00.000Z',
    stability: 2.3,
    difficulty: 2.1,
    ...fields,
  }
}

/** Returns an activity with `answerCount` answers on each of the `dayCount` local days that end with `lastDate`. */
export function buildActivity(dayCount, lastDate, answerCount = 1) {
  const dayKeys = Array.from({ length: dayCount }, (_, index) => getDayKey(subDays(lastDate, index)))
  return {
    countsByDay: Object.fromEntries(dayKeys.map((dayKey) => [dayKey, answerCount])),
    lastAnswerAt: lastDate.toISOString(),
  }
}
