import { startOfDay } from 'date-fns/startOfDay'
import { useFocusEffect } from 'expo-router'
import { useCallback, useMemo, useState } from 'react'
import { AppState } from 'react-native'
import { useStores } from './storesContext'

const REFRESH_INTERVAL_MS = 60_000

/** Returns the start of the local day. A focused screen follows midnight, a new time zone and a changed clock. */
export function useToday(): Date {
  const { clock } = useStores().services
  const [startTime, setStartTime] = useState(() => startOfDay(clock.getCurrentTime()).getTime())

  useFocusEffect(
    useCallback(() => {
      const refreshToday = () => setStartTime(startOfDay(clock.getCurrentTime()).getTime())
      refreshToday()
      const timer = setInterval(refreshToday, REFRESH_INTERVAL_MS)
      const subscription = AppState.addEventListener('change', refreshToday)
      return () => {
        clearInterval(timer)
        subscription.remove()
      }
    }, [clock]),
  )

  return useMemo(() => new Date(startTime), [startTime])
}
