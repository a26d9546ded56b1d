import { TextInput, type TextInputProps } from 'react-native-paper'
import { usePalette } from '@/theme/palette'
import { TYPE_SCALE } from '@/theme/typography'

export function TextField({ style, ...inputProps }: Omit<TextInputProps, 'theme'>) {
  const palette = usePalette()
  return (
    <TextInput
      mode="outlined"
      maxFontSizeMultiplier={TYPE_SCALE.body.maxScale}
      outlineStyle={{ borderRadius: 20, borderWidth: 2 }}
      style={[{ backgroundColor: palette.surface }, style]}
      {...inputProps}
    />
  )
}
