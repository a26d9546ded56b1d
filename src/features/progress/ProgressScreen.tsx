import { router } from 'expo-router'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { FigureRow } from '@/components/FigureRow'
import { MascotMessage } from '@/components/MascotMessage'
import { Screen, ScrollContent } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { course } from '@/content/course'
import { selectPluralForm } from '@/domain/plurals'
import { getPercent, getTaskTotals } from '@/domain/taskProgress'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { AchievementGrid } from './AchievementGrid'
import { MonthCalendar } from './MonthCalendar'
import { getStreakLabel, useDailyActivity, type DailyActivity } from './useDailyActivity'
import { WeekChart } from './WeekChart'

function Totals({ dailyActivity: { dayStreak } }: { dailyActivity: DailyActivity }) {
  const taskProgress = useFocusedUserData((data) => data.taskProgress)
  const { masteredCount, answerCount, correctCount } = getTaskTotals(course.taskIds, taskProgress)
  const masteredLabel = selectPluralForm(masteredCount, ['фраза освоена', 'фразы освоены', 'фраз освоено'])
  return (
    <FigureRow
      figures={[
        { tone: 'reward', label: getStreakLabel(dayStreak), value: dayStreak },
        { tone: 'primary', label: masteredLabel, value: masteredCount },
        {
          tone: 'accent',
          label: 'верных ответов',
          value: answerCount === 0 ? '—' : `${getPercent(correctCount, answerCount)}%`,
        },
      ]}
    />
  )
}

export function ProgressScreen() {
  const dailyActivity = useDailyActivity()
  const hasAnswers = dailyActivity.activity.lastAnswerAt !== null

  return (
    <Screen>
      <TabHeader title="Успехи" />
      <ScrollContent isAboveBar>
        {hasAnswers ? (
          <>
            <Totals dailyActivity={dailyActivity} />
            <Card title="Эта неделя" caption={`цель: ${dailyActivity.answerTarget} в день`}>
              <WeekChart dailyActivity={dailyActivity} />
            </Card>
          </>
        ) : (
          <Card>
            <MascotMessage
              mood="resting"
              title="Всё впереди"
              message="После первого ответа здесь появятся серия дней, график недели и календарь занятий."
            >
              <Button label="К урокам" tone="primary" onPress={() => router.navigate('/')} />
            </MascotMessage>
          </Card>
        )}
        <AchievementGrid />
        {hasAnswers && (
          <Card>
            <MonthCalendar dailyActivity={dailyActivity} />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  )
}
