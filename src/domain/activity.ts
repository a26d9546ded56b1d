import { addDays } from 'date-fns/addDays'
import { formatISO } from 'date-fns/formatISO'
import { setHours } from 'date-fns/setHours'

export type Activity = {
  /** By local calendar day, as `2027-01-31`. A count of 0 marks a day that a time zone change skipped. */
  readonly countsByDay: Readonly<Record<string, number>>
  readonly lastAnswerAt: string | null
}

export const EMPTY_ACTIVITY: Activity = { countsByDay: {}, lastAnswerAt: null }

export function getDayKey(date: Date): string {
  return formatISO(date, { representation: 'date' })
}

/** Steps from noon: daylight saving can skip a late hour, which would move the result into the following day. */
function getOffsetDayKey(date: Date | string, dayOffset: number): string {
  return getDayKey(addDays(setHours(date, 12), dayOffset))
}

export function getAnswerCount(activity: Activity, date: Date): number {
  return activity.countsByDay[getDayKey(date)] ?? 0
}

/**
 * After travel to the east, the last answer can fall on the day after the one it was recorded on.
 * That day counts as active, so the learner has until the end of the next local day to continue the streak.
 */
function includeSkippedDay({ countsByDay, lastAnswerAt }: Activity): Activity['countsByDay'] {
  if (lastAnswerAt === null) return countsByDay
  const dayKey = getDayKey(new Date(lastAnswerAt))
  const isSkipped = !(dayKey in countsByDay) && getOffsetDayKey(lastAnswerAt, -1) in countsByDay
  return isSkipped ? { ...countsByDay, [dayKey]: 0 } : countsByDay
}

export function countAnswer(activity: Activity, answeredAt: Date): Activity {
  return {
    countsByDay: { ...includeSkippedDay(activity), [getDayKey(answeredAt)]: getAnswerCount(activity, answeredAt) + 1 },
    lastAnswerAt: answeredAt.toISOString(),
  }
}

/**
 * Returns the length of the run of active days that includes today or yesterday.
 * The run can extend past today, after travel to the west or with a clock that was set back.
 */
export function getDayStreak(activity: Activity, now: Date): number {
  const countsByDay = includeSkippedDay(activity)

  function countActiveDays(firstOffset: number, step: number): number {
    let dayCount = 0
    while (getOffsetDayKey(now, firstOffset + dayCount * step) in countsByDay) dayCount++
    return dayCount
  }

  const pastDayCount = countActiveDays(-1, -1)
  if (getDayKey(now) in countsByDay) return pastDayCount + countActiveDays(0, 1)
  return Math.max(pastDayCount, countActiveDays(1, 1))
}
