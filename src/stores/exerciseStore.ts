import { createStore, type StoreApi } from 'zustand'
import { course, findTask } from '@/content/course'
import { isAnswerCorrect, shouldAutoCheck } from '@/domain/answer'
import { NO_MILESTONES } from '@/domain/learnerProgress'
import { addMilestones, scoreAnswer } from '@/domain/scoring'
import * as sessions from '@/domain/session'
import { planSession } from '@/domain/sessionPlan'
import { getTileIdsForWords, getTilesById } from '@/domain/tiles'
import type { Clock } from '@/services/services'
import { getCurrentTask, updateSavedSessions, type ActiveExercise } from './activeExercise'
import type { UserData } from './storage/userData'

export type ExerciseState = {
  readonly exercise: ActiveExercise | null
  /** Returns false when `source` has no tasks. */
  start(source: sessions.SessionSource): boolean
  /** Continues the saved session of the lesson, or starts a new one when there is none. */
  resume(lessonId: number): void
  /** Returns false when the tile is already picked, belongs to another task, or the task is checked. */
  pickTile(tileId: string): boolean
  returnTile(tileId: string): void
  /** Returns false when there is no pick to undo. */
  undoPick(): boolean
  fillFromSpeech(words: readonly string[]): void
  setAutoCheckSuspended(isSuspended: boolean): void
  autoCheck(): void
  check(): void
  advance(): void
  save(): void
  /** Forgets the exercise without saving, so that it cannot overwrite progress that was reset or imported. */
  discard(): void
}

export function createExerciseStore(userDataStore: StoreApi<UserData>, clock: Clock) {
  let isAutoCheckSuspended = false
  /** The picks that the last transcript produced. Any tap replaces this array. */
  let spokenPicks: readonly string[] | null = null
  let sessionCount = 0

  return createStore<ExerciseState>((set, get) => {
    /** Returns false when `transition` does not apply. */
    function updateSession(transition: (session: sessions.Session) => sessions.Session): boolean {
      const { exercise } = get()
      if (!exercise) return false
      const session = transition(exercise.session)
      if (session === exercise.session) return false
      set({ exercise: { ...exercise, session } })
      return true
    }

    function autoCheckIf(isReady: typeof shouldAutoCheck): void {
      const { exercise, check } = get()
      if (!exercise || isAutoCheckSuspended || !userDataStore.getState().settings.autoCheck) return
      const task = getCurrentTask(exercise)
      if (isReady(task, sessions.getPickedWords(exercise.session, task))) check()
    }

    function openExercise(exercise: ActiveExercise): void {
      set({ exercise })
      get().save()
    }

    return {
      exercise: null,

      start(source) {
        const now = clock.getCurrentTime()
        const id = `${now.getTime()}-${sessionCount++}`
        const taskIds = planSession(source, { course, progress: userDataStore.getState(), now, seed: id })
        if (taskIds.length === 0) return false
        openExercise({ source, session: sessions.createSession(id, taskIds), milestones: NO_MILESTONES })
        return true
      },

      resume(lessonId) {
        const source = { type: 'lesson', lessonId } as const
        const savedSession = userDataStore.getState().session[lessonId]
        const session = savedSession && sessions.resumeSession(savedSession, findTask)
        if (savedSession && session) openExercise({ source, session, milestones: savedSession.milestones })
        else get().start(source)
      },

      pickTile(tileId) {
        const { exercise } = get()
        if (!exercise || getTilesById(getCurrentTask(exercise), [tileId]).length === 0) return false
        const isPicked = updateSession((session) => sessions.addPick(session, tileId))
        if (isPicked) get().autoCheck()
        return isPicked
      },

      returnTile(tileId) {
        // A learner who is removing words has not finished, so only a correct strip is checked.
        if (updateSession((session) => sessions.removePick(session, tileId))) autoCheckIf(isAnswerCorrect)
      },

      undoPick() {
        const session = get().exercise?.session
        const lastPick = session?.state === 'answering' ? session.picks.at(-1) : undefined
        if (lastPick !== undefined) get().returnTile(lastPick)
        return lastPick !== undefined
      },

      fillFromSpeech(words) {
        const { exercise } = get()
        if (!exercise) return
        const picks = getTileIdsForWords(getCurrentTask(exercise), words)
        spokenPicks = picks
        updateSession((session) => sessions.replacePicks(session, picks))
      },

      setAutoCheckSuspended(isSuspended) {
        isAutoCheckSuspended = isSuspended
      },

      autoCheck: () => autoCheckIf(shouldAutoCheck),

      check() {
        const { exercise } = get()
        if (!exercise) return
        const session = sessions.checkPicks(exercise.session, getCurrentTask(exercise))
        if (session === exercise.session) return

        const before = userDataStore.getState()
        const context = {
          course,
          session,
          source: exercise.source,
          isSpoken: session.picks === spokenPicks,
          answeredAt: clock.getCurrentTime(),
          dailyAnswerTarget: before.settings.dailyAnswerTarget,
        }
        const after = scoreAnswer(before, context)
        const milestones = addMilestones(exercise.milestones, { before, after }, context)
        const checkedExercise = { ...exercise, session, milestones }
        set({ exercise: checkedExercise })
        userDataStore.setState({
          ...after,
          session: updateSavedSessions(after.session, checkedExercise, context.answeredAt),
        })
      },

      advance() {
        if (updateSession(sessions.advanceSession)) get().save()
      },

      save() {
        const { exercise } = get()
        if (!exercise) return
        userDataStore.setState((data) => ({
          session: updateSavedSessions(data.session, exercise, clock.getCurrentTime()),
        }))
      },

      discard: () => set({ exercise: null }),
    }
  })
}
