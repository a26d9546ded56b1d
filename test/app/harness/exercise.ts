import { screen } from 'expo-router/testing-library'
import { course, getTask } from '@/content/course'
import { formatSentence, getTileWord } from '@/domain/tokens'
import { createSavedSession } from '../../../dev/learners'
import { getLessonCard, launchApp, NOW } from './app'
import { advanceTime, getText, queryButton, tapButton, tapElement, touchElement, waitUntilSettled } from './gestures'

/** «Я не танцую»: `io non ballo` or `non ballo`, with the distractors `no` and `balli`. */
export const NEGATION_TASK = getTask('01-004')

/** «Я покупаю билет»: only `compro un biglietto`. */
export const SINGLE_ANSWER_TASK = getTask('01-012')

export const FIRST_TASK_IDS = course.taskIds.slice(0, 10)

/** The fake speaker's 500 ms plus the auto-advance delay. */
export const AUTO_ADVANCE_DURATION_MS = 2000

/** Longer than any sentence's speech timeout plus the auto-advance delay. */
export const ADVANCE_TIMEOUT_MS = 8000

/** Returns the `session` value of a lesson that was left after `verdicts`. */
export function buildSavedSessions(taskIds, verdicts = []) {
  const savedSession = createSavedSession(taskIds, verdicts, NOW)
  return { [savedSession.lessonId]: savedSession }
}

/** Launches the app and opens a session of `taskIds` at the task that follows `verdicts`. */
export async function launchSession({
  taskIds = [NEGATION_TASK.id, SINGLE_ANSWER_TASK.id, '01-001'],
  verdicts = [],
  ...launchOptions
} = {}) {
  const services = await launchApp({ session: buildSavedSessions(taskIds, verdicts), ...launchOptions })
  await tapButton(/^Продолжить урок/)
  return services
}

export async function startLesson(lessonId) {
  await tapElement(getLessonCard(lessonId))
  await tapButton('Начать')
}

export async function leaveLesson() {
  await tapButton('Завершить')
  await tapButton('Выйти')
}

export function getShownTask() {
  const promptRu = getText(screen.getByTestId('task-prompt'))
  return course.tasks.find((task) => task.promptRu === promptRu)
}

export function getSentence(task) {
  return formatSentence(task.answerTokens, task.promptRu)
}

/** Returns the label of the progress dots, such as «Задание 1 из 10». */
export function getPosition() {
  return screen.getByRole('img', { name: /^Задание/ }).props['aria-label']
}

function getLabel(tile) {
  return tile.props.accessibilityLabel
}

/** A wrong word is labelled as `word: ошибка`. */
export function getStripLabels() {
  return screen.queryAllByTestId('strip-tile').map(getLabel)
}

/** Includes the placeholders of picked tiles. */
export function getPoolWords() {
  return screen.queryAllByTestId('pool-tile').map(getLabel)
}

export function getPoolTiles(word) {
  return screen.getAllByTestId('pool-tile').filter((tile) => getLabel(tile) === word)
}

export function getPoolTile(word) {
  return getPoolTiles(word)[0]
}

/** Does not advance time, so a test can measure from the last pick. */
export async function pickTokens(tokens) {
  for (const token of tokens) {
    await touchElement(getPoolTiles(getTileWord(token)).find((tile) => !tile.props.accessibilityState.disabled))
  }
}

export async function submitTokens(tokens) {
  await pickTokens(tokens)
  await waitUntilSettled()
}

/** Needs auto-check. A wrong answer has a distractor in place of its first word. */
export function answerTask(isCorrect = true) {
  const { answerTokens, distractors } = getShownTask()
  return submitTokens(isCorrect ? answerTokens : [distractors[0], ...answerTokens.slice(1)])
}

/** Answers one task per element of `verdicts` and advances after each. */
export async function playTasks(verdicts) {
  for (const isCorrect of verdicts) {
    await answerTask(isCorrect)
    if (queryButton('Пауза')) await advanceTime(AUTO_ADVANCE_DURATION_MS)
    else await tapButton('Далее')
  }
}

export function repeatVerdict(isCorrect, count) {
  return Array(count).fill(isCorrect)
}

export function launchAtLastTask(options = {}) {
  return launchSession({ taskIds: FIRST_TASK_IDS, verdicts: repeatVerdict(true, 9), ...options })
}

/** Launches the app and opens the summary of a session whose last answer is correct. */
export async function finishSession(options = {}) {
  const services = await launchAtLastTask(options)
  await playTasks([true])
  return services
}

/** Returns `correct`, `wrong`, or null while no result is shown. */
export function getVerdict() {
  return screen.queryByTestId(/^result-/)?.props.testID.replace('result-', '') ?? null
}
