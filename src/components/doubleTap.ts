import { useCallback, useEffect, useRef, useState } from 'react'

const DOUBLE_TAP_INTERVAL_MS = 300

/** Returns true from the moment `isVisible` turns true until the second half of a double tap can no longer come. */
export function useHasJustAppeared(isVisible: boolean): boolean {
  const [isSettled, setIsSettled] = useState(false)

  useEffect(() => {
    if (!isVisible) return
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_INTERVAL_MS)
    return () => {
      clearTimeout(timer)
      setIsSettled(false)
    }
  }, [isVisible])

  return isVisible && !isSettled
}

/** Returns a function that records a tap on `target`, and tells whether it is the second half of a double tap. */
export function useDoubleTapDetector(): (target?: number) => boolean {
  const lastTap = useRef<{ target?: number; time: number }>({ time: -Infinity })
  return useCallback((target) => {
    const time = performance.now()
    const isDoubleTap = target === lastTap.current.target && time - lastTap.current.time < DOUBLE_TAP_INTERVAL_MS
    if (!isDoubleTap) lastTap.current = { target, time }
    return isDoubleTap
  }, [])
}
