import { NoticeCard } from '@/components/NoticeCard'
import { TextButton } from '@/components/TextButton'
import { useSetting, useSpeech, useStores } from '@/stores/storesContext'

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
