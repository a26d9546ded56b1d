import type { PropsWithChildren } from 'react'
import type { ViewStyle } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { createAnimation } from './createAnimation'

const EFFECTS = {
  fadeIn: createAnimation({ from: { opacity: 0 } }, 200),
  slideUp: createAnimation(
    { from: { transform: [{ translateY: '100%' }] }, to: { transform: [{ translateY: '0%' }] } },
    250,
  ),
  bounce: createAnimation(
    {
      '30%': { transform: [{ translateY: -14 }] },
      '55%': { transform: [{ translateY: 0 }] },
      '75%': { transform: [{ translateY: -6 }] },
    },
    600,
  ),
  shake: createAnimation(
    {
      '20%': { transform: [{ translateX: -6 }] },
      '45%': { transform: [{ translateX: 6 }] },
      '70%': { transform: [{ translateX: -3 }] },
    },
    360,
  ),
  pulse: {
    ...createAnimation({ '50%': { transform: [{ scale: 1.25 }] } }, 1200),
    animationIterationCount: 'infinite' as const,
  },
}

type MotionProps = PropsWithChildren<{ effect: keyof typeof EFFECTS | undefined; style?: ViewStyle }>

/** Plays `effect` on the UI thread when it is set. With reduced motion every effect is a fade. */
export function Motion({ effect, style, children }: MotionProps) {
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View style={[style, effect && EFFECTS[isMotionReduced ? 'fadeIn' : effect]]}>{children}</Animated.View>
  )
}
