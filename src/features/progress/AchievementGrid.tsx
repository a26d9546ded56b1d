import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { Card } from '@/components/Card'
import { Emoji } from '@/components/Emoji'
import { Icon } from '@/components/Icon'
import { RaisedSurface } from '@/components/RaisedSurface'
import { Sheet } from '@/components/Sheet'
import { Typography } from '@/components/Typography'
import { ACHIEVEMENT_IDS, type AchievementId } from '@/domain/achievements'
import { formatDate } from '@/domain/dateText'
import { useFocusedUserData } from '@/stores/useFocusedUserData'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'
import { ACHIEVEMENT_DETAILS } from './achievementDetails'

function Medal({ id, isEarned, isPressed }: { id: AchievementId; isEarned: boolean; isPressed?: boolean }) {
  return (
    <RaisedSurface
      fillColor={isEarned ? 'rewardTint' : 'surfaceVariant'}
      edgeColor={isEarned ? 'rewardBorder' : 'surfaceVariant'}
      isPressed={isPressed}
      minHeight={72}
      className="w-[72px] items-center justify-center rounded-[36px]"
    >
      <View style={!isEarned && { opacity: 0.4, filter: 'grayscale(1)' }}>
        <Emoji name={ACHIEVEMENT_DETAILS[id].emoji} size={40} />
      </View>
      {/* iOS ignores the grayscale filter, so the lock tells the two states apart. */}
      {!isEarned && (
        <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full bg-surface">
          <Icon name="lock" size={11} color="textSubtle" />
        </View>
      )}
    </RaisedSurface>
  )
}

function describeStatus(earnedAt: string | undefined): string {
  return earnedAt ? `Получена ${formatDate(new Date(earnedAt), 'fullDate')}` : 'Ещё не получена'
}

export function AchievementGrid() {
  const { isStacked } = useLayoutMetrics()
  const earnedTimes = useFocusedUserData((data) => data.achievements)
  // The selection outlives the sheet's visibility, so that the sheet keeps its content while it fades out.
  const [selectedId, setSelectedId] = useState<AchievementId>('firstLesson')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const earnedCount = ACHIEVEMENT_IDS.filter((id) => id in earnedTimes).length

  function openSheet(id: AchievementId): void {
    setSelectedId(id)
    setIsSheetOpen(true)
  }

  return (
    <Card title="Награды" caption={`${earnedCount} из ${ACHIEVEMENT_IDS.length}`}>
      <View className="flex-row flex-wrap gap-y-3">
        {ACHIEVEMENT_IDS.map((id) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`${ACHIEVEMENT_DETAILS[id].title}. ${describeStatus(earnedTimes[id])}`}
            className={`items-center gap-1 ${isStacked ? 'w-1/2' : 'w-1/3'}`}
            onPress={() => openSheet(id)}
          >
            {({ pressed }) => (
              <>
                <Medal id={id} isEarned={id in earnedTimes} isPressed={pressed} />
                <Typography variant="caption" color={id in earnedTimes ? 'text' : 'textSubtle'} className="text-center">
                  {ACHIEVEMENT_DETAILS[id].title}
                </Typography>
              </>
            )}
          </Pressable>
        ))}
      </View>
      <Sheet
        isVisible={isSheetOpen}
        title={ACHIEVEMENT_DETAILS[selectedId].title}
        onDismiss={() => setIsSheetOpen(false)}
      >
        <View className="flex-row items-center gap-4 pb-2">
          <Medal id={selectedId} isEarned={selectedId in earnedTimes} />
          <View className="flex-1">
            <Typography isBold>{ACHIEVEMENT_DETAILS[selectedId].description}</Typography>
            <Typography variant="small" color="textSubtle">
              {describeStatus(earnedTimes[selectedId])}
            </Typography>
          </View>
        </View>
      </Sheet>
    </Card>
  )
}
