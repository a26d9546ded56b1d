import { buildTask } from '@test/builders'
import { addAnswerReport, createFeedbackMessage, EMPTY_DRAFT, findLengthError, getFeedbackLength } from './feedback'

it.each([
  ['  идея \n', 4],
  ['два слова', 9],
  ['🍕', 1],
  [' \n ', 0],
])('counts %j as %i characters', (text, expected) => {
  expect(getFeedbackLength(text)).toBe(expected)
})

it.each([
  [0, 'tooShort'],
  [9, 'tooShort'],
  [10, null],
  [2000, null],
  [2001, 'tooLong'],
])('reports for a trimmed length of %i the error %s', (length, expected) => {
  expect(findLengthError(` ${'я'.repeat(length)} `)).toBe(expected)
})

it.each([
  [null, 'Parolino: отзыв'],
  [5, 'Parolino: отзыв, урок 5'],
])('creates for lessonId %s a message with the subject "%s"', (lessonId, subject) => {
  expect(createFeedbackMessage({ text: ' Добавьте игру ', lessonId })).toEqual({ subject, body: 'Добавьте игру' })
})

describe('addAnswerReport', () => {
  const task = buildTask({ id: '04-012', lessonId: 4, promptRu: 'Я вижу друга.' })
  const givenTokens = ['vedo', "l'", 'amico']
  const report = "Задание 04-012: Я вижу друга.\nМой ответ тоже верный: «vedo l'amico»"

  it('fills in the lesson, task id, prompt and answer', () => {
    expect(addAnswerReport(EMPTY_DRAFT, task, givenTokens)).toEqual({ text: report, lessonId: 4 })
  })

  it('keeps the text that was already typed', () => {
    expect(addAnswerReport({ text: 'Идея', lessonId: null }, task, givenTokens).text).toBe(`Идея\n\n${report}`)
  })

  it('does not add the same report twice', () => {
    expect(addAnswerReport({ text: report, lessonId: 4 }, task, givenTokens).text).toBe(report)
  })
})
