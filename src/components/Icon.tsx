import FontAwesome6 from '@expo/vector-icons/FontAwesome6'
import { memo } from 'react'
import { usePalette, type PaletteColor } from '@/theme/palette'

type IconProps = { name: string; size?: number; color?: PaletteColor }

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 18, color = 'text' }: IconProps) {
  return <FontAwesome6 aria-hidden solid name={name} size={size} color={usePalette()[color]} />
})
