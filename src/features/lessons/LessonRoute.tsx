import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { MessageScreen } from '@/components/MessageScreen'
import { course, findLesson } from '@/content/course'
import type { Lesson } from '@/domain/course'

/** Resolves the route's `lessonId` parameter, and shows an error state for an unknown one. */
export function LessonRoute({ renderLesson }: { renderLesson: (lesson: Lesson) => ReactNode }) {
  const lesson = findLesson(Number(useLocalSearchParams().lessonId))
  if (lesson) return renderLesson(lesson)
  return (
    <MessageScreen
      title="Такого урока нет"
      message={`Выберите урок с 1-го по ${course.lessons.length}-й на главном экране.`}
    />
  )
}
