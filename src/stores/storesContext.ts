import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Settings } from '@/domain/settings'
import type { Stores } from './createStores'
import type { ExerciseState } from './exerciseStore'
import type { SpeechState } from './speechStore'
import type { UserData } from './storage/userData'
import type { VoiceInputState } from './voiceInputStore'

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
  const stores = use(StoresContext)
  if (!stores) throw new Error('useStores was called outside StoresContext')
  return stores
}

export function useUserData<Value>(selector: (data: UserData) => Value): Value {
  return useStore(useStores().userDataStore, selector)
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useUserData((data) => data.settings[name])
}

export function useSpeech<Value>(selector: (state: SpeechState) => Value): Value {
  return useStore(useStores().speechStore, selector)
}

export function useExercise<Value>(selector: (state: ExerciseState) => Value): Value {
  return useStore(useStores().exerciseStore, selector)
}

export function useVoiceInput<Value>(selector: (state: VoiceInputState) => Value): Value {
  return useStore(useStores().voiceInputStore, selector)
}
