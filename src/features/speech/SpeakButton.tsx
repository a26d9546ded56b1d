import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { RichText } from '@/components/RichText'
import type { Example } from '@/domain/course'
import { useSpeakOnRequest } from './useSpeakOnRequest'

export function SpeakButton({ text }: { text: string }) {
  const speakOnRequest = useSpeakOnRequest()
  return <IconButton icon="volume-high" label={`Прослушать: ${text}`} onPress={() => speakOnRequest(text)} />
}

export function SpokenExample({ textIt, textRu }: Example) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <RichText isHeavy isItalian text={textIt} boldColor="accentText" />
        <RichText variant="small" color="textSubtle" text={textRu} />
      </View>
      <SpeakButton text={textIt.replaceAll('**', '')} />
    </View>
  )
}
