import { useState } from 'react'
import { SectionList, View } from 'react-native'
import { GroupLabel } from '@/components/RowGroup'
import { COLUMN_CLASSES } from '@/components/Screen'
import type { DictionaryEntry } from '@/domain/dictionary'
import { WordRow } from './WordRow'

export type WordSection = { title?: string; data: readonly DictionaryEntry[] }

function renderSectionHeader({ section }: { section: WordSection }) {
  return (
    <View className={`${COLUMN_CLASSES} pt-1`}>
      {section.title !== undefined && (
        <View className="py-2">
          <GroupLabel label={section.title} />
        </View>
      )}
    </View>
  )
}

export function WordList({ sections, bottomPadding }: { sections: readonly WordSection[]; bottomPadding: number }) {
  const [openEntryId, setOpenEntryId] = useState<number | null>(null)
  return (
    <SectionList<DictionaryEntry, WordSection>
      sections={sections}
      extraData={openEntryId}
      // About as many as show above the keyboard. The rest follow after the first paint.
      initialNumToRender={6}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      keyExtractor={(entry) => String(entry.id)}
      renderSectionHeader={renderSectionHeader}
      renderItem={({ item, index, section }) => (
        <WordRow
          entry={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isOpen={item.id === openEntryId}
          onOpen={setOpenEntryId}
        />
      )}
    />
  )
}
