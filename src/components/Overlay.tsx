import { useEffect, type PropsWithChildren } from 'react'
import { Keyboard, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTENT_WIDTH, useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { useHasJustAppeared } from './doubleTap'
import { useOverlayRegistration } from './OverlayScope'
import { useAnnouncement } from './useAnnouncement'

export type OverlayProps = PropsWithChildren<{ isVisible: boolean; title: string; onDismiss: () => void }>

const PLACEMENTS = {
  center: { maxWidth: 400, gutter: 20, style: undefined },
  bottom: { maxWidth: MAX_CONTENT_WIDTH, gutter: 0, style: { justifyContent: 'flex-end', marginBottom: 0 } },
} as const

const MAX_HEIGHT_FRACTION = 0.94

/** Dims the app behind `children`. They render in Paper's portal, outside the navigator, so they cannot use its hooks. */
export function Overlay({
  isVisible,
  title,
  onDismiss,
  placement,
  children,
}: OverlayProps & { placement: keyof typeof PLACEMENTS }) {
  const { maxWidth, gutter, style } = PLACEMENTS[placement]
  const { windowWidth, windowHeight } = useLayoutMetrics()
  const { top, bottom } = useSafeAreaInsets()
  const hasJustAppeared = useHasJustAppeared(isVisible)
  useOverlayRegistration(isVisible)
  useAnnouncement(isVisible ? title : null)

  useEffect(() => {
    if (isVisible) Keyboard.dismiss()
  }, [isVisible])

  // On iOS Paper's container is two nested views, where a percentage would resolve against the content's own size.
  const size = {
    width: Math.min(maxWidth, windowWidth - 2 * gutter),
    maxHeight: MAX_HEIGHT_FRACTION * (windowHeight - top - bottom),
  }

  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={!hasJustAppeared}
        dismissableBackButton
        overlayAccessibilityLabel="Закрыть окно"
        style={style}
        contentContainerStyle={{ ...size, alignSelf: 'center', shadowOpacity: 0 }}
        onDismiss={onDismiss}
      >
        <View role="dialog" aria-modal aria-label={title} className="shrink">
          {children}
        </View>
      </Modal>
    </Portal>
  )
}
