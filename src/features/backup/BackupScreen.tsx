import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { EmojiCover } from '@/components/Emoji'
import { MessageDialog } from '@/components/MessageDialog'
import { Screen, ScrollContent } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { Toast } from '@/components/Toast'
import { Typography } from '@/components/Typography'
import { formatDate } from '@/domain/dateText'
import type { Backup } from '@/stores/storage/backupFile'
import { useStores, useUserData } from '@/stores/storesContext'
import { FAILURE_MESSAGES } from './backupMessages'
import { ProgressFigures } from './ProgressFigures'
import { useBackupTransfer } from './useBackupTransfer'

export function BackupScreen() {
  const { actions } = useStores()
  const progress = useUserData((data) => data)
  const { result, exportBackup, pickBackup, clearResult } = useBackupTransfer()
  const [toastMessage, setToastMessage] = useState<string | null>(null)

  function restoreBackup(backup: Backup): void {
    actions.replaceProgress(backup.progress)
    setToastMessage('Прогресс восстановлен')
  }

  return (
    <Screen>
      <StackHeader title="Резервная копия" />
      <ScrollContent>
        <View className="items-center gap-3 py-2">
          <EmojiCover name="floppyDisk" tone="accent" size={96} />
          <Typography color="textSubtle" className="text-center">
            Прогресс хранится на этом телефоне. Чтобы перенести его на другой, сохраните копию и откройте её там.
          </Typography>
        </View>
        <Card title="На этом телефоне">
          <ProgressFigures progress={progress} />
          <Button label="Сохранить копию" tone="primary" icon="arrow-up-from-bracket" onPress={exportBackup} />
        </Card>
        <Card title="Уже есть копия?">
          <Typography>Сначала вы увидите, что в файле, и только потом замените прогресс.</Typography>
          <Button label="Выбрать файл" icon="file-import" onPress={pickBackup} />
        </Card>
      </ScrollContent>
      {result && 'backup' in result && (
        <MessageDialog
          isVisible
          title="Заменить прогресс?"
          message={`Копия от ${formatDate(result.backup.exportedAt, 'fullDate')} заменит весь нынешний прогресс. Вот что в ней:`}
          dismissLabel="Отмена"
          action={{ label: 'Заменить', tone: 'primary', onPress: () => restoreBackup(result.backup) }}
          onDismiss={clearResult}
        >
          <ProgressFigures progress={result.backup.progress} />
        </MessageDialog>
      )}
      {result && 'error' in result && (
        <MessageDialog
          isVisible
          title={FAILURE_MESSAGES[result.error].title}
          message={`${FAILURE_MESSAGES[result.error].message} Ваш прогресс не изменился.`}
          dismissLabel="Понятно"
          onDismiss={clearResult}
        />
      )}
      <Toast message={toastMessage} onDismiss={() => setToastMessage(null)} />
    </Screen>
  )
}
