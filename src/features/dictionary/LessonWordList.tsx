import { useMemo } from 'react'
import { useBottomPadding } from '@/components/Screen'
import { getDictionary } from '@/content/glossary'
import { WordList } from './WordList'

export function LessonWordList({ lessonId }: { lessonId: number }) {
  const sections = useMemo(
    () => [{ data: getDictionary().filter((entry) => entry.tasks.some((task) => task.lessonId === lessonId)) }],
    [lessonId],
  )
  return <WordList sections={sections} bottomPadding={useBottomPadding()} />
}
