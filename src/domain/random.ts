import { uniformInt } from 'pure-rand/distribution/uniformInt'
import { mersenne } from 'pure-rand/generator/mersenne'
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator'

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (Math.imul(hash, 31) + character.charCodeAt(0)) | 0, 0)
}

/** Returns a generator that yields the same sequence for the same `seed`. */
export function createRandom(seed: string): RandomGenerator {
  return mersenne(hashText(seed))
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomGenerator): Item[] {
  const shuffledItems: Item[] = []
  for (const item of items) shuffledItems.splice(uniformInt(random, 0, shuffledItems.length), 0, item)
  return shuffledItems
}
