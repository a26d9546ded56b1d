import type { Tone } from '@/theme/palette'
import { Icon } from './Icon'
import { RaisedPressable } from './RaisedSurface'

const SIZES = {
  regular: { minHeight: 48, depth: 4, className: 'w-12 items-center justify-center rounded-2xl' },
  large: { minHeight: 56, depth: 4, className: 'w-16 items-center justify-center rounded-card' },
}

type IconButtonProps = {
  icon: string
  /** Read by screen readers. */
  label: string
  onPress?: () => void
  tone?: Tone
  size?: keyof typeof SIZES
  isDisabled?: boolean
}

export function IconButton({ icon, label, onPress, tone, size = 'regular', isDisabled }: IconButtonProps) {
  return (
    <RaisedPressable aria-label={label} disabled={isDisabled} surface={{ ...SIZES[size], tone }} onPress={onPress}>
      <Icon name={icon} size={size === 'large' ? 22 : 18} color={tone ? 'onFill' : 'text'} />
    </RaisedPressable>
  )
}
