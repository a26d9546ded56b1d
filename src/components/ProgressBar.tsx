import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { usePalette } from '@/theme/palette'
import { createAnimation } from './createAnimation'

const SEGMENT_STYLE = { position: 'absolute', top: 0, bottom: 0, minWidth: 10, borderRadius: 5 } as const

const GROWTH_ANIMATION = {
  ...createAnimation({ from: { width: '0%' } }, 500),
  transitionProperty: 'width',
  transitionDuration: 500,
} as const

function Segment({ fraction, opacity }: { fraction: number; opacity: number }) {
  const backgroundColor = usePalette().primary
  const width = `${Math.min(fraction, 1) * 100}%` as const
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View style={[SEGMENT_STYLE, { width, opacity, backgroundColor }, !isMotionReduced && GROWTH_ANIMATION]} />
  )
}

/** Decorative: the text beside it gives the figures. `secondaryFraction` is drawn behind `fraction`. */
export function ProgressBar({ fraction, secondaryFraction = 0 }: { fraction: number; secondaryFraction?: number }) {
  return (
    <View aria-hidden className="h-2.5 rounded-full bg-surface-variant">
      {secondaryFraction > fraction && <Segment fraction={secondaryFraction} opacity={0.3} />}
      {fraction > 0 && <Segment fraction={fraction} opacity={1} />}
    </View>
  )
}
