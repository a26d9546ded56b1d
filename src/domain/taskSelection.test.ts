import { buildMasteredMap, buildProgressMap, buildTaskIds } from '@test/builders'
import * as fc from 'fast-check'
import { applyAnswer, getTaskTotals } from './taskProgress'
import { selectTasks } from './taskSelection'

const taskIds = buildTaskIds(60)

function buildAttemptedMap(ids, fields = {}) {
  return buildProgressMap(ids.map((taskId) => ({ taskId, ...fields })))
}

function selectSortedIds(lessonTaskIds, progressMap) {
  return selectTasks(lessonTaskIds, progressMap, 'seed').sort()
}

it('takes the first ten tasks of a new lesson', () => {
  expect(selectSortedIds(taskIds, {})).toEqual(taskIds.slice(0, 10))
})

it('takes every task of a lesson with fewer than ten', () => {
  expect(selectSortedIds(taskIds.slice(0, 4), {})).toEqual(taskIds.slice(0, 4))
})

it('takes seven attempted tasks and then new ones in lesson order', () => {
  const selectedIds = selectSortedIds(taskIds, buildAttemptedMap(taskIds.slice(0, 20)))

  expect(selectedIds).toEqual([...taskIds.slice(0, 7), ...taskIds.slice(20, 23)])
})

it('takes more attempted tasks when the new ones run out', () => {
  const selectedIds = selectSortedIds(taskIds, buildAttemptedMap(taskIds.slice(0, 59)))

  expect(selectedIds).toEqual([...taskIds.slice(0, 9), '01-060'])
})

it.each([
  ['a wrong last answer to a high streak', { streak: 0 }, { streak: 2 }],
  ['a higher streak to an earlier answer', { streak: 2, lastSeenAt: '2027-01-09T12:00:00Z' }, { streak: 1 }],
  ['the least recently seen at an equal streak', { lastSeenAt: '2026-12-01T12:00:00Z' }, {}],
])('prefers %s', (_, preferredFields, otherFields) => {
  const progressMap = {
    ...buildAttemptedMap(taskIds.slice(0, 7), otherFields),
    ...buildAttemptedMap(['01-050'], preferredFields),
  }

  expect(selectTasks(taskIds, progressMap, 'seed')).toContain('01-050')
})

it.each([
  ['unmastered', {}],
  ['mastered', buildMasteredMap(taskIds)],
])('orders %s tasks by the seed', (_, progressMap) => {
  expect(selectTasks(taskIds, progressMap, 'first')).not.toEqual(selectTasks(taskIds, progressMap, 'second'))
})

it('masters the first tasks in the third session', () => {
  const progressMap = {}

  const masteredCounts = [1, 2, 3].map((day) => {
    for (const taskId of selectTasks(taskIds, progressMap, `${day}`)) {
      progressMap[taskId] = applyAnswer(progressMap[taskId] ?? { taskId }, true, new Date(2027, 0, day))
    }
    return getTaskTotals(taskIds, progressMap).masteredCount
  })

  expect(masteredCounts).toEqual([0, 0, 7])
})

describe('for any progress', () => {
  const lessonTaskIds = taskIds.slice(0, 15)
  const progressArbitrary = fc
    .tuple(fc.subarray(lessonTaskIds), fc.subarray(lessonTaskIds))
    .map(([attemptedIds, masteredIds]) => ({ ...buildAttemptedMap(attemptedIds), ...buildMasteredMap(masteredIds) }))

  it('selects ten distinct tasks', () => {
    const property = fc.property(progressArbitrary, fc.string(), (progressMap, seed) => {
      expect(new Set(selectTasks(lessonTaskIds, progressMap, seed)).size).toBe(10)
    })

    fc.assert(property, { seed: 1 })
  })

  it('selects a mastered task only after every unmastered one', () => {
    const property = fc.property(progressArbitrary, fc.string(), (progressMap, seed) => {
      const isUnmastered = (taskId) => !progressMap[taskId]?.mastered
      const leadingIds = selectTasks(lessonTaskIds, progressMap, seed).slice(
        0,
        lessonTaskIds.filter(isUnmastered).length,
      )

      expect(leadingIds.filter(isUnmastered)).toEqual(leadingIds)
    })

    fc.assert(property, { seed: 1 })
  })
})
