/**
 * - `undetermined`: not requested yet.
 * - `denied`: refused, and the system allows another request.
 * - `blocked`: refused, and only the system settings can grant it.
 * - `restricted`: disabled by parental controls or device policy.
 */
export type MicrophonePermission = 'undetermined' | 'granted' | 'denied' | 'blocked' | 'restricted'

export type RecognitionOutcome =
  | { readonly type: 'transcript'; readonly alternatives: readonly string[] }
  | { readonly type: 'silence' | 'cancelled' | 'denied' | 'unavailable' }

export type RecognitionRequest = {
  /** Words that bias the recognizer. */
  readonly contextualWords: readonly string[]
  /** Receives everything heard so far, each time it changes. */
  readonly onInterim: (transcript: string) => void
}

/** No method rejects or throws. */
export type Recognizer = {
  getPermission(): Promise<MicrophonePermission>
  requestPermission(): Promise<MicrophonePermission>
  openPermissionSettings(): Promise<void>
  /** Listens for Italian until the speech ends, `stop` or `abort` is called, or 8 s pass in silence. */
  listen(request: RecognitionRequest): Promise<RecognitionOutcome>
  /** Ends the current `listen` with what has been heard. */
  stop(): void
  /** Ends the current `listen` with the outcome `cancelled`. */
  abort(): void
}
