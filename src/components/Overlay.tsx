import type { PropsWithChildren } from 'react'
import type { ViewStyle } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useHasJustAppeared } from './doubleTap'

export type OverlayProps = PropsWithChildren<{ isVisible: boolean; onDismiss: () => void }>

const CONTAINER_STYLE: ViewStyle = { width: '100%', maxHeight: '92%', alignSelf: 'center', shadowOpacity: 0 }

/** Dims the app behind `children`. They render in Paper's portal, outside the navigator, so they cannot use its hooks. */
export function Overlay({
  isVisible,
  onDismiss,
  maxWidth,
  style,
  children,
}: OverlayProps & { maxWidth: number; style: ViewStyle }) {
  const hasJustAppeared = useHasJustAppeared(isVisible)
  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={!hasJustAppeared}
        dismissableBackButton
        overlayAccessibilityLabel="Закрыть окно"
        style={style}
        contentContainerStyle={[CONTAINER_STYLE, { maxWidth }]}
        onDismiss={onDismiss}
      >
        {children}
      </Modal>
    </Portal>
  )
}
