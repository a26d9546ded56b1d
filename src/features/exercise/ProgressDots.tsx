import { memo } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { useSession } from './useSession'

const DOT_CLASSES = 'aspect-square max-w-5 flex-1 items-center justify-center rounded-full'

const Dot = memo(function Dot({ isCorrect, isCurrent }: { isCorrect: boolean | undefined; isCurrent: boolean }) {
  if (isCorrect === undefined) {
    return <View className={`${DOT_CLASSES} ${isCurrent ? 'border-[3px] border-accent bg-surface' : 'bg-outline'}`} />
  }
  return (
    <View className={`${DOT_CLASSES} ${isCorrect ? 'bg-primary' : 'bg-error'}`}>
      <Icon name={isCorrect ? 'check' : 'xmark'} size={10} color="onFill" />
    </View>
  )
})

export function ProgressDots() {
  const taskIds = useSession((session) => session.taskIds)
  const currentIndex = useSession((session) => session.index)
  const results = useSession((session) => session.results)
  return (
    <View
      accessible
      role="img"
      aria-label={`Задание ${currentIndex + 1} из ${taskIds.length}`}
      className="flex-1 flex-row items-center justify-center gap-[3px]"
    >
      {taskIds.map((taskId, index) => (
        <Dot key={taskId} isCorrect={results[index]?.correct} isCurrent={index === currentIndex} />
      ))}
    </View>
  )
}
