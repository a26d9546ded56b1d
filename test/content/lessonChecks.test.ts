import { findDuplicates, findLessonDefects } from './lessonChecks'
import { changeFirstTask, changeTasks, validLesson } from './lessonMutations'

const { rules, tasks } = validLesson

function applyTemplate(taskCount) {
  return changeTasks(taskCount, (_, index) => ({ answerTokens: ['Ugo', 'disegna', `parola${index}`] }))
}

function listTaskIds(taskCount) {
  return tasks
    .slice(0, taskCount)
    .map((task) => task.id)
    .join(', ')
}

it.each([
  ['lesson 1: 59 tasks, expected at least 60', { ...validLesson, tasks: tasks.slice(0, 59) }],
  ['lesson 1: 3 rules, expected 4 to 7', { ...validLesson, rules: rules.slice(0, 3) }],
  ['lesson 1: 8 rules, expected 4 to 7', { ...validLesson, rules: Array(8).fill(rules[0]) }],
  [
    '01-extra: 5 tasks, expected at least 6',
    { ...changeTasks(5, () => ({ ruleId: '01-extra' })), rules: [...rules, { id: '01-extra' }] },
  ],
  ['02-001: expected the id prefix 01-', changeFirstTask({ id: '02-001' })],
  [`${tasks[0].id}: unknown ruleId 01-missing`, changeFirstTask({ ruleId: '01-missing' })],
  [
    'lesson 1: 11 negative tasks, expected at least a fifth',
    changeTasks(tasks.length, (_, index) => ({ form: index < 11 ? 'negative' : 'affirmative' })),
  ],
  [`${tasks[0].id}: no negative task among the 10 that start here`, changeTasks(10, () => ({ form: 'affirmative' }))],
  [`${listTaskIds(4)}: same template "ugo disegna *"`, applyTemplate(4)],
])('reports %s', (message, lesson) => {
  expect(findLessonDefects(lesson)).toContain(message)
})

it('allows three uses of a template', () => {
  expect(findLessonDefects(applyTemplate(3))).toEqual([])
})

it.each([
  [`01-999, 01-999: duplicate id "01-999"`, { id: '01-999' }],
  [`${listTaskIds(2)}: duplicate prompt "Уго рисует."`, { promptRu: 'Уго рисует.' }],
  [`${listTaskIds(2)}: duplicate sentence "ugo disegna"`, { answerTokens: ['Ugo', 'disegna'] }],
])('reports %s', (message, fields) => {
  expect(findDuplicates([changeTasks(2, () => fields)])).toEqual([message])
})
