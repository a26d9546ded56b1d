import { useState, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { Typography } from '@/components/Typography'
import { useSetting, useVoiceInput } from '@/stores/storesContext'

/** With the «Без плиток» setting, stands in place of the pool until the learner speaks or asks for the words. */
export function PoolCover({ children }: PropsWithChildren) {
  const isCoverEnabled = useSetting('hideTiles')
  const [isCovering, setIsCovering] = useState(isCoverEnabled)
  const hasSpoken = useVoiceInput((state) => state.status.type === 'recognized')
  if (isCovering && hasSpoken) setIsCovering(false)

  if (!isCoverEnabled) return children
  if (!isCovering) return <DoubleTapGuard>{children}</DoubleTapGuard>
  return (
    <View className="gap-3 rounded-card border-2 border-dashed border-outline p-4">
      <Typography color="textSubtle" className="text-center">
        Вспомните фразу сами и скажите её в микрофон
      </Typography>
      <Button label="Показать слова" icon="eye" onPress={() => setIsCovering(false)} />
    </View>
  )
}
