import { EmojiCover } from '@/components/Emoji'
import type { EmojiName } from '@/components/emojiSources'
import type { Tone } from '@/theme/palette'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

/** In lesson order. */
const COVER_EMOJI: readonly EmojiName[] = [
  'speechBalloon',
  'books',
  'softIceCream',
  'pizza',
  'spaghetti',
  'motorScooter',
  'abacus',
  'worldMap',
  'classicalBuilding',
  'alarmClock',
  'hourglassDone',
  'catFace',
  'wrappedGift',
  'megaphone',
  'trophy',
  'puzzlePiece',
]

const COVER_TONES: readonly Tone[] = ['accent', 'reward', 'error', 'primary']

export function LessonCover({ lessonId }: { lessonId: number }) {
  const { isNarrow } = useLayoutMetrics()
  const index = lessonId - 1
  return (
    <EmojiCover
      name={COVER_EMOJI[index] ?? 'books'}
      tone={COVER_TONES[index % COVER_TONES.length] ?? 'accent'}
      size={isNarrow ? 56 : 72}
    />
  )
}
