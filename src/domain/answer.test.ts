import { buildTask } from '@test/builders'
import { findOtherAnswer, isAnswerCorrect, shouldAutoCheck } from './answer'

const task = buildTask({ answer: 'io non parlo', alternatives: ['non parlo'] })

describe('isAnswerCorrect', () => {
  it.each(['io non parlo', 'non parlo', 'IO Non parlo.'])('accepts "%s"', (text) => {
    expect(isAnswerCorrect(task, text.split(' '))).toBe(true)
  })

  it.each(['', 'io non', 'io parlo', 'io parlo non', 'io non parli', 'io non parlo no'])('rejects "%s"', (text) => {
    expect(isAnswerCorrect(task, text.split(' '))).toBe(false)
  })

  it.each([
    ["c'è Anna", 'c’è anna'],
    ['è tardi', 'e\u0300 tardi'],
    ['scusi, signora', 'scusi signora'],
  ])('treats "%s" and "%s" as the same answer', (answer, text) => {
    expect(isAnswerCorrect(buildTask({ answer }), text.split(' '))).toBe(true)
  })

  it.each([
    ['è tardi', 'e tardi'],
    ["un' amica", 'un amica'],
    ['perché no', 'perchè no'],
  ])('distinguishes "%s" from "%s"', (answer, text) => {
    expect(isAnswerCorrect(buildTask({ answer }), text.split(' '))).toBe(false)
  })
})

it.each([
  ['io', false],
  ['io non', false],
  ['non parli', false],
  ['non parlo', true],
  ['io non parli', true],
  ['io non parli no', true],
])('decides for the strip "%s" that auto-check is %s', (text, expected) => {
  expect(shouldAutoCheck(task, text.split(' '))).toBe(expected)
})

describe('findOtherAnswer', () => {
  it.each([
    ['io non parlo', 'non parlo'],
    ['non parlo', 'io non parlo'],
  ])('offers for "%s" the version "%s"', (text, expected) => {
    expect(findOtherAnswer(task, text.split(' '))).toEqual(expected.split(' '))
  })

  it('offers nothing when the task has one answer', () => {
    expect(findOtherAnswer(buildTask({ answer: 'scusi, signora' }), ['scusi', 'signora'])).toBeUndefined()
  })
})
