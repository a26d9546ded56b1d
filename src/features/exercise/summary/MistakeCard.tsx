import { View } from 'react-native'
import { RichText } from '@/components/RichText'
import { Typography } from '@/components/Typography'
import { alignAnswer } from '@/domain/alignment'
import type { Task } from '@/domain/course'
import { formatSentence } from '@/domain/tokens'
import { SpeakButton } from '@/features/speech'
import { getExplanation } from '../result/getExplanation'
import { ExpectedSentence, GivenSentence } from '../result/MarkedSentences'

export function MistakeCard({ task, givenTokens }: { task: Task; givenTokens: readonly string[] }) {
  const alignment = alignAnswer(task, givenTokens)
  return (
    <View className="gap-1 rounded-card border-2 border-outline bg-surface p-3">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Typography variant="small" color="textSubtle">
            {task.promptRu}
          </Typography>
          <ExpectedSentence alignment={alignment} promptRu={task.promptRu} variant="heading" />
        </View>
        <SpeakButton text={formatSentence(alignment.expectedTokens, task.promptRu)} />
      </View>
      <GivenSentence alignment={alignment} givenTokens={givenTokens} />
      <RichText variant="small" color="textSubtle" text={getExplanation(task, givenTokens)} />
    </View>
  )
}
