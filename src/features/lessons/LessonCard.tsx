import { router } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/Badge'
import { ProgressBar } from '@/components/ProgressBar'
import { RaisedPressable } from '@/components/RaisedSurface'
import { Typography } from '@/components/Typography'
import type { Lesson } from '@/domain/course'
import { SESSION_SIZE } from '@/domain/session'
import { getPercent } from '@/domain/taskProgress'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { LessonCover } from './LessonCover'

type LessonCardProps = {
  lesson: Lesson
  attemptedCount: number
  masteredCount: number
  bestScore: number | undefined
  isCurrent: boolean
}

export const LessonCard = memo(function LessonCard({
  lesson,
  attemptedCount,
  masteredCount,
  bestScore,
  isCurrent,
}: LessonCardProps) {
  const { isStacked } = useLayoutMetrics()
  const taskCount = lesson.taskIds.length
  const masteredText = `Освоено ${masteredCount} из ${taskCount}`
  const scoreLabel = bestScore === undefined ? '' : `. Рекорд ${bestScore} из ${SESSION_SIZE}`

  return (
    <RaisedPressable
      testID="lesson-card"
      aria-label={`Урок ${lesson.id}. ${lesson.titleRu}. ${masteredText}${scoreLabel}`}
      surface={{
        edgeColor: isCurrent ? 'accent' : 'outline',
        className: `gap-3 rounded-card p-3 ${isStacked ? '' : 'flex-row items-center'}`,
      }}
      onPress={() => router.navigate(`/lessons/${lesson.id}`)}
    >
      <LessonCover lessonId={lesson.id} />
      <View className={isStacked ? 'gap-1' : 'flex-1 gap-1'}>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between">
          <Typography variant="caption" color="textSubtle" className="uppercase">
            Урок {lesson.id}
          </Typography>
          {bestScore !== undefined && <Badge tone="reward" icon="star" label={`${bestScore}/${SESSION_SIZE}`} />}
        </View>
        <Typography isBold>{lesson.titleRu}</Typography>
        <ProgressBar fraction={masteredCount / taskCount} secondaryFraction={attemptedCount / taskCount} />
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Typography variant="caption" color="textSubtle">
            {masteredText}
          </Typography>
          <Typography variant="caption" color="textSubtle">
            {getPercent(masteredCount, taskCount)}%
          </Typography>
        </View>
      </View>
    </RaisedPressable>
  )
})
