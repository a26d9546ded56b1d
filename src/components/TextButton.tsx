import { Pressable } from 'react-native'
import type { PaletteColor } from '@/theme/palette'
import type { TextVariant } from '@/theme/typography'
import { Icon } from './Icon'
import { Typography } from './Typography'

type TextButtonProps = {
  label: string
  onPress: () => void
  icon?: string
  variant?: TextVariant
  color?: PaletteColor
  className?: string
}

export function TextButton({
  label,
  onPress,
  icon,
  variant = 'small',
  color = 'accentText',
  className = '',
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-12 flex-row items-center gap-2 active:opacity-60 ${className}`}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Typography isBold variant={variant} color={color} className="shrink">
        {label}
      </Typography>
    </Pressable>
  )
}
