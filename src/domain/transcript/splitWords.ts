import { normalizeApostrophes } from '../tokens'

export type Word = {
  /** As the recognizer wrote it, without the surrounding punctuation. */
  readonly text: string
  /** Lowercase, with straight apostrophes. */
  readonly spelling: string
  /** True when nothing separates it from the previous word, as `amico` in `l'amico` or `€` in `20€`. */
  readonly isAttached: boolean
}

/**
 * Matches a number with its separators, letters with a trailing apostrophe, a minus sign or a symbol.
 * A symbol stands for a spoken word, so it must not be discarded as punctuation.
 */
const WORD = /\d+(?:[.,:/]\d+)*[°ºª]?|[\p{L}\p{M}]+'?|[-–](?= ?\d)|[\p{Sc}\p{Sm}\p{N}%&@°]/gu

/** Splits `transcript` at spaces and punctuation, and after the apostrophe of an elision. */
export function splitWords(transcript: string): Word[] {
  const words: Word[] = []
  let previousEndIndex = -1
  for (const match of normalizeApostrophes(transcript).matchAll(WORD)) {
    const [matchedText] = match
    const endIndex = match.index + matchedText.length
    words.push({
      text: transcript.slice(match.index, endIndex),
      spelling: matchedText.normalize('NFC').toLowerCase(),
      isAttached: match.index === previousEndIndex,
    })
    previousEndIndex = endIndex
  }
  return words
}

/** Returns the texts of the words at `indexes`, with attached neighbors joined again. */
export function getWrittenTexts(words: readonly Word[], indexes: readonly number[]): string[] {
  const selectedIndexes = new Set(indexes)
  const texts: string[] = []
  for (const [index, word] of words.entries()) {
    if (!selectedIndexes.has(index)) continue
    const continuesText = word.isAttached && selectedIndexes.has(index - 1)
    texts.push(continuesText ? texts.pop() + word.text : word.text)
  }
  return texts
}
