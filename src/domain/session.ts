import { isAnswerCorrect } from './answer'
import type { Task } from './course'
import { getTilesById, getWords } from './tiles'

export const SESSION_SIZE = 10

export type TaskResult = { readonly taskId: string; readonly correct: boolean; readonly given: readonly string[] }

/** Each transition below returns the same object when it does not apply, so a repeated tap has no effect. */
export type Session = {
  readonly id: string
  readonly taskIds: readonly string[]
  readonly index: number
  /** Tile ids in strip order. */
  readonly picks: readonly string[]
  readonly results: readonly TaskResult[]
  readonly state: 'answering' | 'checked' | 'finished'
}

export type ReviewSource =
  { readonly type: 'due' | 'mistakes' | 'listening' } | { readonly type: 'rule'; readonly ruleId: string }

/** Decides which tasks a session gets and what its answers count toward. */
export type SessionSource = ReviewSource | { readonly type: 'lesson'; readonly lessonId: number }

export function createSession(id: string, taskIds: readonly string[]): Session {
  return { id, taskIds, index: 0, picks: [], results: [], state: 'answering' }
}

export function getCurrentTaskId(session: Session): string {
  const taskId = session.taskIds[session.index]
  if (taskId === undefined) throw new RangeError(`Session "${session.id}" has no task at index ${session.index}`)
  return taskId
}

export function getPickedWords(session: Session, task: Task): string[] {
  return getWords(getTilesById(task, session.picks))
}

export function getScore(session: Session): number {
  return session.results.filter((result) => result.correct).length
}

export function isEveryTaskAnswered(session: Session): boolean {
  return session.results.length >= session.taskIds.length
}

export function replacePicks(session: Session, picks: readonly string[]): Session {
  return session.state === 'answering' ? { ...session, picks } : session
}

export function addPick(session: Session, tileId: string): Session {
  return session.picks.includes(tileId) ? session : replacePicks(session, [...session.picks, tileId])
}

export function removePick(session: Session, tileId: string): Session {
  const picks = session.picks.filter((pick) => pick !== tileId)
  return picks.length === session.picks.length ? session : replacePicks(session, picks)
}

export function checkPicks(session: Session, task: Task): Session {
  if (session.state !== 'answering' || session.picks.length === 0) return session
  const given = getPickedWords(session, task)
  const result = { taskId: task.id, correct: isAnswerCorrect(task, given), given }
  return { ...session, results: [...session.results, result], state: 'checked' }
}

function openFirstUnansweredTask(session: Session, picks: readonly string[]): Session {
  return isEveryTaskAnswered(session)
    ? { ...session, index: session.taskIds.length - 1, picks: [], state: 'finished' }
    : { ...session, index: session.results.length, picks, state: 'answering' }
}

export function advanceSession(session: Session): Session {
  return session.state === 'checked' ? openFirstUnansweredTask(session, []) : session
}

/**
 * Continues a saved session at its first unanswered task, so a checked answer is never scored again.
 * Drops the tasks and tiles that `findTask` no longer knows, and returns null when no task is left.
 */
export function resumeSession(session: Session, findTask: (taskId: string) => Task | undefined): Session | null {
  const taskIds = session.taskIds.filter(findTask)
  if (taskIds.length === 0) return null
  const results = session.results.filter((result) => findTask(result.taskId))
  const unansweredTask = session.state === 'answering' ? findTask(getCurrentTaskId(session)) : undefined
  const picks = unansweredTask ? getTilesById(unansweredTask, session.picks).map((tile) => tile.id) : []
  return openFirstUnansweredTask({ ...session, taskIds, results }, picks)
}

/** In a listening session only the sentence as it was spoken is correct. */
export function adaptTask(task: Task, source: SessionSource): Task {
  return source.type === 'listening' ? { ...task, altAnswers: [] } : task
}
