import * as v from 'valibot'
import { getDayKey } from '@/domain/activity'
import type { LearnerProgress } from '@/domain/learnerProgress'
import type { PickedFile } from '@/services/fileExchange'
import { DATA_PARSERS } from './dataParsers'
import { timestampSchema } from './recordSchemas'
import { SCHEMA_VERSION } from './storedValue'
import { PROGRESS_KEYS } from './userData'

const FORMAT_NAME = 'parolino-backup'
export const MAX_BACKUP_SIZE_MB = 5

export type Backup = { readonly exportedAt: Date; readonly progress: LearnerProgress }

export type BackupError = 'tooLarge' | 'empty' | 'notBackup' | 'truncated' | 'newerVersion' | 'damaged'

export type BackupResult = { readonly backup: Backup } | { readonly error: BackupError }

const jsonSchema = v.pipe(v.string(), v.parseJson())
const headerSchema = v.object({ format: v.literal(FORMAT_NAME), schemaVersion: v.unknown() })
const contentSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  progress: v.record(v.string(), v.unknown()),
})

function mapProgressKeys(getValue: <Key extends keyof LearnerProgress>(key: Key) => LearnerProgress[Key]) {
  return Object.fromEntries(PROGRESS_KEYS.map((key) => [key, getValue(key)])) as LearnerProgress
}

export function getBackupFileName(exportedAt: Date): string {
  return `parolino-${getDayKey(exportedAt)}.json`
}

export function serializeBackup({ exportedAt, progress }: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: exportedAt.toISOString(),
    progress: mapProgressKeys((key) => progress[key]),
  })
}

function diagnoseInvalidJson(text: string): BackupError {
  if (text === '') return 'empty'
  return text.includes(FORMAT_NAME) ? 'truncated' : 'notBackup'
}

/** Validates the whole file. Unlike a stored value, a file with one invalid record is rejected. */
export function parseBackup(fileText: string): BackupResult {
  // trim() also removes a byte order mark.
  const text = fileText.trim()
  const json = v.safeParse(jsonSchema, text)
  if (!json.success) return { error: diagnoseInvalidJson(text) }
  if (!v.is(headerSchema, json.output)) return { error: 'notBackup' }
  if (Number(json.output.schemaVersion) > SCHEMA_VERSION) return { error: 'newerVersion' }

  const content = v.safeParse(contentSchema, json.output)
  if (!content.success) return { error: 'damaged' }
  const invalidPaths: string[] = []
  const progress = mapProgressKeys((key) =>
    DATA_PARSERS[key](content.output.progress[key], (path) => invalidPaths.push(path)),
  )
  if (invalidPaths.length > 0) return { error: 'damaged' }
  return { backup: { exportedAt: new Date(content.output.exportedAt), progress } }
}

export async function readBackup(file: PickedFile): Promise<BackupResult> {
  if (file.sizeInBytes > MAX_BACKUP_SIZE_MB * 1024 * 1024) return { error: 'tooLarge' }
  return parseBackup(await file.readText())
}
