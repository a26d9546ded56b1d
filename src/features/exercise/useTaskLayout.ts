import { createContext, use, useMemo } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Task } from '@/domain/course'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { chooseTaskLayout, type TaskLayout } from './taskLayout'

/** The header and the controls, which take one row on a short screen and two on a tall one. */
const SHORT_FRAME_HEIGHT = 140
const TALL_FRAME_HEIGHT = 208

export function useChosenTaskLayout(task: Task): TaskLayout {
  const { contentWidth, windowHeight, fontScale, isShort } = useLayoutMetrics()
  const { top, bottom } = useSafeAreaInsets()
  const height = windowHeight - top - bottom - (isShort ? SHORT_FRAME_HEIGHT : TALL_FRAME_HEIGHT)
  return useMemo(
    () => chooseTaskLayout(task, { width: contentWidth, height, fontScale }),
    [task, contentWidth, height, fontScale],
  )
}

export const TaskLayoutContext = createContext<TaskLayout | null>(null)

export function useTaskLayout(): TaskLayout {
  const layout = use(TaskLayoutContext)
  if (!layout) throw new Error('useTaskLayout was called outside TaskLayoutContext')
  return layout
}
