import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { LessonWordList } from '@/features/dictionary'
import { LessonRoute } from './LessonRoute'

export function LessonWordsScreen() {
  return (
    <LessonRoute
      renderLesson={(lesson) => (
        <Screen>
          <StackHeader title={`Слова урока ${lesson.id}`} />
          <LessonWordList lessonId={lesson.id} />
        </Screen>
      )}
    />
  )
}
