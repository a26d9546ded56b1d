import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useHasJustAppeared } from './doubleTap'

type DoubleTapGuardProps = PropsWithChildren<{ isVisible?: boolean; className?: string }>

/** Ignores touches just after it appears, so the second half of a double tap cannot press what the first one revealed. */
export function DoubleTapGuard({ isVisible = true, className, children }: DoubleTapGuardProps) {
  const isBlocking = useHasJustAppeared(isVisible)
  return (
    <View className={className}>
      {children}
      {isBlocking && <View collapsable={false} className="absolute inset-0" onStartShouldSetResponder={() => true} />}
    </View>
  )
}
