import { TextInput, useTheme, type TextInputProps } from 'react-native-paper'
import { usePalette } from '@/theme/palette'
import { getTextSize } from '@/theme/typography'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

export function TextField({ style, ...inputProps }: Omit<TextInputProps, 'theme'>) {
  const palette = usePalette()
  const { fontSize } = getTextSize('body', useLayoutMetrics().fontScale)
  return (
    <TextInput
      mode="outlined"
      allowFontScaling={false}
      keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
      outlineStyle={{ borderRadius: 20, borderWidth: 2 }}
      style={[{ backgroundColor: palette.surface, fontSize }, style]}
      {...inputProps}
    />
  )
}
