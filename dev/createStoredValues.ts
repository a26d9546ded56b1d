import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings'
import { serializeValue } from '@/stores/storage/storedValue'
import { createSavedSession, LEARNERS } from './learners'

export type StoredValues = Record<string, string>

type Seed = {
  learnerName: keyof typeof LEARNERS
  settings: Partial<Settings>
  /** Tasks of one lesson. They become the session that the home banner continues. */
  taskIds?: readonly string[]
}

/** Returns the storage content of a sample learner, by storage key. */
export function createStoredValues({ learnerName, settings, taskIds }: Seed, now: Date): StoredValues {
  const progress = LEARNERS[learnerName](now)
  const savedSession = taskIds && createSavedSession(taskIds, [], now)
  const userData = {
    ...progress,
    session: savedSession ? { [savedSession.lessonId]: savedSession } : progress.session,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  }
  return Object.fromEntries(Object.entries(userData).map(([key, value]) => [key, serializeValue(value)]))
}
