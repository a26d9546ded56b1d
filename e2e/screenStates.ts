import { course, getTask } from '@/content/course'
import { answerTask, getPoolTile, pickTokens, playTasks, pressButton, pressHomeBanner, SETTLE_DELAY_MS } from './player'

const SHORT_TASK_ID = '01-022'
const LONGEST_TASK_ID = '09-054'
const MICROPHONE = 'Ответить голосом'

function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await pressButton(page, name)
  }
}

function pressMatching(role, name) {
  return (page) => page.getByRole(role, { name }).first().click()
}

function fillField(label, text) {
  return (page) => page.getByRole('textbox', { name: label }).fill(text)
}

function pickFirstTokens(taskId, tokenCount) {
  return (page) => pickTokens(page, getTask(taskId).answerTokens.slice(0, tokenCount))
}

function scrollTo(text) {
  return (page) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'start' }))
}

/** Opens a session that starts with `taskId`. */
function createExerciseState(taskId, query, ...steps) {
  const startIndex = course.taskIds.indexOf(taskId)
  const taskIds = [taskId, ...course.taskIds.slice(startIndex - 9, startIndex)]
  return [`/?tasks=${taskIds}&learner=active&${query}`, pressHomeBanner, ...steps]
}

const waitForSettling = (page) => page.waitForTimeout(SETTLE_DELAY_MS)
const answerCorrectly = (page) => answerTask(page, true)
const answerWrongly = (page) => answerTask(page, false)
const fillFeedback = fillField('Идея или замечание', 'Добавьте, пожалуйста, урок про имперфект.')

