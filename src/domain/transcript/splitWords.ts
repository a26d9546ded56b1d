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
const APOSTROPHE_VARIANTS = /[’‘ʼ`´′]/g

/** Splits `transcript` at spaces and punctuation, and after the apostrophe of an elision. */
export function splitWords(transcript: string): Word[] {
  const words: Word[] = []
  let previousEnd = -1
  for (const { 0: word, index } of transcript.replace(APOSTROPHE_VARIANTS, "'").matchAll(WORD)) {
    const end = index + word.length
    words.push({
      text: transcript.slice(index, end),
      spelling: word.normalize('NFC').toLowerCase(),
      isAttached: index === previousEnd,
    })
    previousEnd = end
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
