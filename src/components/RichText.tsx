import { Text } from 'react-native'
import { usePalette, type PaletteColor } from '@/theme/palette'
import { FONT_FAMILIES } from '@/theme/typography'
import { controlLineBreaks, Typography, type TypographyProps } from './Typography'

type RichTextProps = Omit<TypographyProps, 'children'> & { text: string; boldColor?: PaletteColor }

/** Shows course text, where `**bold**` is the only markup. */
export function RichText({ text, boldColor = 'text', ...typographyProps }: RichTextProps) {
  const palette = usePalette()
  return (
    <Typography {...typographyProps}>
      {text.split('**').map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={{ fontFamily: FONT_FAMILIES.bold, color: palette[boldColor] }}>
            {controlLineBreaks(segment)}
          </Text>
        ),
      )}
    </Typography>
  )
}
