import type { PropsWithChildren } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Centers content on a tablet and adds the page gutter. */
export const COLUMN_CLASSES = 'w-full max-w-content self-center px-4'

/** Returns the bottom padding that keeps content clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, 16)
}

export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </View>
  )
}

/** Android is edge-to-edge, so the keyboard does not resize the window on either platform. */
export function KeyboardScreen({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  )
}

/** Set `isAboveBar` when a tab bar or a footer, and not the screen's edge, is below the content. */
export function ScrollContent({ isAboveBar = false, children }: PropsWithChildren<{ isAboveBar?: boolean }>) {
  const bottomPadding = useBottomPadding()
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View className={`${COLUMN_CLASSES} grow gap-3 pt-1`} style={{ paddingBottom: isAboveBar ? 16 : bottomPadding }}>
        {children}
      </View>
    </ScrollView>
  )
}

export function ScreenFooter({ children }: PropsWithChildren) {
  return (
    <View className="border-t-2 border-outline bg-surface pt-3" style={{ paddingBottom: useBottomPadding() }}>
      <View className={`${COLUMN_CLASSES} gap-2`}>{children}</View>
    </View>
  )
}
