import { Image } from 'expo-image'
import { memo } from 'react'
import { View } from 'react-native'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import celebrating from '../../assets/mascot/celebrating.svg'
import listening from '../../assets/mascot/listening.svg'
import resting from '../../assets/mascot/resting.svg'
import thinking from '../../assets/mascot/thinking.svg'
import { Motion } from './Motion'

const MOOD_SOURCES = { resting, celebrating, thinking, listening }

export type MascotMood = keyof typeof MOOD_SOURCES

export const Mascot = memo(function Mascot({ mood, size }: { mood: MascotMood; size: number }) {
  return (
    <Motion effect={mood === 'celebrating' ? 'bounce' : undefined}>
      <Image aria-hidden accessibilityLabel="" source={MOOD_SOURCES[mood]} style={{ width: size, height: size }} />
    </Motion>
  )
})

/** For a banner, whose bright fill needs a frame between it and the mascot. */
export function FramedMascot({ mood }: { mood: MascotMood }) {
  const { isNarrow, isStacked } = useLayoutMetrics()
  if (isStacked) return null
  return (
    <View className="rounded-card bg-surface p-1">
      <Mascot mood={mood} size={isNarrow ? 48 : 64} />
    </View>
  )
}
