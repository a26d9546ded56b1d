import { IconButton } from '@/components/IconButton'
import { useSpeakOnRequest } from './useSpeakOnRequest'

export function SpeakButton({ text }: { text: string }) {
  const speakOnRequest = useSpeakOnRequest()
  return <IconButton icon="volume-high" label={`Прослушать: ${text}`} onPress={() => speakOnRequest(text)} />
}
