import { router } from 'expo-router'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { IconButton } from './IconButton'
import { COLUMN_CLASSES } from './Screen'
import { Typography } from './Typography'
import { useCloseScreen } from './useCloseScreen'

export function HeaderRow({ children }: PropsWithChildren) {
  return <View className={`${COLUMN_CLASSES} flex-row items-center gap-3 py-2`}>{children}</View>
}

export function StackHeader({ title }: { title: string }) {
  return (
    <HeaderRow>
      <IconButton icon="chevron-left" label="Назад" onPress={useCloseScreen()} />
      <Typography role="heading" variant="title" className="flex-1">
        {title}
      </Typography>
    </HeaderRow>
  )
}

/** Shows `title` or `children`, and the button that opens Settings. */
export function TabHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  const { isStacked } = useLayoutMetrics()
  return (
    <HeaderRow>
      <View className="flex-1">
        {children ?? (
          <Typography role="heading" variant={isStacked ? 'title' : 'display'}>
            {title}
          </Typography>
        )}
      </View>
      <IconButton icon="gear" label="Настройки" onPress={() => router.navigate('/settings')} />
    </HeaderRow>
  )
}
