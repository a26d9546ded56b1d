import type { GlossaryEntry, Task } from './course'
import { filterTasksByMeaning } from './dictionaryHomographs'
import { createSearchTerms } from './dictionarySearch'
import { createTiles, getWords } from './tiles'
import { getTileWord, joinTokens } from './tokens'

export type DictionaryEntry = GlossaryEntry & {
  readonly id: number
  /** The lemma, with its article when it is a noun. */
  readonly headword: string
  /** The tasks that have the word on a tile, in course order. */
  readonly tasks: readonly Task[]
  readonly firstLessonId: number
  readonly searchTerms: readonly string[]
}

function groupByKeys<Item>(items: readonly Item[], getKeys: (item: Item) => readonly string[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key) ?? []
      group.push(item)
      groups.set(key, group)
    }
  }
  return groups
}

export function buildDictionary(glossary: readonly GlossaryEntry[], tasks: readonly Task[]): DictionaryEntry[] {
  const tasksByWord = groupByKeys(tasks, (task) => getWords(createTiles(task)))
  const entriesByForm = groupByKeys(glossary, (entry) => Object.keys(entry.forms))

  return glossary.map((entry, id) => {
    const forms = Object.keys(entry.forms)
    const getTasks = (form: string) => tasksByWord.get(form) ?? []
    const getHomographs = (form: string) => (entriesByForm.get(form) ?? []).filter((other) => other !== entry)
    const matchingTasks = forms.flatMap((form) => filterTasksByMeaning(getTasks(form), entry, getHomographs(form)))
    const headword = joinTokens(entry.article ? [entry.article, entry.lemma] : [entry.lemma])
    const lessonTasks = matchingTasks.length > 0 ? matchingTasks : forms.flatMap(getTasks)
    return {
      ...entry,
      id,
      headword,
      tasks: [...new Set(matchingTasks)].sort((first, second) => (first.id < second.id ? -1 : 1)),
      firstLessonId: Math.min(...lessonTasks.map((task) => task.lessonId)),
      searchTerms: createSearchTerms(entry, headword),
    }
  })
}

/** Returns the tasks whose answer uses the word, as opposed to those where it is only a distractor. */
export function getExampleTasks(entry: DictionaryEntry): Task[] {
  return entry.tasks.filter((task) => task.answerTokens.some((token) => getTileWord(token) in entry.forms))
}
