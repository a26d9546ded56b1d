import type { Task } from '../course'
import { createTiles } from '../tiles'
import { rankCandidates, type Candidate } from './rankCandidates'
import { getSoundKey } from './soundKey'
import { findTileRuns } from './tileRuns'
import { getWordSounds } from './wordSounds'

/** The number of candidates kept at each word, which makes the search linear in the word count. */
const BEAM_WIDTH = 8

/** Returns the best assignment of `spellings` to `task`'s tiles. A word is unmatched only if no unused tile fits. */
export function assignTiles(task: Task, spellings: readonly string[]): Candidate {
  const wordSounds = getWordSounds(spellings)
  const tiles = createTiles(task).map(({ word }) => ({ word, soundKey: getSoundKey(word) }))
  const emptyCandidate: Candidate = { tokens: [], unusedTiles: tiles, unmatchedIndexes: [] }
  const candidatesByEndIndex = [[emptyCandidate], ...spellings.map((): Candidate[] => [])]

  function getBestCandidates(endIndex: number): Candidate[] {
    return rankCandidates(task, spellings, candidatesByEndIndex[endIndex] ?? []).slice(0, BEAM_WIDTH)
  }

  for (const index of spellings.keys()) {
    for (const candidate of getBestCandidates(index)) {
      const runs = findTileRuns(wordSounds, index, candidate.unusedTiles)
      for (const { tokens, unusedTiles, endIndex } of runs) {
        candidatesByEndIndex[endIndex]?.push({ ...candidate, tokens: [...candidate.tokens, ...tokens], unusedTiles })
      }
      if (runs.length === 0) {
        candidatesByEndIndex[index + 1]?.push({
          ...candidate,
          unmatchedIndexes: [...candidate.unmatchedIndexes, index],
        })
      }
    }
  }
  return getBestCandidates(spellings.length)[0] ?? emptyCandidate
}
