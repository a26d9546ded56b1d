import { useMemo } from 'react'
import { getAnswerCount, getDayStreak } from '@/domain/activity'
import { DAY_FORMS, selectPluralForm } from '@/domain/plurals'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { useToday } from '@/stores/useToday'

export function useDailyActivity() {
  const today = useToday()
  const activity = useFocusedUserData((data) => data.dailyAnswerCounts)
  const answerTarget = useFocusedUserData((data) => data.settings.dailyAnswerTarget)
  const dayStreak = useMemo(() => getDayStreak(activity, today), [activity, today])
  return { today, activity, answerTarget, dayStreak, answerCount: getAnswerCount(activity, today) }
}

export type DailyActivity = ReturnType<typeof useDailyActivity>

/** Returns the words that follow the number. */
export function getStreakLabel(dayStreak: number): string {
  return `${selectPluralForm(dayStreak, DAY_FORMS)} подряд`
}
