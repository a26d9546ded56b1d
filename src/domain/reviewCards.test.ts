import { buildReviewCard } from '@test/builders'
import { differenceInHours } from 'date-fns/differenceInHours'
import { scheduleReview } from './reviewCards'

const answeredAt = new Date('2027-01-14T12:00:00Z')

function getIntervalDays({ dueAt, reviewedAt }) {
  return differenceInHours(dueAt, reviewedAt) / 24
}

function reviewDueCard(card, isCorrect) {
  return scheduleReview(card, isCorrect, new Date(card.dueAt))
}

it.each([
  [false, 1],
  [true, 3],
])('schedules a first answer with the verdict %s in %i days', (isCorrect, expectedDays) => {
  expect(getIntervalDays(scheduleReview(undefined, isCorrect, answeredAt))).toBe(expectedDays)
})

it('lengthens the interval after a correct review', () => {
  const card = scheduleReview(undefined, true, answeredAt)

  expect(getIntervalDays(reviewDueCard(card, true))).toBeGreaterThan(getIntervalDays(card))
})

it('shortens the interval after a wrong review', () => {
  const card = reviewDueCard(scheduleReview(undefined, true, answeredAt), true)

  expect(getIntervalDays(reviewDueCard(card, false))).toBeLessThan(getIntervalDays(card))
})

it('does not lengthen the interval for a repetition on the same day', () => {
  const card = scheduleReview(undefined, true, answeredAt)

  expect(scheduleReview(card, true, answeredAt).dueAt).toBe(card.dueAt)
})

it('limits the interval to about a year', () => {
  const card = scheduleReview(buildReviewCard({ stability: 5000 }), true, answeredAt)

  // ts-fsrs keeps Good one day above Hard, also at the maximum interval.
  expect(getIntervalDays(card)).toBeLessThanOrEqual(366)
})

it('schedules from the current time after the clock was set back', () => {
  const card = scheduleReview(undefined, true, new Date('2028-06-01T12:00:00Z'))

  expect(scheduleReview(card, true, answeredAt).dueAt).toBe('2027-01-17T12:00:00.000Z')
})
