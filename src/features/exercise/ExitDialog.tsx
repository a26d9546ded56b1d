import { MessageDialog } from '@/components/MessageDialog'
import { useCloseScreen } from '@/components/useCloseScreen'

type ExitDialogProps = { isVisible: boolean; isLesson: boolean; onDismiss: () => void }

export function ExitDialog({ isVisible, isLesson, onDismiss }: ExitDialogProps) {
  const closeScreen = useCloseScreen()
  return (
    <MessageDialog
      isVisible={isVisible}
      title={isLesson ? 'Выйти из урока?' : 'Закончить повторение?'}
      message={
        isLesson
          ? 'Ответы сохранены. Вы сможете продолжить с этого места.'
          : 'Ответы сохранены. К остальным фразам можно вернуться позже.'
      }
      dismissLabel="Остаться"
      action={{ label: isLesson ? 'Выйти' : 'Закончить', onPress: closeScreen }}
      onDismiss={onDismiss}
    />
  )
}
