import { screen } from 'expo-router/testing-library'
import { buildProgressMap } from '@test/builders'
import { getStoredValue, launchApp, removeVoice } from './harness/app'
import * as exercise from './harness/exercise'
import { getVerdict, NEGATION_TASK, submitTokens } from './harness/exercise'
import { getButton, tapButton } from './harness/gestures'

const url = '/review'

describe('«На слух»', () => {
  const taskProgress = buildProgressMap([{ taskId: NEGATION_TASK.id }])

  async function launchListeningReview() {
    const services = await launchApp({ url, taskProgress })
    await tapButton(/^На слух/)
    return services
  }

  it('speaks the sentence and shows the Russian only after the check', async () => {
    const { speaker } = await launchListeningReview()
    expect(speaker.getSpokenTexts()).toEqual(['Io non ballo.'])
    expect(screen.queryByText(NEGATION_TASK.promptRu)).toBeNull()

    await submitTokens(['io', 'non', 'ballo'])

    expect(screen.getByText(NEGATION_TASK.promptRu)).toBeOnTheScreen()
  })

  it('replays slowly', async () => {
    const { speaker } = await launchListeningReview()

    await tapButton('Медленно')

    expect(speaker.utterances.at(-1)).toMatchObject({ text: 'Io non ballo.', rate: 0.5 })
  })

  it('speaks the next sentence without cutting it off', async () => {
    const { speaker } = await launchApp({ url, taskProgress: buildProgressMap([{}, { taskId: '01-002' }]) })
    await tapButton(/^На слух/)
    await submitTokens([exercise.getPoolWords()[0]])
    await tapButton('Проверить')
    await tapButton('Пауза')
    const speak = jest.spyOn(speaker, 'speak').mockImplementation(() => {})
    const stop = jest.spyOn(speaker, 'stop')

    await tapButton('Далее')

    expect(speak.mock.invocationCallOrder[0]).toBeGreaterThan(Math.max(...stop.mock.invocationCallOrder))
  })

  it('accepts only the sentence as spoken', async () => {
    await launchListeningReview()
    await submitTokens(['non', 'ballo'])

    await tapButton('Проверить')

    expect(getVerdict()).toBe('wrong')
  })

  it('counts toward the daily goal only', async () => {
    const services = await launchListeningReview()

    await submitTokens(['io', 'non', 'ballo'])

    expect(getStoredValue(services, 'dailyAnswerCounts').countsByDay).toEqual({ '2027-01-14': 1 })
    expect(getStoredValue(services, 'taskProgress')).toEqual(taskProgress)
  })

  it('needs a voice', async () => {
    await launchApp({ url, taskProgress, configureServices: removeVoice })

    await tapButton('На слух. Нужен итальянский голос')

    expect(getButton('Открыть настройки')).toBeOnTheScreen()
  })
})
