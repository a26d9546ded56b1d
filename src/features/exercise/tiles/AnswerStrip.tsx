import { useCallback } from 'react'
import { View } from 'react-native'
import { useDoubleTapDetector } from '@/components/doubleTap'
import { Icon } from '@/components/Icon'
import { Motion } from '@/components/Motion'
import { alignAnswer, type AnswerMark } from '@/domain/alignment'
import type { Task } from '@/domain/course'
import type { TaskResult } from '@/domain/session'
import { getTilesById } from '@/domain/tiles'
import { useStores } from '@/stores/storesContext'
import { useTaskLayout } from '../useTaskLayout'
import { useSession } from '../useSession'
import type { GlossRequest } from './GlossBubble'
import { RuledLines } from './RuledLines'
import { WordTile, type TileState } from './WordTile'

function MissingWordMark() {
  const { tileHeight } = useTaskLayout()
  return (
    <Motion effect="shake">
      <View
        accessible
        role="img"
        aria-label="Пропущено слово"
        style={{ width: tileHeight, height: tileHeight }}
        className="items-center justify-center rounded-2xl border-2 border-dashed border-error-border bg-error-tint"
      >
        <Icon name="plus" size={16} color="errorText" />
      </View>
    </Motion>
  )
}

function getTileState(mark: AnswerMark, result: TaskResult | undefined): TileState {
  if (!result) return 'movable'
  if (result.correct) return 'correct'
  return mark.type === 'wrong' ? 'wrong' : 'locked'
}

type AnswerStripProps = { task: Task; result: TaskResult | undefined; onRequestGloss: (request: GlossRequest) => void }

export function AnswerStrip({ task, result, onRequestGloss }: AnswerStripProps) {
  const { exerciseStore, services } = useStores()
  const isDoubleTap = useDoubleTapDetector()
  const picks = useSession((session) => session.picks)
  const tiles = getTilesById(task, picks)
  const marks: readonly AnswerMark[] = result
    ? alignAnswer(task, result.given).marks
    : tiles.map((_, index) => ({ type: 'match', index }))

  const returnTile = useCallback(
    (tileId: string) => {
      // The next word moves into the same position, where the second half of a double tap would remove it too.
      if (isDoubleTap(exerciseStore.getState().exercise?.session.picks.indexOf(tileId))) return
      exerciseStore.getState().returnTile(tileId)
      services.haptics.play('selection')
    },
    [exerciseStore, services, isDoubleTap],
  )

  return (
    <RuledLines>
      {marks.map((mark, position) => {
        const tile = mark.type === 'gap' ? undefined : tiles[mark.index]
        if (!tile) return <MissingWordMark key={position} />
        return (
          <WordTile
            key={tile.id}
            testID="strip-tile"
            tile={tile}
            state={getTileState(mark, result)}
            actionHint="Убрать из ответа"
            onPress={returnTile}
            onRequestGloss={onRequestGloss}
          />
        )
      })}
    </RuledLines>
  )
}
