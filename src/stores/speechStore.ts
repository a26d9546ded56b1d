import { createStore, type StoreApi } from 'zustand'
import { estimateSpeechDurationMs, getSpeechTimeoutMs } from '@/domain/speechTiming'
import type { Speaker } from '@/services/speaker'
import type { UserData } from './storage/userData'

type SpeechOptions = {
  /** Defaults to the rate in the settings. */
  readonly rate?: number
  /** Called once, even without a voice or a callback from the engine, unless `stop` or a newer `speak` comes first. */
  readonly onEnd?: () => void
}

export type SpeechState = {
  /** True until a voice query finds no Italian voice. */
  readonly hasVoice: boolean
  readonly isVoiceHelpOpen: boolean
  speak(text: string, options?: SpeechOptions): void
  stop(): void
  refreshVoice(): Promise<void>
  setVoiceHelpOpen(isOpen: boolean): void
}

export function createSpeechStore(userDataStore: StoreApi<UserData>, speaker: Speaker) {
  /** Also identifies the current utterance. */
  let endTimer: ReturnType<typeof setTimeout> | undefined

  function clearEndTimer(): void {
    clearTimeout(endTimer)
    endTimer = undefined
  }

  return createStore<SpeechState>((set, get) => ({
    hasVoice: true,
    isVoiceHelpOpen: false,

    speak(text, { rate = userDataStore.getState().settings.speechRate, onEnd } = {}) {
      const { hasVoice } = get()
      clearEndTimer()
      const timer = setTimeout(endUtterance, (hasVoice ? getSpeechTimeoutMs : estimateSpeechDurationMs)(text, rate))
      endTimer = timer

      function endUtterance(): void {
        if (endTimer !== timer) return
        clearEndTimer()
        onEnd?.()
      }

      if (hasVoice) speaker.speak({ text, rate, onEnd: endUtterance })
    },

    stop() {
      clearEndTimer()
      speaker.stop()
    },

    async refreshVoice() {
      set({ hasVoice: await speaker.hasItalianVoice() })
    },

    setVoiceHelpOpen: (isVoiceHelpOpen) => set({ isVoiceHelpOpen }),
  }))
}
