import type { Task } from '@/domain/course'
import { getPickedWords } from '@/domain/session'
import { getPickUtterance } from '@/domain/tokens'
import { useStores } from '@/stores/storesContext'

/** Returns the handler of a pool tile: it picks the tile, with haptics and speech. */
export function usePickTile(task: Task): (tileId: string) => void {
  const { exerciseStore, speechStore, userDataStore, voiceInputStore, services } = useStores()

  return function pickTile(tileId) {
    if (!exerciseStore.getState().pickTile(tileId)) return
    services.haptics.play('selection')

    const { exercise } = exerciseStore.getState()
    const utterance = exercise && getPickUtterance(getPickedWords(exercise.session, task))
    // An open microphone would take the spoken word for the learner's answer.
    const isListening = voiceInputStore.getState().status.type === 'listening'
    if (utterance && userDataStore.getState().settings.speakPicks && !isListening)
      speechStore.getState().speak(utterance)
  }
}
