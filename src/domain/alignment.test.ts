import { buildTask } from '@test/builders'
import * as fc from 'fast-check'
import { alignAnswer, countMistakes, getMistakeType } from './alignment'
import { isAnswerCorrect } from './answer'

/** Renders a wrong word in brackets and a gap as an underscore. */
function renderMarks(task, text) {
  const tokens = text.split(' ')
  const renderWord = ({ type, index }) => (type === 'wrong' ? `[${tokens[index]}]` : tokens[index])
  return alignAnswer(task, tokens)
    .marks.map((mark) => (mark.type === 'gap' ? '_' : renderWord(mark)))
    .join(' ')
}

it.each([
  ['io non parlo', 'io non parlo', 'io non parlo'],
  ['io non parlo', 'io parlo', 'io _ parlo'],
  ['io non parlo', 'non', '_ non _'],
  ['io non parlo', 'io no parlo', 'io [no] parlo'],
  ['io non parlo', 'io no parli', 'io [no] [parli]'],
  ['io non parlo', 'io no non parlo', 'io [no] non parlo'],
  ['io non parlo', 'tu parlo', '[tu] _ parlo'],
  ['la mamma apre la porta', 'il mamma apre la porta', '[il] mamma apre la porta'],
  ['scusi, Marco', 'scusi marco', 'scusi marco'],
])('marks for "%s" the answer "%s" as "%s"', (answer, text, expected) => {
  expect(renderMarks(buildTask({ answer }), text)).toBe(expected)
})

it('marks one word when one word is misplaced', () => {
  expect(renderMarks(buildTask({ answer: 'non parlo bene russo' }), 'parlo bene russo non')).toBe(
    '_ parlo bene russo [non]',
  )
})

it('lists the indexes of the expected tokens that differ', () => {
  expect(alignAnswer(buildTask({ answer: 'io non parlo' }), ['io', 'parli']).differingIndexes).toEqual([1, 2])
})

it('aligns with the nearest accepted answer', () => {
  const task = buildTask({ answer: 'io non parlo', alternatives: ['non parlo'] })

  expect(alignAnswer(task, ['non', 'parli']).expectedTokens).toEqual(['non', 'parlo'])
})

it('aligns with the earliest accepted answer on a tie', () => {
  const task = buildTask({ answer: 'oggi lavoro', alternatives: ['lavoro oggi'] })

  expect(alignAnswer(task, ['lavoro']).expectedTokens).toEqual(['oggi', 'lavoro'])
})

it.each([
  ['io parlo non', 'wordOrder'],
  ['parlo non', 'wordOrder'],
  ['io parlo', 'missingWord'],
  ['io non parli', 'wordChoice'],
])('classifies "%s" as a %s mistake', (text, expected) => {
  const task = buildTask({ answer: 'io non parlo', alternatives: ['non parlo'] })

  expect(getMistakeType(task, text.split(' '))).toBe(expected)
})

describe('for any strip', () => {
  const task = buildTask({ answer: 'la mamma apre la porta', alternatives: ['apre la porta'] })
  const stripArbitrary = fc.shuffledSubarray([...task.answerTokens, ...task.distractors])
  const parameters = { seed: 1, numRuns: 500, examples: [[task.answerTokens], [task.altAnswers[0]]] }

  it('marks each given token once, in order', () => {
    const property = fc.property(stripArbitrary, (tokens) => {
      const wordMarks = alignAnswer(task, tokens).marks.filter((mark) => mark.type !== 'gap')

      expect(wordMarks.map((mark) => mark.index)).toEqual([...tokens.keys()])
    })

    fc.assert(property, parameters)
  })

  it('counts a mistake exactly when the answer is wrong', () => {
    const property = fc.property(stripArbitrary, (tokens) => {
      expect(countMistakes(alignAnswer(task, tokens)) === 0).toBe(isAnswerCorrect(task, tokens))
    })

    fc.assert(property, parameters)
  })
})
