import { normalizeToken } from '@/domain/tokens'

const MIN_TASK_COUNT = 60
const MIN_TASK_COUNT_PER_RULE = 6
const MAX_TEMPLATE_USE_COUNT = 3
const WINDOW_SIZE = 10
const IMPERATIVE_LESSON_ID = 14

/** Groups the ids of `items` under each key that `getKeys` returns for them. */
function groupIds(items, getKeys) {
  const idsByKey = new Map()
  for (const item of items) {
    for (const key of getKeys(item)) idsByKey.set(key, [...(idsByKey.get(key) ?? []), item.id])
  }
  return [...idsByKey]
}

function* checkCounts({ id, rules, tasks }) {
  if (tasks.length < MIN_TASK_COUNT) yield `lesson ${id}: ${tasks.length} tasks, expected at least ${MIN_TASK_COUNT}`
  if (rules.length < 4 || rules.length > 7) yield `lesson ${id}: ${rules.length} rules, expected 4 to 7`
  for (const rule of rules) {
    const taskCount = tasks.filter((task) => task.ruleId === rule.id).length
    if (taskCount < MIN_TASK_COUNT_PER_RULE) {
      yield `${rule.id}: ${taskCount} tasks, expected at least ${MIN_TASK_COUNT_PER_RULE}`
    }
  }
}

function* checkReferences({ id, rules, tasks }) {
  const prefix = `${String(id).padStart(2, '0')}-`
  for (const item of [...rules, ...tasks]) {
    if (!item.id.startsWith(prefix)) yield `${item.id}: expected the id prefix ${prefix}`
  }
  for (const task of tasks) {
    if (!rules.some((rule) => rule.id === task.ruleId)) yield `${task.id}: unknown ruleId ${task.ruleId}`
  }
}

function* checkFormDistribution({ id, tasks }) {
  const requiredForms = ['affirmative', 'negative', ...(id === IMPERATIVE_LESSON_ID ? [] : ['interrogative'])]
  for (const form of requiredForms) {
    const taskCount = tasks.filter((task) => task.form === form).length
    if (taskCount < tasks.length / 5) yield `lesson ${id}: ${taskCount} ${form} tasks, expected at least a fifth`
    for (let startIndex = 0; startIndex + WINDOW_SIZE <= tasks.length; startIndex++) {
      if (!tasks.slice(startIndex, startIndex + WINDOW_SIZE).some((task) => task.form === form)) {
        yield `${tasks[startIndex].id}: no ${form} task among the ${WINDOW_SIZE} that start here`
      }
    }
  }
}

/** Returns the answer once per position, with that position replaced by a wildcard. */
function getTemplates({ answerTokens }) {
  if (answerTokens.length < 3) return []
  return answerTokens.map((_, index) => answerTokens.map(normalizeToken).with(index, '*').join(' '))
}

function* checkTemplates({ tasks }) {
  for (const [template, ids] of groupIds(tasks, getTemplates)) {
    if (ids.length > MAX_TEMPLATE_USE_COUNT) yield `${ids.join(', ')}: same template "${template}"`
  }
}

export function findLessonDefects(lesson) {
  return [
    ...checkCounts(lesson),
    ...checkReferences(lesson),
    ...checkFormDistribution(lesson),
    ...checkTemplates(lesson),
  ]
}

export function findDuplicates(lessons) {
  const rules = lessons.flatMap((lesson) => lesson.rules)
  const tasks = lessons.flatMap((lesson) => lesson.tasks)
  const groups = [
    ...groupIds([...rules, ...tasks], (item) => [`id "${item.id}"`]),
    ...groupIds(tasks, (task) => [`prompt "${task.promptRu}"`]),
    ...groupIds(tasks, (task) => [`sentence "${task.answerTokens.map(normalizeToken).join(' ')}"`]),
  ]
  return groups.filter(([, ids]) => ids.length > 1).map(([key, ids]) => `${ids.join(', ')}: duplicate ${key}`)
}
