import { router } from 'expo-router'
import { useStores } from '@/stores/storesContext'

export function useLessonActions(lessonId: number) {
  const { exerciseStore } = useStores()
  return {
    startLesson(): void {
      exerciseStore.getState().start({ type: 'lesson', lessonId })
      router.navigate('/exercise')
    },
    resumeLesson(): void {
      exerciseStore.getState().resume(lessonId)
      router.navigate('/exercise')
    },
  }
}
