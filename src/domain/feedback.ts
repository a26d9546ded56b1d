import type { Task } from './course'
import { joinTokens } from './tokens'

export const MIN_FEEDBACK_LENGTH = 10
export const MAX_FEEDBACK_LENGTH = 2000

export type FeedbackDraft = { readonly text: string; readonly lessonId: number | null }

export const EMPTY_DRAFT: FeedbackDraft = { text: '', lessonId: null }

/** Counts the code points of the trimmed text, so a plain emoji is one character. */
export function getFeedbackLength(text: string): number {
  return [...text.trim()].length
}

export function findLengthError(text: string): 'tooShort' | 'tooLong' | null {
  const length = getFeedbackLength(text)
  if (length < MIN_FEEDBACK_LENGTH) return 'tooShort'
  return length > MAX_FEEDBACK_LENGTH ? 'tooLong' : null
}

export function createFeedbackMessage({ text, lessonId }: FeedbackDraft): { subject: string; body: string } {
  return { subject: lessonId === null ? 'Parolino: отзыв' : `Parolino: отзыв, урок ${lessonId}`, body: text.trim() }
}

/** Adds a report of a rejected answer below the text that `draft` already has, unless it is there. */
export function addAnswerReport(draft: FeedbackDraft, task: Task, givenTokens: readonly string[]): FeedbackDraft {
  const report = `Задание ${task.id}: ${task.promptRu}\nМой ответ тоже верный: «${joinTokens(givenTokens)}»`
  const text = draft.text.includes(report) ? draft.text : `${draft.text.trimEnd()}\n\n${report}`.trimStart()
  return { text, lessonId: task.lessonId }
}
