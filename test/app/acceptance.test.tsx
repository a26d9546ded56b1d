import { screen, within } from 'expo-router/testing-library'
import { Platform, StyleSheet } from 'react-native'
import { findLesson } from '@/content/course'
import { PALETTES } from '@/theme/palette'
import { buildMasteredMap, buildProgressMap } from '@test/builders'
import { LEARNERS } from '../../dev/learners'
import { getLessonCard, getStoredValue, launchApp, NOW, restartApp } from './harness/app'
import { pressBackButton } from './harness/device'
import * as exercise from './harness/exercise'
import { advanceTime, getHeading, tapButton, tapElement, tapRadio, tapSwitch } from './harness/gestures'

function expectEmptyLessonList() {
  const cards = screen.getAllByTestId('lesson-card')
  expect(cards).toHaveLength(16)
  for (const card of cards) {
    expect(within(card).getByText('0%')).toBeOnTheScreen()
    expect(card).not.toHaveAccessibleName(/Рекорд/)
  }
}

function getTextColor(element) {
  return StyleSheet.flatten(element.props.style).color
}

async function turnOffSetting(name) {
  await tapButton('Настройки')
  await tapSwitch(name)
  await tapButton('Назад')
}

afterEach(() => jest.spyOn(global, 'fetch').mockRestore())

it('1. Empty start: all 16 lessons show 0% and no best score', async () => {
  await launchApp()

  expectEmptyLessonList()
})

it('2. Correct answer: praises, speaks the sentence and opens the next task', async () => {
  const { speaker } = await launchApp()
  await exercise.startLesson(1)
  const task = exercise.getShownTask()

  await exercise.submitTokens(task.answerTokens)

  expect(within(screen.getByTestId('result-correct')).getByRole('heading')).toHaveTextContent(/^[A-Z].+! [А-Я].+!$/)
  expect(speaker.getSpokenTexts().at(-1)).toBe(exercise.getSentence(task))
  await advanceTime(exercise.AUTO_ADVANCE_DURATION_MS)
  expect(exercise.getPosition()).toBe('Задание 2 из 10')
})

it('3. Wrong answer: marks the tiles, shows and speaks the correct sentence, and clears the streak', async () => {
  const taskId = exercise.SINGLE_ANSWER_TASK.id
  const taskProgress = buildProgressMap([{ taskId, attempts: 2, correctCount: 2, streak: 2 }])
  const services = await exercise.launchSession({ taskIds: [taskId], taskProgress })

  await exercise.submitTokens(['biglietto', 'compro', 'un'])

  expect(exercise.getStripLabels()).toEqual(['biglietto: ошибка', 'compro', 'un'])
  expect(screen.getByText('Compro un biglietto.')).toBeOnTheScreen()
  expect(services.speaker.getSpokenTexts().at(-1)).toBe('Compro un biglietto.')
  expect(getStoredValue(services, 'taskProgress')[taskId].streak).toBe(0)
})

it('4. Back button undo: returns the last of 3 words to the pool', async () => {
  await exercise.launchSession({ taskIds: ['01-008'] })
  await exercise.submitTokens(['loro', 'guardano', 'un'])

  await (Platform.OS === 'android' ? pressBackButton() : tapButton('Убрать последнее слово'))

  expect(exercise.getStripLabels()).toEqual(['loro', 'guardano'])
  expect(exercise.getPoolTile('un')).toBeEnabled()
})

it('5. Auto-check off: gives no verdict until «Проверить» is tapped', async () => {
  await launchApp()
  await turnOffSetting('Автопроверка')
  await exercise.startLesson(1)

  await exercise.submitTokens(exercise.getShownTask().answerTokens)
  await advanceTime(exercise.ADVANCE_TIMEOUT_MS)
  expect(exercise.getVerdict()).toBeNull()

  await tapButton('Проверить')
  expect(exercise.getVerdict()).toBe('correct')
})

it('6. Auto-advance off: keeps the result until «Далее» is tapped', async () => {
  await launchApp()
  await turnOffSetting('Автопереход')
  await exercise.startLesson(1)

  await exercise.answerTask()
  await advanceTime(exercise.ADVANCE_TIMEOUT_MS)
  expect(exercise.getVerdict()).toBe('correct')

  await tapButton('Далее')
  expect(exercise.getPosition()).toBe('Задание 2 из 10')
})

it('7. Theme: Dark applies to all screens at once and survives a restart', async () => {
  const services = await launchApp()
  const homeText = screen.getByText('Урок 16')
  await tapButton('Настройки')

  await tapRadio('Тёмная')

  expect(getTextColor(getHeading('Настройки'))).toBe(PALETTES.dark.text)
  expect(getTextColor(homeText)).toBe(PALETTES.dark.textSubtle)
  await restartApp(services)
  expect(screen.getByTestId('theme-dark')).toBeOnTheScreen()
})

it('8. Mic denied: explains, and the tiles still work', async () => {
  const { recognizer } = await exercise.launchSession()
  recognizer.promptResponse = 'denied'

  await tapButton('Ответить голосом')

  expect(getHeading('Нет доступа к микрофону')).toBeOnTheScreen()
  await tapButton('Собирать из плиток')
  await exercise.answerTask()
  expect(exercise.getVerdict()).toBe('correct')
})

it('9. Mastery: three correct answers across sessions raise the lesson progress by one task', async () => {
  // The only unmastered task opens each session.
  await launchApp({ taskProgress: buildMasteredMap(findLesson(1).taskIds.slice(1)) })
  const masteredCounts = []

  for (let sessionIndex = 0; sessionIndex < 3; sessionIndex++) {
    await exercise.startLesson(1)
    await exercise.playTasks([true])
    await exercise.leaveLesson()
    await tapButton('Назад')
    masteredCounts.push(getLessonCard(1).props.accessibilityLabel.match(/Освоено (\d+)/)[1])
  }

  expect(masteredCounts).toEqual(['59', '59', '60'])
})

it('10. Resume: «Продолжить» opens task 4 with the earlier results intact', async () => {
  const services = await launchApp()
  await exercise.startLesson(1)
  await exercise.playTasks([true, false, true])
  const fourthTask = exercise.getShownTask()

  await restartApp(services)
  await tapElement(getLessonCard(1))
  await tapButton('Продолжить')

  expect(exercise.getPosition()).toBe('Задание 4 из 10')
  expect(exercise.getShownTask()).toBe(fourthTask)
  await exercise.playTasks(exercise.repeatVerdict(true, 7))
  expect(getHeading('Верно 9 из 10')).toBeOnTheScreen()
})

it('11. Reset progress: every lesson returns to 0%', async () => {
  await launchApp(LEARNERS.active(NOW))
  expect(within(getLessonCard(1)).getByText('70%')).toBeOnTheScreen()

  await tapButton('Настройки')
  await tapButton('Сбросить весь прогресс')
  await tapButton('Сбросить')
  await tapButton('Назад')

  expectEmptyLessonList()
})

it('12. Airplane mode: a session completes and is saved', async () => {
  jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Network request failed'))
  const services = await launchApp()

  await tapButton(/^Начать урок 1/)
  await exercise.playTasks(exercise.repeatVerdict(true, 10))

  expect(getHeading('Верно 10 из 10')).toBeOnTheScreen()
  await restartApp(services)
  expect(getLessonCard(1)).toHaveAccessibleName(/Рекорд 10 из 10/)
  expect(fetch).not.toHaveBeenCalled()
})
