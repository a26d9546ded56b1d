import { router } from 'expo-router'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { FramedMascot, type MascotMood } from '@/components/Mascot'
import { RaisedPressable } from '@/components/RaisedSurface'
import { Typography } from '@/components/Typography'
import type { Lesson } from '@/domain/course'
import { isEveryTaskAnswered, type Session } from '@/domain/session'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { useLessonActions } from './useLessonActions'

type BannerProps = { mood: MascotMood; action: string; title: string; detail: string; onPress: () => void }

function Banner({ mood, action, title, detail, onPress }: BannerProps) {
  const { isNarrow } = useLayoutMetrics()
  return (
    <RaisedPressable
      aria-label={`${action}. ${title}. ${detail}`}
      surface={{ tone: 'primary', depth: 6, className: 'flex-row items-center gap-3 rounded-sheet p-4' }}
      onPress={onPress}
    >
      <FramedMascot mood={mood} />
      <View className="flex-1">
        <Typography variant="caption" color="onFill" className="uppercase">
          {action}
        </Typography>
        <Typography variant="heading" color="onFill">
          {title}
        </Typography>
        <Typography variant="small" color="onFill">
          {detail}
        </Typography>
      </View>
      {!isNarrow && (
        <View className="h-12 w-12 items-center justify-center rounded-2xl bg-surface">
          <Icon name="play" size={20} />
        </View>
      )}
    </RaisedPressable>
  )
}

function describePosition(session: Session): string {
  if (isEveryTaskAnswered(session)) return 'Осталось посмотреть итоги'
  return `Задание ${session.results.length + 1} из ${session.taskIds.length}`
}

export function CurrentLessonBanner({ lesson, savedSession }: { lesson: Lesson; savedSession: Session | undefined }) {
  const { resumeLesson } = useLessonActions(lesson.id)
  return (
    <Banner
      mood="resting"
      action={`${savedSession ? 'Продолжить' : 'Начать'} урок ${lesson.id}`}
      title={lesson.titleRu}
      detail={savedSession ? describePosition(savedSession) : lesson.subtitleRu}
      onPress={resumeLesson}
    />
  )
}

export function CourseCompleteBanner() {
  return (
    <Banner
      mood="celebrating"
      action="Complimenti!"
      title="Весь курс освоен"
      detail="Повторяйте, чтобы не забыть"
      onPress={() => router.navigate('/review')}
    />
  )
}
