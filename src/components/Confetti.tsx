import { useDeferredValue } from 'react'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { usePalette, type Tone } from '@/theme/palette'
import { createAnimation } from './createAnimation'

const PIECE_COUNT = 16
const TONES: readonly Tone[] = ['primary', 'reward', 'accent', 'error']

/** The pieces fan out over a half circle, at distances that alternate so that they do not form an arc. */
function createPieceAnimation(index: number) {
  const angle = (Math.PI * (index + 0.5)) / PIECE_COUNT
  const distance = 90 + ((index * 37) % 80)
  const [x, y] = [Math.cos(angle) * distance, -Math.sin(angle) * distance]
  const degrees = 180 + index * 40
  return createAnimation(
    {
      from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
      '45%': { opacity: 1, transform: [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }] },
      to: {
        opacity: 0,
        transform: [{ translateX: x * 1.1 }, { translateY: y + 70 }, { rotate: `${degrees * 1.5}deg` }],
      },
    },
    1400,
  )
}

const PIECE_ANIMATIONS = Array.from({ length: PIECE_COUNT }, (_, index) => createPieceAnimation(index))
const PIECE_STYLE = { position: 'absolute', width: 8, height: 13, borderRadius: 3, opacity: 0 } as const

/** Throws confetti upward once, from its own position in the layout. It takes up no space. */
export function Confetti() {
  const palette = usePalette()
  const isMotionReduced = useReducedMotion()
  // The pieces mount after the first paint, so that they do not delay the verdict.
  const isDeferred = useDeferredValue(false, true)
  if (isMotionReduced || isDeferred) return null
  return (
    <View aria-hidden className="pointer-events-none items-center">
      {PIECE_ANIMATIONS.map((animation, index) => (
        <Animated.View
          key={index}
          style={[PIECE_STYLE, animation, { backgroundColor: palette[TONES[index % TONES.length] ?? 'primary'] }]}
        />
      ))}
    </View>
  )
}
