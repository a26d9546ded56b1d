import { screen } from 'expo-router/testing-library'
import { course, findLesson } from '@/content/course'
import { removeMarkup } from '@/domain/markup'
import { buildMasteredMap } from '@test/builders'
import { LEARNERS } from '../../dev/learners'
import { getLessonCard, launchApp, NOW, restartApp } from './harness/app'
import { launchSession, playTasks } from './harness/exercise'
import { doubleTapElement, getButton, getText, queryButton, tapButton } from './harness/gestures'

const ACTIVE_LEARNER = LEARNERS.active(NOW)
const HINT_TEXT = /^Нажимайте на слова по порядку/

describe('lessons', () => {
  it('opens a lesson once on a double tap of its card', async () => {
    await launchApp()

    await doubleTapElement(getLessonCard(2))
    await tapButton('Назад')

    expect(screen).toHavePathname('/')
  })

  it('shows the grammar note', async () => {
    await launchApp({ url: '/lessons/1' })

    expect(getText(screen.root)).toContain(removeMarkup(findLesson(1).noteRu))
  })

  it('shows the counts of attempted and mastered tasks', async () => {
    await launchApp({ url: '/lessons/1', ...ACTIVE_LEARNER })

    expect(screen.getByText('52')).toBeOnTheScreen()
    expect(screen.getByText('42 / 60')).toBeOnTheScreen()
  })

  it('opens a rule and speaks its example', async () => {
    const { speaker } = await launchApp({ url: '/lessons/1' })
    const rule = findLesson(1).rules[2]
    const sentence = removeMarkup(rule.examples[0].textIt)

    await tapButton(rule.titleRu)
    await tapButton(`Прослушать: ${sentence}`)

    expect(speaker.getSpokenTexts()).toEqual([sentence])
  })

  async function resetSecondLesson() {
    await launchApp({ url: '/lessons/2', ...ACTIVE_LEARNER })
    await tapButton('Сбросить урок')
    await tapButton('Сбросить')
  }

  it('removes the saved session on a reset', async () => {
    await resetSecondLesson()

    expect(getButton('Начать')).toBeOnTheScreen()
    expect(queryButton('Продолжить')).toBeNull()
  })

  it('resets the progress of one lesson only', async () => {
    await resetSecondLesson()

    await tapButton('Назад')

    expect(getLessonCard(2)).toHaveAccessibleName(/Освоено 0 из 60$/)
    expect(getLessonCard(1)).toHaveAccessibleName(/Освоено 42 из 60. Рекорд 10 из 10$/)
  })

  it('keeps the lesson when the reset is cancelled', async () => {
    await launchApp({ url: '/lessons/1', ...ACTIVE_LEARNER })

    await tapButton('Сбросить урок')
    await tapButton('Отмена')

    expect(screen.getByText('42 / 60')).toBeOnTheScreen()
  })

  it('leads to the review once the whole course is mastered', async () => {
    await launchApp({ taskProgress: buildMasteredMap(course.taskIds) })

    await tapButton(/Весь курс освоен/)

    expect(screen).toHavePathname('/review')
  })
})

describe('first task hint', () => {
  it('is gone after the first answer', async () => {
    await launchSession()
    expect(screen.getByText(HINT_TEXT)).toBeOnTheScreen()

    await playTasks([true])

    expect(screen.queryByText(HINT_TEXT)).toBeNull()
  })

  it('stays dismissed after a restart', async () => {
    const services = await launchSession()
    await tapButton('Скрыть подсказку')

    await restartApp(services)
    await tapButton(/^Продолжить урок/)

    expect(screen.queryByText(HINT_TEXT)).toBeNull()
  })
})
