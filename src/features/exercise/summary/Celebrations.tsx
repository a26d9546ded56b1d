import { View } from 'react-native'
import { Emoji } from '@/components/Emoji'
import type { EmojiName } from '@/components/emojiSources'
import { Typography } from '@/components/Typography'
import { ACHIEVEMENT_IDS } from '@/domain/achievements'
import type { Milestones } from '@/domain/learnerProgress'
import { ACHIEVEMENT_DETAILS } from '@/features/progress'

type Celebration = { emoji: EmojiName; title: string; description: string }

const TARGET_CELEBRATION: Celebration = {
  emoji: 'bullseye',
  title: 'Цель дня выполнена',
  description: 'Возвращайтесь завтра, чтобы продлить серию',
}

function listCelebrations({ isTargetReached, masteredLessonIds, achievementIds }: Milestones): Celebration[] {
  const lessonCelebrations = masteredLessonIds.map((lessonId): Celebration => ({
    emoji: 'trophy',
    title: `Урок ${lessonId} освоен`,
    description: 'Вы знаете все его фразы',
  }))
  const achievementCelebrations = ACHIEVEMENT_IDS.filter((id) => achievementIds.includes(id)).map((id) => ({
    ...ACHIEVEMENT_DETAILS[id],
    title: `Награда «${ACHIEVEMENT_DETAILS[id].title}»`,
  }))
  return [...(isTargetReached ? [TARGET_CELEBRATION] : []), ...lessonCelebrations, ...achievementCelebrations]
}

export function Celebrations({ milestones }: { milestones: Milestones }) {
  return listCelebrations(milestones).map(({ emoji, title, description }, index) => (
    <View
      key={index}
      accessible
      className="flex-row items-center gap-3 rounded-card border-2 border-reward bg-reward-tint p-3"
    >
      <Emoji name={emoji} size={40} />
      <View className="flex-1">
        <Typography isBold>{title}</Typography>
        <Typography variant="small" color="rewardText">
          {description}
        </Typography>
      </View>
    </View>
  ))
}
