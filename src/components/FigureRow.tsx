import { View } from 'react-native'
import { usePalette, type Tone } from '@/theme/palette'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { Typography } from './Typography'

type Figure = { value: string | number; label: string; tone: Tone }

export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  const palette = usePalette()
  const { isNarrow, isStacked } = useLayoutMetrics()
  return (
    <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
      {figures.map(({ value, label, tone }) => (
        <View
          key={label}
          accessible
          className={`items-center rounded-2xl px-1 py-2.5 ${isStacked ? '' : 'flex-1'}`}
          style={{ backgroundColor: palette[`${tone}Tint`] }}
        >
          <Typography variant={isNarrow || String(value).length > 7 ? 'heading' : 'title'} color={`${tone}Text`}>
            {value}
          </Typography>
          <Typography variant="caption" color={`${tone}Text`} className="text-center">
            {label}
          </Typography>
        </View>
      ))}
    </View>
  )
}
