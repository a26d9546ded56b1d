import { useState } from 'react'
import { MessageDialog } from './MessageDialog'
import { ActionRow } from './Rows'
import { Toast } from './Toast'

type ResetRowProps = { icon: string; title: string; warning: string; doneMessage: string; onReset: () => void }

/** A destructive row that asks for a confirmation, and reports with a toast. */
export function ResetRow({ icon, title, warning, doneMessage, onReset }: ResetRowProps) {
  const [step, setStep] = useState<'idle' | 'confirming' | 'done'>('idle')

  function confirmReset(): void {
    onReset()
    setStep('done')
  }

  return (
    <>
      <ActionRow isDestructive icon={icon} title={title} onPress={() => setStep('confirming')} />
      <MessageDialog
        isVisible={step === 'confirming'}
        title={`${title}?`}
        message={warning}
        dismissLabel="Отмена"
        action={{ label: 'Сбросить', tone: 'error', onPress: confirmReset }}
        onDismiss={() => setStep('idle')}
      />
      <Toast message={step === 'done' ? doneMessage : null} onDismiss={() => setStep('idle')} />
    </>
  )
}
