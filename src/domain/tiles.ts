import { isAnswerCorrect } from './answer'
import type { Task } from './course'
import { createRandom, shuffleItems } from './random'
import { getTileWord } from './tokens'

/** `id` is the word and its occurrence index, such as `la#1`, so two tiles with one word stay distinct. */
export type Tile = { readonly id: string; readonly word: string }

export function createTiles(task: Task): Tile[] {
  const words = [...task.answerTokens, ...task.distractors].map(getTileWord)
  return words.map((word, index) => {
    const occurrenceIndex = words.slice(0, index).filter((earlierWord) => earlierWord === word).length
    return { id: `${word}#${occurrenceIndex}`, word }
  })
}

export function getWords(tiles: readonly Tile[]): string[] {
  return tiles.map((tile) => tile.word)
}

function startsWithAnswer(task: Task, tiles: readonly Tile[]): boolean {
  return tiles.some((_, index) => isAnswerCorrect(task, getWords(tiles.slice(0, index + 1))))
}

/** The order depends only on `sessionId` and the task, so a resumed task looks the same. */
export function createTilePool(task: Task, sessionId: string): Tile[] {
  const random = createRandom(`${sessionId}/${task.id}`)
  let tiles = createTiles(task)
  do tiles = shuffleItems(tiles, random)
  while (startsWithAnswer(task, tiles))
  return tiles
}

/** Returns the tiles with `tileIds`, in that order. Ids that the task does not have are skipped. */
export function getTilesById(task: Task, tileIds: readonly string[]): Tile[] {
  const tiles = createTiles(task)
  return tileIds.flatMap((tileId) => tiles.filter((tile) => tile.id === tileId))
}

/** Returns the id of a distinct tile for each of `words`. */
export function getTileIdsForWords(task: Task, words: readonly string[]): string[] {
  const tileIds: string[] = []
  for (const word of words) {
    const tile = createTiles(task).find((candidate) => candidate.word === word && !tileIds.includes(candidate.id))
    if (tile) tileIds.push(tile.id)
  }
  return tileIds
}
