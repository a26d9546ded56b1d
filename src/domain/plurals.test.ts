import { DAY_FORMS, formatCount } from './plurals'

it.each([
  '0 дней',
  '1 день',
  '2 дня',
  '4 дня',
  '5 дней',
  '10 дней',
  '11 дней',
  '14 дней',
  '21 день',
  '22 дня',
  '101 день',
  '111 дней',
  '112 дней',
  '1024 дня',
])('formats "%s"', (expected) => {
  expect(formatCount(parseInt(expected), DAY_FORMS)).toBe(expected)
})
