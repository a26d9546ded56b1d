import { getTask } from '@/content/course'
import type { Task } from '@/domain/course'
import type { LearnerProgress, Milestones } from '@/domain/learnerProgress'
import { omitKeys } from '@/domain/records'
import { adaptTask, getCurrentTaskId, type Session, type SessionSource } from '@/domain/session'

/** The session being played. It changes on every tile tap, so it is kept apart from the stored user data. */
export type ActiveExercise = {
  readonly source: SessionSource
  readonly session: Session
  readonly milestones: Milestones
}

export function getCurrentTask({ session, source }: ActiveExercise): Task {
  return adaptTask(getTask(getCurrentTaskId(session)), source)
}

/** Returns `savedSessions` with the lesson's entry replaced by `exercise`, or removed once it is finished. */
export function updateSavedSessions(
  savedSessions: LearnerProgress['session'],
  { source, session, milestones }: ActiveExercise,
  now: Date,
): LearnerProgress['session'] {
  if (source.type !== 'lesson') return savedSessions
  const { lessonId } = source
  const otherSessions = omitKeys(savedSessions, [lessonId])
  if (session.state === 'finished') return otherSessions
  // `savedAt` orders the saved sessions, so it must exceed the others even after the clock was set back.
  const lowerBounds = Object.values(otherSessions).map((other) => Date.parse(other.savedAt) + 1)
  const savedAt = new Date(Math.max(now.getTime(), ...lowerBounds)).toISOString()
  return { ...otherSessions, [lessonId]: { ...session, lessonId, milestones, savedAt } }
}
