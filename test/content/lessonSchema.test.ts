import { findSchemaDefects } from './lessonSchema'
import { changeFirstRule, changeFirstTask, validLesson } from './lessonMutations'

it.each([
  ['form', 'question'],
  ['promptRu', 'Я работаю'],
  ['hintRu', ''],
  ['answerTokens', ['io lavoro']],
  ['answerTokens', ['io', 'lavoro,']],
  ['answerTokens', ['l’', 'amico']],
  ['altAnswers', undefined],
  ['distractors', ['работаю']],
  ['explanationRu', 'я'.repeat(161)],
  ['explanationRu', 'Окончание **-o.'],
  ['explanationRu', 'Артикль l’.'],
  ['unknownField', 1],
])('reports with the task id that %s is %j', (field, value) => {
  expect(findSchemaDefects(changeFirstTask({ [field]: value }))).toEqual([
    expect.stringMatching(`^${validLesson.tasks[0].id}: tasks.0.${field}`),
  ])
})

it.each([
  ['examples', []],
  ['table', [['io', 'parlo', 'говорю']]],
])('reports with the rule id that %s is %j', (field, value) => {
  expect(findSchemaDefects(changeFirstRule({ [field]: value }))).toEqual([
    expect.stringMatching(`^${validLesson.rules[0].id}: rules.0.${field}`),
  ])
})

it('reports an empty note with the lesson id', () => {
  expect(findSchemaDefects({ ...validLesson, noteRu: '' })).toEqual([expect.stringMatching('^lesson 1: noteRu')])
})
