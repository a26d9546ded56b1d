import { createContext, use, useCallback, useEffect, useState, type PropsWithChildren } from 'react'
import { View } from 'react-native'

const ChangeOverlayCountContext = createContext<(change: number) => void>(() => {})

/** Hides `children` from screen readers while an overlay covers them. Paper's modal does not do this on Android. */
export function OverlayScope({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0)
  const changeOverlayCount = useCallback((change: number) => setOverlayCount((count) => count + change), [])
  return (
    <ChangeOverlayCountContext value={changeOverlayCount}>
      <View aria-hidden={overlayCount > 0} collapsable={false} className="flex-1">
        {children}
      </View>
    </ChangeOverlayCountContext>
  )
}

export function useOverlayRegistration(isVisible: boolean): void {
  const changeOverlayCount = use(ChangeOverlayCountContext)
  useEffect(() => {
    if (!isVisible) return
    changeOverlayCount(1)
    return () => changeOverlayCount(-1)
  }, [isVisible, changeOverlayCount])
}
