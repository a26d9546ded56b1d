import { getAcceptedAnswers, isAnswerCorrect } from '../answer'
import type { Task } from '../course'
import { normalizeToken } from '../tokens'
import { removeDuplicates } from './removeDuplicates'
import type { TileSound } from './tileRuns'

/** One assignment of the first words of a transcript to tiles. */
export type Candidate = {
  readonly tokens: readonly string[]
  readonly unusedTiles: readonly TileSound[]
  readonly unmatchedIndexes: readonly number[]
}

function getCommonPrefixLength(answer: readonly string[], tokens: readonly string[]): number {
  const mismatchIndex = tokens.findIndex(
    (token, index) => normalizeToken(token) !== normalizeToken(answer[index] ?? ''),
  )
  return mismatchIndex === -1 ? tokens.length : mismatchIndex
}

/** Returns the ranking criteria in order of precedence. Lower is better. */
function getCosts(task: Task, spellings: readonly string[], { tokens, unmatchedIndexes }: Candidate): number[] {
  const acceptedLength = Math.max(...getAcceptedAnswers(task).map((answer) => getCommonPrefixLength(answer, tokens)))
  const distractorCount = tokens.filter((token) => task.distractors.includes(token)).length
  const respelledCount = tokens.filter((token) => !spellings.includes(normalizeToken(token))).length
  return [
    unmatchedIndexes.length,
    isAnswerCorrect(task, tokens) ? 0 : 1,
    -acceptedLength,
    distractorCount,
    respelledCount,
  ]
}

function compareCosts(first: readonly number[], second: readonly number[]): number {
  return first.map((cost, index) => cost - (second[index] ?? 0)).find((difference) => difference !== 0) ?? 0
}

/**
 * Returns the best candidate for each token sequence, best first. All `candidates` cover the same words, so preferring
 * an accepted answer only chooses between tiles that the speech cannot tell apart.
 */
export function rankCandidates(
  task: Task,
  spellings: readonly string[],
  candidates: readonly Candidate[],
): Candidate[] {
  const sortedCandidates = candidates
    .map((candidate) => ({ candidate, costs: getCosts(task, spellings, candidate) }))
    .sort((first, second) => compareCosts(first.costs, second.costs))
    .map(({ candidate }) => candidate)
  return removeDuplicates(sortedCandidates, (candidate) => candidate.tokens.join(' '))
}
