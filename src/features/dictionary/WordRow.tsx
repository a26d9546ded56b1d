import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { Badge } from '@/components/Badge'
import { Icon } from '@/components/Icon'
import { Divider } from '@/components/RowGroup'
import { COLUMN_CLASSES } from '@/components/Screen'
import { Typography } from '@/components/Typography'
import type { DictionaryEntry } from '@/domain/dictionary'
import { useSpeakOnRequest } from '@/features/speech'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { WordDetails } from './WordDetails'

type WordRowProps = {
  entry: DictionaryEntry
  /** The rows of a virtualized list have no common parent, so the first and the last draw the ends of the card. */
  isFirst: boolean
  isLast: boolean
  isOpen: boolean
  onOpen: (entryId: number | null) => void
}

export const WordRow = memo(function WordRow({ entry, isFirst, isLast, isOpen, onOpen }: WordRowProps) {
  const { isStacked } = useLayoutMetrics()
  const speakOnRequest = useSpeakOnRequest()
  const endClasses = `${isFirst ? 'rounded-t-card border-t-2' : ''} ${isLast ? 'rounded-b-card border-b-2' : ''}`

  return (
    <View className={COLUMN_CLASSES}>
      <View className={`border-x-2 border-outline bg-surface ${endClasses}`}>
        {!isFirst && <Divider />}
        <View className="flex-row items-center pr-1">
          <Pressable
            role="button"
            aria-expanded={isOpen}
            className={`min-h-16 flex-1 gap-2 py-2.5 pl-4 active:opacity-60 ${isStacked ? 'items-start' : 'flex-row items-center'}`}
            onPress={() => onOpen(isOpen ? null : entry.id)}
          >
            <View className={isStacked ? '' : 'flex-1'}>
              <Typography isItalian variant="heading">
                {entry.headword}
              </Typography>
              <Typography variant="small" color="textSubtle">
                {entry.glossRu}
              </Typography>
            </View>
            <Badge label={`урок ${entry.firstLessonId}`} />
          </Pressable>
          <Pressable
            role="button"
            aria-label={`Прослушать: ${entry.headword}`}
            className="h-12 w-12 items-center justify-center active:opacity-60"
            onPress={() => speakOnRequest(entry.headword)}
          >
            <Icon name="volume-high" color="accentText" />
          </Pressable>
        </View>
        {isOpen && <WordDetails entry={entry} />}
      </View>
    </View>
  )
})
