import { ChoiceChips } from '@/components/ChoiceChips'
import { DAILY_ANSWER_TARGETS } from '@/domain/settings'
import { useSetting, useStores } from '@/stores/storesContext'

const OPTIONS = DAILY_ANSWER_TARGETS.map((value) => ({ value, label: String(value) }))

export function AnswerTargetPicker() {
  const { actions } = useStores()
  return (
    <ChoiceChips
      isStretched
      label="Ответов в день"
      options={OPTIONS}
      selectedValue={useSetting('dailyAnswerTarget')}
      onSelect={(dailyAnswerTarget) => actions.updateSettings({ dailyAnswerTarget })}
    />
  )
}
