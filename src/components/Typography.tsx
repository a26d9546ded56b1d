import { Children, type ReactNode } from 'react'
import { Text, type TextProps } from 'react-native'
import { usePalette, type PaletteColor } from '@/theme/palette'
import { FONT_FAMILIES, getTextSize, type TextVariant } from '@/theme/typography'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

const WORD_JOINER = '\u2060'
const NO_BREAK_SPACE = '\u00a0'

/** Makes a screen reader pronounce the element in Italian. */
export const ITALIAN_LANGUAGE_PROPS = { accessibilityLanguage: 'it-IT', lang: 'it' }

export type TypographyProps = Omit<TextProps, 'style'> & {
  variant?: TextVariant
  color?: PaletteColor
  /** Defaults to true, except for `body` and `small`. */
  isBold?: boolean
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
  isBold = variant !== 'body' && variant !== 'small',
  isItalian = false,
  children,
  ...textProps
}: TypographyProps) {
  const palette = usePalette()
  const textSize = getTextSize(variant, useLayoutMetrics().fontScale)
  return (
    <Text
      allowFontScaling={false}
      style={{ ...textSize, fontFamily: FONT_FAMILIES[isBold ? 'bold' : 'regular'], color: palette[color] }}
      {...(isItalian && ITALIAN_LANGUAGE_PROPS)}
      {...textProps}
    >
      {controlLineBreaks(children)}
    </Text>
  )
}
