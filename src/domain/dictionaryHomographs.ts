import type { GlossaryEntry, Task } from './course'
import { foldText } from './dictionarySearch'

/** Russian words inflect at the end, so two forms of one word share at least this many first letters. */
const MIN_STEM_LENGTH = 3

/** A note in parentheses, or the subject that the gloss of a verb form starts with, as in «я работаю». */
const GLOSS_ANNOTATIONS = /\(.*?\)|^(я|ты|он, она|мы|вы|они) /g

function splitFoldedWords(textRu: string): string[] {
  return foldText(textRu).split(' ')
}

/** A part of a gloss that quotes Italian is a usage note, not a translation. */
function getMeaningWords(entry: GlossaryEntry): string[] {
  const words = [entry.glossRu, ...Object.values(entry.forms)]
    .flatMap((gloss) => gloss.replace(GLOSS_ANNOTATIONS, '').split(';'))
    .filter((part) => !/[a-z]/.test(part))
    .flatMap(splitFoldedWords)
  return [...new Set(words)]
}

/** Returns the share of the longer word that the common stem takes, from 0 to 1. */
function getSimilarity(first: string, second: string): number {
  if (first === second) return 1
  let stemLength = 0
  while (first[stemLength] === second[stemLength]) stemLength++
  return stemLength < MIN_STEM_LENGTH ? 0 : stemLength / Math.max(first.length, second.length)
}

function getMaxSimilarity(firstWords: readonly string[], secondWords: readonly string[]): number {
  let maxSimilarity = 0
  for (const first of firstWords) {
    for (const second of secondWords) maxSimilarity = Math.max(maxSimilarity, getSimilarity(first, second))
  }
  return maxSimilarity
}

/**
 * Returns those of `tasks` whose prompt has a meaning of `entry`, and no closer one of its `homographs`: `lavoro` is the
 * verb for «Я работаю» and the noun for «Вы закончили работу?».
 */
export function filterTasksByMeaning(
  tasks: readonly Task[],
  entry: GlossaryEntry,
  homographs: readonly GlossaryEntry[],
): readonly Task[] {
  if (homographs.length === 0) return tasks
  const ownWords = getMeaningWords(entry)
  const otherWords = homographs.flatMap(getMeaningWords)
  return tasks.filter((task) => {
    const promptWords = splitFoldedWords(task.promptRu)
    const similarity = getMaxSimilarity(ownWords, promptWords)
    return similarity > 0 && similarity >= getMaxSimilarity(otherWords, promptWords)
  })
}
