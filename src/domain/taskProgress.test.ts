import { buildMasteredMap, buildProgressMap, buildTaskProgress } from '@test/builders'
import * as fc from 'fast-check'
import { applyAnswer, getPercent, getTaskTotals } from './taskProgress'

const answeredAt = new Date('2027-01-14T12:00:00Z')

describe('applyAnswer', () => {
  it('creates the record on the first answer', () => {
    expect(applyAnswer({ taskId: '01-001' }, true, answeredAt)).toEqual({
      taskId: '01-001',
      attempts: 1,
      correctCount: 1,
      streak: 1,
      mastered: false,
      lastSeenAt: '2027-01-14T12:00:00.000Z',
    })
  })

  it('counts a wrong answer as an attempt only', () => {
    const progress = buildTaskProgress({ attempts: 4, correctCount: 2 })

    expect(applyAnswer(progress, false, answeredAt)).toMatchObject({ attempts: 5, correctCount: 2 })
  })

  it.each([
    [1, true, 2, false],
    [2, true, 3, true],
    [3, true, 4, true],
    [2, false, 0, false],
    [3, false, 0, false],
  ])(
    'turns streak %i with the verdict %s into streak %i, mastered %s',
    (initialStreak, isCorrect, streak, mastered) => {
      const progress = buildTaskProgress({ streak: initialStreak, mastered: initialStreak >= 3 })

      expect(applyAnswer(progress, isCorrect, answeredAt)).toMatchObject({ streak, mastered })
    },
  )

  it('masters a task exactly when its last three answers are correct', () => {
    const property = fc.property(fc.array(fc.boolean(), { minLength: 3 }), (verdicts) => {
      const progress = verdicts.reduce((record, isCorrect) => applyAnswer(record, isCorrect, answeredAt), {})

      expect(progress.mastered).toBe(verdicts.slice(-3).every(Boolean))
    })

    fc.assert(property, { seed: 1 })
  })
})

describe('getTaskTotals', () => {
  it('sums the records of the given tasks', () => {
    const progressMap = {
      ...buildMasteredMap(['01-001']),
      ...buildProgressMap([{ taskId: '01-002', attempts: 2, correctCount: 1 }]),
    }

    expect(getTaskTotals(['01-001', '01-002', '01-003'], progressMap)).toEqual({
      taskCount: 3,
      attemptedCount: 2,
      masteredCount: 1,
      answerCount: 5,
      correctCount: 4,
    })
  })

  it('does not count progress for an unknown task id', () => {
    expect(getTaskTotals(['01-001'], buildMasteredMap(['01-999']))).toEqual(getTaskTotals(['01-001'], {}))
  })
})

it.each([
  [0, 0, 0],
  [0, 60, 0],
  [1, 60, 1],
  [29, 100, 29],
  [959, 960, 99],
  [60, 60, 100],
])('rounds %i of %i down to %i percent', (partCount, totalCount, expected) => {
  expect(getPercent(partCount, totalCount)).toBe(expected)
})
