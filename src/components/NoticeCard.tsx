import type { PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'
import { usePalette, type Tone } from '@/theme/palette'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { Icon } from './Icon'
import { Typography } from './Typography'
import { useAnnouncement } from './useAnnouncement'

type NoticeCardProps = PropsWithChildren<{ tone: Tone; icon: string; message: string; onDismiss?: () => void }>

/** `children` stand below the message. */
export function NoticeCard({ tone, icon, message, onDismiss, children }: NoticeCardProps) {
  const backgroundColor = usePalette()[`${tone}Tint`]
  const { isStacked } = useLayoutMetrics()
  useAnnouncement(message)
  return (
    <View className="flex-row rounded-2xl" style={{ backgroundColor }}>
      {!isStacked && (
        <View className="pl-3 pt-3.5">
          <Icon name={icon} size={16} color={`${tone}Text`} />
        </View>
      )}
      <View className="flex-1 p-3">
        <Typography role="alert" variant="small">
          {message}
        </Typography>
        {children}
      </View>
      {onDismiss && (
        <Pressable
          role="button"
          aria-label="Скрыть подсказку"
          className="h-12 w-12 items-center justify-center active:opacity-60"
          onPress={onDismiss}
        >
          <Icon name="xmark" size={16} color="textSubtle" />
        </Pressable>
      )}
    </View>
  )
}
