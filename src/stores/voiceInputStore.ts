import { createStore, type StoreApi } from 'zustand'
import { isAnswerCorrect } from '@/domain/answer'
import type { Task } from '@/domain/course'
import { createTiles, getWords } from '@/domain/tiles'
import { matchTranscript } from '@/domain/transcript/matchTranscript'
import type { MicrophonePermission, RecognitionOutcome, Recognizer } from '@/services/recognizer'
import { getCurrentTask } from './activeExercise'
import type { ExerciseState } from './exerciseStore'
import type { SpeechState } from './speechStore'

/** iOS keeps listening until it is stopped. This delay lets the learner add a word after a whole answer. */
const COMPLETE_ANSWER_STOP_DELAY_MS = 1500

export type VoiceInputStatus =
  | { readonly type: 'idle' | 'starting' | 'silence' | 'unavailable' | 'notPermitted' }
  | { readonly type: 'listening'; readonly transcript: string }
  | { readonly type: 'recognized'; readonly unmatchedWords: readonly string[] }

export type VoiceInputState = {
  readonly status: VoiceInputStatus
  readonly permission: MicrophonePermission
  /** Starts listening, with a permission request when needed, or stops when already listening. */
  toggleListening(): Promise<void>
  /** Returns to `idle` and discards any recognition or permission request in progress. */
  reset(): void
  refreshPermission(): Promise<void>
}

type Dependencies = {
  recognizer: Recognizer
  exerciseStore: StoreApi<ExerciseState>
  speechStore: StoreApi<SpeechState>
}

export function createVoiceInputStore({ recognizer, exerciseStore, speechStore }: Dependencies) {
  const { fillFromSpeech, autoCheck, setAutoCheckSuspended } = exerciseStore.getState()
  const getPicks = () => exerciseStore.getState().exercise?.session.picks
  /** Changes on each reset, so that the result of an abandoned attempt is ignored. */
  let attemptId = 0
  let stopTimer: ReturnType<typeof setTimeout> | undefined

  return createStore<VoiceInputState>((set, get) => {
    function setStatus(status: VoiceInputStatus): void {
      clearTimeout(stopTimer)
      setAutoCheckSuspended(status.type === 'listening')
      set({ status })
    }

    function showInterim(task: Task, transcript: string): void {
      setStatus({ type: 'listening', transcript })
      const { tokens, unmatchedWords } = matchTranscript(task, [transcript])
      if (isAnswerCorrect(task, tokens) || tokens.length + unmatchedWords.length >= task.answerTokens.length) {
        stopTimer = setTimeout(() => recognizer.stop(), COMPLETE_ANSWER_STOP_DELAY_MS)
      }
    }

    function applyOutcome(task: Task, outcome: RecognitionOutcome, isStripEdited: boolean): void {
      if (outcome.type === 'transcript') {
        const { tokens, unmatchedWords } = matchTranscript(task, outcome.alternatives)
        if (tokens.length + unmatchedWords.length === 0) return applyOutcome(task, { type: 'silence' }, isStripEdited)
        setStatus({ type: 'recognized', unmatchedWords })
        fillFromSpeech(tokens)
        // Dropping an unmatched `non` or pronoun could turn a wrong sentence into a right one.
        if (unmatchedWords.length === 0) autoCheck()
      } else if (outcome.type === 'cancelled') {
        setStatus({ type: 'idle' })
      } else if (outcome.type === 'denied') {
        setStatus({ type: 'notPermitted' })
        void get().refreshPermission()
      } else {
        setStatus({ type: outcome.type })
        // An unedited strip can come from an earlier transcript with unmatched words, which waits for the learner.
        if (isStripEdited) autoCheck()
      }
    }

    async function listen(task: Task): Promise<void> {
      const ownAttemptId = attemptId
      const isCurrent = () => attemptId === ownAttemptId
      setStatus({ type: 'starting' })
      const permission = await recognizer.requestPermission()
      set({ permission })
      if (!isCurrent()) return
      if (permission !== 'granted') return setStatus({ type: 'notPermitted' })

      speechStore.getState().stop()
      setStatus({ type: 'listening', transcript: '' })
      const initialPicks = getPicks()
      const outcome = await recognizer.listen({
        contextualWords: getWords(createTiles(task)),
        onInterim(transcript) {
          if (isCurrent()) showInterim(task, transcript)
        },
      })
      if (isCurrent()) applyOutcome(task, outcome, getPicks() !== initialPicks)
    }

    function reset(): void {
      const { type } = get().status
      attemptId++
      if (type !== 'idle') setStatus({ type: 'idle' })
      if (type === 'listening') recognizer.abort()
    }

    // A recognition belongs to one task: it must not fill the strip of the next one.
    exerciseStore.subscribe(({ exercise }, { exercise: previous }) => {
      if (exercise?.session.id !== previous?.session.id || exercise?.session.state !== previous?.session.state) reset()
    })

    return {
      status: { type: 'idle' },
      permission: 'undetermined',
      reset,

      async toggleListening() {
        const { type } = get().status
        const { exercise } = exerciseStore.getState()
        if (type === 'listening') recognizer.stop()
        else if (type !== 'starting' && exercise?.session.state === 'answering') await listen(getCurrentTask(exercise))
      },

      async refreshPermission() {
        const permission = await recognizer.getPermission()
        set({ permission })
        if (permission === 'granted' && get().status.type === 'notPermitted') reset()
      },
    }
  })
}
