import { useIsFocused } from 'expo-router'
import type { PropsWithChildren } from 'react'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'

/** A double tap that opens or closes a screen must not press anything on the screen that it reveals. */
export function StackScreenLayout({ children }: PropsWithChildren) {
  return (
    <DoubleTapGuard isVisible={useIsFocused()} className="flex-1">
      {children}
    </DoubleTapGuard>
  )
}
