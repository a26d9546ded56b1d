export { LessonWordList } from './LessonWordList'
