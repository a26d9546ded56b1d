import type { Speaker, Utterance } from '@/services/speaker'

export class FakeSpeaker implements Speaker {
  readonly utterances: Utterance[] = []
  isVoiceInstalled = true
  /** The time until `onEnd`. With null the speaker never calls back. */
  durationMs: number | null = 500
  settingsOpenCount = 0
  private endTimer: ReturnType<typeof setTimeout> | undefined

  getSpokenTexts(): string[] {
    return this.utterances.map((utterance) => utterance.text)
  }

  async hasItalianVoice(): Promise<boolean> {
    return this.isVoiceInstalled
  }

  speak(utterance: Utterance): void {
    this.stop()
    if (!this.isVoiceInstalled) return
    this.utterances.push(utterance)
    if (this.durationMs !== null) this.endTimer = setTimeout(utterance.onEnd, this.durationMs)
  }

  stop(): void {
    clearTimeout(this.endTimer)
  }

  async openVoiceSettings(): Promise<void> {
    this.settingsOpenCount++
  }
}
