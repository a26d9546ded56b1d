const START_LATENCY_MS = 300
const CHARACTER_DURATION_MS = 70

/** Estimates how long a voice takes to say `text` at `rate`, where 1 is its normal speed. */
export function estimateSpeechDurationMs(text: string, rate: number): number {
  return START_LATENCY_MS + (text.length * CHARACTER_DURATION_MS) / rate
}

/** Returns the time after which an utterance that never reported its end counts as ended. */
export function getSpeechTimeoutMs(text: string, rate: number): number {
  return 2 * estimateSpeechDurationMs(text, rate) + 1000
}
