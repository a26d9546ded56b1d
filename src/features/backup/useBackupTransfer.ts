import { useState } from 'react'
import { useExclusiveAction } from '@/components/useExclusiveAction'
import {
  getBackupFileName,
  readBackup,
  serializeBackup,
  type Backup,
  type BackupResult,
} from '@/stores/storage/backupFile'
import { useStores } from '@/stores/storesContext'
import type { BackupFailure } from './backupMessages'

/** A picked backup that waits for the learner's confirmation, or the reason why a transfer failed. */
type TransferResult = BackupResult | { readonly error: BackupFailure }

export function useBackupTransfer() {
  const { userDataStore, services } = useStores()
  const runExclusively = useExclusiveAction()
  const [result, setResult] = useState<TransferResult | null>(null)

  async function shareBackupFile(): Promise<void> {
    const backup: Backup = { exportedAt: services.clock.getCurrentTime(), progress: userDataStore.getState() }
    await services.fileExchange.shareFile(getBackupFileName(backup.exportedAt), serializeBackup(backup))
  }

  async function readPickedFile(): Promise<void> {
    const file = await services.fileExchange.pickFile()
    if (file) setResult(await readBackup(file))
  }

  function runTransfer(transfer: () => Promise<void>, failure: BackupFailure): void {
    runExclusively(transfer).catch((cause: unknown) => {
      services.logger.logError(`Backup transfer failed with "${failure}"`, cause)
      setResult({ error: failure })
    })
  }

  return {
    result,
    exportBackup: () => runTransfer(shareBackupFile, 'notShared'),
    pickBackup: () => runTransfer(readPickedFile, 'unreadable'),
    clearResult: () => setResult(null),
  }
}
