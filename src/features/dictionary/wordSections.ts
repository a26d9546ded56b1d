import { course } from '@/content/course'
import { getDictionary } from '@/content/glossary'
import { searchEntries } from '@/domain/dictionarySearch'
import type { TaskProgressMap } from '@/domain/taskProgress'
import type { WordSection } from './WordList'

export type WordFilter = 'all' | 'attempted' | 'byLesson'

function groupEntries(query: string, filter: WordFilter, taskProgress: TaskProgressMap): WordSection[] {
  const entries = searchEntries(getDictionary(), query)
  switch (filter) {
    case 'all':
      return [{ data: entries }]
    case 'attempted':
      return [{ data: entries.filter((entry) => entry.tasks.some((task) => task.id in taskProgress)) }]
    case 'byLesson':
      return course.lessons.map((lesson) => ({
        title: `Урок ${lesson.id}. ${lesson.titleRu}`,
        data: entries.filter((entry) => entry.firstLessonId === lesson.id),
      }))
  }
}

/** Returns only the sections that have words. */
export function getWordSections(query: string, filter: WordFilter, taskProgress: TaskProgressMap): WordSection[] {
  return groupEntries(query, filter, taskProgress).filter((section) => section.data.length > 0)
}
