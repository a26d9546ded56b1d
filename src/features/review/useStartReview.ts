import { router } from 'expo-router'
import type { ReviewSource } from '@/domain/session'
import { useStores } from '@/stores/storesContext'

export function useStartReview(): (source: ReviewSource) => void {
  const { exerciseStore } = useStores()
  return function startReview(source) {
    if (exerciseStore.getState().start(source)) router.navigate('/exercise')
  }
}
