import { addMonths } from 'date-fns/addMonths'
import { isSameDay } from 'date-fns/isSameDay'
import { isSameMonth } from 'date-fns/isSameMonth'
import { useState } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Typography } from '@/components/Typography'
import { getAnswerCount } from '@/domain/activity'
import { formatDate } from '@/domain/dateText'
import { capitalizeText } from '@/domain/tokens'
import { getMonthWeeks, getWeekDays } from './calendarDays'
import { describeDay } from './describeDay'
import type { DailyActivity } from './useDailyActivity'

const DAY_APPEARANCES = {
  idle: { classes: 'border-surface', color: 'textSubtle' },
  active: { classes: 'border-primary bg-primary-tint', color: 'primaryText' },
  reached: { classes: 'border-primary bg-primary', color: 'onFill' },
} as const

function getDayAppearance(answerCount: number, answerTarget: number) {
  if (answerCount === 0) return DAY_APPEARANCES.idle
  return answerCount >= answerTarget ? DAY_APPEARANCES.reached : DAY_APPEARANCES.active
}

function Day({ date, dailyActivity: { today, activity, answerTarget } }: { date: Date; dailyActivity: DailyActivity }) {
  const answerCount = getAnswerCount(activity, date)
  const { classes, color } = getDayAppearance(answerCount, answerTarget)
  return (
    <View accessible role="img" aria-label={describeDay(date, answerCount)} className="flex-1 items-center">
      <View className={`h-9 w-9 items-center justify-center rounded-full border-2 ${classes}`}>
        <Typography variant="numeral" color={color}>
          {date.getDate()}
        </Typography>
      </View>
      {isSameDay(date, today) && <View className="absolute -bottom-1.5 h-1 w-4 rounded-full bg-accent" />}
    </View>
  )
}

function LegendItem({ classes, label }: { classes: string; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-3.5 w-3.5 rounded-full border-2 ${classes}`} />
      <Typography variant="caption" color="textSubtle">
        {label}
      </Typography>
    </View>
  )
}

export function MonthCalendar({ dailyActivity }: { dailyActivity: DailyActivity }) {
  const [monthOffset, setMonthOffset] = useState(0)
  const month = addMonths(dailyActivity.today, monthOffset)

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <IconButton icon="chevron-left" label="Предыдущий месяц" onPress={() => setMonthOffset(monthOffset - 1)} />
        <Typography role="heading" variant="heading" className="flex-1 text-center">
          {capitalizeText(formatDate(month, 'monthAndYear'))}
        </Typography>
        <IconButton
          icon="chevron-right"
          label="Следующий месяц"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {getWeekDays(month).map((date) => (
          <Typography key={date.getDay()} variant="caption" color="textSubtle" className="flex-1 text-center">
            {formatDate(date, 'weekday')}
          </Typography>
        ))}
      </View>
      {getMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date) =>
            isSameMonth(date, month) ? (
              <Day key={date.getDay()} date={date} dailyActivity={dailyActivity} />
            ) : (
              <View key={date.getDay()} className="flex-1" />
            ),
          )}
        </View>
      ))}
      <View className="mt-1 flex-row flex-wrap justify-center gap-x-4">
        <LegendItem classes={DAY_APPEARANCES.active.classes} label="было занятие" />
        <LegendItem classes={DAY_APPEARANCES.reached.classes} label="цель выполнена" />
      </View>
    </View>
  )
}
