import { createContext, use, useEffect, useRef, useState, type PropsWithChildren, type RefObject } from 'react'
import { View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useStores } from '@/stores/storesContext'

const TRANSITION_TIMING = { duration: 180, easing: Easing.out(Easing.cubic) }

type Position = { x: number; y: number }

/** By tile id: the view that shows the tile now, and where the tile was before its last move, in the window. */
type TileRegistry = { views: Map<string, View>; origins: Map<string, Position> }

function createRegistry(): TileRegistry {
  return { views: new Map(), origins: new Map() }
}

const RegistryContext = createContext(createRegistry())

/** Measures each tile that moves between the pool and the strip, before React renders the move. */
export function TileTransitionScope({ children }: PropsWithChildren) {
  const { exerciseStore } = useStores()
  const [registry] = useState(createRegistry)
  const isMotionReduced = useReducedMotion()

  useEffect(() => {
    if (isMotionReduced) return
    return exerciseStore.subscribe(({ exercise }, { exercise: previous }) => {
      for (const [tileId, view] of registry.views) {
        const isMoving = exercise?.session.picks.includes(tileId) !== previous?.session.picks.includes(tileId)
        if (isMoving) registry.origins.set(tileId, view.getBoundingClientRect())
      }
    })
  }, [exerciseStore, registry, isMotionReduced])

  return <RegistryContext value={registry}>{children}</RegistryContext>
}

type TranslatedViewProps = PropsWithChildren<{ origin: Position; anchorRef: RefObject<View | null> }>

function TranslatedView({ origin, anchorRef, children }: TranslatedViewProps) {
  const offset = useSharedValue<Position | null>(null)
  const remainingFraction = useSharedValue(1)

  // An effect that a tap causes runs before the paint, and unlike a layout effect it sees the parent's ref.
  useEffect(() => {
    const target = anchorRef.current?.getBoundingClientRect() ?? origin
    offset.set({ x: origin.x - target.x, y: origin.y - target.y })
    remainingFraction.set(withTiming(0, TRANSITION_TIMING))
  }, [origin, anchorRef, offset, remainingFraction])

  const style = useAnimatedStyle(() => {
    const { x, y } = offset.get() ?? { x: 0, y: 0 }
    // The first frame's timestamp can precede the start of the timing, which would overshoot the origin.
    const fraction = Math.min(remainingFraction.get(), 1)
    // The tile is hidden until the offset reaches the UI thread, or it would flash at its destination.
    return { opacity: offset.get() ? 1 : 0, transform: [{ translateX: x * fraction }, { translateY: y * fraction }] }
  })

  return <Animated.View style={style}>{children}</Animated.View>
}

/**
 * Moves a tile in from its last position. Only the picture moves: its touch target is in place at once.
 * `isPlaceholder` marks the placeholder of a tile that is elsewhere.
 */
export function TileTransition({
  tileId,
  isPlaceholder,
  children,
}: PropsWithChildren<{ tileId: string; isPlaceholder: boolean }>) {
  const { views, origins } = use(RegistryContext)
  const anchorRef = useRef<View>(null)
  const origin = isPlaceholder ? undefined : origins.get(tileId)

  useEffect(() => {
    if (isPlaceholder || !anchorRef.current) return
    views.set(tileId, anchorRef.current)
    return () => void views.delete(tileId)
  }, [views, tileId, isPlaceholder])

  return (
    <View ref={anchorRef} className="pointer-events-none">
      {origin ? (
        <TranslatedView origin={origin} anchorRef={anchorRef}>
          {children}
        </TranslatedView>
      ) : (
        children
      )}
    </View>
  )
}
