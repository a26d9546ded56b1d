import type { EmojiName } from '@/components/emojiSources'
import type { AchievementId } from '@/domain/achievements'

export const ACHIEVEMENT_DETAILS: Record<AchievementId, { emoji: EmojiName; title: string; description: string }> = {
  firstLesson: { emoji: 'hotBeverage', title: 'Первый урок', description: 'За первые десять заданий урока' },
  perfectScore: { emoji: 'glowingStar', title: 'Без ошибок', description: 'За десять верных ответов из десяти' },
  streak3: { emoji: 'fire', title: '3 дня подряд', description: 'За занятия три дня подряд' },
  spokenAnswer: { emoji: 'microphone', title: 'Ответ голосом', description: 'За верный ответ в микрофон' },
  mastered100: { emoji: 'motorScooter', title: '100 фраз', description: 'За сто освоенных фраз' },
  lessonMastered: { emoji: 'crown', title: 'Весь урок', description: 'За все освоенные фразы одного урока' },
  targetReached: { emoji: 'bullseye', title: 'В яблочко', description: 'За первую выполненную цель дня' },
  firstReview: { emoji: 'brain', title: 'Повторение', description: 'За первое законченное повторение' },
  streak7: { emoji: 'highVoltage', title: 'Неделя', description: 'За занятия семь дней подряд' },
  everyLessonPlayed: { emoji: 'compass', title: 'Все уроки', description: 'За десять заданий в каждом уроке' },
  streak30: { emoji: 'spiralCalendar', title: 'Месяц', description: 'За занятия тридцать дней подряд' },
  courseMastered: { emoji: 'graduationCap', title: 'Весь курс', description: 'За все освоенные фразы курса' },
}
