import {
  buildActivity,
  buildCheckedSession,
  buildCourse,
  buildLessonProgress,
  buildMasteredMap,
  buildProgressMap,
} from '@test/builders'
import { getAnswerCount } from './activity'
import { EMPTY_PROGRESS, NO_MILESTONES } from './learnerProgress'
import { addMilestones, scoreAnswer } from './scoring'

const course = buildCourse()
const answeredAt = new Date(2027, 0, 14, 12)

/** Scores the last of `verdicts`, and returns the resulting progress and milestones. */
function scoreLastAnswer({ type = 'lesson', verdicts = [true], progress = {}, milestones = NO_MILESTONES } = {}) {
  const session = buildCheckedSession(verdicts)
  const context = { source: { type, lessonId: 1 }, session, isSpoken: false, answeredAt, course, dailyAnswerTarget: 20 }
  const before = { ...EMPTY_PROGRESS, ...progress }
  const after = scoreAnswer(before, context)
  return { ...after, milestones: addMilestones(milestones, { before, after }, context) }
}

function buildVerdicts(score) {
  return Array.from({ length: 10 }, (_, index) => index < score)
}

describe('scoreAnswer', () => {
  it.each(['lesson', 'due', 'mistakes', 'rule'])('updates the answered task in a %s session', (type) => {
    const { taskProgress } = scoreLastAnswer({ type, verdicts: [true, false] })

    expect(Object.values(taskProgress)).toMatchObject([{ taskId: '01-002', attempts: 1, streak: 0 }])
  })

  it.each(['lesson', 'due', 'mistakes', 'rule'])('schedules the answered task in a %s session', (type) => {
    expect(Object.keys(scoreLastAnswer({ type }).reviewCards)).toEqual(['01-001'])
  })

  it.each(['lesson', 'due', 'listening'])('counts a wrong answer in a %s session toward the daily goal', (type) => {
    expect(getAnswerCount(scoreLastAnswer({ type, verdicts: [false] }).dailyAnswerCounts, answeredAt)).toBe(1)
  })

  it.each(['taskProgress', 'reviewCards', 'achievements'])('leaves %s unchanged in a listening session', (key) => {
    expect(scoreLastAnswer({ type: 'listening' })[key]).toBe(EMPTY_PROGRESS[key])
  })

  it.each(['due', 'mistakes', 'rule', 'listening'])('records no best score for a %s session', (type) => {
    expect(scoreLastAnswer({ type, verdicts: buildVerdicts(10) }).lessonProgress).toEqual({})
  })

  it('records no best score before the last answer', () => {
    expect(scoreLastAnswer({ verdicts: Array(9).fill(true) }).lessonProgress).toEqual({})
  })

  it.each([
    [6, 7],
    [7, 7],
    [8, 8],
  ])('combines the score %i and the best score 7 into %i', (score, bestScore) => {
    const progress = { lessonProgress: { 1: buildLessonProgress({ bestScore: 7, sessionsCompleted: 4 }) } }

    expect(scoreLastAnswer({ verdicts: buildVerdicts(score), progress }).lessonProgress).toEqual({
      1: { lessonId: 1, bestScore, sessionsCompleted: 5, updatedAt: answeredAt.toISOString() },
    })
  })

  it('adds a new achievement and keeps one whose condition no longer holds', () => {
    const progress = { achievements: { streak7: '2026-12-01T12:00:00.000Z' } }

    expect(scoreLastAnswer({ verdicts: buildVerdicts(5), progress }).achievements).toEqual({
      streak7: '2026-12-01T12:00:00.000Z',
      firstLesson: answeredAt.toISOString(),
    })
  })
})

describe('addMilestones', () => {
  it.each([
    [1, 0],
    [2, 1],
    [3, 0],
  ])('counts for a correct answer at streak %i a newly mastered task count of %i', (streak, expectedCount) => {
    const progress = { taskProgress: buildProgressMap([{ streak, mastered: streak >= 3 }]) }

    expect(scoreLastAnswer({ progress }).milestones.masteredCount).toBe(expectedCount)
  })

  it.each([
    [7, false],
    [8, true],
  ])('reports the score %i against the best score 7 as a new record: %s', (score, expected) => {
    const progress = { lessonProgress: { 1: buildLessonProgress({ bestScore: 7 }) } }

    expect(scoreLastAnswer({ verdicts: buildVerdicts(score), progress }).milestones.isNewRecord).toBe(expected)
  })

  it.each([
    [18, false],
    [19, true],
    [20, false],
  ])('reports the answer after %i earlier ones as reaching the goal of 20: %s', (answerCount, expected) => {
    const progress = { dailyAnswerCounts: buildActivity(1, answeredAt, answerCount) }

    expect(scoreLastAnswer({ progress }).milestones.isTargetReached).toBe(expected)
  })

  it('reports a lesson whose last task becomes mastered', () => {
    const taskProgress = { ...buildMasteredMap(course.taskIds), ...buildProgressMap([{ streak: 2 }]) }

    expect(scoreLastAnswer({ progress: { taskProgress } }).milestones.masteredLessonIds).toEqual([1])
  })

  it('reports only the achievements that the answer earned', () => {
    const progress = { achievements: { firstLesson: '2026-12-01T12:00:00.000Z' } }

    expect(scoreLastAnswer({ verdicts: buildVerdicts(10), progress }).milestones.achievementIds).toEqual([
      'perfectScore',
    ])
  })

  it('keeps the milestones of earlier answers', () => {
    const milestones = {
      ...NO_MILESTONES,
      masteredCount: 2,
      isTargetReached: true,
      masteredLessonIds: [1],
      achievementIds: ['streak3'],
    }

    expect(scoreLastAnswer({ milestones }).milestones).toEqual(milestones)
  })
})
