import { course } from '@/content/course'
import { getAcceptedAnswers } from '@/domain/answer'

/** Each accepted answer of each task, as `{ task, tokens }`. */
export const ACCEPTED_ANSWERS = course.tasks.flatMap((task) =>
  getAcceptedAnswers(task).map((tokens) => ({ task, tokens })),
)

/** Each accepted answer with one token replaced by a distractor, in every possible way. */
export const SUBSTITUTED_ANSWERS = ACCEPTED_ANSWERS.flatMap(({ task, tokens }) =>
  tokens.flatMap((_, index) =>
    task.distractors.map((distractor) => ({ task, tokens: tokens.with(index, distractor) })),
  ),
)
