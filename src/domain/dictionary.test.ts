import { buildTask } from '@test/builders'
import { buildDictionary, getExampleTasks } from './dictionary'

const PARLARE = { lemma: 'parlare', glossRu: 'говорить', forms: { parlo: 'я говорю', parli: 'ты говоришь' } }
const ESSERE = { lemma: 'essere', glossRu: 'быть', forms: { sei: 'ты есть' } }
const SEI = { lemma: 'sei', glossRu: 'шесть', forms: { sei: 'шесть' } }

function getIds(tasks) {
  return tasks.map((task) => task.id)
}

it.each([
  ['la', 'casa', 'la casa'],
  ["l'", 'amico', "l'amico"],
  [undefined, 'parlare', 'parlare'],
])('joins the article %s and the lemma %s into the headword', (article, lemma, expectedHeadword) => {
  const [entry] = buildDictionary([{ ...PARLARE, article, lemma }], [buildTask()])

  expect(entry.headword).toBe(expectedHeadword)
})

it('lists each task of a word once, in course order', () => {
  const tasks = [buildTask({ id: '01-001', answer: 'tu parli' }), buildTask({ id: '01-002' })]

  expect(getIds(buildDictionary([PARLARE], tasks)[0].tasks)).toEqual(['01-001', '01-002'])
})

it('finds a word whose token ends in a comma', () => {
  const tasks = [buildTask({ answer: 'parlo, ma', distractors: 'no' })]

  expect(buildDictionary([PARLARE], tasks)[0].tasks).toEqual(tasks)
})

it('takes the first lesson of a homograph from the tasks with its meaning', () => {
  const tasks = [
    buildTask({ id: '04-001', lessonId: 4, answer: 'sei a casa', promptRu: 'Ты дома?' }),
    buildTask({ id: '07-001', lessonId: 7, answer: 'ho sei gatti', promptRu: 'У меня шесть котов.' }),
  ]

  expect(buildDictionary([ESSERE, SEI], tasks).map((entry) => entry.firstLessonId)).toEqual([4, 7])
})

it('gives no example from a task where the word is only a distractor', () => {
  const tasks = [buildTask({ id: '01-001', answer: 'io canto' }), buildTask({ id: '01-002' })]

  expect(getIds(getExampleTasks(buildDictionary([PARLARE], tasks)[0]))).toEqual(['01-002'])
})
