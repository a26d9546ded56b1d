import { Platform } from 'react-native'
import { MessageDialog } from '@/components/MessageDialog'
import { NoticeCard } from '@/components/NoticeCard'
import { TextButton } from '@/components/TextButton'
import { useSetting, useSpeech, useStores } from '@/stores/storesContext'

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

/** A card and not a dialog, because the voice query can finish while the learner is already tapping. */
export function MissingVoiceNotice() {
  const { actions } = useStores()
  const hasVoice = useSpeech((state) => state.hasVoice)
  const setVoiceHelpOpen = useSpeech((state) => state.setVoiceHelpOpen)
  const isDismissed = useSetting('isVoiceNoticeDismissed')
  if (hasVoice || isDismissed) return null

  function dismissNotice(): void {
    actions.updateSettings({ isVoiceNoticeDismissed: true })
  }

  return (
    <NoticeCard
      tone="reward"
      icon="volume-xmark"
      message="На телефоне нет итальянского голоса, поэтому уроки идут без звука."
      onDismiss={dismissNotice}
    >
      <TextButton
        label="Установить голос"
        color="rewardText"
        className="-mb-3"
        onPress={() => {
          dismissNotice()
          setVoiceHelpOpen(true)
        }}
      />
    </NoticeCard>
  )
}
