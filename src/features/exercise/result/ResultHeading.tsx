import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Typography } from '@/components/Typography'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

type ResultHeadingProps = PropsWithChildren<{ isCorrect: boolean; title: string; onReplay: () => void }>

/** The verdict, and below it the sentence in `children` with its replay button. */
export function ResultHeading({ isCorrect, title, onReplay, children }: ResultHeadingProps) {
  const { isNarrow } = useLayoutMetrics()
  const color = isCorrect ? 'primaryText' : 'errorText'
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Icon name={isCorrect ? 'circle-check' : 'circle-xmark'} size={24} color={color} />
        <Typography role="heading" variant={isNarrow ? 'heading' : 'title'} color={color} className="flex-1">
          {title}
        </Typography>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">{children}</View>
        <IconButton icon="volume-high" label="Прослушать ответ" onPress={onReplay} />
      </View>
    </>
  )
}
