import { buildCourse, buildLessonProgress, buildMasteredMap, buildProgressMap } from '@test/builders'
import { findCurrentLesson } from './currentLesson'
import { EMPTY_PROGRESS } from './learnerProgress'

const { lessons, taskIds } = buildCourse({ lessonCount: 3 })

function findCurrentLessonId(fields) {
  return findCurrentLesson(lessons, { ...EMPTY_PROGRESS, ...fields })?.id
}

describe('findCurrentLesson', () => {
  const lessonProgress = {
    2: buildLessonProgress({ lessonId: 2, updatedAt: '2027-01-09T12:00:00.000Z' }),
    3: buildLessonProgress({ lessonId: 3, updatedAt: '2027-01-02T12:00:00.000Z' }),
  }

  it('offers the first lesson to a new learner', () => {
    expect(findCurrentLessonId({})).toBe(1)
  })

  it('offers the lesson with the most recently saved session', () => {
    const session = {
      1: { lessonId: 1, savedAt: '2027-01-03T12:00:00.000Z' },
      3: { lessonId: 3, savedAt: '2027-01-04T12:00:00.000Z' },
    }

    expect(findCurrentLessonId({ session, lessonProgress })).toBe(3)
  })

  it('ignores a saved session of an unknown lesson', () => {
    expect(findCurrentLessonId({ session: { 99: { lessonId: 99, savedAt: '2027-01-03T12:00:00.000Z' } } })).toBe(1)
  })

  it.each([
    [[], 2],
    [[2], 3],
    [[2, 3], 1],
    [[1, 2, 3], undefined],
  ])('offers after a session of lesson 2, with the lessons %j mastered, lesson %s', (masteredLessonIds, expected) => {
    const taskProgress = buildMasteredMap(masteredLessonIds.flatMap((id) => lessons[id - 1].taskIds))

    expect(findCurrentLessonId({ lessonProgress, taskProgress })).toBe(expected)
  })

  it.each([
    [10, 7, 1],
    [10, 8, 2],
    [9, 9, 1],
  ])(
    'offers with %i of 10 tasks of lesson 1 attempted and %i mastered, lesson %i',
    (attemptedCount, masteredCount, expected) => {
      const taskProgress = {
        ...buildProgressMap(taskIds.slice(0, attemptedCount).map((taskId) => ({ taskId }))),
        ...buildMasteredMap(taskIds.slice(0, masteredCount)),
      }

      expect(findCurrentLessonId({ taskProgress })).toBe(expected)
    },
  )

  it('offers the lesson with the last unmastered task of the course', () => {
    const taskProgress = { ...buildMasteredMap(taskIds), ...buildProgressMap([{ taskId: '02-004' }]) }

    expect(findCurrentLessonId({ taskProgress })).toBe(2)
  })
})
