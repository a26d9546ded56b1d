import { getAvailableVoicesAsync, type Voice } from 'expo-speech'

const MAX_ATTEMPT_COUNT = 3
const ATTEMPT_TIMEOUT_MS = 3000
const RETRY_DELAY_MS = 1000

/** Matches `it`, `it-IT`, `it_IT` and `ita-ITA`. */
const ITALIAN_LANGUAGE_TAG = /^ita?([-_]|$)/i

/**
 * Resolves to null when no attempt returns a voice list. While the speech engine starts, the library's query can
 * return an empty list, reject or never settle.
 */
export async function queryItalianVoices(): Promise<Voice[] | null> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    const voices = await queryVoicesWithTimeout()
    if (voices.length > 0) return voices.filter((voice) => ITALIAN_LANGUAGE_TAG.test(voice.language))
    if (attempt < MAX_ATTEMPT_COUNT) await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
  }
  return null
}

function queryVoicesWithTimeout(): Promise<Voice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), ATTEMPT_TIMEOUT_MS)
    getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer))
  })
}
