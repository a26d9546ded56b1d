import { useDoubleTapDetector } from '@/components/doubleTap'
import { Icon } from '@/components/Icon'
import { Motion } from '@/components/Motion'
import { RaisedPressable } from '@/components/RaisedSurface'
import { useVoiceInput } from '@/stores/storesContext'

const APPEARANCES = {
  ready: { label: 'Ответить голосом', icon: 'microphone', color: 'onFill', surface: { tone: 'accent' } },
  listening: { label: 'Закончить запись', icon: 'microphone', color: 'onFill', surface: { tone: 'error' } },
  refused: {
    label: 'Ответить голосом: нет доступа',
    icon: 'microphone-slash',
    color: 'textSubtle',
    surface: { fillColor: 'surfaceVariant' },
  },
} as const

export function MicrophoneButton({ isWide }: { isWide: boolean }) {
  const toggleListening = useVoiceInput((state) => state.toggleListening)
  const isDoubleTap = useDoubleTapDetector()
  const appearanceName = useVoiceInput(({ status, permission }) => {
    if (status.type === 'listening') return 'listening'
    return permission === 'granted' || permission === 'undetermined' ? 'ready' : 'refused'
  })
  const { label, icon, color, surface } = APPEARANCES[appearanceName]

  return (
    <RaisedPressable
      aria-label={label}
      surface={{
        ...surface,
        minHeight: 56,
        className: `items-center justify-center rounded-card ${isWide ? 'w-24' : 'w-16'}`,
      }}
      onPress={() => {
        if (!isDoubleTap()) void toggleListening()
      }}
    >
      <Motion effect={appearanceName === 'listening' ? 'pulse' : undefined}>
        <Icon name={icon} size={22} color={color} />
      </Motion>
    </RaisedPressable>
  )
}
