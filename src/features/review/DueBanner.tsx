import { router } from 'expo-router'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { FramedMascot, type MascotMood } from '@/components/Mascot'
import { RaisedSurface } from '@/components/RaisedSurface'
import { Typography } from '@/components/Typography'
import { course, getTask } from '@/content/course'
import { findEarliestDueDate } from '@/domain/reviewSelection'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { useToday } from '@/stores/useToday'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { describeDueCount, describeLessons, describeNextReview } from './reviewText'
import { useDueTaskIds } from './useDueTaskIds'
import { useStartReview } from './useStartReview'

type BannerProps = { mood: MascotMood; title: string; detail: string; buttonLabel: string; onPress: () => void }

function Banner({ mood, title, detail, buttonLabel, onPress }: BannerProps) {
  const { isNarrow } = useLayoutMetrics()
  return (
    <RaisedSurface tone="accent" depth={6} className="gap-3 rounded-sheet p-4">
      <View className="flex-row items-center gap-3">
        <FramedMascot mood={mood} />
        <View className="flex-1">
          <Typography role="heading" variant={isNarrow ? 'heading' : 'title'} color="onFill">
            {title}
          </Typography>
          <Typography variant="small" color="onFill">
            {detail}
          </Typography>
        </View>
      </View>
      <Button label={buttonLabel} onPress={onPress} />
    </RaisedSurface>
  )
}

export function DueBanner() {
  const today = useToday()
  const dueTaskIds = useDueTaskIds()
  const reviewCards = useFocusedUserData((data) => data.reviewCards)
  const startReview = useStartReview()

  if (dueTaskIds.length > 0) {
    return (
      <Banner
        mood="thinking"
        title={describeDueCount(dueTaskIds.length)}
        detail={describeLessons(dueTaskIds.map((taskId) => getTask(taskId).lessonId))}
        buttonLabel="Повторить"
        onPress={() => startReview({ type: 'due' })}
      />
    )
  }

  const dueDate = findEarliestDueDate(course.taskIds, reviewCards)
  return (
    <Banner
      mood={dueDate ? 'celebrating' : 'resting'}
      title={dueDate ? 'На сегодня всё' : 'Начните с урока'}
      detail={
        dueDate ? describeNextReview(dueDate, today) : 'Через день-другой его фразы появятся здесь, чтобы не забылись'
      }
      buttonLabel="К урокам"
      onPress={() => router.navigate('/')}
    />
  )
}
