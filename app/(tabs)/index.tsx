export { HomeScreen as default } from '@/features/lessons/HomeScreen'
