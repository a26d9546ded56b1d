import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorEvent,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition'
import type { RecognitionOutcome } from '../recognizer'
import type { Logger } from '../services'
import { joinTranscripts } from './joinTranscripts'

const SILENCE_TIMEOUT_MS = 8000
/** Android's `stop` emits nothing when the service is already idle. */
const STOP_TIMEOUT_MS = 2000
/** One iOS error path emits no `end`. */
const END_TIMEOUT_MS = 1000

/** `modelMissing` means that the requested mode cannot recognize the language. */
export type SessionOutcome = RecognitionOutcome | { readonly type: 'modelMissing' }

/** One run of the native recognizer, from `start` to `end`. */
export type RecognitionSession = {
  readonly outcome: Promise<SessionOutcome>
  /** Resolves when the native recognizer is free. After an error or an abort that is later than `outcome`. */
  readonly release: Promise<void>
  isRunning(): boolean
  stop(): void
  abort(): void
}

type SessionParameters = {
  readonly options: ExpoSpeechRecognitionOptions
  /** Events carry no id, so a session that starts before this resolves would receive the previous session's `end`. */
  readonly previousRelease: Promise<void>
  readonly onInterim: (transcript: string) => void
  readonly logger: Logger
}

export function startRecognitionSession({
  options,
  previousRelease,
  onInterim,
  logger,
}: SessionParameters): RecognitionSession {
  let state: 'queued' | 'listening' | 'stopping' | 'finished' = 'queued'
  let finalAlternatives: readonly string[] = []
  /** The final results followed by the last non-empty interim result, because Android can lose its final. */
  let alternatives: readonly string[] = []
  let timer: ReturnType<typeof setTimeout> | undefined
  let subscriptions: { remove(): void }[] = []
  let resolveOutcome: (outcome: SessionOutcome) => void
  let resolveRelease: () => void
  const outcome = new Promise<SessionOutcome>((resolve) => (resolveOutcome = resolve))
  const release = new Promise<void>((resolve) => (resolveRelease = resolve))

  function isRunning(): boolean {
    return state === 'listening' || state === 'stopping'
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function getTranscriptOrFallback(fallback: SessionOutcome): SessionOutcome {
    return alternatives.length > 0 ? { type: 'transcript', alternatives } : fallback
  }

  function finishSession(sessionOutcome: SessionOutcome): void {
    if (state === 'finished') return
    if (isRunning()) restartTimer(releaseRecognizer, END_TIMEOUT_MS)
    state = 'finished'
    resolveOutcome(sessionOutcome)
  }

  function releaseRecognizer(): void {
    clearTimeout(timer)
    for (const subscription of subscriptions) subscription.remove()
    resolveRelease()
  }

  function handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    const transcripts = results.map((result) => result.transcript.trim()).filter(Boolean)
    if (!isRunning() || transcripts.length === 0) return

    const [previousTranscript] = alternatives
    alternatives = joinTranscripts(finalAlternatives, transcripts)
    if (isFinal) finalAlternatives = alternatives
    if (state === 'listening') restartTimer(stopListening, SILENCE_TIMEOUT_MS)

    const [transcript] = alternatives
    if (transcript && transcript !== previousTranscript) onInterim(transcript)
  }

  function handleError({ error }: ExpoSpeechRecognitionErrorEvent): void {
    const errorOutcome = classifyError(error, state === 'stopping')
    finishSession(errorOutcome.type === 'cancelled' ? errorOutcome : getTranscriptOrFallback(errorOutcome))
  }

  function handleEnd(): void {
    finishSession(getTranscriptOrFallback({ type: 'silence' }))
    releaseRecognizer()
  }

  function startListening(): void {
    if (state === 'finished') return releaseRecognizer()
    state = 'listening'
    subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', handleResult),
      ExpoSpeechRecognitionModule.addListener('error', handleError),
      ExpoSpeechRecognitionModule.addListener('end', handleEnd),
    ]
    restartTimer(stopListening, SILENCE_TIMEOUT_MS)
    try {
      ExpoSpeechRecognitionModule.start(options)
    } catch (error) {
      logger.logError('Starting speech recognition failed', error)
      finishSession({ type: 'unavailable' })
    }
  }

  function stopListening(): void {
    if (state === 'queued') finishSession({ type: 'silence' })
    if (state !== 'listening') return
    state = 'stopping'
    restartTimer(() => abortSession(getTranscriptOrFallback({ type: 'silence' })), STOP_TIMEOUT_MS)
    ExpoSpeechRecognitionModule.stop()
  }

  function abortSession(sessionOutcome: SessionOutcome): void {
    const wasRunning = isRunning()
    finishSession(sessionOutcome)
    if (wasRunning) ExpoSpeechRecognitionModule.abort()
  }

  void previousRelease.then(startListening)
  return { outcome, release, isRunning, stop: stopListening, abort: () => abortSession({ type: 'cancelled' }) }
}

function classifyError(error: ExpoSpeechRecognitionErrorEvent['error'], isStopping: boolean): SessionOutcome {
  switch (error) {
    case 'aborted':
    case 'interrupted':
      return { type: 'cancelled' }
    case 'no-speech':
    case 'speech-timeout':
      return { type: 'silence' }
    case 'not-allowed':
      return { type: 'denied' }
    // Android can answer a `stop` before the first word with this error.
    case 'client':
      return { type: isStopping ? 'silence' : 'unavailable' }
    // `modelMissing` causes a retry, which must not reopen the microphone after a `stop`.
    case 'language-not-supported':
    case 'service-not-allowed':
      return { type: isStopping ? 'unavailable' : 'modelMissing' }
    default:
      return { type: 'unavailable' }
  }
}
