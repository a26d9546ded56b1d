import { NoticeCard } from '@/components/NoticeCard'
import { useStores, useUserData } from '@/stores/storesContext'

/** The hint shows until it is dismissed or the learner has answered once. */
export function useIsFirstTaskHintVisible(): boolean {
  return useUserData(
    ({ settings, dailyAnswerCounts }) => !settings.isTileHintDismissed && dailyAnswerCounts.lastAnswerAt === null,
  )
}

export function FirstTaskHint() {
  const { actions } = useStores()
  if (!useIsFirstTaskHintVisible()) return null
  return (
    <NoticeCard
      tone="accent"
      icon="hand-pointer"
      message="Нажимайте на слова по порядку: есть и лишние. Удерживайте слово, чтобы увидеть перевод."
      onDismiss={() => actions.updateSettings({ isTileHintDismissed: true })}
    />
  )
}
