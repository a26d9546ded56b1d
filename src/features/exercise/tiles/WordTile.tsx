import { memo } from 'react'
import { Pressable } from 'react-native'
import { Motion } from '@/components/Motion'
import { RaisedSurface } from '@/components/RaisedSurface'
import { ITALIAN_LANGUAGE_PROPS, Typography } from '@/components/Typography'
import type { Tile } from '@/domain/tiles'
import { useTaskLayout } from '../useTaskLayout'
import type { GlossRequest } from './GlossBubble'
import { TileTransition } from './TileTransition'

const FACE_COLORS = {
  movable: { fillColor: 'surface', edgeColor: 'outline', textColor: 'text' },
  locked: { fillColor: 'surface', edgeColor: 'outline', textColor: 'text' },
  correct: { fillColor: 'primaryTint', edgeColor: 'primaryBorder', textColor: 'primaryText' },
  wrong: { fillColor: 'errorTint', edgeColor: 'errorBorder', textColor: 'errorText' },
  /** The placeholder that a picked tile leaves in the pool. The invisible word keeps its width. */
  placeholder: { fillColor: 'surfaceVariant', edgeColor: 'surfaceVariant', textColor: 'surfaceVariant' },
} as const

export type TileState = keyof typeof FACE_COLORS

const TileFace = memo(function TileFace({
  word,
  state,
  isPressed,
}: {
  word: string
  state: TileState
  isPressed: boolean
}) {
  const { textVariant, tileHeight, tilePadding } = useTaskLayout()
  const { textColor, ...surfaceColors } = FACE_COLORS[state]
  return (
    <RaisedSurface
      {...surfaceColors}
      isPressed={isPressed}
      minHeight={tileHeight}
      style={{ minWidth: tileHeight, paddingHorizontal: tilePadding }}
      className="items-center justify-center rounded-2xl"
    >
      <Typography isBold variant={textVariant} color={textColor} className={state === 'wrong' ? 'line-through' : ''}>
        {word}
      </Typography>
    </RaisedSurface>
  )
})

function TileBody({ tile, state, isPressed }: { tile: Tile; state: TileState; isPressed: boolean }) {
  const face = <TileFace word={tile.word} state={state} isPressed={isPressed} />
  return (
    <TileTransition tileId={tile.id} isPlaceholder={state === 'placeholder'}>
      {state === 'wrong' ? <Motion effect="shake">{face}</Motion> : face}
    </TileTransition>
  )
}

type WordTileProps = {
  testID: string
  tile: Tile
  state: TileState
  /** Tells a screen reader what a press does. */
  actionHint: string
  onPress: (tileId: string) => void
  onRequestGloss: (request: GlossRequest) => void
}

export const WordTile = memo(function WordTile({
  testID,
  tile,
  state,
  actionHint,
  onPress,
  onRequestGloss,
}: WordTileProps) {
  const { id, word } = tile
  return (
    <Pressable
      {...ITALIAN_LANGUAGE_PROPS}
      testID={testID}
      role="button"
      aria-label={state === 'wrong' ? `${word}: ошибка` : word}
      accessibilityHint={actionHint}
      disabled={state !== 'movable'}
      onPress={() => onPress(id)}
      onLongPress={() => onRequestGloss({ word })}
    >
      {({ pressed }) => <TileBody tile={tile} state={state} isPressed={pressed} />}
    </Pressable>
  )
})
