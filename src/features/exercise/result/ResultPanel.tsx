import { ScrollView, View } from 'react-native'
import { Confetti } from '@/components/Confetti'
import { DoubleTapGuard } from '@/components/DoubleTapGuard'
import { Motion } from '@/components/Motion'
import { COLUMN_CLASSES, useBottomPadding } from '@/components/Screen'
import { alignAnswer } from '@/domain/alignment'
import type { Task } from '@/domain/course'
import type { TaskResult } from '@/domain/session'
import { formatSentence } from '@/domain/tokens'
import { useSpeakOnRequest } from '@/features/speech'
import { AdvanceButton } from './AdvanceButton'
import { CorrectResult } from './CorrectResult'
import { useAutoAdvance } from './useAutoAdvance'
import { useResultFeedback } from './useResultFeedback'
import { WrongResult } from './WrongResult'

type ResultPanelProps = { task: Task; result: TaskResult; isOverlayOpen: boolean; onOpenRule: () => void }

export function ResultPanel({ task, result, isOverlayOpen, onOpenRule }: ResultPanelProps) {
  const { correct: isCorrect, given } = result
  // For a correct answer the nearest accepted one is the learner's own, with its commas.
  const alignment = alignAnswer(task, given)
  const sentence = formatSentence(alignment.expectedTokens, task.promptRu)
  const hasSpeechEnded = useResultFeedback(isCorrect, sentence)
  const autoAdvance = useAutoAdvance({ hasSpeechEnded, isOverlayOpen })
  const speakOnRequest = useSpeakOnRequest()

  function replaySentence(): void {
    autoAdvance.cancel()
    speakOnRequest(sentence)
  }

  /** Observes the touch without claiming it, so that it still reaches the control under the finger. */
  function pauseOnTouch(): boolean {
    autoAdvance.cancel()
    return false
  }

  return (
    <Motion effect="slideUp" style={{ maxHeight: '64%' }}>
      {isCorrect && <Confetti />}
      <View
        testID={isCorrect ? 'result-correct' : 'result-wrong'}
        className={`shrink overflow-hidden rounded-t-sheet border-t-2 ${isCorrect ? 'border-primary-border bg-primary-tint' : 'border-error-border bg-error-tint'}`}
        style={{ paddingBottom: useBottomPadding() }}
      >
        <DoubleTapGuard className="shrink">
          <ScrollView>
            <View className={`${COLUMN_CLASSES} gap-2 pb-3 pt-4`} onStartShouldSetResponderCapture={pauseOnTouch}>
              {isCorrect ? (
                <CorrectResult task={task} tokens={alignment.expectedTokens} onReplay={replaySentence} />
              ) : (
                <WrongResult
                  task={task}
                  givenTokens={given}
                  alignment={alignment}
                  onReplay={replaySentence}
                  onOpenRule={onOpenRule}
                />
              )}
            </View>
          </ScrollView>
          <View className={COLUMN_CLASSES}>
            <AdvanceButton
              phase={autoAdvance.phase}
              tone={isCorrect ? 'primary' : 'error'}
              onPause={autoAdvance.cancel}
            />
          </View>
        </DoubleTapGuard>
      </View>
    </Motion>
  )
}
