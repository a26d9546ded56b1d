import { isSameDay } from 'date-fns/isSameDay'
import { View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { createAnimation } from '@/components/createAnimation'
import { Typography } from '@/components/Typography'
import { getAnswerCount } from '@/domain/activity'
import { formatDate } from '@/domain/dateText'
import { usePalette, type PaletteColor } from '@/theme/palette'
import { getWeekDays } from './calendarDays'
import { describeDay } from './describeDay'
import type { DailyActivity } from './useDailyActivity'

const MAX_BAR_HEIGHT = 96
const MIN_BAR_HEIGHT = 6
const GROWTH_ANIMATION = createAnimation({ from: { transform: [{ scaleY: 0 }] } }, 500)

function Bar({ fraction, color }: { fraction: number; color: PaletteColor }) {
  const backgroundColor = usePalette()[color]
  const height = Math.max(fraction * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT)
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View
      style={[
        { width: 28, height, borderRadius: 9, backgroundColor, transformOrigin: 'bottom' },
        !isMotionReduced && GROWTH_ANIMATION,
      ]}
    />
  )
}

export function WeekChart({ dailyActivity: { today, activity, answerTarget } }: { dailyActivity: DailyActivity }) {
  const days = getWeekDays(today).map((date) => ({ date, answerCount: getAnswerCount(activity, date) }))
  const maxCount = Math.max(answerTarget, ...days.map((day) => day.answerCount))

  return (
    <View className="min-h-[136px] flex-row items-end">
      {days.map(({ date, answerCount }) => {
        const isToday = isSameDay(date, today)
        const activeColor = isToday ? 'accent' : 'primary'
        return (
          <View
            key={date.getTime()}
            accessible
            role="img"
            aria-label={describeDay(date, answerCount)}
            className="flex-1 items-center gap-1"
          >
            <Typography variant="caption" color="textSubtle" numberOfLines={1}>
              {date > today && answerCount === 0 ? ' ' : answerCount}
            </Typography>
            <Bar fraction={answerCount / maxCount} color={answerCount > 0 ? activeColor : 'surfaceVariant'} />
            <Typography variant="caption" color={isToday ? 'accentText' : 'textSubtle'}>
              {formatDate(date, 'weekday')}
            </Typography>
          </View>
        )
      })}
    </View>
  )
}
