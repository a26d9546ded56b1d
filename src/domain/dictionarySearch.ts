import type { GlossaryEntry } from './course'
import { normalizeToken } from './tokens'

/** Grave, acute and the dots of ё. The breve of й stays. */
const ACCENT_MARKS = /[\u0300\u0301\u0308]/g

/** Removes case, accents, punctuation and apostrophes, which people also type in place of an accent: `perche'`. */
export function foldText(text: string): string {
  return normalizeToken(text)
    .normalize('NFD')
    .replace(ACCENT_MARKS, '')
    .replace(/['()]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Returns each Italian form and each Russian meaning of `entry`, folded. */
export function createSearchTerms(entry: GlossaryEntry, headword: string): string[] {
  const meanings = [entry.glossRu, ...Object.values(entry.forms)].flatMap((gloss) =>
    gloss.replace(/\(.*?\)/g, '').split(/[,;]/),
  )
  return [...new Set([entry.lemma, headword, ...Object.keys(entry.forms), ...meanings].map(foldText))]
}

/** From the closest kind of match to the loosest. */
const MATCH_TESTS: readonly ((term: string, query: string) => boolean)[] = [
  (term, query) => term === query,
  (term, query) => term.startsWith(query),
  (term, query) => term.includes(` ${query}`),
  (term, query) => term.includes(query),
]

/** Returns the entries that match `query`, the closest first. A blank query matches all. */
export function searchEntries<Entry extends { readonly searchTerms: readonly string[] }>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const foldedQuery = foldText(query)
  if (foldedQuery === '') return entries
  const candidates = entries.filter((entry) => entry.searchTerms.some((term) => term.includes(foldedQuery)))
  const matches = MATCH_TESTS.flatMap((isMatch) =>
    candidates.filter((entry) => entry.searchTerms.some((term) => isMatch(term, foldedQuery))),
  )
  return [...new Set(matches)]
}
