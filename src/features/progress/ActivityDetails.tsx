import { View } from 'react-native'
import { EmojiCover } from '@/components/Emoji'
import type { EmojiName } from '@/components/emojiSources'
import { ProgressBar } from '@/components/ProgressBar'
import { GroupLabel } from '@/components/RowGroup'
import { Typography } from '@/components/Typography'
import { ANSWER_FORMS, formatCount } from '@/domain/plurals'
import type { Tone } from '@/theme/palette'
import { AnswerTargetPicker } from './AnswerTargetPicker'
import { MonthCalendar } from './MonthCalendar'
import type { DailyActivity } from './useDailyActivity'

type DetailsProps = { dailyActivity: DailyActivity }

function StatusLine({ emoji, tone, text }: { emoji: EmojiName; tone: Tone; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <EmojiCover name={emoji} tone={tone} size={56} />
      <Typography className="flex-1">{text}</Typography>
    </View>
  )
}

function describeStreak({ dayStreak, answerCount }: DailyActivity): string {
  if (answerCount > 0) return 'Сегодняшний день уже в серии. До завтра!'
  return `Ответьте сегодня на одно задание, чтобы ${dayStreak > 0 ? 'продлить' : 'начать'} серию.`
}

export function StreakDetails({ dailyActivity }: DetailsProps) {
  return (
    <>
      <StatusLine emoji="fire" tone="reward" text={describeStreak(dailyActivity)} />
      <MonthCalendar dailyActivity={dailyActivity} />
    </>
  )
}

export function AnswerTargetDetails({ dailyActivity: { answerCount, answerTarget } }: DetailsProps) {
  const text =
    answerCount >= answerTarget
      ? `Цель выполнена: сегодня ${formatCount(answerCount, ANSWER_FORMS)}.`
      : `До цели ещё ${formatCount(answerTarget - answerCount, ANSWER_FORMS)}. Считается любой, даже неверный.`
  return (
    <>
      <StatusLine emoji="bullseye" tone="accent" text={text} />
      <ProgressBar fraction={answerCount / answerTarget} />
      <GroupLabel label="Ответов в день" />
      <AnswerTargetPicker />
    </>
  )
}
