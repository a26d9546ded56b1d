import { Children, type ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { usePalette, type PaletteColor } from '@/theme/palette'
import { TYPE_SCALE, type TextVariant } from '@/theme/typography'

const SIZE_CLASSES: Record<TextVariant, string> = {
  score: 'text-score',
  display: 'text-display',
  title: 'text-title',
  tile: 'text-tile',
  heading: 'text-heading',
  body: 'text-body',
  small: 'text-small',
  numeral: 'text-numeral',
  caption: 'text-caption',
}

const WORD_JOINER = '\u2060'
const NO_BREAK_SPACE = '\u00a0'

/** Makes a screen reader pronounce the element in Italian. */
export const ITALIAN_LANGUAGE_PROPS = { accessibilityLanguage: 'it-IT', lang: 'it' }

export type TypographyProps = TextProps & {
  variant?: TextVariant
  color?: PaletteColor
  /** Defaults to true, except for `body` and `small`. */
  isHeavy?: boolean
  isItalian?: boolean
}

/** Keeps an ending such as `-ere` on one line with its hyphen, and a dash with the word before it. */
export function controlLineBreaks(children: ReactNode): ReactNode {
  return Children.map(children, (child) =>
    typeof child === 'string'
      ? child.replace(/(^|[\s(«])-(?=\S)/g, `$1-${WORD_JOINER}`).replaceAll(' —', `${NO_BREAK_SPACE}—`)
      : child,
  )
}

export function Typography({
  variant = 'body',
  color = 'text',
  isHeavy = variant !== 'body' && variant !== 'small',
  isItalian = false,
  className = '',
  children,
  ...textProps
}: TypographyProps) {
  const palette = usePalette()
  return (
    <Text
      className={`${SIZE_CLASSES[variant]} ${isHeavy ? 'font-heavy' : 'font-regular'} ${className}`}
      style={{ color: palette[color] }}
      maxFontSizeMultiplier={TYPE_SCALE[variant].maxScale}
      {...(isItalian && ITALIAN_LANGUAGE_PROPS)}
      {...textProps}
    >
      {controlLineBreaks(children)}
    </Text>
  )
}
