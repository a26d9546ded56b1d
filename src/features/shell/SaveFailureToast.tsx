import { useState } from 'react'
import { useStore } from 'zustand'
import { Toast } from '@/components/Toast'
import { useStores } from '@/stores/storesContext'

function DismissibleWarning() {
  const [isDismissed, setIsDismissed] = useState(false)
  const message = 'Прогресс не сохраняется. Освободите место на телефоне.'
  return <Toast isPersistent message={isDismissed ? null : message} onDismiss={() => setIsDismissed(true)} />
}

/** Warns once for each run of failed writes. */
export function SaveFailureToast() {
  const isSaveFailing = useStore(useStores().persistenceStore, (state) => state.isSaveFailing)
  return isSaveFailing ? <DismissibleWarning /> : null
}
