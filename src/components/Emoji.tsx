import { Image } from 'expo-image'
import { View } from 'react-native'
import { usePalette, type Tone } from '@/theme/palette'
import { EMOJI_SOURCES, type EmojiName } from './emojiSources'

type EmojiProps = { name: EmojiName; size: number }

export function Emoji({ name, size }: EmojiProps) {
  return <Image aria-hidden accessibilityLabel="" source={EMOJI_SOURCES[name]} style={{ width: size, height: size }} />
}

/** An emoji on a tinted square. */
export function EmojiCover({ name, tone, size = 72 }: Omit<EmojiProps, 'size'> & { tone: Tone; size?: number }) {
  const backgroundColor = usePalette()[`${tone}Tint`]
  return (
    <View className="items-center justify-center rounded-2xl" style={{ width: size, height: size, backgroundColor }}>
      <Emoji name={name} size={Math.round(size * 0.64)} />
    </View>
  )
}
