import { EMPTY_DRAFT, type FeedbackDraft } from '@/domain/feedback'
import { EMPTY_PROGRESS, type LearnerProgress } from '@/domain/learnerProgress'
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings'

/** Everything that survives a restart. Each property is stored under the storage key of the same name. */
export type UserData = LearnerProgress & { readonly settings: Settings; readonly feedbackDraft: FeedbackDraft }

export type StorageKey = keyof UserData

export const DEFAULT_USER_DATA: UserData = { ...EMPTY_PROGRESS, settings: DEFAULT_SETTINGS, feedbackDraft: EMPTY_DRAFT }

/**
 * In write order. Writes to several keys are not atomic, so `session` comes first: if the app is killed between two
 * writes, at worst one answer is missing from the progress, and none is asked and counted again.
 */
export const PROGRESS_KEYS = [
  'session',
  'taskProgress',
  'lessonProgress',
  'reviewCards',
  'dailyAnswerCounts',
  'achievements',
] as const satisfies readonly (keyof LearnerProgress)[]

export const STORAGE_KEYS: readonly StorageKey[] = [...PROGRESS_KEYS, 'settings', 'feedbackDraft']
