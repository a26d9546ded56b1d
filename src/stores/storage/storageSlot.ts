import type { Services } from '@/services/services'
import { parseValue, serializeValue } from './storedValue'
import type { StorageKey, UserData } from './userData'

/** Reads and writes one storage key, and never overwrites damaged text before it is copied to `<key>.corrupt`. */
export function createStorageSlot<Key extends StorageKey>(key: Key, { keyValueStore, logger }: Services) {
  let uncopiedCorruptText: string | null = null

  return {
    key,

    /** Resolves to null when nothing is stored. */
    async readValue(): Promise<{ value: UserData[Key]; isDamaged: boolean } | null> {
      const text = await keyValueStore.get(key)
      if (text === null) return null
      const { value, damage } = parseValue(key, text)
      if (damage !== undefined) {
        logger.logError(`Stored value of "${key}" is damaged: ${damage}`)
        uncopiedCorruptText = text
      }
      return { value, isDamaged: damage !== undefined }
    },

    async writeValue(value: UserData[Key]): Promise<void> {
      if (uncopiedCorruptText !== null) {
        await keyValueStore.set(`${key}.corrupt`, uncopiedCorruptText)
        uncopiedCorruptText = null
      }
      if (Object.keys(value).length === 0) await keyValueStore.remove(key)
      else await keyValueStore.set(key, serializeValue(value))
    },
  }
}
