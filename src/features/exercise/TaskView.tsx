import { useMemo, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { COLUMN_CLASSES } from '@/components/Screen'
import type { Task } from '@/domain/course'
import { createTilePool } from '@/domain/tiles'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { ExerciseControls } from './ExerciseControls'
import { FirstTaskHint } from './FirstTaskHint'
import { ResultPanel } from './result/ResultPanel'
import { TaskLayoutContext, useChosenTaskLayout } from './useTaskLayout'
import { TaskPrompt } from './TaskPrompt'
import { AnswerStrip } from './tiles/AnswerStrip'
import { GlossBubble, type GlossRequest } from './tiles/GlossBubble'
import { PoolCover } from './tiles/PoolCover'
import { TilePool } from './tiles/TilePool'
import { TileTransitionScope } from './tiles/TileTransition'
import { useScrollToTiles } from './useScrollToTiles'
import { useSession } from './useSession'
import { VoiceInputNotice } from './VoiceInputFeedback'

type TaskViewProps = {
  task: Task
  sessionId: string
  /** The sentence is heard, and its Russian shows only after the check. */
  isListeningTask: boolean
  /** A dialog or sheet is open above the task. */
  isOverlayOpen: boolean
  onOpenRule: () => void
}

export function TaskView({ task, sessionId, isListeningTask, isOverlayOpen, onOpenRule }: TaskViewProps) {
  const poolTiles = useMemo(() => createTilePool(task, sessionId), [task, sessionId])
  const layout = useChosenTaskLayout(task, poolTiles)
  const { isTall } = useLayoutMetrics()
  const scrollProps = useScrollToTiles()
  const [glossRequest, setGlossRequest] = useState<GlossRequest | null>(null)
  const result = useSession((session) => session.results[session.index])

  return (
    <TaskLayoutContext value={layout}>
      <ScrollView className="flex-1" contentContainerClassName="grow" {...scrollProps}>
        {/* On a tablet this spacer keeps the strip near the pool. */}
        {isTall && <View className="h-52" />}
        <View className={`${COLUMN_CLASSES} grow pb-2 ${layout.isRegular ? 'gap-5 pt-4' : 'gap-2'}`}>
          <TaskPrompt task={task} result={result} isListeningTask={isListeningTask} />
          <TileTransitionScope>
            <AnswerStrip task={task} result={result} onRequestGloss={setGlossRequest} />
            {!result && (
              <View className="grow justify-end gap-3">
                <FirstTaskHint />
                <VoiceInputNotice />
                <View>
                  <GlossBubble request={glossRequest} onExpire={setGlossRequest} />
                  <PoolCover>
                    <TilePool task={task} tiles={poolTiles} onRequestGloss={setGlossRequest} />
                  </PoolCover>
                </View>
              </View>
            )}
          </TileTransitionScope>
        </View>
      </ScrollView>
      {result ? (
        <ResultPanel task={task} result={result} isOverlayOpen={isOverlayOpen} onOpenRule={onOpenRule} />
      ) : (
        <ExerciseControls />
      )}
    </TaskLayoutContext>
  )
}
