import { buildProgressMap, buildReviewCard, buildTask } from '@test/builders'
import { restoreTimeZone, setTimeZone } from '@test/fixtures/timeZone'
import { findEarliestDueDate, getDueTaskIds, getMistakeTaskIds, getWeakRules } from './reviewSelection'

afterEach(restoreTimeZone)

function buildCards(dueTimesByTaskId) {
  return Object.fromEntries(Object.entries(dueTimesByTaskId).map(([id, dueAt]) => [id, buildReviewCard({ dueAt })]))
}

describe('due tasks', () => {
  const cards = buildCards({ a: '2027-01-10T12:00Z', b: '2027-01-05T12:00Z', c: '2027-02-01T12:00Z' })
  const now = new Date('2027-01-14T12:00Z')

  it('lists the most overdue first', () => {
    expect(getDueTaskIds(['a', 'b', 'c', 'd'], cards, now)).toEqual(['b', 'a'])
  })

  it('ignores the card of an unknown task id', () => {
    expect(getDueTaskIds(['a'], cards, now)).toEqual(['a'])
  })

  it.each([
    ['Europe/Moscow', '2027-01-14T00:00+03:00', '2027-01-14T23:59+03:00', true],
    ['Europe/Moscow', '2027-01-14T23:59+03:00', '2027-01-15T00:00+03:00', false],
    ['Europe/Rome', '2027-03-28T00:30+01:00', '2027-03-29T00:00+02:00', false],
    ['Europe/Rome', '2027-10-31T00:10+02:00', '2027-10-31T23:50+01:00', true],
    ['Asia/Tokyo', '2027-01-14T12:00Z', '2027-01-14T18:00Z', false],
    ['America/New_York', '2027-01-14T12:00Z', '2027-01-14T18:00Z', true],
  ])('in %s at %s, reports a card for %s as due: %s', (timeZone, currentTime, dueAt, expected) => {
    setTimeZone(timeZone)

    expect(getDueTaskIds(['a'], buildCards({ a: dueAt }), new Date(currentTime)).includes('a')).toBe(expected)
  })

  it('finds the earliest due date among the given tasks', () => {
    expect(findEarliestDueDate(['c', 'a'], cards)).toEqual(new Date('2027-01-10T12:00Z'))
  })

  it('finds no due date without cards', () => {
    expect(findEarliestDueDate(['a'], {})).toBeNull()
  })
})

it('lists the tasks last answered wrong, the least recently seen first', () => {
  const progressMap = buildProgressMap([
    { taskId: 'a', streak: 0, lastSeenAt: '2027-01-10T12:00Z' },
    { taskId: 'b', streak: 1, attempts: 9 },
    { taskId: 'c', streak: 0, lastSeenAt: '2027-01-05T12:00Z' },
  ])

  expect(getMistakeTaskIds(['a', 'b', 'c', 'd'], progressMap)).toEqual(['c', 'a'])
})

describe('weak rules', () => {
  /** Each row is one task, as `[ruleId, correctCount, attempts]`. */
  function findWeakRules(...rows) {
    const tasks = rows.map(([ruleId], index) => buildTask({ id: `${index}`, ruleId }))
    const records = rows.map(([, correctCount, attempts], index) => ({ taskId: `${index}`, correctCount, attempts }))
    return getWeakRules(tasks, buildProgressMap(records))
  }

  it.each([
    [0, 4, 0],
    [3, 5, 1],
    [4, 5, 0],
    [799, 1000, 1],
  ])('finds for %i correct answers of %i a weak rule count of %i', (correctCount, attempts, expectedCount) => {
    expect(findWeakRules(['a', correctCount, attempts])).toHaveLength(expectedCount)
  })

  it('sums the answers of all tasks of a rule', () => {
    expect(findWeakRules(['a', 3, 3], ['a', 0, 3])).toMatchObject([{ ruleId: 'a', lessonId: 1, accuracyPercent: 50 }])
  })

  it('keeps the three rules with the lowest accuracy, the lowest first', () => {
    const rules = findWeakRules(['a', 7, 10], ['b', 2, 10], ['c', 6, 10], ['d', 1, 10])

    expect(rules.map((rule) => rule.ruleId)).toEqual(['d', 'b', 'c'])
  })
})
