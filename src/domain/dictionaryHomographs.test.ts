import { buildTask } from '@test/builders'
import { filterTasksByMeaning } from './dictionaryHomographs'

const LAVORARE = { lemma: 'lavorare', glossRu: 'работать', forms: { lavoro: 'я работаю' } }
const LAVORO = { lemma: 'lavoro', glossRu: 'работа', forms: { lavoro: 'работа' } }
const DISEGNARE = { lemma: 'disegnare', glossRu: 'рисовать', forms: { disegno: 'я рисую', disegni: 'ты рисуешь' } }
const DISEGNO = { lemma: 'disegno', glossRu: 'рисунок', forms: { disegno: 'рисунок' } }
const UNO = { lemma: 'uno', glossRu: 'один', forms: { una: "одна; l'una — час дня или ночи" } }
const UN = { lemma: 'un', glossRu: 'неопределённый артикль', forms: { una: 'неопределённый артикль' } }

function getIntendedLemmas(entries, promptRu) {
  const tasks = [buildTask({ promptRu })]
  const getHomographs = (entry) => entries.filter((other) => other !== entry)
  return entries
    .filter((entry) => filterTasksByMeaning(tasks, entry, getHomographs(entry)).length > 0)
    .map((entry) => entry.lemma)
}

it.each([
  ['Я работаю.', 'lavorare', [LAVORARE, LAVORO]],
  ['Я закончил работу.', 'lavoro', [LAVORARE, LAVORO]],
  ['Ты рисуешь?', 'disegnare', [DISEGNARE, DISEGNO]],
  ['Это мои рисунки.', 'disegno', [DISEGNARE, DISEGNO]],
])('gives «%s» to %s alone, although both meanings share a stem', (promptRu, expectedLemma, entries) => {
  expect(getIntendedLemmas(entries, promptRu)).toEqual([expectedLemma])
})

it('gives a prompt without any of the meanings to no entry', () => {
  expect(getIntendedLemmas([LAVORARE, LAVORO], 'Я пою.')).toEqual([])
})

it('does not take a usage note for a meaning', () => {
  expect(getIntendedLemmas([UNO, UN], 'Апельсин или банан?')).toEqual([])
})

it('keeps every task of a word without homographs', () => {
  expect(getIntendedLemmas([LAVORO], 'Я пою.')).toEqual(['lavoro'])
})
