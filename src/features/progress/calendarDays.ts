import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval'
import { endOfISOWeek } from 'date-fns/endOfISOWeek'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import { startOfMonth } from 'date-fns/startOfMonth'

/** Returns Monday to Sunday. */
export function getWeekDays(date: Date): Date[] {
  return eachDayOfInterval({ start: startOfISOWeek(date), end: endOfISOWeek(date) })
}

/** Returns whole weeks, so the first and the last can include days of the neighboring months. */
export function getMonthWeeks(date: Date): Date[][] {
  return eachWeekOfInterval({ start: startOfMonth(date), end: endOfMonth(date) }, { weekStartsOn: 1 }).map(getWeekDays)
}
