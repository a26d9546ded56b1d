import { View } from 'react-native'
import { NoticeCard } from '@/components/NoticeCard'
import { Typography } from '@/components/Typography'
import { useVoiceInput } from '@/stores/storesContext'

export function LiveTranscript() {
  const transcript = useVoiceInput(({ status }) => (status.type === 'listening' ? status.transcript : ''))
  return (
    <View className="min-h-14 items-center justify-center rounded-card border-2 border-accent bg-surface px-3 py-1">
      <Typography variant="caption" color="accentText" className="uppercase">
        Слушаю…
      </Typography>
      {transcript === '' ? (
        <Typography variant="small" color="textSubtle" className="text-center">
          Говорите по-итальянски
        </Typography>
      ) : (
        <Typography isBold isItalian numberOfLines={2} className="text-center">
          {transcript}
        </Typography>
      )}
    </View>
  )
}

export function VoiceInputNotice() {
  const status = useVoiceInput((state) => state.status)
  const reset = useVoiceInput((state) => state.reset)

  if (status.type === 'silence') {
    return (
      <NoticeCard
        tone="accent"
        icon="ear-listen"
        message="Ничего не слышно. Нажмите на микрофон и повторите."
        onDismiss={reset}
      />
    )
  }
  if (status.type === 'unavailable') {
    return <NoticeCard tone="reward" icon="microphone-slash" message="Голосовой ввод недоступен" onDismiss={reset} />
  }
  if (status.type === 'recognized' && status.unmatchedWords.length > 0) {
    return (
      <NoticeCard
        tone="reward"
        icon="circle-question"
        message={`«${status.unmatchedWords.join(' ')}» — не распознано`}
        onDismiss={reset}
      />
    )
  }
  return null
}
