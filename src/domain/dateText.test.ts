import { formatDate } from './dateText'

it.each([
  ['weekday', 'пн'],
  ['dayAndMonth', '3 мая'],
  ['monthAndYear', 'май 2027'],
  ['fullDate', '3 мая 2027 года'],
])('formats %s as «%s»', (patternName, expectedText) => {
  expect(formatDate(new Date(2027, 4, 3), patternName)).toBe(expectedText)
})