/** Every screen and state: a URL of the preview, then the steps that lead from it to the state. */
export const SCREEN_STATES = {
  'home-first-run': ['/'],
  home: ['/?learner=active'],
  'home-complete': ['/?learner=veteran'],
  'home-no-voice': ['/?scenario=no-voice'],
  'home-voice-help': ['/?scenario=no-voice', pressButtons('Установить голос')],
  'home-streak': ['/?learner=active', pressMatching('button', /подряд/)],
  'home-target': ['/?learner=active', pressMatching('button', /Цель дня/)],
  'lesson-first-run': ['/lessons/4'],
  lesson: ['/lessons/2?learner=active'],
  'lesson-rules': ['/lessons/2?learner=active', scrollTo(/^Правила$/)],
  'lesson-complete': ['/lessons/9?learner=veteran'],
  'lesson-reset': ['/lessons/2?learner=active', pressButtons('Сбросить урок')],
  'lesson-words': ['/lessons/4/words'],
  'lesson-unknown': ['/lessons/17'],
  'exercise-first-task': ['/', pressHomeBanner],
  'exercise-answering': createExerciseState(SHORT_TASK_ID, '', pickFirstTokens(SHORT_TASK_ID, 2)),
  'exercise-longest': createExerciseState(LONGEST_TASK_ID, 'toggle=autoCheck', pickFirstTokens(LONGEST_TASK_ID, 5)),
  'exercise-gloss': createExerciseState('06-016', '', (page) => getPoolTile(page, 'siamo').click({ delay: 700 })),
  'exercise-hidden-tiles': createExerciseState(SHORT_TASK_ID, 'toggle=hideTiles'),
  'exercise-rule': createExerciseState('06-016', '', pressButtons('Показать правило')),
  'exercise-exit': createExerciseState(SHORT_TASK_ID, '', pressButtons('Завершить')),
  'exercise-save-failure': createExerciseState(SHORT_TASK_ID, 'scenario=full-disk&toggle=autoAdvance', (page) =>
    playTasks(page, [true, false]),
  ),
  'result-correct': createExerciseState(SHORT_TASK_ID, '', answerCorrectly),
  'result-wrong': createExerciseState('06-002', 'toggle=autoAdvance', (page) =>
    pickTokens(page, ['Anna', 'ha', 'partita']),
  ),
  'result-missing-word': createExerciseState(
    SHORT_TASK_ID,
    'toggle=autoAdvance',
    (page) => pickTokens(page, ['oggi', 'lavorano']),
    pressButtons('Проверить'),
  ),
  'result-longest': createExerciseState(LONGEST_TASK_ID, 'toggle=autoAdvance', answerWrongly),
  'voice-listening': createExerciseState('10-013', 'say=sono le due', pressButtons(MICROPHONE)),
  'voice-unmatched': createExerciseState(
    '10-013',
    'say=sono le otto',
    pressButtons(MICROPHONE),
    waitForSettling,
    pressButtons('Закончить запись'),
  ),
  'voice-silence': createExerciseState('10-013', 'scenario=recognition-silence', pressButtons(MICROPHONE)),
  'voice-unavailable': createExerciseState('10-013', 'scenario=recognition-unavailable', pressButtons(MICROPHONE)),
  'voice-denied': createExerciseState('10-013', 'scenario=microphone-denied', pressButtons(MICROPHONE)),
  'voice-restricted': createExerciseState(
    '10-013',
    'scenario=microphone-restricted',
    pressMatching('button', MICROPHONE),
  ),
  summary: [
    '/?learner=active&toggle=autoAdvance',
    pressHomeBanner,
    (page) => playTasks(page, [true, true, false, true, true, true, true]),
  ],
  'summary-celebration': ['/?toggle=autoAdvance', pressHomeBanner, (page) => playTasks(page, Array(10).fill(true))],
  'review-first-run': ['/review'],
  review: ['/review?learner=active'],
  'review-listening': ['/review?learner=active', pressMatching('button', /^На слух/)],
  'review-nothing-due': [
    '/?toggle=autoAdvance',
    pressHomeBanner,
    answerWrongly,
    pressButtons('Завершить', 'Выйти'),
    pressMatching('tab', 'Повторение'),
  ],
  dictionary: ['/dictionary'],
  'dictionary-word': ['/dictionary', fillField('Поиск слова', 'говор'), pressMatching('button', /^parlare/)],
  'dictionary-by-lesson': ['/dictionary', pressMatching('radio', 'По урокам')],
  'dictionary-no-match': ['/dictionary', fillField('Поиск слова', 'абракадабра')],
  'dictionary-none-attempted': ['/dictionary', pressMatching('radio', 'Пройденные')],
  'progress-first-run': ['/progress'],
  progress: ['/progress?learner=active'],
  'progress-calendar': ['/progress?learner=veteran', scrollTo('цель выполнена')],
  'progress-achievement': ['/progress?learner=active', pressMatching('button', /^Без ошибок/)],
  settings: ['/settings'],
  'settings-no-voice': ['/settings?scenario=no-voice', scrollTo('Звук')],
  'settings-reset': ['/settings', pressButtons('Сбросить весь прогресс')],
  about: ['/about'],
  'feedback-too-short': ['/feedback', pressButtons('Отправить')],
  'feedback-opened': ['/feedback', fillFeedback, pressButtons('Отправить')],
  'feedback-copied': ['/feedback?scenario=no-mail-app', fillFeedback, pressButtons('Отправить')],
  'feedback-failed': ['/feedback?scenario=mail-failure', fillFeedback, pressButtons('Отправить')],
  backup: ['/backup?learner=active'],
  'backup-confirmation': ['/backup?scenario=valid-backup', pressButtons('Выбрать файл')],
  'backup-wrong-file': ['/backup?scenario=wrong-backup', pressButtons('Выбрать файл')],
  'not-found': ['/missing'],
  'render-error': ['/?scenario=render-error'],
}

export async function openScreenState(page, stateName, parameters) {
  const [url, ...steps] = SCREEN_STATES[stateName]
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}${new URLSearchParams(parameters)}`)
  await page.getByRole('button').first().waitFor()
  for (const step of steps) await step(page)
  await page.evaluate(() => document.fonts.ready)
  await waitForSettling(page)
}
