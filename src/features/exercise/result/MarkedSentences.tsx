import { Text } from 'react-native'
import { Typography } from '@/components/Typography'
import type { Alignment } from '@/domain/alignment'
import { capitalizeText, getFinalMark, getSeparator, getTileWord } from '@/domain/tokens'
import type { TextVariant } from '@/theme/typography'

/** The correct sentence, with the words that differ from the learner's underlined. */
export function ExpectedSentence({
  alignment,
  promptRu,
  variant,
}: {
  alignment: Alignment
  promptRu: string
  variant: TextVariant
}) {
  const { expectedTokens, differingIndexes } = alignment
  return (
    <Typography isItalian variant={variant}>
      {expectedTokens.map((token, index) => {
        const word = getTileWord(token)
        const isLast = index === expectedTokens.length - 1
        return (
          <Text key={index}>
            <Text className={differingIndexes.includes(index) ? 'text-primary-text underline' : ''}>
              {index === 0 ? capitalizeText(word) : word}
            </Text>
            {isLast ? getFinalMark(promptRu) : token.slice(word.length) + getSeparator(token)}
          </Text>
        )
      })}
    </Typography>
  )
}

/** The learner's words, with the wrong ones struck out and a blank for each missing one. */
export function GivenSentence({ alignment, givenTokens }: { alignment: Alignment; givenTokens: readonly string[] }) {
  return (
    <Typography variant="small">
      Ваш ответ:{' '}
      {alignment.marks.map((mark, position) => {
        const word = mark.type === 'gap' ? '___' : (givenTokens[mark.index] ?? '')
        const markClasses = { match: '', gap: 'text-error-text', wrong: 'text-error-text line-through' }[mark.type]
        return (
          <Text key={position}>
            <Text className={markClasses}>{word}</Text>
            {getSeparator(word)}
          </Text>
        )
      })}
    </Typography>
  )
}
