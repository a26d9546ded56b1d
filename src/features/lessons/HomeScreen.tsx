import { useDeferredValue } from 'react'
import { Screen, ScrollContent } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { course } from '@/content/course'
import { findCurrentLesson } from '@/domain/currentLesson'
import { getTaskTotals } from '@/domain/taskProgress'
import { ActivityCounters } from '@/features/progress'
import { MissingVoiceNotice } from '@/features/speech'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { CourseCompleteBanner, CurrentLessonBanner } from './HomeBanner'
import { LessonCard } from './LessonCard'

/** As many as a phone shows without scrolling. The other cards render after the first paint. */
const INITIAL_CARD_COUNT = 5

export function HomeScreen() {
  const cardCount = useDeferredValue(course.lessons.length, INITIAL_CARD_COUNT)
  const session = useFocusedUserData((data) => data.session)
  const taskProgress = useFocusedUserData((data) => data.taskProgress)
  const lessonProgress = useFocusedUserData((data) => data.lessonProgress)
  const currentLesson = findCurrentLesson(course.lessons, { session, taskProgress, lessonProgress })

  return (
    <Screen>
      <TabHeader>
        <ActivityCounters />
      </TabHeader>
      <ScrollContent isAboveBar>
        {currentLesson ? (
          <CurrentLessonBanner lesson={currentLesson} savedSession={session[currentLesson.id]} />
        ) : (
          <CourseCompleteBanner />
        )}
        <MissingVoiceNotice />
        {course.lessons.slice(0, cardCount).map((lesson) => {
          const { attemptedCount, masteredCount } = getTaskTotals(lesson.taskIds, taskProgress)
          return (
            <LessonCard
              key={lesson.id}
              lesson={lesson}
              attemptedCount={attemptedCount}
              masteredCount={masteredCount}
              bestScore={lessonProgress[lesson.id]?.bestScore}
              isCurrent={lesson === currentLesson}
            />
          )
        })}
      </ScrollContent>
    </Screen>
  )
}
