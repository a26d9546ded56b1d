import { restoreTimeZone, setTimeZone } from '@test/fixtures/timeZone'
import { getMonthWeeks, getWeekDays } from './calendarDays'

function getDayNumbers(dates) {
  return dates.map((date) => date.getDate())
}

afterEach(restoreTimeZone)

it('ends the week with Sunday', () => {
  expect(getDayNumbers(getWeekDays(new Date(2027, 0, 17)))).toEqual([11, 12, 13, 14, 15, 16, 17])
})

it('has seven days in a week where daylight saving skips midnight', () => {
  setTimeZone('America/Santiago')

  expect(getDayNumbers(getWeekDays(new Date(2027, 8, 5, 12)))).toEqual([30, 31, 1, 2, 3, 4, 5])
})

it.each([
  ['February 2027', new Date(2027, 1, 10), [1, 8, 15, 22]],
  ['May 2027', new Date(2027, 4, 10), [26, 3, 10, 17, 24, 31]],
])('covers %s with whole weeks', (_, date, expectedMondays) => {
  expect(getDayNumbers(getMonthWeeks(date).map(([monday]) => monday))).toEqual(expectedMondays)
})
