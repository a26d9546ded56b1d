/** The words that introduce a clock time, for each `HourForm`. */
type ClockPrefix = {
  readonly plural: readonly string[]
  readonly singular: readonly string[]
  readonly noun?: readonly string[]
}

const ADVERBS = [[], ['già'], ['ancora'], ['quasi'], ['ormai'], ['circa']]
const INVARIABLE_WORDS = ['dopo', 'verso', 'entro', 'per', 'tra', 'non']
const MINUTES_CONNECTORS = ['e', 'è', 'meno', '-']

function createPrefix(pluralWords: readonly string[], singularWords: readonly string[]): ClockPrefix {
  return { plural: [...pluralWords, 'le'], singular: [...singularWords, "l'"], noun: singularWords }
}

/** Has no `noun` form, which would drop the wrong article from `è le 12:00`. */
export const ARTICLE_PREFIX: ClockPrefix = { plural: ['le'], singular: ["l'"] }

export const CLOCK_PREFIXES: readonly ClockPrefix[] = [
  { plural: ['alle'], singular: ["all'"], noun: ['a'] },
  { plural: ['dalle'], singular: ["dall'"], noun: ['da'] },
  { plural: ['delle'], singular: ["dell'"], noun: ['di'] },
  ...ADVERBS.map((adverb) => createPrefix(['sono', ...adverb], ['è', ...adverb])),
  ...ADVERBS.map((adverb) => createPrefix(['erano', ...adverb], ['era', ...adverb])),
  ...INVARIABLE_WORDS.map((word) => createPrefix([word], [word])),
]

export function hasWordsAt(spellings: readonly string[], index: number, expectedWords: readonly string[]): boolean {
  return expectedWords.every((word, offset) => spellings[index + offset] === word)
}

export function isMinutesConnector(spelling = ''): boolean {
  return MINUTES_CONNECTORS.includes(spelling)
}

/** Returns true when the number at `index` names an hour: in `alle 14`, but not in `le 14 mele`. */
export function isHourPosition(spellings: readonly string[], index: number): boolean {
  const prefixEnd = spellings[index - 1] === 'ore' ? index - 1 : index
  const nextSpelling = spellings[index + 1]
  const canCountNextWord = nextSpelling !== undefined && !isMinutesConnector(nextSpelling)
  return (canCountNextWord ? CLOCK_PREFIXES : [...CLOCK_PREFIXES, ARTICLE_PREFIX])
    .flatMap((prefix) => [prefix.plural, prefix.singular])
    .some((words) => hasWordsAt(spellings, prefixEnd - words.length, words))
}
