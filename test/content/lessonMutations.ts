import { lessonFiles } from '@/content/course'

/** `course.test.ts` shows that this lesson has no defect, so any defect comes from a function below. */
export const [validLesson] = lessonFiles

/** Returns `validLesson` with `getFields(task, index)` merged into each of the first `taskCount` tasks. */
export function changeTasks(taskCount, getFields) {
  const tasks = validLesson.tasks.map((task, index) =>
    index < taskCount ? { ...task, ...getFields(task, index) } : task,
  )
  return { ...validLesson, tasks }
}

export function changeFirstTask(fields) {
  return changeTasks(1, () => fields)
}

export function changeFirstRule(fields) {
  return { ...validLesson, rules: validLesson.rules.with(0, { ...validLesson.rules[0], ...fields }) }
}
