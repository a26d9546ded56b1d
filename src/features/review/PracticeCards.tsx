import { View } from 'react-native'
import { EmojiCover } from '@/components/Emoji'
import type { EmojiName } from '@/components/emojiSources'
import { RaisedPressable, RaisedSurface } from '@/components/RaisedSurface'
import { Typography } from '@/components/Typography'
import { course } from '@/content/course'
import { formatCount, PHRASE_FORMS } from '@/domain/plurals'
import { getMistakeTaskIds } from '@/domain/reviewSelection'
import { getAttemptedProgress, type TaskProgressMap } from '@/domain/taskProgress'
import { useSpeech } from '@/stores/storesContext'
import type { Tone } from '@/theme/palette'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { useStartReview } from './useStartReview'

const SURFACE_CLASSES = 'grow rounded-card p-3'

type PracticeCardProps = { emoji: EmojiName; tone: Tone; title: string; detail: string; onPress?: () => void }

/** Without `onPress` the card is not raised, and `detail` says when it will have tasks. */
function PracticeCard({ emoji, tone, title, detail, onPress }: PracticeCardProps) {
  const className = useLayoutMetrics().isStacked ? '' : 'flex-1'
  const content = (
    <>
      <EmojiCover name={emoji} tone={tone} />
      <Typography variant="heading" className="mt-2">
        {title}
      </Typography>
      <Typography variant="small" color="textSubtle">
        {detail}
      </Typography>
    </>
  )

  if (!onPress) {
    return (
      <View accessible className={className}>
        <RaisedSurface depth={2} fillColor="background" className={SURFACE_CLASSES}>
          {content}
        </RaisedSurface>
      </View>
    )
  }
  return (
    <RaisedPressable
      aria-label={`${title}. ${detail}`}
      className={className}
      surface={{ className: SURFACE_CLASSES }}
      onPress={onPress}
    >
      {content}
    </RaisedPressable>
  )
}

function MistakesCard({ taskProgress }: { taskProgress: TaskProgressMap }) {
  const startReview = useStartReview()
  const mistakeCount = getMistakeTaskIds(course.taskIds, taskProgress).length
  const cardProps = { emoji: 'adhesiveBandage', tone: 'error', title: 'Мои ошибки' } as const
  if (mistakeCount === 0) return <PracticeCard {...cardProps} detail="Появятся после неверного ответа" />
  return (
    <PracticeCard
      {...cardProps}
      detail={formatCount(mistakeCount, PHRASE_FORMS)}
      onPress={() => startReview({ type: 'mistakes' })}
    />
  )
}

function ListeningCard({ taskProgress }: { taskProgress: TaskProgressMap }) {
  const startReview = useStartReview()
  const hasVoice = useSpeech((state) => state.hasVoice)
  const setVoiceHelpOpen = useSpeech((state) => state.setVoiceHelpOpen)
  const cardProps = { emoji: 'headphone', tone: 'reward', title: 'На слух' } as const
  if (!hasVoice) {
    return <PracticeCard {...cardProps} detail="Нужен итальянский голос" onPress={() => setVoiceHelpOpen(true)} />
  }
  if (getAttemptedProgress(course.taskIds, taskProgress).length === 0) {
    return <PracticeCard {...cardProps} detail="Фразы появятся после первого урока" />
  }
  return <PracticeCard {...cardProps} detail="Без перевода" onPress={() => startReview({ type: 'listening' })} />
}

export function PracticeCards({ taskProgress }: { taskProgress: TaskProgressMap }) {
  return (
    <View className={useLayoutMetrics().isStacked ? 'gap-3' : 'flex-row gap-3'}>
      <MistakesCard taskProgress={taskProgress} />
      <ListeningCard taskProgress={taskProgress} />
    </View>
  )
}
