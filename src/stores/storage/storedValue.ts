import * as v from 'valibot'
import { DATA_PARSERS } from './dataParsers'
import { DEFAULT_USER_DATA, type StorageKey, type UserData } from './userData'

/** Shared by the stored values and the backup file. A change of format needs a new version and a migration. */
export const SCHEMA_VERSION = 1

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ schemaVersion: v.literal(SCHEMA_VERSION), data: v.unknown() }),
)

export function serializeValue(value: UserData[StorageKey]): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: value })
}

/** Returns what can be kept of the stored `text`, and a description of the damage when something was dropped. */
export function parseValue<Key extends StorageKey>(key: Key, text: string): { value: UserData[Key]; damage?: string } {
  const envelope = v.safeParse(envelopeSchema, text)
  if (!envelope.success) {
    return { value: DEFAULT_USER_DATA[key], damage: `expected JSON with schemaVersion ${SCHEMA_VERSION}` }
  }
  const invalidPaths: string[] = []
  const value = DATA_PARSERS[key](envelope.output.data, (path) => invalidPaths.push(path))
  return invalidPaths.length === 0 ? { value } : { value, damage: `invalid entries ${invalidPaths.join(', ')}` }
}
