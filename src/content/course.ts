import type { Course, Lesson, Rule, SentenceForm, Task } from '@/domain/course'
import lesson01 from './lessons/01.json'
import lesson02 from './lessons/02.json'
import lesson03 from './lessons/03.json'
import lesson04 from './lessons/04.json'
import lesson05 from './lessons/05.json'
import lesson06 from './lessons/06.json'
import lesson07 from './lessons/07.json'
import lesson08 from './lessons/08.json'
import lesson09 from './lessons/09.json'
import lesson10 from './lessons/10.json'
import lesson11 from './lessons/11.json'
import lesson12 from './lessons/12.json'
import lesson13 from './lessons/13.json'
import lesson14 from './lessons/14.json'
import lesson15 from './lessons/15.json'
import lesson16 from './lessons/16.json'

/** In the order of their ids. The test suite validates these files, so launch does not. */
export const lessonFiles = [
  lesson01,
  lesson02,
  lesson03,
  lesson04,
  lesson05,
  lesson06,
  lesson07,
  lesson08,
  lesson09,
  lesson10,
  lesson11,
  lesson12,
  lesson13,
  lesson14,
  lesson15,
  lesson16,
]

export const lessons: readonly Lesson[] = lessonFiles.map(({ tasks, ...lesson }) => ({
  ...lesson,
  taskIds: tasks.map((task) => task.id),
}))

export const tasks: readonly Task[] = lessonFiles.flatMap((lesson) =>
  lesson.tasks.map((task) => ({ ...task, form: task.form as SentenceForm, lessonId: lesson.id })),
)

export const course: Course = { lessons, tasks, taskIds: tasks.map((task) => task.id) }

const tasksById = new Map(tasks.map((task) => [task.id, task]))

export function findLesson(lessonId: number): Lesson | undefined {
  return lessons.find((lesson) => lesson.id === lessonId)
}

/** Stored data can name a task that a later release removed. */
export function findTask(taskId: string): Task | undefined {
  return tasksById.get(taskId)
}

export function getTask(taskId: string): Task {
  const task = findTask(taskId)
  if (!task) throw new Error(`Unknown taskId "${taskId}"`)
  return task
}

export function getRule(ruleId: string): Rule {
  const rule = lessons.flatMap((lesson) => lesson.rules).find((candidate) => candidate.id === ruleId)
  if (!rule) throw new Error(`Unknown ruleId "${ruleId}"`)
  return rule
}
