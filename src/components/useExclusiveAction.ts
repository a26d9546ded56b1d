import { useRef } from 'react'

/** Returns a function that runs an action unless one is pending. System sheets reject a second, concurrent call. */
export function useExclusiveAction(): (action: () => Promise<void>) => Promise<void> {
  const isPending = useRef(false)
  return async function runExclusively(action) {
    if (isPending.current) return
    isPending.current = true
    await action().finally(() => {
      isPending.current = false
    })
  }
}
