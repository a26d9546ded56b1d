import type { GlossaryEntry } from '@/domain/course'
import { buildDictionary, type DictionaryEntry } from '@/domain/dictionary'
import { course } from './course'
import glossaryFile from './glossary.json'

// TypeScript gives each entry every other entry's forms as optional properties, so the inferred type does not fit.
const glossary = glossaryFile as unknown as readonly GlossaryEntry[]

let dictionary: readonly DictionaryEntry[] | undefined

/** Builds the index on first use, which keeps it out of the launch. */
export function getDictionary(): readonly DictionaryEntry[] {
  return (dictionary ??= buildDictionary(glossary, course.tasks))
}

/** Returns each meaning of a tile's word. */
export function getGlosses(word: string): string[] {
  return [...new Set(glossary.flatMap((entry) => entry.forms[word] ?? []))]
}
