import { Pressable, View } from 'react-native'
import { Typography } from '@/components/Typography'
import { getExampleTasks, type DictionaryEntry } from '@/domain/dictionary'
import { formatSentence } from '@/domain/tokens'
import { SpokenExample, useSpeakOnRequest } from '@/features/speech'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

const MAX_EXAMPLE_COUNT = 3

export function WordDetails({ entry }: { entry: DictionaryEntry }) {
  const { isNarrow } = useLayoutMetrics()
  const speakOnRequest = useSpeakOnRequest()
  const exampleTasks = getExampleTasks(entry).slice(0, MAX_EXAMPLE_COUNT)

  return (
    <View className="gap-3 px-4 pb-4">
      <View className="flex-row flex-wrap gap-1.5">
        {Object.entries(entry.forms).map(([form, gloss]) => (
          <Pressable
            key={form}
            role="button"
            accessibilityHint="Прослушать"
            className={`grow rounded-xl bg-background px-2.5 py-1.5 active:opacity-60 ${isNarrow ? 'basis-full' : 'basis-2/5'}`}
            onPress={() => speakOnRequest(form)}
          >
            <Typography isBold isItalian>
              {form}
            </Typography>
            <Typography variant="small" color="textSubtle">
              {gloss}
            </Typography>
          </Pressable>
        ))}
      </View>
      {exampleTasks.map((task) => (
        <SpokenExample key={task.id} textIt={formatSentence(task.answerTokens, task.promptRu)} textRu={task.promptRu} />
      ))}
    </View>
  )
}
