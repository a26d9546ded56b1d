import { memo, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import type { Task } from '@/domain/course'
import { TYPE_SCALE } from '@/theme/typography'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { TILE_HEIGHT } from './WordTile'

const LINE_WIDTH = 2
const TILE_GAP = 8
const CHARACTER_WIDTH = 11
/** Enough for the longest answer at the largest text size. The lines below the last row are clipped. */
const LINE_COUNT = 9

/** Estimates the rows that the answer needs. They are reserved at once, so that a tap does not push the pool down. */
function useReservedRowCount(task: Task): number {
  const { contentWidth, fontScale, isNarrow, isShort } = useLayoutMetrics()
  const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, TYPE_SCALE.tile.maxScale)
  let rowCount = 1
  let rowWidth = 0
  for (const token of task.answerTokens) {
    const tileWidth = Math.max(token.length * characterWidth + (isNarrow ? 20 : 32), TILE_HEIGHT)
    if (rowWidth + tileWidth > contentWidth) {
      rowCount++
      rowWidth = 0
    }
    rowWidth += tileWidth + TILE_GAP
  }
  return Math.max(rowCount, isShort ? 1 : 2)
}

const Lines = memo(function Lines({ rowHeight }: { rowHeight: number }) {
  return (
    <View className="absolute inset-0 overflow-hidden" style={{ gap: rowHeight - LINE_WIDTH }}>
      {Array.from({ length: LINE_COUNT }, (_, index) => (
        <View key={index} className="h-0.5 bg-outline" />
      ))}
    </View>
  )
})

/** Lays the strip's tiles out on the lines of a notebook. */
export function RuledLines({ task, children }: PropsWithChildren<{ task: Task }>) {
  const rowGap = useLayoutMetrics().isShort ? 8 : 14
  const rowHeight = TILE_HEIGHT + rowGap
  const minHeight = useReservedRowCount(task) * rowHeight + LINE_WIDTH
  return (
    <View
      role="group"
      aria-label="Ваш ответ"
      className="z-10"
      style={{ minHeight, paddingVertical: (rowGap + LINE_WIDTH) / 2 }}
    >
      <Lines rowHeight={rowHeight} />
      <View className="flex-row flex-wrap" style={{ rowGap, columnGap: TILE_GAP }}>
        {children}
      </View>
    </View>
  )
}
