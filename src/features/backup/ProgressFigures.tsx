import { FigureRow } from '@/components/FigureRow'
import { course } from '@/content/course'
import type { LearnerProgress } from '@/domain/learnerProgress'
import { DAY_FORMS, selectPluralForm } from '@/domain/plurals'
import { getTaskTotals } from '@/domain/taskProgress'

export function ProgressFigures({ progress: { taskProgress, dailyAnswerCounts } }: { progress: LearnerProgress }) {
  const { attemptedCount, masteredCount } = getTaskTotals(course.taskIds, taskProgress)
  const dayCount = Object.values(dailyAnswerCounts.countsByDay).filter((answerCount) => answerCount > 0).length
  return (
    <FigureRow
      figures={[
        { tone: 'accent', label: 'пройдено', value: attemptedCount },
        { tone: 'primary', label: 'освоено', value: masteredCount },
        { tone: 'reward', label: `${selectPluralForm(dayCount, DAY_FORMS)} занятий`, value: dayCount },
      ]}
    />
  )
}
