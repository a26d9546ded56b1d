import { IconButton } from '@/components/IconButton'
import { RowGroup } from '@/components/RowGroup'
import { Row } from '@/components/Rows'
import { course, getRule } from '@/content/course'
import { getWeakRules } from '@/domain/reviewSelection'
import type { TaskProgressMap } from '@/domain/taskProgress'
import { useStartReview } from './useStartReview'

export function WeakRuleList({ taskProgress }: { taskProgress: TaskProgressMap }) {
  const startReview = useStartReview()
  const weakRules = getWeakRules(course.tasks, taskProgress)

  return (
    <RowGroup>
      {weakRules.length === 0 && (
        <Row
          icon="thumbs-up"
          title="Пока таких нет"
          description="Здесь появятся правила, где из пяти и более ответов верных меньше 80%"
        />
      )}
      {weakRules.map(({ ruleId, lessonId, accuracyPercent }) => {
        const { titleRu } = getRule(ruleId)
        return (
          <Row key={ruleId} title={titleRu} description={`Урок ${lessonId} · верно ${accuracyPercent}%`}>
            <IconButton
              icon="play"
              tone="accent"
              label={`Тренировать: ${titleRu}`}
              onPress={() => startReview({ type: 'rule', ruleId })}
            />
          </Row>
        )
      })}
    </RowGroup>
  )
}
