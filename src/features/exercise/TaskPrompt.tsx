import { useDeferredValue } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/Badge'
import { Mascot, type MascotMood } from '@/components/Mascot'
import { Typography } from '@/components/Typography'
import type { SentenceForm, Task } from '@/domain/course'
import type { TaskResult } from '@/domain/session'
import { useVoiceInput } from '@/stores/storesContext'
import type { Tone } from '@/theme/palette'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { SpokenPrompt } from './SpokenPrompt'
import { useTaskLayout } from './useTaskLayout'

/** Below this, a long word in the title size does not fit beside the mascot. */
const MIN_WIDTH_FOR_LARGE_PROMPT = 340

const FORM_BADGES: Record<SentenceForm, { label: string; tone: Tone }> = {
  affirmative: { label: 'утверждение', tone: 'primary' },
  negative: { label: 'отрицание', tone: 'reward' },
  interrogative: { label: 'вопрос', tone: 'accent' },
}

function getMood(result: TaskResult | undefined, isListening: boolean): MascotMood {
  if (result) return result.correct ? 'celebrating' : 'thinking'
  return isListening ? 'listening' : 'resting'
}

type TaskPromptProps = { task: Task; result: TaskResult | undefined; isListeningTask: boolean }

export function TaskPrompt({ task, result, isListeningTask }: TaskPromptProps) {
  const { contentWidth, fontScale, isStacked } = useLayoutMetrics()
  const { isRegular, mascotSize } = useTaskLayout()
  const isListening = useVoiceInput((state) => state.status.type === 'listening')
  const mood = useDeferredValue(getMood(result, isListening))
  const isCompact = !isRegular || contentWidth / fontScale < MIN_WIDTH_FOR_LARGE_PROMPT
  const hasMascot = mascotSize > 0 && !isStacked

  return (
    <View className="flex-row items-center gap-3">
      {hasMascot && <Mascot mood={mood} size={mascotSize} />}
      <View
        className={`flex-1 items-start justify-center gap-1 rounded-card border-2 border-outline bg-surface ${isCompact ? 'px-3 py-2' : 'p-4'}`}
      >
        {hasMascot && (
          <View className="absolute -left-2 h-3.5 w-3.5 rotate-45 border-b-2 border-l-2 border-outline bg-surface" />
        )}
        <Badge {...FORM_BADGES[task.form]} />
        {isListeningTask && !result ? (
          <SpokenPrompt task={task} />
        ) : (
          <>
            <Typography testID="task-prompt" role="heading" variant={isCompact ? 'heading' : 'title'}>
              {task.promptRu}
            </Typography>
            {task.hintRu !== undefined && (
              <Typography variant="small" color="textSubtle">
                {task.hintRu}
              </Typography>
            )}
          </>
        )}
      </View>
    </View>
  )
}
