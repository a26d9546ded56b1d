import { NavigationBar } from 'expo-navigation-bar'
import { DefaultTheme, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { vars } from 'nativewind'
import { useEffect, useMemo, type PropsWithChildren } from 'react'
import { Platform, useColorScheme, useWindowDimensions, View } from 'react-native'
import { PaperProvider, useTheme, type MD3Theme } from 'react-native-paper'
import type { ThemeChoice } from '@/domain/settings'
import { PaletteContext, PALETTES, type PaletteName } from './palette'
import { createPaperTheme } from './paperTheme'
import { createLayoutMetrics, LayoutMetricsContext } from './useLayoutMetrics'

function createThemes(paletteName: PaletteName, basePaperTheme: MD3Theme) {
  const palette = PALETTES[paletteName]
  const isDark = paletteName === 'dark'
  return {
    palette,
    isDark,
    cssVariables: vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]))),
    paperTheme: createPaperTheme(basePaperTheme, palette, isDark),
    navigationTheme: {
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: palette.background },
    },
  }
}

/** Applies one palette to NativeWind, Paper, the navigator and the system bars. */
export function ThemeRoot({ choice, children }: PropsWithChildren<{ choice: ThemeChoice }>) {
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light'
  const paletteName = choice === 'system' ? systemPaletteName : choice
  // Outside its provider Paper gives its default theme. Importing MD3LightTheme would bundle every Paper component.
  const basePaperTheme = useTheme()
  const { palette, isDark, cssVariables, paperTheme, navigationTheme } = useMemo(
    () => createThemes(paletteName, basePaperTheme),
    [paletteName, basePaperTheme],
  )

  const dimensions = useWindowDimensions()
  const layoutMetrics = useMemo(() => createLayoutMetrics(dimensions), [dimensions])

  useEffect(() => {
    // The window's own background shows during transitions and behind the keyboard.
    void setBackgroundColorAsync(palette.background)
  }, [palette])

  return (
    <PaletteContext value={palette}>
      {/* The variables are set outside PaperProvider, so that they reach its portals. */}
      <View testID={`theme-${paletteName}`} className="flex-1 bg-background" style={cssVariables}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {Platform.OS === 'android' && <NavigationBar style={isDark ? 'light' : 'dark'} />}
        <ThemeProvider value={navigationTheme}>
          <LayoutMetricsContext value={layoutMetrics}>
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          </LayoutMetricsContext>
        </ThemeProvider>
      </View>
    </PaletteContext>
  )
}
