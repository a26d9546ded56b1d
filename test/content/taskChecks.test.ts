import { buildTask } from '@test/builders'
import { findTaskDefects } from './taskChecks'

it('reports nothing for a valid task', () => {
  expect(findTaskDefects(buildTask({ alternatives: ['non parlo'] }), 1)).toEqual([])
})

it.each([
  ['answerTokens has 1 tokens, expected 2 to 8', { answer: 'non' }],
  ['answerTokens has 9 tokens, expected 2 to 8', { answer: 'non a b c d e f g h' }],
  ['alternative "non parlo mai" cannot be built from answerTokens', { alternatives: ['non parlo mai'] }],
  ['alternative "non non parlo" cannot be built from answerTokens', { alternatives: ['non non parlo'] }],
  ['alternative "Io non parlo" is a duplicate', { alternatives: ['Io non parlo'] }],
  ['alternative "non parlo" is a duplicate', { alternatives: ['non parlo', 'non parlo'] }],
  ['alternative "io non" is a prefix of answerTokens', { alternatives: ['io non'] }],
  [
    '9 accepted answers, expected at most 8',
    { answer: 'non a b c', alternatives: ['a', 'b', 'c', 'a b', 'a c', 'b a', 'b c', 'c a'] },
  ],
  ['1 distractors, expected 2 to 4', { distractors: 'parli' }],
  ['5 distractors, expected 2 to 4', { distractors: 'parli parla parlate parlano no' }],
  ['distractor "parli" is a duplicate', { distractors: 'parli parli' }],
  ['distractor "io" is in an answer', { distractors: 'parli io' }],
  ['form is affirmative, expected negative', { form: 'affirmative' }],
  ['form is negative, expected affirmative', { answer: 'io parlo' }],
  ['form is negative, expected interrogative', { promptRu: 'Я не говорю?' }],
  ['form is interrogative, expected negative', { form: 'interrogative' }],
  ['promptRu has no negation', { promptRu: 'Я говорю.' }],
])('reports with the task id: %s', (message, fields) => {
  expect(findTaskDefects(buildTask(fields), 1)).toEqual([`01-001: ${message}`])
})

it('allows ten tokens in lesson 9', () => {
  expect(findTaskDefects(buildTask({ answer: 'non a b c d e f g h i' }), 9)).toEqual([])
})
