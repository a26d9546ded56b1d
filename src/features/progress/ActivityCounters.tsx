import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { Emoji } from '@/components/Emoji'
import type { EmojiName } from '@/components/emojiSources'
import { Sheet } from '@/components/Sheet'
import { Typography } from '@/components/Typography'
import { AnswerTargetDetails, StreakDetails } from './ActivityDetails'
import { getStreakLabel, useDailyActivity } from './useDailyActivity'

function Counter({
  emoji,
  text,
  label,
  onPress,
}: {
  emoji: EmojiName
  text: string
  label: string
  onPress: () => void
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-12 min-w-12 flex-row items-center gap-1.5 active:opacity-60"
      onPress={onPress}
    >
      <Emoji name={emoji} size={26} />
      <Typography variant="heading">{text}</Typography>
    </Pressable>
  )
}

export function ActivityCounters() {
  const dailyActivity = useDailyActivity()
  const { dayStreak, answerCount, answerTarget } = dailyActivity
  const [sheetName, setSheetName] = useState<'streak' | 'target' | null>(null)
  const streakText = `${dayStreak} ${getStreakLabel(dayStreak)}`
  const closeSheet = () => setSheetName(null)

  return (
    <View className="flex-row flex-wrap gap-x-4">
      <Counter emoji="fire" text={String(dayStreak)} label={streakText} onPress={() => setSheetName('streak')} />
      <Counter
        emoji="bullseye"
        text={`${answerCount} / ${answerTarget}`}
        label={`Цель дня: ${answerCount} из ${answerTarget}`}
        onPress={() => setSheetName('target')}
      />
      <Sheet isVisible={sheetName === 'streak'} title={streakText} onDismiss={closeSheet}>
        <StreakDetails dailyActivity={dailyActivity} />
      </Sheet>
      <Sheet isVisible={sheetName === 'target'} title="Цель дня" onDismiss={closeSheet}>
        <AnswerTargetDetails dailyActivity={dailyActivity} />
      </Sheet>
    </View>
  )
}
