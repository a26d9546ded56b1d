import { createContext, use, useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { createAnimation, type AnimationStyle } from '@/components/createAnimation'

const TRAVEL_DURATION_MS = 180

type Position = { x: number; y: number }

/** Where each tile was, in window coordinates, when it last left the pool or the strip. */
const LastPositionsContext = createContext(new Map<string, Position>())

export function TileTravelScope({ children }: PropsWithChildren) {
  const [lastPositions] = useState(() => new Map<string, Position>())
  return <LastPositionsContext value={lastPositions}>{children}</LastPositionsContext>
}

function createTravelAnimation(origin: Position, target: Position): AnimationStyle {
  return createAnimation(
    { from: { transform: [{ translateX: origin.x - target.x }, { translateY: origin.y - target.y }] } },
    TRAVEL_DURATION_MS,
  )
}

/** Moves a tile in from its last position. Only the picture moves: its touch target is in place at once. */
export function TileTravel({ tileId, children }: PropsWithChildren<{ tileId: string }>) {
  const lastPositions = use(LastPositionsContext)
  const isMotionReduced = useReducedMotion()
  const anchorRef = useRef<View>(null)
  const [animation, setAnimation] = useState<AnimationStyle>()

  useLayoutEffect(() => {
    const anchor = anchorRef.current
    if (!anchor || isMotionReduced) return
    const origin = lastPositions.get(tileId)
    if (origin) setAnimation(createTravelAnimation(origin, anchor.getBoundingClientRect()))
    return () => {
      lastPositions.set(tileId, anchor.getBoundingClientRect())
    }
  }, [lastPositions, tileId, isMotionReduced])

  return (
    <View ref={anchorRef} className="pointer-events-none">
      <Animated.View style={animation}>{children}</Animated.View>
    </View>
  )
}
