import { View } from 'react-native'
import { GroupLabel } from '@/components/RowGroup'
import { TextField } from '@/components/TextField'
import { Typography } from '@/components/Typography'
import { useAnnouncement } from '@/components/useAnnouncement'
import { findLengthError, getFeedbackLength, MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '@/domain/feedback'
import { useLayoutMetrics } from '@/theme/useLayoutMetrics'

/** Far above the limit, so that a long paste can be shortened by hand, and small enough for one stored value. */
const MAX_DRAFT_LENGTH = 50_000

const LABEL = 'Идея или замечание'

const ERROR_MESSAGES = {
  tooShort: `Напишите хотя бы ${MIN_FEEDBACK_LENGTH} символов`,
  tooLong: `Сократите текст до ${MAX_FEEDBACK_LENGTH} символов`,
}

type FeedbackFieldProps = { text: string; isSubmitted: boolean; onChange: (text: string) => void }

export function FeedbackField({ text, isSubmitted, onChange }: FeedbackFieldProps) {
  const { windowHeight } = useLayoutMetrics()
  const lengthError = findLengthError(text)
  const errorMessage = lengthError && (isSubmitted || lengthError === 'tooLong') ? ERROR_MESSAGES[lengthError] : null
  useAnnouncement(errorMessage)

  return (
    <View className="gap-2">
      <GroupLabel label={LABEL} />
      <TextField
        multiline
        aria-label={LABEL}
        placeholder="Что нам улучшить?"
        value={text}
        error={errorMessage !== null}
        maxLength={MAX_DRAFT_LENGTH}
        // A fixed height keeps the whole field above the keyboard; a long text scrolls inside it.
        style={{ height: Math.min(Math.round(windowHeight / 6), 200) }}
        contentStyle={{ paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' }}
        onChangeText={onChange}
      />
      <View className="flex-row justify-end gap-3">
        {errorMessage !== null && (
          <Typography isBold role="alert" variant="small" color="errorText" className="flex-1">
            {errorMessage}
          </Typography>
        )}
        <Typography variant="small" color={errorMessage ? 'errorText' : 'textSubtle'}>
          {getFeedbackLength(text)} / {MAX_FEEDBACK_LENGTH}
        </Typography>
      </View>
    </View>
  )
}
