import type { PropsWithChildren } from 'react'
import { Pressable, View, type PressableProps, type ViewStyle } from 'react-native'
import { usePalette, type PaletteColor, type Tone } from '@/theme/palette'

const OUTLINE_WIDTH = 2

type SurfaceProps = PropsWithChildren<{
  /** Fills the surface with a tone, without an outline. */
  tone?: Tone
  fillColor?: PaletteColor
  edgeColor?: PaletteColor
  /** The width of the bottom border. */
  depth?: number
  minHeight?: number
  /** For sizes that are computed at run time. */
  style?: ViewStyle
  className?: string
}>

/** The app's basic shape: a thick bottom border, onto which the surface sinks while pressed. */
export function RaisedSurface({
  tone,
  fillColor = tone ?? 'surface',
  edgeColor = tone ? `${tone}Border` : 'outline',
  depth = 5,
  minHeight,
  isPressed = false,
  className,
  style,
  children,
}: SurfaceProps & { isPressed?: boolean }) {
  const palette = usePalette()
  const pressOffset = isPressed ? depth - OUTLINE_WIDTH : 0
  const shapeStyle = {
    backgroundColor: palette[fillColor],
    borderColor: palette[edgeColor],
    borderWidth: tone ? 0 : OUTLINE_WIDTH,
    borderBottomWidth: depth - pressOffset,
    marginTop: pressOffset,
    minHeight: minHeight && minHeight - pressOffset,
  }
  return (
    <View className={className} style={[shapeStyle, style]}>
      {children}
    </View>
  )
}

type RaisedPressableProps = Omit<PressableProps, 'children' | 'style'> & {
  surface: Omit<SurfaceProps, 'children'>
}

export function RaisedPressable({
  surface,
  className = '',
  children,
  ...pressableProps
}: PropsWithChildren<RaisedPressableProps>) {
  return (
    <Pressable
      role="button"
      className={`${pressableProps.disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressableProps}
    >
      {({ pressed }) => (
        <RaisedSurface {...surface} isPressed={pressed}>
          {children}
        </RaisedSurface>
      )}
    </Pressable>
  )
}
