import { getMistakeType, type MistakeType } from '@/domain/alignment'
import type { Task } from '@/domain/course'

const MISTAKE_NOTES: Record<MistakeType, string> = {
  wordOrder: '**Слова верные, но порядок другой.** ',
  missingWord: '**В ответе не все слова.** ',
  wordChoice: '',
}

/** Returns the explanation of a wrong answer, in course markup. */
export function getExplanation(task: Task, givenTokens: readonly string[]): string {
  return MISTAKE_NOTES[getMistakeType(task, givenTokens)] + task.explanationRu
}
