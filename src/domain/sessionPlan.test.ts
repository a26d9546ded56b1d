import { buildCourse, buildProgressMap, buildReviewCard } from '@test/builders'
import { EMPTY_PROGRESS } from './learnerProgress'
import { planSession } from './sessionPlan'

const course = buildCourse({ lessonCount: 2, tasksPerLesson: 12 })

function planTaskIds(source, fields = {}) {
  const progress = { ...EMPTY_PROGRESS, ...fields }
  return planSession(source, { course, progress, now: new Date('2027-01-14T12:00:00Z'), seed: 'seed' })
}

function buildAttemptedProgress(taskIds) {
  return {
    taskProgress: buildProgressMap(taskIds.map((taskId) => ({ taskId, streak: 0 }))),
    reviewCards: Object.fromEntries(taskIds.map((taskId) => [taskId, buildReviewCard()])),
  }
}

it.each([
  { type: 'lesson', lessonId: 2 },
  { type: 'rule', ruleId: 'rule-2' },
])('takes a $type session from its own tasks', (source) => {
  expect(planTaskIds(source).sort()).toEqual(course.lessons[1].taskIds.slice(0, 10))
})

it('plans no tasks for an unknown lesson', () => {
  expect(planTaskIds({ type: 'lesson', lessonId: 99 })).toEqual([])
})

describe.each(['due', 'mistakes', 'listening'])('a %s session', (type) => {
  it('has no tasks for a new learner', () => {
    expect(planTaskIds({ type })).toEqual([])
  })

  it('takes attempted tasks across lessons and skips unknown ids', () => {
    const progress = buildAttemptedProgress(['01-003', '02-005', '09-999'])

    expect(planTaskIds({ type }, progress).sort()).toEqual(['01-003', '02-005'])
  })

  it('has at most ten tasks', () => {
    expect(planTaskIds({ type }, buildAttemptedProgress(course.taskIds))).toHaveLength(10)
  })
})
