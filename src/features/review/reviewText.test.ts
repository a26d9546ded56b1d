import { describeLessons, describeNextReview } from './reviewText'

it.each([
  [[3, 3], 'Из урока 3'],
  [[10, 2], 'Из уроков 2 и 10'],
  [[4, 1, 3, 2], 'Из уроков 1, 2, 3 и 4'],
  [[1, 2, 3, 4, 5], 'Из разных уроков'],
])('describes the lessons %j as «%s»', (lessonIds, expectedText) => {
  expect(describeLessons(lessonIds)).toBe(expectedText)
})

it.each([
  [new Date(2027, 0, 15, 23, 59), 'завтра'],
  [new Date(2027, 0, 16, 0, 0), '16 января'],
])('names the day of a review at %s as «%s»', (dueDate, expectedDay) => {
  expect(describeNextReview(dueDate, new Date(2027, 0, 14))).toBe(`Следующее повторение — ${expectedDay}`)
})
