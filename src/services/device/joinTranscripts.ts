/**
 * Appends a recognition result to the earlier final results. Each list holds alternatives, best first, and the
 * shorter list is padded with its best alternative.
 */
export function joinTranscripts(earlier: readonly string[], later: readonly string[]): readonly string[] {
  const [bestEarlier] = earlier
  const [bestLater] = later
  if (bestLater === undefined) return earlier
  // The library infers iOS's intermediate finals from metadata, so a later result may still contain their words.
  if (bestEarlier === undefined || startsWithWords(bestLater, bestEarlier)) return later

  return Array.from(
    { length: Math.max(earlier.length, later.length) },
    (_, index) => `${earlier[index] ?? bestEarlier} ${later[index] ?? bestLater}`,
  )
}

function startsWithWords(text: string, prefix: string): boolean {
  return `${text.toLowerCase()} `.startsWith(`${prefix.toLowerCase()} `)
}
