import { MAX_BACKUP_SIZE_MB, type BackupError } from '@/stores/storage/backupFile'

export type BackupFailure = BackupError | 'unreadable' | 'notShared'

export const FAILURE_MESSAGES: Record<BackupFailure, { title: string; message: string }> = {
  tooLarge: {
    title: 'Файл слишком большой',
    message: `Копия Parolino не бывает больше ${MAX_BACKUP_SIZE_MB} МБ. Выберите другой файл.`,
  },
  empty: { title: 'Файл пустой', message: 'Возможно, он не загрузился. Скачайте его ещё раз.' },
  notBackup: { title: 'Это не копия Parolino', message: 'Выберите файл, который сохранило это приложение.' },
  truncated: {
    title: 'Файл обрезан или изменён',
    message: 'Он не читается до конца. Скачайте или сохраните копию ещё раз.',
  },
  newerVersion: { title: 'Копия из новой версии', message: 'Обновите Parolino и откройте файл снова.' },
  damaged: { title: 'Копия повреждена', message: 'Часть записей в файле испорчена. Сохраните копию ещё раз.' },
  unreadable: { title: 'Файл не открылся', message: 'Сохраните его в память телефона и выберите снова.' },
  notShared: {
    title: 'Копия не сохранилась',
    message: 'Проверьте, есть ли на телефоне свободное место, и попробуйте ещё раз.',
  },
}
