import { useState } from 'react'
import { Keyboard, View } from 'react-native'
import { Button } from '@/components/Button'
import { ChoiceChips } from '@/components/ChoiceChips'
import { NoticeCard } from '@/components/NoticeCard'
import { GroupLabel } from '@/components/RowGroup'
import { KeyboardScreen, ScreenFooter, ScrollContent } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { TextButton } from '@/components/TextButton'
import { Toast } from '@/components/Toast'
import { useExclusiveAction } from '@/components/useExclusiveAction'
import { course } from '@/content/course'
import { createFeedbackMessage, EMPTY_DRAFT, findLengthError, type FeedbackDraft } from '@/domain/feedback'
import type { MailOutcome } from '@/services/mailer'
import { useStores, useUserData } from '@/stores/storesContext'
import { FeedbackField } from './FeedbackField'

const LESSON_OPTIONS = [
  { value: null, label: 'Без урока' },
  ...course.lessons.map((lesson) => ({ value: lesson.id, label: String(lesson.id) })),
]

const OUTCOME_MESSAGES: Record<MailOutcome, string> = {
  opened: 'Письмо открыто в почте. Если вы его отправили, черновик можно удалить.',
  copied: 'Почтового приложения нет. Вставьте скопированный текст в письмо там, где вам удобно.',
  failed: 'Не удалось ни открыть почту, ни скопировать текст. Черновик сохранён, попробуйте ещё раз.',
}

export function FeedbackScreen() {
  const { actions, services } = useStores()
  const draft = useUserData((data) => data.feedbackDraft)
  const runExclusively = useExclusiveAction()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const [outcome, setOutcome] = useState<MailOutcome | null>(null)
  const [toastMessage, setToastMessage] = useState<string | null>(null)

  function changeDraft(changes: Partial<FeedbackDraft>): void {
    actions.updateFeedbackDraft((currentDraft) => ({ ...currentDraft, ...changes }))
    setOutcome(null)
  }

  function deleteDraft(): void {
    changeDraft(EMPTY_DRAFT)
    setIsSubmitted(false)
  }

  async function submitDraft(): Promise<void> {
    setIsSubmitted(true)
    if (findLengthError(draft.text)) return
    Keyboard.dismiss()
    const mailOutcome = await services.mailer.compose(createFeedbackMessage(draft))
    setOutcome(mailOutcome)
    if (mailOutcome === 'copied') setToastMessage('Текст скопирован')
  }

  return (
    <KeyboardScreen>
      <StackHeader title="Написать авторам" />
      <ScrollContent isAboveBar>
        <FeedbackField text={draft.text} isSubmitted={isSubmitted} onChange={(text) => changeDraft({ text })} />
        {outcome && (
          <NoticeCard
            tone={outcome === 'failed' ? 'error' : 'accent'}
            icon="envelope"
            message={OUTCOME_MESSAGES[outcome]}
          >
            {outcome === 'opened' && <TextButton label="Удалить черновик" className="-mb-3" onPress={deleteDraft} />}
          </NoticeCard>
        )}
        <View className="gap-1">
          <GroupLabel label="Номер урока, если речь о нём" />
          <ChoiceChips
            label="Номер урока"
            options={LESSON_OPTIONS}
            selectedValue={draft.lessonId}
            onSelect={(lessonId) => changeDraft({ lessonId })}
          />
        </View>
      </ScrollContent>
      <ScreenFooter>
        <Button label="Отправить" tone="primary" icon="paper-plane" onPress={() => runExclusively(submitDraft)} />
      </ScreenFooter>
      <Toast message={toastMessage} onDismiss={() => setToastMessage(null)} />
    </KeyboardScreen>
  )
}
