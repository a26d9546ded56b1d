import { buildTask } from '@test/builders'
import { findGlossarySchemaDefects, findMissingGlosses, findUnusedGlosses } from './glossaryChecks'

const entry = { lemma: 'parlare', glossRu: 'говорить', forms: { parlo: 'я говорю', parli: 'ты говоришь' } }

it.each([
  ['glossRu', { glossRu: '' }],
  ['article', { article: 'un' }],
  ['forms', { forms: {} }],
  ['forms.parlo', { forms: { parlo: '' } }],
  ['forms.non parlo', { forms: { 'non parlo': 'я не говорю' } }],
  ['note', { note: 'глагол' }],
])('reports an invalid %s with the lemma', (path, fields) => {
  expect(findGlossarySchemaDefects([{ ...entry, ...fields }])).toEqual([expect.stringMatching(`^parlare: ${path}: `)])
})

it.each([
  ['an answer token', { answer: 'parlo, parla', distractors: 'parli' }],
  ['a distractor', { answer: 'parlo', distractors: 'parli parla' }],
])('reports %s without a gloss, with the task id', (_, fields) => {
  expect(findMissingGlosses([entry], [buildTask(fields)])).toEqual(['01-001: no gloss for "parla"'])
})

it('reports a form that no tile uses', () => {
  const task = buildTask({ answer: 'io parlo', distractors: 'parla' })

  expect(findUnusedGlosses([entry], [task])).toEqual(['parlare: no tile uses "parli"'])
})
