import { removeDuplicates } from './removeDuplicates'
import type { WordSounds } from './wordSounds'

export type TileSound = { readonly word: string; readonly soundKey: string }

/** Tiles that together sound like the words from a start index up to `endIndex`, exclusive. */
type TileRun = {
  readonly tokens: readonly string[]
  readonly unusedTiles: readonly TileSound[]
  readonly endIndex: number
}

/** `pendingKey` is the sound of the words before `wordIndex` that no tile covers yet. */
type Cursor = { readonly wordIndex: number; readonly pendingKey: string }

/** Returns each cursor that can follow `tile`, reading as many further words as its sound needs. */
function consumeTile(wordSounds: WordSounds, { wordIndex, pendingKey }: Cursor, tile: TileSound): Cursor[] {
  if (pendingKey.startsWith(tile.soundKey)) return [{ wordIndex, pendingKey: pendingKey.slice(tile.soundKey.length) }]
  if (!tile.soundKey.startsWith(pendingKey)) return []
  return (wordSounds[wordIndex] ?? []).flatMap(({ soundKey, wordCount }) =>
    consumeTile(wordSounds, { wordIndex: wordIndex + wordCount, pendingKey: pendingKey + soundKey }, tile),
  )
}

function findRunsFromCursor(wordSounds: WordSounds, cursor: Cursor, tiles: readonly TileSound[]): TileRun[] {
  const distinctTiles = removeDuplicates(tiles, (tile) => tile.word)
  return distinctTiles.flatMap((tile) =>
    consumeTile(wordSounds, cursor, tile).flatMap((nextCursor) => {
      const unusedTiles = tiles.filter((other) => other !== tile)
      if (nextCursor.pendingKey === '') return [{ tokens: [tile.word], unusedTiles, endIndex: nextCursor.wordIndex }]
      return findRunsFromCursor(wordSounds, nextCursor, unusedTiles).map((run) => ({
        ...run,
        tokens: [tile.word, ...run.tokens],
      }))
    }),
  )
}

/**
 * Returns each run of `tiles` that starts at the word at `startIndex` and ends at a word boundary.
 * Boundaries inside a run can differ: `lo` fills `l'` and `ho`, and `venti tre` fills `ventitré`.
 */
export function findTileRuns(wordSounds: WordSounds, startIndex: number, tiles: readonly TileSound[]): TileRun[] {
  return findRunsFromCursor(wordSounds, { wordIndex: startIndex, pendingKey: '' }, tiles)
}
