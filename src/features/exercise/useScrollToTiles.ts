import { useRef } from 'react'
import type { LayoutChangeEvent, ScrollView } from 'react-native'
import { useStores } from '@/stores/storesContext'

/**
 * Returns props for the task's ScrollView. When the content outgrows a small screen after the learner has started, the
 * prompt scrolls away, so that the pool stays under the finger and the marked strip stays in view.
 */
export function useScrollToTiles() {
  const { exerciseStore, voiceInputStore } = useStores()
  const ref = useRef<ScrollView>(null)
  const heights = useRef({ viewport: 0, content: 0 })

  function updateHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = height
    const hasPicks = Boolean(exerciseStore.getState().exercise?.session.picks.length)
    if (!hasPicks && voiceInputStore.getState().status.type === 'idle') return
    // `scrollToEnd` could include a tile that is still moving in from below.
    ref.current?.scrollTo({ y: Math.max(heights.current.content - heights.current.viewport, 0), animated: false })
  }

  return {
    ref,
    onLayout: (event: LayoutChangeEvent) => updateHeight('viewport', event.nativeEvent.layout.height),
    onContentSizeChange: (_width: number, height: number) => updateHeight('content', height),
  }
}
