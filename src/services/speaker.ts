export type Utterance = {
  readonly text: string
  /** From 0.5 to 1.5, where 1 is the voice's normal speed. */
  readonly rate: number
  /**
   * Called at most once, when the utterance finishes, fails or is stopped by the system. It is not called after
   * `stop` or a newer `speak`. The speech engine may never report the end, so the caller needs its own timeout.
   */
  readonly onEnd: () => void
}

export type Speaker = {
  /** Queries the installed voices. Never rejects. */
  hasItalianVoice(): Promise<boolean>
  /** Stops the previous utterance and speaks this one in Italian. Stays silent without an Italian voice. */
  speak(utterance: Utterance): void
  stop(): void
  /** Opens the system screen nearest to the voice settings. Never rejects. */
  openVoiceSettings(): Promise<void>
}
