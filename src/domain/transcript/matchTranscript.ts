import type { Task } from '../course'
import { assignTiles } from './assignTiles'
import { getWrittenTexts, splitWords, type Word } from './splitWords'

type TranscriptMatch = {
  /** Tile words in spoken order. */
  tokens: string[]
  /** As the recognizer wrote them, without punctuation. */
  unmatchedWords: string[]
}

/** Several times the length of any answer. Later words are reported as unmatched without a search. */
const MAX_SEARCHED_WORD_COUNT = 64

function matchWords(task: Task, words: readonly Word[]): TranscriptMatch {
  const spellings = words.slice(0, MAX_SEARCHED_WORD_COUNT).map((word) => word.spelling)
  const { tokens, unmatchedIndexes } = assignTiles(task, spellings)
  const excessIndexes = [...words.keys()].slice(MAX_SEARCHED_WORD_COUNT)
  return { tokens: [...tokens], unmatchedWords: getWrittenTexts(words, [...unmatchedIndexes, ...excessIndexes]) }
}

/**
 * Matches the first of the recognizer's `alternatives` against the tiles of `task`. Only when it has unmatched words,
 * a later one with as many words and none unmatched replaces it. Choosing by correctness would pass wrong speech.
 */
export function matchTranscript(task: Task, alternatives: readonly string[]): TranscriptMatch {
  const [firstWords = [], ...laterAlternatives] = alternatives.map(splitWords)
  const firstMatch = matchWords(task, firstWords)
  if (firstMatch.unmatchedWords.length === 0) return firstMatch
  const completeMatch = laterAlternatives
    .filter((words) => words.length === firstWords.length)
    .map((words) => matchWords(task, words))
    .find((match) => match.unmatchedWords.length === 0)
  return completeMatch ?? firstMatch
}
