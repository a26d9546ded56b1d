import { createContext, use, useMemo, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Task } from '@/domain/course'
import { getWords, type Tile } from '@/domain/tiles'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { useIsFirstTaskHintVisible } from './FirstTaskHint'
import { chooseTaskLayout, type TaskLayout } from './taskLayout'

/** The header and the controls, which take one row on a short screen and two on a tall one. */
const SHORT_FRAME_HEIGHT = 140
const TALL_FRAME_HEIGHT = 208
const HINT_HEIGHT = 96

export function useChosenTaskLayout(task: Task, poolTiles: readonly Tile[]): TaskLayout {
  const { contentWidth, windowHeight, fontScale, isShort } = useLayoutMetrics()
  const { top, bottom } = useSafeAreaInsets()
  // The hint keeps its room for the whole task, so that dismissing it moves no tile.
  const [hasHint] = useState(useIsFirstTaskHintVisible())
  const frameHeight = (isShort ? SHORT_FRAME_HEIGHT : TALL_FRAME_HEIGHT) + (hasHint ? HINT_HEIGHT * fontScale : 0)
  const height = windowHeight - top - bottom - frameHeight
  return useMemo(() => {
    const words = { answerWords: task.answerTokens, poolWords: getWords(poolTiles) }
    return chooseTaskLayout(words, { width: contentWidth, height, fontScale })
  }, [task, poolTiles, contentWidth, height, fontScale])
}

export const TaskLayoutContext = createContext<TaskLayout | null>(null)

export function useTaskLayout(): TaskLayout {
  const layout = use(TaskLayoutContext)
  if (!layout) throw new Error('useTaskLayout was called outside TaskLayoutContext')
  return layout
}
