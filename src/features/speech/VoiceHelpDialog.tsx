import { Platform } from 'react-native'
import { MessageDialog } from '@/components/MessageDialog'
import { useSpeech, useStores } from '@/stores/storesContext'

/** iOS permits no link to its voice list, so the learner needs the whole path. */
function getInstallationSteps(): string {
  return Platform.OS === 'ios'
    ? 'Откройте «Настройки», затем «Универсальный доступ», «Устный контент», «Голоса» и загрузите итальянский голос.'
    : 'В настройках синтеза речи откройте установку голосовых данных и загрузите итальянский язык.'
}

export function VoiceHelpDialog() {
  const { speaker } = useStores().services
  const isOpen = useSpeech((state) => state.isVoiceHelpOpen)
  const setOpen = useSpeech((state) => state.setVoiceHelpOpen)
  return (
    <MessageDialog
      isVisible={isOpen}
      title="Нет итальянского голоса"
      message={`${getInstallationSteps()} Пока можно заниматься без звука.`}
      dismissLabel="Не сейчас"
      action={{ label: 'Открыть настройки', tone: 'primary', onPress: () => speaker.openVoiceSettings() }}
      onDismiss={() => setOpen(false)}
    />
  )
}
