import { Platform } from 'react-native'
import { Portal, Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { Typography } from './Typography'
import { useAnnouncement } from './useAnnouncement'

const DURATION_MS = 4000

type ToastProps = {
  message: string | null
  onDismiss: () => void
  /** Keeps the toast until the learner dismisses it. */
  isPersistent?: boolean
}

/** Shows at the top, where neither the keyboard nor a footer covers it. */
export function Toast({ message, onDismiss, isPersistent = false }: ToastProps) {
  const { top } = useSafeAreaInsets()
  const { contentWidth } = useLayoutMetrics()
  // Snackbar's live region works only on Android.
  useAnnouncement(Platform.OS === 'ios' ? message : null)

  if (message === null) return null
  return (
    <Portal>
      <Snackbar
        key={message}
        visible
        duration={isPersistent ? Infinity : DURATION_MS}
        action={isPersistent ? { label: 'Понятно' } : undefined}
        elevation={0}
        wrapperStyle={{ top: top + 56, bottom: 'auto', alignItems: 'center' }}
        style={{ width: contentWidth, borderRadius: 16 }}
        onDismiss={onDismiss}
      >
        <Typography isBold variant="small" color="surface">
          {message}
        </Typography>
      </Snackbar>
    </Portal>
  )
}
