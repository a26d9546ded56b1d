import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useHasJustAppeared } from './doubleTap'

/** Ignores touches just after mounting, so the second half of a double tap cannot press what the first one revealed. */
export function DoubleTapGuard({ className, children }: PropsWithChildren<{ className?: string }>) {
  const isBlocking = useHasJustAppeared(true)
  return (
    <View className={className}>
      {children}
      {isBlocking && <View collapsable={false} className="absolute inset-0" onStartShouldSetResponder={() => true} />}
    </View>
  )
}
