import { Screen, ScrollContent } from '@/components/Screen'
import { TabHeader } from '@/components/ScreenHeader'
import { Typography } from '@/components/Typography'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { DueBanner } from './DueBanner'
import { PracticeCards } from './PracticeCards'
import { WeakRuleList } from './WeakRuleList'

export function ReviewScreen() {
  const taskProgress = useFocusedUserData((data) => data.taskProgress)
  return (
    <Screen>
      <TabHeader title="Повторение" />
      <ScrollContent isAboveBar>
        <DueBanner />
        <PracticeCards taskProgress={taskProgress} />
        <Typography role="heading" variant="heading" className="mt-1">
          Трудные правила
        </Typography>
        <WeakRuleList taskProgress={taskProgress} />
      </ScrollContent>
    </Screen>
  )
}
