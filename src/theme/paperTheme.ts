import { configureFonts, type MD3Theme } from 'react-native-paper'
import type { Palette } from './palette'
import { FONT_FAMILIES } from './typography'

const BACKDROP_COLOR = 'rgba(10, 16, 28, 0.6)'

export function createPaperTheme(baseTheme: MD3Theme, palette: Palette, isDark: boolean): MD3Theme {
  const { surface } = palette
  return {
    ...baseTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.accentBorder,
      error: palette.errorBorder,
      background: palette.background,
      outline: palette.outline,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.surfaceVariant,
      onSurfaceVariant: palette.textSubtle,
      inverseSurface: palette.text,
      inverseOnSurface: surface,
      inversePrimary: palette.accentTint,
      backdrop: BACKDROP_COLOR,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  }
}
