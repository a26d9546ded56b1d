import { useStores } from '@/stores/storesContext'

/** Returns the handler of a "listen" button: it speaks, or explains how to install a voice when there is none. */
export function useSpeakOnRequest(): (text: string, rate?: number) => void {
  const { speechStore } = useStores()
  return function speakOnRequest(text, rate) {
    const { hasVoice, speak, setVoiceHelpOpen } = speechStore.getState()
    if (hasVoice) speak(text, { rate })
    else setVoiceHelpOpen(true)
  }
}
