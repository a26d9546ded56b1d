import { expect } from '@playwright/test'
import { course } from '@/content/course'
import { getTileWord } from '@/domain/tokens'

/** Long enough for a transition or the double tap guard to end. */
export const SETTLE_DELAY_MS = 400

export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).click()
}

export async function getShownTask(page) {
  const promptRu = await page.getByTestId('task-prompt').textContent()
  return course.tasks.find((task) => task.promptRu === promptRu)
}

export function getPoolTile(page, word) {
  const pool = page.getByRole('group', { name: 'Слова для ответа' })
  return pool.getByRole('button', { name: word, exact: true, disabled: false }).first()
}

export async function pickTokens(page, tokens) {
  for (const token of tokens) await getPoolTile(page, getTileWord(token)).click()
}

/** A wrong answer has a distractor in place of its first word. */
export async function answerTask(page, isCorrect) {
  const { answerTokens, distractors } = await getShownTask(page)
  await pickTokens(page, isCorrect ? answerTokens : [distractors[0], ...answerTokens.slice(1)])
  await expect(page.getByTestId(isCorrect ? 'result-correct' : 'result-wrong')).toBeVisible()
}

/** Needs auto-advance off. */
export async function playTasks(page, verdicts) {
  for (const isCorrect of verdicts) {
    await answerTask(page, isCorrect)
    await pressButton(page, 'Далее')
  }
}

export async function pressHomeBanner(page) {
  await page.getByRole('button', { name: /^(Начать|Продолжить) урок/ }).click()
}
