import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/ChoiceChips'
import { MascotMessage } from '@/components/MascotMessage'
import { COLUMN_CLASSES, KeyboardScreen, ScrollContent } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { SearchField } from './SearchField'
import { WordList } from './WordList'
import { getWordSections, type WordFilter } from './wordSections'

const FILTER_OPTIONS: readonly { value: WordFilter; label: string }[] = [
  { value: 'all', label: 'Все' },
  { value: 'attempted', label: 'Пройденные' },
  { value: 'byLesson', label: 'По урокам' },
]

type NoWordsProps = { query: string; filter: WordFilter; onClearQuery: () => void; onClearFilter: () => void }

function NoWords({ query, filter, onClearQuery, onClearFilter }: NoWordsProps) {
  if (query.trim() === '') {
    return (
      <MascotMessage
        mood="resting"
        title="Пока пусто"
        message="Здесь соберутся слова из заданий, на которые вы ответили."
      >
        <Button label="К урокам" tone="primary" onPress={() => router.navigate('/')} />
      </MascotMessage>
    )
  }
  if (filter === 'attempted') {
    return (
      <MascotMessage title="Ничего не нашлось" message="Среди пройденных такого слова нет.">
        <Button label="Искать во всём словаре" onPress={onClearFilter} />
      </MascotMessage>
    )
  }
  return (
    <MascotMessage
      title="Ничего не нашлось"
      message="В словаре только слова из уроков. Попробуйте ввести начало слова."
    >
      <Button label="Показать все слова" onPress={onClearQuery} />
    </MascotMessage>
  )
}

export function DictionaryScreen() {
  const [query, setQuery] = useState('')
  const [filter, setFilter] = useState<WordFilter>('all')
  const taskProgress = useFocusedUserData((data) => data.taskProgress)
  const sections = useMemo(() => getWordSections(query, filter, taskProgress), [query, filter, taskProgress])

  return (
    <KeyboardScreen>
      <TabHeader title="Словарь" />
      <View className={`${COLUMN_CLASSES} gap-2 py-1`}>
        <SearchField query={query} onChange={setQuery} />
        <ChoiceChips
          label="Какие слова показывать"
          options={FILTER_OPTIONS}
          selectedValue={filter}
          onSelect={setFilter}
        />
      </View>
      {sections.length > 0 ? (
        // The key returns the list to its top, where the closest matches are.
        <WordList key={`${filter}/${query}`} sections={sections} bottomPadding={16} />
      ) : (
        <ScrollContent isAboveBar>
          <View className="px-2 pt-6">
            <NoWords
              query={query}
              filter={filter}
              onClearQuery={() => setQuery('')}
              onClearFilter={() => setFilter('all')}
            />
          </View>
        </ScrollContent>
      )}
    </KeyboardScreen>
  )
}
