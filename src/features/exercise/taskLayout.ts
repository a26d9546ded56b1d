import { createContext, use, useMemo } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Task } from '@/domain/course'
import { createTiles, getWords } from '@/domain/tiles'
import { getTextSize } from '@/theme/typography'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

/** Sizes in px. `promptHeight` is the room that a prompt of two lines takes, with the gaps around it. */
const ROOMY = {
  textVariant: 'tile',
  tileHeight: 52,
  tilePadding: 14,
  gap: 10,
  mascotSize: 84,
  promptHeight: 190,
  minRowCount: 2,
} as const
const COMPACT = {
  textVariant: 'tile',
  tileHeight: 52,
  tilePadding: 8,
  gap: 6,
  mascotSize: 48,
  promptHeight: 120,
  minRowCount: 1,
} as const
const DENSE = {
  textVariant: 'body',
  tileHeight: 48,
  tilePadding: 6,
  gap: 4,
  mascotSize: 0,
  promptHeight: 100,
  minRowCount: 1,
} as const

/** The header and the controls, which take one row on a short screen and two on a tall one. */
const SHORT_FRAME_HEIGHT = 140
const TALL_FRAME_HEIGHT = 208
/** An average Nunito letter, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.53
const TILE_OUTLINE_WIDTH = 4

type Density = typeof ROOMY | typeof COMPACT | typeof DENSE

export type TaskLayout = Density & {
  readonly isRoomy: boolean
  /** The rows that the answer needs. They are reserved at once, so that a tap does not push the pool down. */
  readonly stripRowCount: number
}

type Viewport = { width: number; height: number; fontScale: number }

function estimateRowCount(words: readonly string[], density: Density, { width, fontScale }: Viewport): number {
  const characterWidth = CHARACTER_WIDTH * getTextSize(density.textVariant, fontScale).fontSize
  let rowCount = 1
  let rowWidth = 0
  for (const word of words) {
    const tileWidth = Math.max(
      word.length * characterWidth + 2 * density.tilePadding + TILE_OUTLINE_WIDTH,
      density.tileHeight,
    )
    if (rowWidth + tileWidth > width) {
      rowCount++
      rowWidth = 0
    }
    rowWidth += tileWidth + density.gap
  }
  return rowCount
}

/** Returns the largest layout in which the prompt, the whole answer and the pool fit `viewport` without scrolling. */
export function chooseTaskLayout(task: Task, viewport: Viewport): TaskLayout {
  const words = getWords(createTiles(task))

  function createLayout(density: Density): TaskLayout {
    const answerRowCount = estimateRowCount(words.slice(0, task.answerTokens.length), density, viewport)
    return { ...density, isRoomy: density === ROOMY, stripRowCount: Math.max(answerRowCount, density.minRowCount) }
  }

  function isFitting(layout: TaskLayout): boolean {
    const rowCount = layout.stripRowCount + estimateRowCount(words, layout, viewport)
    return layout.promptHeight * viewport.fontScale + rowCount * (layout.tileHeight + layout.gap + 2) <= viewport.height
  }

  return [createLayout(ROOMY), createLayout(COMPACT)].find(isFitting) ?? createLayout(DENSE)
}

export function useChosenTaskLayout(task: Task): TaskLayout {
  const { contentWidth, windowHeight, fontScale, isShort } = useLayoutMetrics()
  const { top, bottom } = useSafeAreaInsets()
  const height = windowHeight - top - bottom - (isShort ? SHORT_FRAME_HEIGHT : TALL_FRAME_HEIGHT)
  return useMemo(
    () => chooseTaskLayout(task, { width: contentWidth, height, fontScale }),
    [task, contentWidth, height, fontScale],
  )
}

export const TaskLayoutContext = createContext<TaskLayout>({ ...ROOMY, isRoomy: true, stripRowCount: 2 })

export function useTaskLayout(): TaskLayout {
  return use(TaskLayoutContext)
}
