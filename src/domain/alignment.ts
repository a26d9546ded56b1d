import { diffArrays } from 'diff/lib/diff/array.js'
import { getAcceptedAnswers } from './answer'
import type { Task } from './course'
import { normalizeToken } from './tokens'

/** A position in the learner's answer. `index` refers to the given tokens; a gap stands for a missing word. */
export type AnswerMark = { readonly type: 'match' | 'wrong'; readonly index: number } | { readonly type: 'gap' }

export type Alignment = {
  /** The accepted answer nearest to the given tokens. */
  readonly expectedTokens: readonly string[]
  /** The indexes of the expected tokens that the given tokens lack or misplace. */
  readonly differingIndexes: readonly number[]
  readonly marks: readonly AnswerMark[]
  /** Insertions plus deletions. */
  readonly distance: number
}

function alignTokens(givenTokens: readonly string[], expectedTokens: readonly string[]): Alignment {
  const marks: AnswerMark[] = []
  const differingIndexes: number[] = []
  let givenIndex = 0
  let expectedIndex = 0
  // A wrong word that stands in place of an expected one gets no gap beside it.
  let replaceableCount = 0

  for (const change of diffArrays(givenTokens.map(normalizeToken), expectedTokens.map(normalizeToken))) {
    for (let step = 0; step < change.count; step++) {
      if (change.removed) {
        marks.push({ type: 'wrong', index: givenIndex++ })
        replaceableCount++
      } else if (change.added) {
        differingIndexes.push(expectedIndex++)
        if (replaceableCount > 0) replaceableCount--
        else marks.push({ type: 'gap' })
      } else {
        marks.push({ type: 'match', index: givenIndex++ })
        expectedIndex++
        replaceableCount = 0
      }
    }
  }

  const distance = differingIndexes.length + marks.filter((mark) => mark.type === 'wrong').length
  return { expectedTokens, differingIndexes, marks, distance }
}

/** Aligns `givenTokens` with the accepted answer at the smallest distance, the earliest on a tie. */
export function alignAnswer(task: Task, givenTokens: readonly string[]): Alignment {
  return getAcceptedAnswers(task)
    .map((answer) => alignTokens(givenTokens, answer))
    .reduce((nearest, alignment) => (alignment.distance < nearest.distance ? alignment : nearest))
}

export function countMistakes(alignment: Alignment): number {
  return alignment.marks.filter((mark) => mark.type !== 'match').length
}

export type MistakeType = 'wordOrder' | 'missingWord' | 'wordChoice'

function getSortedWordsKey(tokens: readonly string[]): string {
  return tokens.map(normalizeToken).sort().join(' ')
}

/** Classifies a wrong answer. A task's explanation is about word choice, so the other types need their own note. */
export function getMistakeType(task: Task, givenTokens: readonly string[]): MistakeType {
  const givenKey = getSortedWordsKey(givenTokens)
  if (getAcceptedAnswers(task).some((answer) => getSortedWordsKey(answer) === givenKey)) return 'wordOrder'
  return alignAnswer(task, givenTokens).marks.some((mark) => mark.type === 'wrong') ? 'wordChoice' : 'missingWord'
}
