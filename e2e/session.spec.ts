import { expect, test } from '@playwright/test'
import { answerTask, getPoolTile, getShownTask, playTasks, pressButton, pressHomeBanner } from './player'

const EIGHT_OF_TEN = [true, true, false, true, true, true, false, true, true, true]

test('a whole session, played by roles and labels, is there after a reload', async ({ page }) => {
  await page.goto('/?toggle=autoAdvance')
  await page.getByRole('button', { name: /^Урок 1\./ }).click()
  await pressButton(page, 'Начать')
  await playTasks(page, EIGHT_OF_TEN)
  await expect(page.getByRole('heading', { name: 'Верно 8 из 10' })).toBeVisible()
  await pressButton(page, 'К урокам')

  await page.reload()

  await expect(page.getByRole('button', { name: /^Урок 1\..*Рекорд 8 из 10/ })).toBeVisible()
})

test('a session makes no request to another origin', async ({ page, baseURL }) => {
  const origins = new Set()
  page.on('request', (request) => origins.add(new URL(request.url()).origin))

  await page.goto('/?toggle=autoAdvance')
  await pressHomeBanner(page)
  await playTasks(page, EIGHT_OF_TEN)
  await pressButton(page, 'К урокам')

  expect([...origins]).toEqual([baseURL])
})

test('the next task opens by itself after a correct answer', async ({ page }) => {
  await page.goto('/')
  await pressHomeBanner(page)

  await answerTask(page, true)

  await expect(page.getByRole('img', { name: 'Задание 2 из 10' })).toBeVisible()
})

test('a double click on a tile picks it once', async ({ page }) => {
  await page.goto('/?toggle=autoCheck')
  await pressHomeBanner(page)
  const { distractors } = await getShownTask(page)

  await getPoolTile(page, distractors[0]).dblclick()

  await expect(page.getByTestId('strip-tile')).toHaveCount(1)
})

test('a double click on the last «Далее» does not skip the summary', async ({ page }) => {
  await page.goto('/?toggle=autoAdvance&tasks=01-001')
  await pressHomeBanner(page)
  await answerTask(page, true)

  await page.getByRole('button', { name: 'Далее' }).dblclick()

  await expect(page.getByRole('heading', { name: 'Верно 1 из 1' })).toBeVisible()
})

test('a double click on «Назад» closes one screen', async ({ page }) => {
  await page.goto('/settings')
  await pressButton(page, 'Написать авторам')

  await page.getByRole('button', { name: 'Назад' }).dblclick({ delay: 40 })

  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible()
})

test('the longest task opens with its controls and every tile in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await page.goto('/?learner=active&tasks=09-054')

  await pressHomeBanner(page)

  await expect(page.getByRole('button', { name: 'Убрать последнее слово' })).toBeInViewport({ ratio: 1 })
  await expect(page.getByTestId('pool-tile').last()).toBeInViewport({ ratio: 1 })
})
