import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useStores } from '@/stores/storesContext'

/** Plays the verdict's haptics, announces it and speaks `sentence`. Returns whether the speech has ended. */
export function useResultFeedback(isCorrect: boolean, sentence: string): boolean {
  const { speechStore, services } = useStores()
  const [hasSpeechEnded, setHasSpeechEnded] = useState(false)

  useEffect(() => {
    services.haptics.play(isCorrect ? 'success' : 'error')
    AccessibilityInfo.announceForAccessibility(isCorrect ? 'Верно!' : `Ошибка. Правильно так: ${sentence}`)
    speechStore.getState().speak(sentence, { onEnd: () => setHasSpeechEnded(true) })
    return speechStore.getState().stop
  }, [speechStore, services, isCorrect, sentence])

  return hasSpeechEnded
}
