import { createStore } from 'zustand'
import type { Lesson } from '@/domain/course'
import type { FeedbackDraft } from '@/domain/feedback'
import { removeLessonProgress, type LearnerProgress } from '@/domain/learnerProgress'
import type { Settings } from '@/domain/settings'
import type { Services } from '@/services/services'
import { createExerciseStore } from './exerciseStore'
import { createSpeechStore } from './speechStore'
import { createPersistenceStore } from './storage/persistence'
import { DEFAULT_USER_DATA, type UserData } from './storage/userData'
import { createVoiceInputStore } from './voiceInputStore'

/** Creates the app's state, and the actions that involve more than one store. */
export function createStores(services: Services) {
  const userDataStore = createStore<UserData>(() => DEFAULT_USER_DATA)
  const persistenceStore = createPersistenceStore(userDataStore, services)
  const speechStore = createSpeechStore(userDataStore, services.speaker)
  const exerciseStore = createExerciseStore(userDataStore, services.clock)
  const voiceInputStore = createVoiceInputStore({ recognizer: services.recognizer, exerciseStore, speechStore })

  const actions = {
    updateSettings(changes: Partial<Settings>): void {
      userDataStore.setState(({ settings }) => ({ settings: { ...settings, ...changes } }))
    },

    updateFeedbackDraft(getDraft: (draft: FeedbackDraft) => FeedbackDraft): void {
      userDataStore.setState(({ feedbackDraft }) => ({ feedbackDraft: getDraft(feedbackDraft) }))
    },

    resetLesson(lesson: Lesson): void {
      exerciseStore.getState().discard()
      userDataStore.setState((data) => removeLessonProgress(data, lesson))
    },

    replaceProgress(progress: LearnerProgress): void {
      exerciseStore.getState().discard()
      persistenceStore.getState().overwrite(progress)
    },

    leaveExercise(): void {
      speechStore.getState().stop()
      exerciseStore.getState().save()
      exerciseStore.getState().discard()
    },

    /** The learner may have installed a voice or granted the microphone in the system settings. */
    enterForeground(): void {
      void speechStore.getState().refreshVoice()
      void voiceInputStore.getState().refreshPermission()
    },

    enterBackground(): void {
      speechStore.getState().stop()
      // Android also reports `background` during its permission prompt, which must stay pending.
      if (voiceInputStore.getState().status.type === 'listening') voiceInputStore.getState().reset()
      if (exerciseStore.getState().exercise) exerciseStore.getState().save()
      else void persistenceStore.getState().flush()
    },
  }

  return { services, actions, userDataStore, persistenceStore, speechStore, exerciseStore, voiceInputStore }
}

export type Stores = ReturnType<typeof createStores>
