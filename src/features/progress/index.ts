export { ACHIEVEMENT_DETAILS } from './achievementDetails'
export { ActivityCounters } from './ActivityCounters'
export { AnswerTargetPicker } from './AnswerTargetPicker'
export { getStreakLabel, useDailyActivity } from './useDailyActivity'
