import { useState } from 'react'
import { Typography } from '@/components/Typography'
import { findOtherAnswer } from '@/domain/answer'
import type { Task } from '@/domain/course'
import { createPraiseSequence } from '@/domain/praise'
import { formatSentence } from '@/domain/tokens'
import { ResultHeading } from './ResultHeading'

/** One sequence for the whole run of the app, so that a new session does not open with the last praise again. */
const getNextPraise = createPraiseSequence(String(Date.now()))

type CorrectResultProps = { task: Task; tokens: readonly string[]; onReplay: () => void }

export function CorrectResult({ task, tokens, onReplay }: CorrectResultProps) {
  const [praise] = useState(getNextPraise)
  const otherAnswer = findOtherAnswer(task, tokens)
  return (
    <ResultHeading isCorrect title={`${praise.textIt} ${praise.textRu}`} onReplay={onReplay}>
      <Typography isItalian variant="heading">
        {formatSentence(tokens, task.promptRu)}
      </Typography>
      {otherAnswer && (
        <Typography variant="small" color="textSubtle">
          Можно и так: {formatSentence(otherAnswer, task.promptRu)}
        </Typography>
      )}
    </ResultHeading>
  )
}
