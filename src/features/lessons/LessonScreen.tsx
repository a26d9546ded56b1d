import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { RichText } from '@/components/RichText'
import { Screen, ScreenFooter, ScrollContent } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import type { Lesson } from '@/domain/course'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { LessonMenu } from './LessonMenu'
import { LessonOverview } from './LessonOverview'
import { LessonRoute } from './LessonRoute'
import { RuleList } from './RuleList'
import { useLessonActions } from './useLessonActions'

function StartButtons({ lessonId }: { lessonId: number }) {
  const { isStacked } = useLayoutMetrics()
  const { startLesson, resumeLesson } = useLessonActions(lessonId)
  const hasSavedSession = useFocusedUserData((data) => lessonId in data.session)
  if (!hasSavedSession) return <Button label="Начать" tone="primary" onPress={startLesson} />
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-3'}>
      <Button label="Начать" className="grow" onPress={startLesson} />
      <Button label="Продолжить" tone="primary" className="grow" onPress={resumeLesson} />
    </View>
  )
}

function LessonDetails({ lesson }: { lesson: Lesson }) {
  return (
    <Screen>
      <StackHeader title={`Урок ${lesson.id}`} />
      <ScrollContent isAboveBar>
        <LessonOverview lesson={lesson} />
        <Card title="Как это работает">
          <RichText text={lesson.noteRu} />
        </Card>
        <RuleList rules={lesson.rules} />
        <LessonMenu lesson={lesson} />
      </ScrollContent>
      <ScreenFooter>
        <StartButtons lessonId={lesson.id} />
      </ScreenFooter>
    </Screen>
  )
}

export function LessonScreen() {
  return <LessonRoute renderLesson={(lesson) => <LessonDetails lesson={lesson} />} />
}
