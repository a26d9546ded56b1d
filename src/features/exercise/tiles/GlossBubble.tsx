import { useEffect } from 'react'
import { View } from 'react-native'
import { Motion } from '@/components/Motion'
import { Typography } from '@/components/Typography'
import { useAnnouncement } from '@/components/useAnnouncement'
import { getGlosses } from '@/content/glossary'

const DURATION_MS = 3500

/** An object, so that a second long press on the same word restarts the timer. */
export type GlossRequest = { word: string }

type GlossBubbleProps = { request: GlossRequest | null; onExpire: (request: null) => void }

/** Floats above its parent's top edge and lets touches through. */
export function GlossBubble({ request, onExpire }: GlossBubbleProps) {
  const gloss = request ? getGlosses(request.word).join('; ') : null
  useAnnouncement(gloss)

  useEffect(() => {
    if (!request) return
    const timer = setTimeout(() => onExpire(null), DURATION_MS)
    return () => clearTimeout(timer)
  }, [request, onExpire])

  if (!request) return null
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-full items-center pb-2">
      <Motion key={request.word} effect="fadeIn">
        <View className="items-center rounded-2xl bg-text px-4 py-2">
          <Typography isBold isItalian color="surface">
            {request.word}
          </Typography>
          <Typography variant="small" color="surface" className="text-center">
            {gloss}
          </Typography>
        </View>
      </Motion>
    </View>
  )
}
