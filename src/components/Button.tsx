import type { ReactNode } from 'react'
import type { Tone } from '@/theme/palette'
import { Icon } from './Icon'
import { RaisedPressable } from './RaisedSurface'
import { Typography } from './Typography'

const BUTTON_SURFACE = {
  minHeight: 56,
  className: 'flex-row items-center justify-center gap-2 overflow-hidden rounded-[28px] px-4 py-1',
}

type ButtonProps = {
  label: string
  onPress: () => void
  /** Without a tone the button is outlined. */
  tone?: Tone
  icon?: string
  isDisabled?: boolean
  className?: string
  /** Drawn behind the label, clipped to the button's shape. */
  background?: ReactNode
}

export function Button({ label, onPress, tone, icon, isDisabled, className, background }: ButtonProps) {
  const color = tone ? 'onFill' : 'text'
  return (
    <RaisedPressable
      aria-label={label}
      className={className}
      disabled={isDisabled}
      surface={{ ...BUTTON_SURFACE, tone }}
      onPress={onPress}
    >
      {background}
      {icon && <Icon name={icon} color={color} />}
      <Typography variant="heading" color={color} className="shrink text-center">
        {label}
      </Typography>
    </RaisedPressable>
  )
}
