import { View } from 'react-native'
import { Confetti } from '@/components/Confetti'
import { FigureRow } from '@/components/FigureRow'
import { Mascot } from '@/components/Mascot'
import { Screen, ScrollContent } from '@/components/Screen'
import { Typography } from '@/components/Typography'
import { getTask } from '@/content/course'
import { adaptTask, getScore } from '@/domain/session'
import { getPercent } from '@/domain/taskProgress'
import { getStreakLabel, useDailyActivity } from '@/features/progress'
import type { ActiveExercise } from '@/stores/activeExercise'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { Celebrations } from './Celebrations'
import { MistakeCard } from './MistakeCard'
import { RollingScore } from './RollingScore'
import { SummaryButtons } from './SummaryButtons'

const GOOD_SCORE_PERCENT = 70

function getHeadline(scorePercent: number, isNewRecord: boolean): string {
  if (scorePercent === 100) return isNewRecord ? 'Perfetto! Новый рекорд' : 'Perfetto! Без ошибок'
  if (scorePercent >= GOOD_SCORE_PERCENT) return isNewRecord ? 'Molto bene! Новый рекорд' : 'Molto bene! Очень хорошо'
  return isNewRecord ? 'Avanti! Новый рекорд' : 'Piano piano! Всё получится'
}

export function SessionSummary({ exercise: { source, session, milestones } }: { exercise: ActiveExercise }) {
  const { isShort } = useLayoutMetrics()
  const { dayStreak, answerCount, answerTarget } = useDailyActivity()
  const score = getScore(session)
  const scorePercent = getPercent(score, session.taskIds.length)
  const isCelebrated = scorePercent >= GOOD_SCORE_PERCENT
  const mistakes = session.results.filter((result) => !result.correct)

  return (
    <Screen>
      <ScrollContent isAboveBar>
        <View className="grow items-center justify-center pt-4">
          <Mascot mood={isCelebrated ? 'celebrating' : 'resting'} size={isShort ? 80 : 128} />
          {isCelebrated && <Confetti />}
          <RollingScore score={score} taskCount={session.taskIds.length} />
          <Typography variant="heading" color="textSubtle" className="text-center">
            {getHeadline(scorePercent, milestones.isNewRecord)}
          </Typography>
        </View>
        <FigureRow
          figures={[
            milestones.masteredCount > 0
              ? { tone: 'primary', label: 'освоено', value: `+${milestones.masteredCount}` }
              : { tone: 'primary', label: 'верно', value: `${scorePercent}%` },
            { tone: 'accent', label: 'цель дня', value: `${answerCount} / ${answerTarget}` },
            { tone: 'reward', label: getStreakLabel(dayStreak), value: dayStreak },
          ]}
        />
        <Celebrations milestones={milestones} />
        {mistakes.length > 0 && (
          <Typography role="heading" variant="heading">
            Разберём ошибки
          </Typography>
        )}
        {mistakes.map(({ taskId, given }) => (
          <MistakeCard key={taskId} task={adaptTask(getTask(taskId), source)} givenTokens={given} />
        ))}
      </ScrollContent>
      <SummaryButtons source={source} />
    </Screen>
  )
}
