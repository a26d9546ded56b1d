import { buildActivity, buildCheckedSession, buildCourse, buildLessonProgress, buildMasteredMap } from '@test/builders'
import { ACHIEVEMENT_IDS, findNewAchievements } from './achievements'
import { EMPTY_PROGRESS } from './learnerProgress'

const course = buildCourse({ lessonCount: 2, tasksPerLesson: 60 })
const answeredAt = new Date(2027, 0, 14, 12)

function findAchievements({ progress, ...fields }) {
  return findNewAchievements({
    source: { type: 'lesson', lessonId: 1 },
    session: buildCheckedSession([true]),
    isSpoken: false,
    answeredAt,
    course,
    dailyAnswerTarget: 20,
    progress: { ...EMPTY_PROGRESS, ...progress },
    ...fields,
  })
}

function buildSessionContext(answerCount, type = 'lesson') {
  return { source: { type }, session: buildCheckedSession(Array(answerCount).fill(true)) }
}

function buildActivityContext(dayCount, answerCount = 1) {
  return { progress: { dailyAnswerCounts: buildActivity(dayCount, answeredAt, answerCount) } }
}

function buildMasteryContext(taskCount) {
  return { progress: { taskProgress: buildMasteredMap(course.taskIds.slice(0, taskCount)) } }
}

function buildLessonsContext(...lessonIds) {
  const entries = lessonIds.map((lessonId) => [lessonId, buildLessonProgress({ lessonId })])
  return { progress: { lessonProgress: Object.fromEntries(entries) } }
}

const boundaries = [
  ['firstLesson', buildSessionContext(9), buildSessionContext(10)],
  ['perfectScore', { session: buildCheckedSession([false, ...Array(9).fill(true)]) }, buildSessionContext(10)],
  ['firstReview', buildSessionContext(9, 'due'), buildSessionContext(10, 'due')],
  ['spokenAnswer', { isSpoken: true, session: buildCheckedSession([false]) }, { isSpoken: true }],
  ['streak3', buildActivityContext(2), buildActivityContext(3)],
  ['streak7', buildActivityContext(6), buildActivityContext(7)],
  ['streak30', buildActivityContext(29), buildActivityContext(30)],
  ['targetReached', buildActivityContext(1, 19), buildActivityContext(1, 20)],
  ['lessonMastered', buildMasteryContext(59), buildMasteryContext(60)],
  ['mastered100', buildMasteryContext(99), buildMasteryContext(100)],
  ['courseMastered', buildMasteryContext(119), buildMasteryContext(120)],
  ['everyLessonPlayed', buildLessonsContext(1, 99), buildLessonsContext(1, 2)],
]

describe.each(boundaries)('%s', (id, unmetContext, metContext) => {
  it('is not earned just below its condition', () => {
    expect(findAchievements(unmetContext)).not.toContain(id)
  })

  it('is earned at its condition', () => {
    expect(findAchievements(metContext)).toContain(id)
  })
})

it('keeps the ids that are stored in progress', () => {
  expect(new Set(ACHIEVEMENT_IDS)).toEqual(new Set(boundaries.map(([id]) => id)))
})

it('awards nothing for a first tapped answer', () => {
  expect(findAchievements({})).toEqual([])
})

it('does not award an achievement twice', () => {
  const progress = { achievements: { spokenAnswer: '2027-01-01T12:00:00.000Z' } }

  expect(findAchievements({ isSpoken: true, progress })).toEqual([])
})

it('awards no lesson achievement for a review session', () => {
  expect(findAchievements(buildSessionContext(10, 'mistakes'))).toEqual(['firstReview'])
})

it('awards no session achievement for a listening session', () => {
  expect(findAchievements({ ...buildSessionContext(10, 'listening'), isSpoken: true })).toEqual([])
})
