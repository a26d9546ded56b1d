import { createStore, type StoreApi } from 'zustand'
import type { Services } from '@/services/services'
import { createStorageSlot } from './storageSlot'
import { STORAGE_KEYS, type StorageKey, type UserData } from './userData'

const READ_ATTEMPT_COUNT = 3
const FAILURE_COUNT_BEFORE_WARNING = 3

type Slot = ReturnType<typeof createStorageSlot<StorageKey>>

type PersistenceState = {
  readonly isLoaded: boolean
  readonly isSaveFailing: boolean
  /** Reads every key into the user data store. From then on each change to that store is saved. Never rejects. */
  load(): Promise<void>
  /** Writes the keys that have unsaved changes. Never rejects. */
  flush(): Promise<void>
  /** Sets `data` on the learner's explicit request, so it wins even over stored values that could not be read. */
  overwrite(data: Partial<UserData>): void
}

export function createPersistenceStore(userDataStore: StoreApi<UserData>, services: Services) {
  const slots = STORAGE_KEYS.map((key) => createStorageSlot(key, services))
  const unsavedKeys = new Set<StorageKey>()
  /** Keys whose stored value is unknown because reading failed. Writing one could erase intact data. */
  const unreadKeys = new Set<StorageKey>(STORAGE_KEYS)
  let loadPromise: Promise<void> | null = null
  let flushQueue = Promise.resolve()
  let failureCount = 0

  /** Stored records win over those in memory, which were built on defaults. */
  async function tryRead({ key, readValue }: Slot): Promise<void> {
    try {
      const stored = await readValue()
      if (!unreadKeys.delete(key) || !stored) return
      if (stored.isDamaged) unsavedKeys.add(key)
      userDataStore.setState((data) => ({ [key]: { ...data[key], ...stored.value } }))
    } catch (error) {
      services.logger.logError(`Failed to read "${key}"`, error)
    }
  }

  async function tryWrite({ key, writeValue }: Slot): Promise<boolean> {
    unsavedKeys.delete(key)
    try {
      await writeValue(userDataStore.getState()[key])
      return true
    } catch (error) {
      unsavedKeys.add(key)
      services.logger.logError(`Failed to write "${key}"`, error)
      return false
    }
  }

  /** Searches from the first slot each time, so `session` stays ahead of changes made during a write. */
  function findWritableSlot(): Slot | undefined {
    return slots.find(({ key }) => unsavedKeys.has(key) && !unreadKeys.has(key))
  }

  async function writeUnsavedKeys(): Promise<boolean> {
    for (const slot of slots) {
      if (unsavedKeys.has(slot.key) && unreadKeys.has(slot.key)) await tryRead(slot)
    }
    for (let slot = findWritableSlot(); slot; slot = findWritableSlot()) {
      if (!(await tryWrite(slot))) return false
    }
    return unsavedKeys.size === 0
  }

  function flush(): Promise<void> {
    flushQueue = flushQueue.then(async () => {
      if (!store.getState().isLoaded) return
      failureCount = (await writeUnsavedKeys()) ? 0 : failureCount + 1
      store.setState({ isSaveFailing: failureCount >= FAILURE_COUNT_BEFORE_WARNING })
    })
    return flushQueue
  }

  function saveChanges(data: UserData, previousData: UserData): void {
    for (const key of STORAGE_KEYS) {
      if (data[key] !== previousData[key]) unsavedKeys.add(key)
    }
    void flush()
  }

  async function loadSlot(slot: Slot): Promise<void> {
    for (let attempt = 0; attempt < READ_ATTEMPT_COUNT && unreadKeys.has(slot.key); attempt++) await tryRead(slot)
  }

  async function loadAllSlots(): Promise<void> {
    await Promise.all(slots.map(loadSlot))
    userDataStore.subscribe(saveChanges)
    store.setState({ isLoaded: true })
    await flush()
  }

  const store = createStore<PersistenceState>(() => ({
    isLoaded: false,
    isSaveFailing: false,
    load: () => (loadPromise ??= loadAllSlots()),
    flush,
    overwrite(data) {
      for (const key of STORAGE_KEYS.filter((candidate) => candidate in data)) {
        unreadKeys.delete(key)
        unsavedKeys.add(key)
      }
      userDataStore.setState(data)
    },
  }))
  return store
}
