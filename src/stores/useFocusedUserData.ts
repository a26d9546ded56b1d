import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import type { UserData } from './storage/userData'
import { useStores } from './storesContext'

function subscribeToNothing() {
  return () => {}
}

/** Like `useUserData`, but a screen that another one covers does not render until it is focused again. */
export function useFocusedUserData<Value>(selector: (data: UserData) => Value): Value {
  const { userDataStore } = useStores()
  const subscribe = useIsFocused() ? userDataStore.subscribe : subscribeToNothing
  return useSyncExternalStore(subscribe, () => selector(userDataStore.getState()))
}
