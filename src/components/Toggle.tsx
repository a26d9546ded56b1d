import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { usePalette } from '@/theme/palette'

const THUMB_STYLE = {
  width: 26,
  height: 26,
  borderRadius: 13,
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const

/** The picture of a switch. The whole row around it is the control, which makes a larger touch target. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const palette = usePalette()
  return (
    <View className={`h-8 w-[52px] justify-center rounded-full px-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View
        style={[
          THUMB_STYLE,
          { backgroundColor: isOn ? palette.surface : palette.textSubtle, transform: [{ translateX: isOn ? 20 : 0 }] },
        ]}
      />
    </View>
  )
}
