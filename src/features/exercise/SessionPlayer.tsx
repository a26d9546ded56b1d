import { useCallback, useMemo, useState } from 'react'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { HeaderRow } from '@/components/ScreenHeader'
import { Sheet } from '@/components/Sheet'
import { findTask, getRule } from '@/content/course'
import { adaptTask, type SessionSource } from '@/domain/session'
import { RuleContent } from '@/features/rules'
import { useStores } from '@/stores/storesContext'
import { ExitDialog } from './ExitDialog'
import { MicrophoneDialog } from './MicrophoneDialog'
import { ProgressDots } from './ProgressDots'
import { TaskView } from './TaskView'
import { useBackButton } from './useBackButton'
import { useSession } from './useSession'

type OverlayName = 'exit' | 'rule'

export function SessionPlayer({ source }: { source: SessionSource }) {
  const { exerciseStore, voiceInputStore } = useStores()
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null)
  const sessionId = useSession((session) => session.id)
  const courseTask = useSession((session) => findTask(session.taskIds[session.index] ?? ''))
  const task = useMemo(() => courseTask && adaptTask(courseTask, source), [courseTask, source])

  const openOverlay = useCallback(
    (name: OverlayName) => {
      voiceInputStore.getState().reset()
      setOverlayName(name)
    },
    [voiceInputStore],
  )

  useBackButton(
    useCallback(() => {
      if (!exerciseStore.getState().undoPick()) openOverlay('exit')
    }, [exerciseStore, openOverlay]),
  )

  if (!task) return null
  const rule = getRule(task.ruleId)
  const closeOverlay = () => setOverlayName(null)

  return (
    <Screen>
      <HeaderRow>
        <IconButton icon="xmark" label="Завершить" onPress={() => openOverlay('exit')} />
        <ProgressDots />
        <IconButton icon="lightbulb" label="Показать правило" onPress={() => openOverlay('rule')} />
      </HeaderRow>
      <TaskView
        key={`${sessionId}/${task.id}`}
        task={task}
        sessionId={sessionId}
        isListeningTask={source.type === 'listening'}
        isOverlayOpen={overlayName !== null}
        onOpenRule={() => openOverlay('rule')}
      />
      <Sheet isVisible={overlayName === 'rule'} title={rule.titleRu} onDismiss={closeOverlay}>
        <RuleContent rule={rule} />
      </Sheet>
      <ExitDialog isVisible={overlayName === 'exit'} isLesson={source.type === 'lesson'} onDismiss={closeOverlay} />
      <MicrophoneDialog />
    </Screen>
  )
}
