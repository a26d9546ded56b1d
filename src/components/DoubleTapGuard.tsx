import { useEffect, useState, type PropsWithChildren } from 'react'
import { View } from 'react-native'

export const DOUBLE_TAP_INTERVAL_MS = 300

/** Ignores touches just after mounting, so the second half of a double tap cannot press what the first one revealed. */
export function DoubleTapGuard({ className, children }: PropsWithChildren<{ className?: string }>) {
  const [isBlocking, setIsBlocking] = useState(true)

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View className={className}>
      {children}
      {isBlocking && <View className="absolute inset-0" onStartShouldSetResponder={() => true} />}
    </View>
  )
}
