import { ScrollView } from 'react-native'
import type { Tone } from '@/theme/palette'
import { Button } from './Button'
import { DoubleTapGuard } from './DoubleTapGuard'
import { MascotMessage, type MascotMessageProps } from './MascotMessage'
import { Overlay, type OverlayProps } from './Overlay'
import { RaisedSurface } from './RaisedSurface'

type MessageDialogProps = OverlayProps &
  MascotMessageProps & {
    dismissLabel: string
    /** Pressing it also dismisses the dialog. Without a `tone`, the dismiss button is the prominent one. */
    action?: { label: string; tone?: Tone; onPress: () => void }
  }

export function MessageDialog({
  isVisible,
  onDismiss,
  dismissLabel,
  action,
  children,
  ...messageProps
}: MessageDialogProps) {
  const actionButton = action && (
    <Button
      label={action.label}
      tone={action.tone}
      onPress={() => {
        onDismiss()
        action.onPress()
      }}
    />
  )

  return (
    <Overlay isVisible={isVisible} title={messageProps.title} placement="center" onDismiss={onDismiss}>
      <RaisedSurface className="shrink overflow-hidden rounded-sheet">
        <ScrollView>
          <DoubleTapGuard className="p-5">
            <MascotMessage {...messageProps}>
              {children}
              {action?.tone && actionButton}
              <Button label={dismissLabel} tone={action?.tone ? undefined : 'primary'} onPress={onDismiss} />
              {!action?.tone && actionButton}
            </MascotMessage>
          </DoubleTapGuard>
        </ScrollView>
      </RaisedSurface>
    </Overlay>
  )
}
