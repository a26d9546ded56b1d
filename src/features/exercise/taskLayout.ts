import { getTextSize } from '@/theme/typography'

/** Sizes in px. `promptHeight` is the room that a prompt of two lines takes, with the gaps around it. */
const REGULAR = {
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

/** An average Nunito letter, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.53
const TILE_OUTLINE_WIDTH = 4
/** The line between two rows of the strip. */
export const LINE_WIDTH = 2

type Density = typeof REGULAR | typeof COMPACT | typeof DENSE

export type TaskLayout = Density & {
  readonly isRegular: boolean
  /** The rows that the answer needs. They are reserved at once, so that a tap does not push the pool down. */
  readonly stripRowCount: number
}

type TaskWords = { answerWords: readonly string[]; poolWords: readonly string[] }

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
export function chooseTaskLayout({ answerWords, poolWords }: TaskWords, viewport: Viewport): TaskLayout {
  function createLayout(density: Density): TaskLayout {
    const answerRowCount = estimateRowCount(answerWords, density, viewport)
    return { ...density, isRegular: density === REGULAR, stripRowCount: Math.max(answerRowCount, density.minRowCount) }
  }

  function countSpareRows(layout: TaskLayout): number {
    const height = viewport.height - layout.promptHeight * viewport.fontScale
    const availableRowCount = Math.floor(height / (layout.tileHeight + layout.gap + LINE_WIDTH))
    return availableRowCount - layout.stripRowCount - estimateRowCount(poolWords, layout, viewport)
  }

  const fittingLayout = [REGULAR, COMPACT, DENSE].map(createLayout).find((layout) => countSpareRows(layout) >= 0)
  if (fittingLayout) return fittingLayout

  // The strip gives up rows, so that the task opens with every tile of the pool in view.
  const layout = createLayout(DENSE)
  return { ...layout, stripRowCount: Math.max(layout.stripRowCount + countSpareRows(layout), 1) }
}
