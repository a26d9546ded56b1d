import { restoreTimeZone, setTimeZone } from '@test/fixtures/timeZone'
import { countAnswer, EMPTY_ACTIVITY, getAnswerCount, getDayStreak } from './activity'

beforeEach(() => setTimeZone('Europe/Moscow'))
afterEach(restoreTimeZone)

/** Each of `localTimes` is read in the current time zone. */
function countAnswers(localTimes, activity = EMPTY_ACTIVITY) {
  return localTimes.reduce((counted, localTime) => countAnswer(counted, new Date(localTime)), activity)
}

describe('daily counts', () => {
  it('starts a new day at local midnight', () => {
    const activity = countAnswers(['2027-01-14T00:00', '2027-01-14T23:59:59', '2027-01-15T00:00'])

    expect(activity.countsByDay).toEqual({ '2027-01-14': 2, '2027-01-15': 1 })
  })

  it('reports 0 for a day without answers', () => {
    expect(getAnswerCount(countAnswers(['2027-01-14T12:00']), new Date('2027-01-15T12:00'))).toBe(0)
  })
})

describe('the streak', () => {
  it('is 0 without answers', () => {
    expect(getDayStreak(EMPTY_ACTIVITY, new Date('2027-01-14T12:00'))).toBe(0)
  })

  it.each([
    ['2027-01-01T12:00', 3],
    ['2027-01-02T00:00', 3],
    ['2027-01-02T23:59:59', 3],
    ['2027-01-03T00:00', 0],
  ])('of three days that ended on January 1 is at %s %i', (localTime, expected) => {
    const activity = countAnswers(['2026-12-30T12:00', '2026-12-31T12:00', '2027-01-01T12:00'])

    expect(getDayStreak(activity, new Date(localTime))).toBe(expected)
  })

  it('restarts after a missed day', () => {
    const activity = countAnswers(['2027-01-11T12:00', '2027-01-12T23:59', '2027-01-14T00:00'])

    expect(getDayStreak(activity, new Date('2027-01-14T12:00'))).toBe(1)
  })
})

describe('daylight saving', () => {
  it.each([
    ['Europe/Rome', ['2027-03-27T23:30', '2027-03-28T23:30', '2027-03-29T00:30']],
    ['Europe/Rome', ['2027-10-30T00:10', '2027-10-31T00:10', '2027-11-01T23:50']],
    ['America/Santiago', ['2027-09-04T00:30', '2027-09-05T12:00', '2027-09-06T00:30']],
    ['America/Nuuk', ['2027-03-26T12:00', '2027-03-27T12:00', '2027-03-28T23:30']],
  ])('keeps the streak in %s over %j', (timeZone, localTimes) => {
    setTimeZone(timeZone)

    expect(getDayStreak(countAnswers(localTimes), new Date(localTimes[2]))).toBe(3)
  })

  it.each([
    ['Europe/Rome', ['2027-03-27T23:50', '2027-03-29T00:10']],
    ['America/Nuuk', ['2027-03-26T12:00', '2027-03-28T23:30']],
  ])('restarts the streak in %s when the 23-hour day between %j is missed', (timeZone, localTimes) => {
    setTimeZone(timeZone)

    expect(getDayStreak(countAnswers(localTimes), new Date(localTimes[1]))).toBe(1)
  })

  it('counts both ends of a 25-hour day as one day', () => {
    setTimeZone('Europe/Rome')

    expect(countAnswers(['2027-10-31T00:10', '2027-10-31T23:50']).countsByDay).toEqual({ '2027-10-31': 2 })
  })
})

describe('travel to the east that skips a local day', () => {
  let activity

  beforeEach(() => {
    setTimeZone('America/Los_Angeles')
    activity = countAnswers(['2027-01-13T20:00', '2027-01-14T20:00'])
    setTimeZone('Asia/Tokyo')
  })

  it('keeps the streak until the end of the next local day', () => {
    expect(getDayStreak(activity, new Date('2027-01-16T23:59'))).toBe(3)
  })

  it('ends the streak after the next local day', () => {
    expect(getDayStreak(activity, new Date('2027-01-17T00:00'))).toBe(0)
  })

  it('continues the streak with later answers', () => {
    const continued = countAnswers(['2027-01-16T13:00', '2027-01-17T13:00'], activity)

    expect(getDayStreak(continued, new Date('2027-01-17T14:00'))).toBe(5)
  })

  it('credits no answers to the skipped day', () => {
    expect(getAnswerCount(countAnswers(['2027-01-16T13:00'], activity), new Date('2027-01-15T12:00'))).toBe(0)
  })
})

describe('travel to the west that repeats a local day', () => {
  let activity

  beforeEach(() => {
    setTimeZone('Asia/Tokyo')
    activity = countAnswers(['2027-01-13T08:00', '2027-01-14T08:00', '2027-01-15T01:00'])
    setTimeZone('America/Los_Angeles')
  })

  it('keeps the streak', () => {
    expect(getDayStreak(activity, new Date('2027-01-14T18:00'))).toBe(3)
  })

  it('counts the repeated day once', () => {
    const continued = countAnswers(['2027-01-14T18:00', '2027-01-15T18:00', '2027-01-16T18:00'], activity)

    expect(getDayStreak(continued, new Date('2027-01-16T19:00'))).toBe(4)
  })
})

describe('a clock that was set back', () => {
  const localTimes = ['2027-01-12T12:00', '2027-01-13T12:00', '2027-01-14T12:00']

  it.each(['2027-01-13T12:00', '2027-01-11T12:00'])('keeps the streak at %s', (localTime) => {
    expect(getDayStreak(countAnswers(localTimes), new Date(localTime))).toBe(3)
  })

  it('adds an answer to the earlier day and keeps the later days', () => {
    const { countsByDay } = countAnswers([...localTimes, '2027-01-12T13:00'])

    expect(countsByDay).toEqual({ '2027-01-12': 2, '2027-01-13': 1, '2027-01-14': 1 })
  })

  it('continues the streak once the clock is corrected', () => {
    const activity = countAnswers([...localTimes, '2020-05-01T12:00', '2027-01-15T12:00'])

    expect(getDayStreak(activity, new Date('2027-01-15T13:00'))).toBe(4)
  })
})
