import { View } from 'react-native'
import { Button } from '@/components/Button'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { IconButton } from '@/components/IconButton'
import { COLUMN_CLASSES, useBottomPadding } from '@/components/Screen'
import { TextButton } from '@/components/TextButton'
import { useExercise, useSetting, useVoiceInput } from '@/stores/storesContext'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { MicrophoneButton } from './MicrophoneButton'
import { useSession } from './useSession'
import { LiveTranscript } from './VoiceInputFeedback'

function useHasPicks(): boolean {
  return useSession((session) => session.picks.length > 0)
}

/** With auto-check on, the quiet button is the way out for a learner who left a word out. */
function CheckButton() {
  const check = useExercise((state) => state.check)
  const isAutoCheckOn = useSetting('autoCheck')
  const hasPicks = useHasPicks()
  if (!isAutoCheckOn) return <Button label="Проверить" tone="primary" isDisabled={!hasPicks} onPress={check} />
  return (
    hasPicks && (
      <TextButton label="Проверить" variant="heading" className="justify-center self-center px-2" onPress={check} />
    )
  )
}

/** Keeps its height while empty, so that the tiles do not move when the button appears. */
function CheckSlot({ className = '' }: { className?: string }) {
  const isListening = useVoiceInput((state) => state.status.type === 'listening')
  return (
    <View className={`min-h-14 justify-center ${className}`}>{isListening ? <LiveTranscript /> : <CheckButton />}</View>
  )
}

function UndoButton() {
  const undoPick = useExercise((state) => state.undoPick)
  return (
    <IconButton
      icon="delete-left"
      label="Убрать последнее слово"
      size="large"
      isDisabled={!useHasPicks()}
      onPress={undoPick}
    />
  )
}

export function ExerciseControls() {
  const { isShort } = useLayoutMetrics()
  return (
    <View className={`${COLUMN_CLASSES} pt-1`} style={{ paddingBottom: useBottomPadding() }}>
      {isShort ? (
        <DoubleTapGuard className="flex-row items-end gap-2">
          <MicrophoneButton isWide={false} />
          <CheckSlot className="flex-1" />
          <UndoButton />
        </DoubleTapGuard>
      ) : (
        <DoubleTapGuard className="gap-3">
          <CheckSlot />
          <View className="flex-row justify-between">
            <IconButton isDisabled icon="volume-high" label="Ответ можно прослушать после проверки" size="large" />
            <MicrophoneButton isWide />
            <UndoButton />
          </View>
        </DoubleTapGuard>
      )}
    </View>
  )
}
