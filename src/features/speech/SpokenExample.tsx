import { View } from 'react-native'
import { RichText } from '@/components/RichText'
import type { Example } from '@/domain/course'
import { removeMarkup } from '@/domain/markup'
import { SpeakButton } from './SpeakButton'

export function SpokenExample({ textIt, textRu }: Example) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <RichText isBold isItalian text={textIt} boldColor="accentText" />
        <RichText variant="small" color="textSubtle" text={textRu} />
      </View>
      <SpeakButton text={removeMarkup(textIt)} />
    </View>
  )
}
