import { View } from 'react-native'
import type { Task } from '@/domain/course'
import type { Tile } from '@/domain/tiles'
import { useTaskLayout } from '../useTaskLayout'
import { useSession } from '../useSession'
import type { GlossRequest } from './GlossBubble'
import { usePickTile } from './usePickTile'
import { WordTile } from './WordTile'

type GlossProps = { onRequestGloss: (request: GlossRequest) => void }

function PoolTile({ task, tile, onRequestGloss }: GlossProps & { task: Task; tile: Tile }) {
  const isPicked = useSession((session) => session.picks.includes(tile.id))
  return (
    <WordTile
      testID="pool-tile"
      tile={tile}
      state={isPicked ? 'placeholder' : 'movable'}
      actionHint="Добавить в ответ"
      onPress={usePickTile(task)}
      onRequestGloss={onRequestGloss}
    />
  )
}

export function TilePool({ task, tiles, onRequestGloss }: GlossProps & { task: Task; tiles: readonly Tile[] }) {
  const { gap } = useTaskLayout()
  return (
    <View role="group" aria-label="Слова для ответа" className="flex-row flex-wrap justify-center" style={{ gap }}>
      {tiles.map((tile) => (
        <PoolTile key={tile.id} task={task} tile={tile} onRequestGloss={onRequestGloss} />
      ))}
    </View>
  )
}
