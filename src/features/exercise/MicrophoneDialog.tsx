import { MessageDialog } from '@/components/MessageDialog'
import { useStores, useVoiceInput } from '@/stores/storesContext'

export function MicrophoneDialog() {
  const { recognizer } = useStores().services
  const isVisible = useVoiceInput((state) => state.status.type === 'notPermitted')
  const isRestricted = useVoiceInput((state) => state.permission === 'restricted')
  const reset = useVoiceInput((state) => state.reset)

  if (isRestricted) {
    return (
      <MessageDialog
        isVisible={isVisible}
        title="Голосовой ввод запрещён"
        message="Распознавание речи отключено в ограничениях телефона, например в «Экранном времени». Собирайте фразы из плиток."
        dismissLabel="Понятно"
        onDismiss={reset}
      />
    )
  }
  return (
    <MessageDialog
      isVisible={isVisible}
      title="Нет доступа к микрофону"
      message="Чтобы отвечать голосом, разрешите Parolino микрофон и распознавание речи в настройках телефона. Речь может обрабатывать системная служба."
      dismissLabel="Собирать из плиток"
      action={{ label: 'Открыть настройки', tone: 'primary', onPress: () => recognizer.openPermissionSettings() }}
      onDismiss={reset}
    />
  )
}
