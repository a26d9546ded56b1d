import { buildTask } from '@test/builders'
import { getExplanation } from './getExplanation'

it.each([
  ['non io parlo', '**Слова верные, но порядок другой.** '],
  ['io parlo', '**В ответе не все слова.** '],
  ['io no parlo', ''],
])('starts the explanation of `%s` with "%s"', (answer, expectedNote) => {
  const task = buildTask()

  expect(getExplanation(task, answer.split(' '))).toBe(expectedNote + task.explanationRu)
})
