import { useMemo } from 'react'
import { course } from '@/content/course'
import { getDueTaskIds } from '@/domain/reviewSelection'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { useToday } from '@/stores/useToday'

export function useDueTaskIds(): string[] {
  const today = useToday()
  const reviewCards = useFocusedUserData((data) => data.reviewCards)
  return useMemo(() => getDueTaskIds(course.taskIds, reviewCards, today), [reviewCards, today])
}
