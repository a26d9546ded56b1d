import type { MicrophonePermission, RecognitionOutcome, RecognitionRequest, Recognizer } from '@/services/recognizer'

/** Listens until the script calls `finish`, or the app calls `stop` or `abort`. */
export class FakeRecognizer implements Recognizer {
  permission: MicrophonePermission = 'undetermined'
  /** What the user answers to the system's permission prompt. */
  promptResponse: MicrophonePermission = 'granted'
  permissionRequestCount = 0
  settingsOpenCount = 0
  /** Runs each time listening starts. */
  onListen: (request: RecognitionRequest) => void = () => {}
  private request: RecognitionRequest | null = null
  private resolveOutcome: (outcome: RecognitionOutcome) => void = () => {}
  private transcript = ''

  get isListening(): boolean {
    return this.request !== null
  }

  emitInterim(transcript: string): void {
    this.transcript = transcript
    this.request?.onInterim(transcript)
  }

  finish(outcome: RecognitionOutcome): void {
    this.request = null
    this.resolveOutcome(outcome)
  }

  async getPermission(): Promise<MicrophonePermission> {
    return this.permission
  }

  async requestPermission(): Promise<MicrophonePermission> {
    this.permissionRequestCount++
    if (this.permission === 'undetermined' || this.permission === 'denied') this.permission = this.promptResponse
    return this.permission
  }

  async openPermissionSettings(): Promise<void> {
    this.settingsOpenCount++
  }

  listen(request: RecognitionRequest): Promise<RecognitionOutcome> {
    this.request = request
    this.transcript = ''
    return new Promise((resolve) => {
      this.resolveOutcome = resolve
      this.onListen(request)
    })
  }

  stop(): void {
    this.finish(this.transcript ? { type: 'transcript', alternatives: [this.transcript] } : { type: 'silence' })
  }

  abort(): void {
    this.finish({ type: 'cancelled' })
  }
}
