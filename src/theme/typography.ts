import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import FontAwesome6 from '@expo/vector-icons/FontAwesome6'

const ICON_FONT_FAMILY = 'FontAwesome6Free-Solid'

/** Android selects a custom font by family, not by weight. */
export const FONT_FAMILIES = { regular: 'Nunito_600SemiBold', bold: 'Nunito_800ExtraBold' }

/** The icon font loads with the others, or the icons would appear late and shift the layout. */
export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_800ExtraBold,
  [ICON_FONT_FAMILY]: FontAwesome6.font[ICON_FONT_FAMILY],
}

/** `maxScale` limits the system's font scale: larger type grows less, so a long Russian word still fits a line. */
const TYPE_SCALE = {
  score: { fontSize: 48, lineHeight: 60, maxScale: 1.2 },
  display: { fontSize: 32, lineHeight: 40, maxScale: 1.2 },
  title: { fontSize: 24, lineHeight: 30, maxScale: 1.3 },
  tile: { fontSize: 20, lineHeight: 27, maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 22, maxScale: 1.8 },
  small: { fontSize: 14, lineHeight: 20, maxScale: 2 },
  /** A number inside a shape of fixed size. */
  numeral: { fontSize: 14, lineHeight: 18, maxScale: 1.2 },
  tabLabel: { fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  caption: { fontSize: 12, lineHeight: 16, maxScale: 2 },
}

export type TextVariant = keyof typeof TYPE_SCALE

/**
 * Applies the system's `fontScale`, for text with `allowFontScaling` off. Android's `maxFontSizeMultiplier` limits the
 * font size but not the line height, which would push tiles off their lines.
 */
export function getTextSize(variant: TextVariant, fontScale: number): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight, maxScale } = TYPE_SCALE[variant]
  const scale = Math.min(fontScale, maxScale)
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale }
}
