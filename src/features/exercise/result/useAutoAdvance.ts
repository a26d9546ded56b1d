import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useExercise, useSetting } from '@/stores/storesContext'
import { useIsScreenReaderOn } from './useIsScreenReaderOn'

export const AUTO_ADVANCE_DELAY_MS = 1500

/** `waiting` for the speech to end, `counting` down to the next task, or `off` until the learner advances. */
export type AutoAdvancePhase = 'waiting' | 'counting' | 'off'

/** Once cancelled, by `cancel` or by anything that takes the result out of view, it stays off for this task. */
export function useAutoAdvance({ hasSpeechEnded, isOverlayOpen }: { hasSpeechEnded: boolean; isOverlayOpen: boolean }) {
  const advance = useExercise((state) => state.advance)
  const [isOff, setIsOff] = useState(!useSetting('autoAdvance'))
  const isFocused = useIsFocused()
  const isScreenReaderOn = useIsScreenReaderOn()
  if (!isOff && (isOverlayOpen || !isFocused || isScreenReaderOn)) setIsOff(true)

  const activePhase = hasSpeechEnded ? 'counting' : 'waiting'
  const phase: AutoAdvancePhase = isOff ? 'off' : activePhase

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') setIsOff(true)
    })
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    if (phase !== 'counting') return
    const timer = setTimeout(advance, AUTO_ADVANCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [phase, advance])

  return { phase, cancel: () => setIsOff(true) }
}
