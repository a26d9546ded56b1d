import { areAnswersEqual, getAcceptedAnswers } from '@/domain/answer'
import { normalizeToken } from '@/domain/tokens'

const MAX_ACCEPTED_ANSWER_COUNT = 8
const LONG_SENTENCE_LESSON_IDS = [9, 10, 15]
const RUSSIAN_NEGATION = /(^|\s)(не|нет|нельзя|ни[а-яё]*)[\s,.!]/i

function countWord(tokens, word) {
  return tokens.filter((token) => normalizeToken(token) === normalizeToken(word)).length
}

function* checkLength(task, lessonId) {
  const maxLength = LONG_SENTENCE_LESSON_IDS.includes(lessonId) ? 10 : 8
  const { length } = task.answerTokens
  if (length < 2 || length > maxLength) yield `answerTokens has ${length} tokens, expected 2 to ${maxLength}`
}

function* checkAlternatives(task) {
  const answers = getAcceptedAnswers(task)
  if (answers.length > MAX_ACCEPTED_ANSWER_COUNT) {
    yield `${answers.length} accepted answers, expected at most ${MAX_ACCEPTED_ANSWER_COUNT}`
  }
  for (const [index, alternative] of task.altAnswers.entries()) {
    const label = `alternative "${alternative.join(' ')}"`
    if (alternative.some((token) => countWord(alternative, token) > countWord(task.answerTokens, token))) {
      yield `${label} cannot be built from answerTokens`
    }
    if (answers.slice(0, index + 1).some((answer) => areAnswersEqual(answer, alternative))) {
      yield `${label} is a duplicate`
    } else if (areAnswersEqual(task.answerTokens.slice(0, alternative.length), alternative)) {
      yield `${label} is a prefix of answerTokens`
    }
  }
}

function* checkDistractors(task) {
  const { length } = task.distractors
  if (length < 2 || length > 4) yield `${length} distractors, expected 2 to 4`
  for (const distractor of new Set(task.distractors)) {
    if (countWord(task.distractors, distractor) > 1) yield `distractor "${distractor}" is a duplicate`
    if (countWord(getAcceptedAnswers(task).flat(), distractor) > 0) yield `distractor "${distractor}" is in an answer`
  }
}

function* checkForm(task) {
  const isNegated = countWord(task.answerTokens, 'non') > 0
  const statementForm = isNegated ? 'negative' : 'affirmative'
  const expectedForm = task.promptRu.endsWith('?') ? 'interrogative' : statementForm
  if (task.form !== expectedForm) yield `form is ${task.form}, expected ${expectedForm}`
  if (task.form === 'negative' && !RUSSIAN_NEGATION.test(task.promptRu)) yield 'promptRu has no negation'
}

export function findTaskDefects(task, lessonId) {
  const messages = [
    ...checkLength(task, lessonId),
    ...checkAlternatives(task),
    ...checkDistractors(task),
    ...checkForm(task),
  ]
  return messages.map((message) => `${task.id}: ${message}`)
}
