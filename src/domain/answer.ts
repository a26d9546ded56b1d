import type { Task } from './course'
import { normalizeToken } from './tokens'

function getComparisonKey(tokens: readonly string[]): string {
  return tokens.map(normalizeToken).filter(Boolean).join(' ')
}

export function areAnswersEqual(first: readonly string[], second: readonly string[]): boolean {
  return getComparisonKey(first) === getComparisonKey(second)
}

/** Returns `answerTokens` followed by each alternative. */
export function getAcceptedAnswers(task: Task): (readonly string[])[] {
  return [task.answerTokens, ...task.altAnswers]
}

export function isAnswerCorrect(task: Task, tokens: readonly string[]): boolean {
  return getAcceptedAnswers(task).some((answer) => areAnswersEqual(answer, tokens))
}

/** An accepted answer can be shorter than `answerTokens`, so a correct strip is checked at any length. */
export function shouldAutoCheck(task: Task, tokens: readonly string[]): boolean {
  return tokens.length >= task.answerTokens.length || isAnswerCorrect(task, tokens)
}

/** Returns the first accepted answer that differs from `tokens`. */
export function findOtherAnswer(task: Task, tokens: readonly string[]): readonly string[] | undefined {
  return getAcceptedAnswers(task).find((answer) => !areAnswersEqual(answer, tokens))
}
