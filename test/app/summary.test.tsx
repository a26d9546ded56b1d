import { screen } from 'expo-router/testing-library'
import { findLesson } from '@/content/course'
import { removeMarkup } from '@/domain/markup'
import { buildActivity, buildLessonProgress, buildMasteredMap, buildProgressMap } from '@test/builders'
import { getLessonCard, NOW } from './harness/app'
import * as exercise from './harness/exercise'
import { getPosition } from './harness/exercise'
import { getText, tapButton } from './harness/gestures'

const LAST_TASK_ID = exercise.FIRST_TASK_IDS.at(-1)

describe('summary', () => {
  const sessionWithMistake = { taskIds: [exercise.NEGATION_TASK.id, '01-001'], verdicts: [false] }

  it('repeats a mistake with its explanation', async () => {
    await exercise.finishSession(sessionWithMistake)

    expect(screen.getByText(/^Ваш ответ: io non no/)).toBeOnTheScreen()
    expect(getText(screen.root)).toContain(removeMarkup(exercise.NEGATION_TASK.explanationRu))
  })

  it('replays the correct sentence of a mistake', async () => {
    const { speaker } = await exercise.finishSession(sessionWithMistake)

    await tapButton('Прослушать: Io non ballo.')

    expect(speaker.getSpokenTexts().at(-1)).toBe('Io non ballo.')
  })

  it('starts a new session on «Ещё раз»', async () => {
    await exercise.finishSession()

    await tapButton('Ещё раз')

    expect(getPosition()).toBe('Задание 1 из 10')
  })

  it('returns to the lesson list, which shows the score, on «К урокам»', async () => {
    await exercise.finishSession()

    await tapButton('К урокам')

    expect(getLessonCard(1)).toHaveAccessibleName(/Рекорд 10 из 10/)
  })

  const almostMasteredLesson = {
    ...buildMasteredMap(findLesson(1).taskIds),
    ...buildProgressMap([{ taskId: LAST_TASK_ID, attempts: 2, correctCount: 2, streak: 2 }]),
  }

  it.each([
    ['Perfetto! Новый рекорд', { lessonProgress: { 1: buildLessonProgress({ bestScore: 9 }) } }],
    ['Цель дня выполнена', { dailyAnswerCounts: buildActivity(1, NOW, 19) }],
    ['Урок 1 освоен', { taskProgress: almostMasteredLesson }],
    ['Награда «3 дня подряд»', { dailyAnswerCounts: buildActivity(3, NOW) }],
  ])('celebrates with «%s»', async (text, storedData) => {
    await exercise.finishSession(storedData)

    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it('does not celebrate again what was reached before the session', async () => {
    await exercise.finishSession({
      lessonProgress: { 1: buildLessonProgress({ bestScore: 10 }) },
      dailyAnswerCounts: buildActivity(1, NOW, 20),
      achievements: Object.fromEntries(['firstLesson', 'perfectScore', 'targetReached'].map((id) => [id, NOW])),
    })

    expect(screen.queryByText(/Новый рекорд|Цель дня выполнена|Награда/)).toBeNull()
  })
})
