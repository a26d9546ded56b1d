import { NoticeCard } from '@/components/NoticeCard'
import { useSetting, useStores, useUserData } from '@/stores/storesContext'

/** Shows until it is dismissed or the learner has answered once. */
export function FirstTaskHint() {
  const { actions } = useStores()
  const isDismissed = useSetting('isTileHintDismissed')
  const hasAnswered = useUserData((data) => data.dailyAnswerCounts.lastAnswerAt !== null)
  if (isDismissed || hasAnswered) return null
  return (
    <NoticeCard
      tone="accent"
      icon="hand-pointer"
      message="Нажимайте на слова по порядку: есть и лишние. Удерживайте слово, чтобы увидеть перевод."
      onDismiss={() => actions.updateSettings({ isTileHintDismissed: true })}
    />
  )
}
