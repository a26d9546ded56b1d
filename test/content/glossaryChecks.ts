import * as v from 'valibot'
import { createTiles, getWords } from '@/domain/tiles'

const wordSchema = v.pipe(v.string(), v.regex(/^[A-Za-zàèéìòù][a-zàèéìòù']*$/, 'Expected one Italian word'))

const glossSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(80),
  v.check((text) => !text.includes('’'), 'Expected a straight apostrophe'),
)

const entrySchema = v.strictObject({
  lemma: v.pipe(v.string(), v.regex(/^[A-Za-zàèéìòù' ]+$/, 'Expected an Italian word or name')),
  article: v.optional(v.picklist(['il', 'lo', 'la', "l'", 'i', 'gli', 'le'])),
  glossRu: glossSchema,
  forms: v.pipe(v.record(wordSchema, glossSchema), v.minEntries(1)),
})

function getTileWords(task) {
  return getWords(createTiles(task))
}

/** Returns one message per schema violation, prefixed with the lemma of its entry. */
export function findGlossarySchemaDefects(glossary) {
  return glossary.flatMap((entry) =>
    (v.safeParse(entrySchema, entry).issues ?? []).map(
      (issue) => `${entry.lemma}: ${v.getDotPath(issue)}: ${issue.message}`,
    ),
  )
}

export function findMissingGlosses(glossary, tasks) {
  const glossedWords = new Set(glossary.flatMap((entry) => Object.keys(entry.forms)))
  return tasks.flatMap((task) =>
    getTileWords(task)
      .filter((word) => !glossedWords.has(word))
      .map((word) => `${task.id}: no gloss for "${word}"`),
  )
}

export function findUnusedGlosses(glossary, tasks) {
  const tileWords = new Set(tasks.flatMap(getTileWords))
  return glossary.flatMap(({ lemma, forms }) =>
    Object.keys(forms)
      .filter((word) => !tileWords.has(word))
      .map((word) => `${lemma}: no tile uses "${word}"`),
  )
}
