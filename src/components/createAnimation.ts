import type { CSSAnimationKeyframes } from 'react-native-reanimated'

/** Returns the style that plays `keyframes` once, on the UI thread, on one of Reanimated's views. */
export function createAnimation(keyframes: CSSAnimationKeyframes, durationMs: number) {
  return { animationName: keyframes, animationDuration: durationMs, animationTimingFunction: 'ease-out' as const }
}
