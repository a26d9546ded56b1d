import { changeFirstRule, changeFirstTask, validLesson } from './lessonMutations'
import { createSpellChecker, findGlossaryMisspellings, findLessonMisspellings } from './spellingChecks'

let findMisspellings

beforeAll(async () => {
  findMisspellings = await createSpellChecker()
})

it.each([
  ['lavorro', { answerTokens: ['io', 'lavorro'] }],
  ["un'amico", { answerTokens: ["un'", 'amico'] }],
  ['perchè', { altAnswers: [['perchè', 'lavoro']] }],
  ['mangiiamo', { distractors: ['mangiiamo'] }],
  ['роботаю', { promptRu: 'Я роботаю.' }],
  ['вежлево', { hintRu: 'вежлево' }],
  ['оканчание', { explanationRu: 'Здесь оканчание **-o**.' }],
])('reports "%s" with the task id', (word, fields) => {
  expect(findLessonMisspellings(findMisspellings, changeFirstTask(fields))).toEqual([
    `${validLesson.tasks[0].id}: misspelled "${word}"`,
  ])
})

it.each([
  ['parlliamo', { table: [['noi', 'parll**iamo**']] }],
  ['italliano', { examples: [{ textIt: 'Parlo italliano.', textRu: 'Я говорю.' }] }],
])('reports "%s" with the rule id', (word, fields) => {
  expect(findLessonMisspellings(findMisspellings, changeFirstRule(fields))).toEqual([
    `${validLesson.rules[0].id}: misspelled "${word}"`,
  ])
})

it('reports a misspelled title with the lesson id', () => {
  expect(findLessonMisspellings(findMisspellings, { ...validLesson, titleRu: 'Глоголы' })).toEqual([
    'lesson 1: misspelled "Глоголы"',
  ])
})

it.each([
  ['parlarre', { lemma: 'parlarre' }],
  ['гаворить', { glossRu: 'гаворить' }],
  ['гаворю', { forms: { parlo: 'я гаворю' } }],
])('reports "%s" in the glossary with the lemma', (word, fields) => {
  const entry = { lemma: 'parlare', glossRu: 'говорить', forms: { parlo: 'я говорю' }, ...fields }

  expect(findGlossaryMisspellings(findMisspellings, [entry])).toEqual([`${entry.lemma}: misspelled "${word}"`])
})
