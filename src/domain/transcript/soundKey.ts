import { normalizeToken } from '../tokens'

/** An `h` is audible only as the hardening of a preceding `c` or `g`: `che` is not `ce`. */
const SILENT_H = /(?<![cg])h/g
const ACCENTS_APOSTROPHES_AND_SPACES = /[\u0300-\u036f'\s]/g

/** Returns a key that is equal for texts that sound the same, such as `l'ho` and `lo`, or `è` and `e`. */
export function getSoundKey(text: string): string {
  return normalizeToken(text).normalize('NFD').replace(SILENT_H, '').replace(ACCENTS_APOSTROPHES_AND_SPACES, '')
}
