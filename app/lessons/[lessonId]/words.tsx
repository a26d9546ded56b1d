export { LessonWordsScreen as default } from '@/features/lessons/LessonWordsScreen'
