import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { createAnimation } from '@/components/createAnimation'
import { Typography } from '@/components/Typography'

/** Rolls from 0 to `score` like an odometer: the lower scores stand above the final one, outside the clip. */
export function RollingScore({ score, taskCount }: { score: number; taskCount: number }) {
  const isMotionReduced = useReducedMotion()
  const animation = createAnimation(
    { from: { transform: [{ translateY: `${score * 100}%` }] }, to: { transform: [{ translateY: '0%' }] } },
    900,
  )

  return (
    <View className="self-stretch overflow-hidden">
      <Animated.View style={isMotionReduced ? undefined : animation}>
        <View aria-hidden className="absolute inset-x-0 bottom-full">
          {Array.from({ length: score }, (_, lowerScore) => (
            <Typography key={lowerScore} variant="score" className="text-center">
              {lowerScore}/{taskCount}
            </Typography>
          ))}
        </View>
        <Typography
          role="heading"
          aria-label={`Верно ${score} из ${taskCount}`}
          variant="score"
          className="text-center"
        >
          {score}/{taskCount}
        </Typography>
      </Animated.View>
    </View>
  )
}
