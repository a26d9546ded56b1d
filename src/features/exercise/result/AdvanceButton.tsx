import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated'
import { Button } from '@/components/Button'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { useExercise } from '@/stores/storesContext'
import { usePalette, type Tone } from '@/theme/palette'
import { AUTO_ADVANCE_DELAY_MS, type AutoAdvancePhase } from './useAutoAdvance'

const FILL_STYLE = {
  position: 'absolute',
  inset: 0,
  opacity: 0.35,
  transformOrigin: 'left',
  animationDuration: AUTO_ADVANCE_DELAY_MS,
  animationTimingFunction: 'linear',
} satisfies CSSStyle

const GROWTH_KEYFRAMES = { from: { transform: [{ scaleX: 0 }] } }
const FADE_KEYFRAMES = { from: { opacity: 0 } }

function CountdownFill({ tone }: { tone: Tone }) {
  const animationName = useReducedMotion() ? FADE_KEYFRAMES : GROWTH_KEYFRAMES
  return <Animated.View style={[FILL_STYLE, { animationName, backgroundColor: usePalette()[tone] }]} />
}

export function AdvanceButton({ phase, tone, onPause }: { phase: AutoAdvancePhase; tone: Tone; onPause: () => void }) {
  const advance = useExercise((state) => state.advance)
  if (phase !== 'off') {
    return (
      <Button
        label="Пауза"
        icon="pause"
        background={phase === 'counting' && <CountdownFill tone={tone} />}
        onPress={onPause}
      />
    )
  }
  return (
    <DoubleTapGuard>
      <Button label="Далее" tone={tone} onPress={advance} />
    </DoubleTapGuard>
  )
}
