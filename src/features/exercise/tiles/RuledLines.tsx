import { memo, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { LINE_WIDTH } from '../taskLayout'
import { useTaskLayout } from '../useTaskLayout'

/** Enough for the longest answer at the largest text size. The lines below the last row are clipped. */
const LINE_COUNT = 9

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
export function RuledLines({ children }: PropsWithChildren) {
  const { tileHeight, gap, stripRowCount } = useTaskLayout()
  const rowGap = gap + LINE_WIDTH
  const rowHeight = tileHeight + rowGap
  return (
    <View
      role="group"
      aria-label="Ваш ответ"
      style={{ minHeight: stripRowCount * rowHeight + LINE_WIDTH, paddingVertical: gap / 2 + LINE_WIDTH }}
    >
      <Lines rowHeight={rowHeight} />
      <View className="flex-row flex-wrap" style={{ rowGap, columnGap: gap }}>
        {children}
      </View>
    </View>
  )
}
