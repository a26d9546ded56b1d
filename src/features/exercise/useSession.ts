import { createSession, type Session } from '@/domain/session'
import { useExercise } from '@/stores/storesContext'

/** A selector can run once more after the exercise was discarded, before its component unmounts. */
const NO_SESSION = createSession('', [])

/** Subscribes to one value of the active session, so that a tile tap renders only what it changes. */
export function useSession<Value>(selector: (session: Session) => Value): Value {
  return useExercise((state) => selector(state.exercise?.session ?? NO_SESSION))
}
