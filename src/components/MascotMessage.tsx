import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { Mascot, type MascotMood } from './Mascot'
import { Typography } from './Typography'

export type MascotMessageProps = PropsWithChildren<{ mood?: MascotMood; title: string; message: string }>

/** The body of every dialog, empty state and error state. `children` are its buttons. */
export function MascotMessage({ mood = 'thinking', title, message, children }: MascotMessageProps) {
  const { isShort, isStacked } = useLayoutMetrics()
  return (
    <View className="items-center gap-2">
      <Mascot mood={mood} size={isShort ? 64 : 96} />
      <Typography role="heading" variant={isStacked ? 'heading' : 'title'} className="text-center">
        {title}
      </Typography>
      <Typography color="textSubtle" className="text-center">
        {message}
      </Typography>
      <View className="mt-2 gap-2 self-stretch">{children}</View>
    </View>
  )
}
