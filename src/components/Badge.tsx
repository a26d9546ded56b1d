import { View } from 'react-native'
import { usePalette, type Tone } from '@/theme/palette'
import { Icon } from './Icon'
import { Typography } from './Typography'

export function Badge({ label, tone, icon }: { label: string; tone?: Tone; icon?: string }) {
  const backgroundColor = usePalette()[tone ? (`${tone}Tint` as const) : 'surfaceVariant']
  const color = tone ? (`${tone}Text` as const) : 'textSubtle'
  return (
    <View className="flex-row items-center gap-1 rounded-full px-2.5 py-1" style={{ backgroundColor }}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <Typography variant="caption" color={color}>
        {label}
      </Typography>
    </View>
  )
}
