import { Pressable, View } from 'react-native'
import { RaisedSurface } from '@/components/RaisedSurface'
import { Typography } from '@/components/Typography'
import { THEME_CHOICES, type ThemeChoice } from '@/domain/settings'
import { useSetting, useStores } from '@/stores/storesContext'
import { PALETTES } from '@/theme/palette'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

const THEME_LABELS: Record<ThemeChoice, string> = {
  light: 'Светлая',
  dark: 'Тёмная',
  sepia: 'Сепия',
  green: 'Зелёная',
  system: 'Системная',
}

function ThemePreview({ choice }: { choice: ThemeChoice }) {
  const palette = PALETTES[choice === 'system' ? 'light' : choice]
  return (
    <View
      className="h-16 justify-center gap-1.5 overflow-hidden rounded-[13px] px-2"
      style={{ backgroundColor: palette.background }}
    >
      {choice === 'system' && (
        <View
          className="absolute -inset-y-8 left-1/2 w-32 rotate-12"
          style={{ backgroundColor: PALETTES.dark.background }}
        />
      )}
      <View className="h-5 rounded-lg" style={{ backgroundColor: palette.outline }} />
      <View className="h-3.5 rounded-full" style={{ backgroundColor: palette.primary }} />
    </View>
  )
}

export function ThemePicker() {
  const { actions } = useStores()
  const { isNarrow, isStacked } = useLayoutMetrics()
  const selectedChoice = useSetting('theme')
  const narrowWidthClass = isStacked ? 'w-1/2' : 'w-1/3'

  return (
    <View role="radiogroup" aria-label="Тема" className="-mx-1 flex-row flex-wrap gap-y-2">
      {THEME_CHOICES.map((choice) => {
        const isSelected = choice === selectedChoice
        return (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={isSelected}
            className={`gap-1 ${isNarrow ? narrowWidthClass : 'w-1/5'}`}
            onPress={() => actions.updateSettings({ theme: choice })}
          >
            {({ pressed }) => (
              <>
                <RaisedSurface
                  edgeColor={isSelected ? 'accent' : 'outline'}
                  isPressed={pressed}
                  className="mx-1 rounded-2xl"
                >
                  <ThemePreview choice={choice} />
                </RaisedSurface>
                <Typography variant="caption" color={isSelected ? 'accentText' : 'text'} className="text-center">
                  {THEME_LABELS[choice]}
                </Typography>
              </>
            )}
          </Pressable>
        )
      })}
    </View>
  )
}
