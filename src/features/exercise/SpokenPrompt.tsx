import { useEffect } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Typography } from '@/components/Typography'
import type { Task } from '@/domain/course'
import { MIN_SPEECH_RATE } from '@/domain/settings'
import { formatSentence } from '@/domain/tokens'
import { useSpeakOnRequest } from '@/features/speech'
import { useSpeech, useStores } from '@/stores/storesContext'

export function SpokenPrompt({ task }: { task: Task }) {
  const { voiceInputStore } = useStores()
  const speak = useSpeech((state) => state.speak)
  const speakOnRequest = useSpeakOnRequest()
  const sentence = formatSentence(task.answerTokens, task.promptRu)

  useEffect(() => speak(sentence), [speak, sentence])

  function replaySentence(rate?: number): void {
    // An open microphone would take the replay for the learner's answer.
    voiceInputStore.getState().reset()
    speakOnRequest(sentence, rate)
  }

  return (
    <>
      <Typography role="heading" variant="heading">
        Соберите то, что слышите
      </Typography>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <IconButton
          icon="volume-high"
          label="Прослушать ещё раз"
          tone="accent"
          size="large"
          onPress={() => replaySentence()}
        />
        <Button label="Медленно" onPress={() => replaySentence(MIN_SPEECH_RATE)} />
      </View>
    </>
  )
}
