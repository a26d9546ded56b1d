const APOSTROPHE_VARIANTS = /[’‘ʼ`´′]/g
const PUNCTUATION = /[.,!?;:…«»"“”]/g
const SINGLE_LETTER_ELISION = /^.'$/

/** These words end in an apostrophe but keep the following space, unlike the elided `l'` or `un'`. */
const TRUNCATED_WORDS = new Set(["po'", "va'", "fa'", "da'", "di'", "sta'"])

/** Keeps the length of `text`. */
export function normalizeApostrophes(text: string): string {
  return text.replace(APOSTROPHE_VARIANTS, "'")
}

/** Removes the differences that never affect a verdict: case, punctuation, apostrophe shape and Unicode composition. */
export function normalizeToken(token: string): string {
  return normalizeApostrophes(token.normalize('NFC')).toLowerCase().replace(PUNCTUATION, '').trim()
}

/** Returns the text that a tile shows for `token`: the token without its trailing comma. */
export function getTileWord(token: string): string {
  return token.replace(/,$/, '')
}

export function isElided(token: string): boolean {
  return token.endsWith("'") && !TRUNCATED_WORDS.has(token.toLowerCase())
}

/** Returns the text between `token` and the next token. */
export function getSeparator(token: string): string {
  return isElided(token) ? '' : ' '
}

export function joinTokens(tokens: readonly string[]): string {
  return tokens
    .map((token) => token + getSeparator(token))
    .join('')
    .trimEnd()
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Returns the final punctuation mark of `promptRu`, which the Italian sentence shares. */
export function getFinalMark(promptRu: string): string {
  return promptRu.slice(-1)
}

export function formatSentence(tokens: readonly string[], promptRu: string): string {
  return capitalizeText(joinTokens(tokens)) + getFinalMark(promptRu)
}

/**
 * Returns the text to speak after the last of `pickedWords` was picked, or null to stay silent.
 * A voice would spell a lone `l'` or `d'`, so an elided word is spoken joined to the word that follows it.
 */
export function getPickUtterance(pickedWords: readonly string[]): string | null {
  const word = pickedWords.at(-1)
  const previousWord = pickedWords.at(-2)
  if (word === undefined || SINGLE_LETTER_ELISION.test(word)) return null
  return previousWord !== undefined && isElided(previousWord) ? previousWord + word : word
}
