import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { TextField } from '@/components/TextField'

const MAX_QUERY_LENGTH = 100

export function SearchField({ query, onChange }: { query: string; onChange: (query: string) => void }) {
  return (
    <View className="justify-center">
      <TextField
        aria-label="Поиск слова"
        placeholder="Слово или перевод"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        contentStyle={{ paddingLeft: 44, paddingRight: 48 }}
        onChangeText={onChange}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="magnifying-glass" size={16} color="textSubtle" />
      </View>
      {query !== '' && (
        <Pressable
          role="button"
          aria-label="Очистить поиск"
          className="absolute right-0 h-12 w-12 items-center justify-center active:opacity-60"
          onPress={() => onChange('')}
        >
          <Icon name="circle-xmark" color="textSubtle" />
        </Pressable>
      )}
    </View>
  )
}
