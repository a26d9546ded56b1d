import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { COLUMN_CLASSES, useBottomPadding } from '@/components/Screen'
import { useCloseScreen } from '@/components/useCloseScreen'
import { course } from '@/content/course'
import type { SessionSource } from '@/domain/session'
import { planSession } from '@/domain/sessionPlan'
import { useStores } from '@/stores/storesContext'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

export function SummaryButtons({ source }: { source: SessionSource }) {
  const { exerciseStore, userDataStore, services } = useStores()
  const { isShort, isStacked } = useLayoutMetrics()
  const closeScreen = useCloseScreen()
  const [hasMoreTasks] = useState(() => {
    const context = { course, progress: userDataStore.getState(), now: services.clock.getCurrentTime(), seed: '' }
    return planSession(source, context).length > 0
  })

  return (
    <View className={`${COLUMN_CLASSES} pt-2`} style={{ paddingBottom: useBottomPadding() }}>
      <DoubleTapGuard className={isShort && !isStacked ? 'flex-row-reverse gap-2' : 'gap-2'}>
        {hasMoreTasks && (
          <Button
            className="grow"
            label="Ещё раз"
            tone="primary"
            onPress={() => exerciseStore.getState().start(source)}
          />
        )}
        {source.type === 'lesson' ? (
          <Button className="grow" label="К урокам" onPress={() => router.dismissTo('/')} />
        ) : (
          <Button
            className="grow"
            label="К повторению"
            tone={hasMoreTasks ? undefined : 'primary'}
            onPress={closeScreen}
          />
        )}
      </DoubleTapGuard>
    </View>
  )
}
