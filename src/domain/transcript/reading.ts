/** What the learner can have said where the recognizer wrote `wordCount` consecutive words. */
export type Reading = { readonly text: string; readonly wordCount: number }

export function createReadings(texts: readonly string[], wordCount = 1): Reading[] {
  return texts.map((text) => ({ text, wordCount }))
}
