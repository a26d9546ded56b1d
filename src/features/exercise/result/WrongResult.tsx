import { router } from 'expo-router'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { RichText } from '@/components/RichText'
import { TextButton } from '@/components/TextButton'
import { getRule } from '@/content/course'
import { countMistakes, type Alignment } from '@/domain/alignment'
import type { Task } from '@/domain/course'
import { addAnswerReport } from '@/domain/feedback'
import { useStores } from '@/stores/storesContext'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { getExplanation } from './getExplanation'
import { ExpectedSentence } from './MarkedSentences'
import { ResultHeading } from './ResultHeading'

type WrongResultProps = {
  task: Task
  givenTokens: readonly string[]
  alignment: Alignment
  onReplay: () => void
  onOpenRule: () => void
}

export function WrongResult({ task, givenTokens, alignment, onReplay, onOpenRule }: WrongResultProps) {
  const { actions } = useStores()
  const { isNarrow, isShort } = useLayoutMetrics()
  const isCompact = isNarrow || isShort

  function reportAnswer(): void {
    actions.updateFeedbackDraft((draft) => addAnswerReport(draft, task, givenTokens))
    router.navigate('/feedback')
  }

  return (
    <>
      <ResultHeading
        isCorrect={false}
        title={countMistakes(alignment) === 1 ? 'Почти! Правильно так:' : 'Правильно так:'}
        onReplay={onReplay}
      >
        <ExpectedSentence alignment={alignment} promptRu={task.promptRu} variant={isCompact ? 'heading' : 'title'} />
      </ResultHeading>
      <View className="flex-row gap-3 rounded-2xl bg-surface px-3 pt-3">
        {!isCompact && <Icon name="lightbulb" size={20} color="rewardText" />}
        <View className="flex-1">
          <RichText variant={isCompact ? 'small' : 'body'} text={getExplanation(task, givenTokens)} />
          <TextButton
            label={`Правило: ${getRule(task.ruleId).titleRu.replace(':', ' —')} ›`}
            className="py-1"
            onPress={onOpenRule}
          />
        </View>
      </View>
      <TextButton
        label="Мой ответ тоже верный"
        icon="flag"
        color="textSubtle"
        className="-my-2 self-start"
        onPress={reportAnswer}
      />
    </>
  )
}
