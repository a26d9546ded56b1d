import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatDate } from '@/domain/dateText'
import { selectPluralForm } from '@/domain/plurals'

const MAX_LISTED_LESSON_COUNT = 4

export function describeDueCount(taskCount: number): string {
  return `Пора повторить ${taskCount}\u00a0${selectPluralForm(taskCount, ['фразу', 'фразы', 'фраз'])}`
}

/** `lessonIds` can repeat and stand in any order. */
export function describeLessons(lessonIds: readonly number[]): string {
  const sortedIds = [...new Set(lessonIds)].sort((first, second) => first - second)
  if (sortedIds.length > MAX_LISTED_LESSON_COUNT) return 'Из разных уроков'
  const lastId = sortedIds.pop()
  return sortedIds.length === 0 ? `Из урока ${lastId}` : `Из уроков ${sortedIds.join(', ')} и ${lastId}`
}

export function describeNextReview(dueDate: Date, today: Date): string {
  const dayText = differenceInCalendarDays(dueDate, today) === 1 ? 'завтра' : formatDate(dueDate, 'dayAndMonth')
  return `Следующее повторение — ${dayText}`
}
