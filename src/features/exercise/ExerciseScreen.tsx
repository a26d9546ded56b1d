import { Redirect } from 'expo-router'
import { useEffect } from 'react'
import { useExercise, useStores } from '@/stores/storesContext'
import { SessionPlayer } from './SessionPlayer'
import { SessionSummary } from './summary/SessionSummary'

export function ExerciseScreen() {
  const { actions } = useStores()
  const source = useExercise((state) => state.exercise?.source)
  const finishedExercise = useExercise(({ exercise }) => (exercise?.session.state === 'finished' ? exercise : null))

  useEffect(() => actions.leaveExercise, [actions])

  if (!source) return <Redirect href="/" />
  return finishedExercise ? <SessionSummary exercise={finishedExercise} /> : <SessionPlayer source={source} />
}
