import { View } from 'react-native'
import { RichText } from '@/components/RichText'
import { removeMarkup } from '@/domain/markup'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

/** An average letter of body text, in px. */
const CHARACTER_WIDTH = 8.4
/** The card's and the cell's padding, and the gap between label and form, for one of two columns. */
const COLUMN_OVERHEAD_WIDTH = 48

type Rows = readonly (readonly string[])[]

function countCharacters(row: readonly string[]): number {
  return removeMarkup(row.join('')).length
}

function TableColumn({ rows }: { rows: Rows }) {
  return (
    <View className="flex-1 gap-1.5">
      {rows.map(([label = '', form = ''], index) => (
        <View
          key={index}
          accessible
          className="flex-row flex-wrap justify-between gap-x-2 rounded-xl bg-background px-2.5 py-1.5"
        >
          <RichText color="textSubtle" className="shrink" text={label} />
          <RichText isBold isItalian boldColor="accentText" className="shrink" text={form} />
        </View>
      ))}
    </View>
  )
}

/** Short rows fill two columns top to bottom, which puts a conjugation's singular beside its plural. */
export function RuleTable({ rows }: { rows: Rows }) {
  const { contentWidth, fontScale } = useLayoutMetrics()
  const rowWidth = Math.max(...rows.map(countCharacters)) * CHARACTER_WIDTH * fontScale + COLUMN_OVERHEAD_WIDTH
  const splitIndex = 2 * rowWidth <= contentWidth ? Math.ceil(rows.length / 2) : rows.length
  return (
    <View className="flex-row gap-1.5">
      <TableColumn rows={rows.slice(0, splitIndex)} />
      {splitIndex < rows.length && <TableColumn rows={rows.slice(splitIndex)} />}
    </View>
  )
}
