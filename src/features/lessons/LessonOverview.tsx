import { View } from 'react-native'
import { Card } from '@/components/Card'
import { FigureRow } from '@/components/FigureRow'
import { Typography } from '@/components/Typography'
import type { Lesson } from '@/domain/course'
import { SESSION_SIZE } from '@/domain/session'
import { getTaskTotals, MASTERY_STREAK } from '@/domain/taskProgress'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { LessonCover } from './LessonCover'

/** Below this, «Существительные» in the title size does not fit beside the cover. */
const MIN_WIDTH_FOR_LARGE_TITLE = 352

export function LessonOverview({ lesson }: { lesson: Lesson }) {
  const { contentWidth, fontScale, isStacked } = useLayoutMetrics()
  const taskProgress = useFocusedUserData((data) => data.taskProgress)
  const bestScore = useFocusedUserData((data) => data.lessonProgress[lesson.id]?.bestScore)
  const { attemptedCount, masteredCount, taskCount } = getTaskTotals(lesson.taskIds, taskProgress)

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!isStacked && <LessonCover lessonId={lesson.id} />}
        <View className="flex-1">
          <Typography
            role="heading"
            variant={contentWidth / fontScale < MIN_WIDTH_FOR_LARGE_TITLE ? 'heading' : 'title'}
          >
            {lesson.titleRu}
          </Typography>
          <Typography variant="small" color="textSubtle">
            {lesson.subtitleRu}
          </Typography>
        </View>
      </View>
      <FigureRow
        figures={[
          { tone: 'accent', label: 'пройдено', value: attemptedCount },
          { tone: 'primary', label: 'освоено', value: `${masteredCount} / ${taskCount}` },
          { tone: 'reward', label: 'рекорд', value: bestScore === undefined ? '—' : `${bestScore} / ${SESSION_SIZE}` },
        ]}
      />
      <Typography variant="small" color="textSubtle">
        {masteredCount === taskCount
          ? 'Урок освоен целиком. Complimenti!'
          : `Фраза освоена, когда вы собрали её верно ${MASTERY_STREAK}\u00a0раза подряд.`}
      </Typography>
    </Card>
  )
}
