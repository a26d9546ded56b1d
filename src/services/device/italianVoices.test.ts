import { getAvailableVoicesAsync } from 'expo-speech'
import { queryItalianVoices } from './italianVoices'

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn() }))
jest.useFakeTimers()

const italianVoice = { language: 'it-IT' }

async function runQuery() {
  const voices = queryItalianVoices()
  await jest.runAllTimersAsync()
  return voices
}

beforeEach(() => getAvailableVoicesAsync.mockReset().mockResolvedValue([italianVoice]))

it.each(['it-IT', 'it_IT', 'it', 'ita', 'ita-ITA', 'it-CH'])('accepts the language tag %s', async (language) => {
  getAvailableVoicesAsync.mockResolvedValue([{ language }])

  expect(await runQuery()).toEqual([{ language }])
})

it.each(['ru-RU', 'de-IT', 'itl'])('excludes the language tag %s', async (language) => {
  getAvailableVoicesAsync.mockResolvedValue([{ language }])

  expect(await runQuery()).toEqual([])
})

it('retries when the first query returns an empty list', async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([])

  expect(await runQuery()).toEqual([italianVoice])
})

it('retries when the first query rejects', async () => {
  getAvailableVoicesAsync.mockRejectedValueOnce(new Error('Unable to get voices'))

  expect(await runQuery()).toEqual([italianVoice])
})

it('retries when the first query never settles', async () => {
  getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => {}))

  expect(await runQuery()).toEqual([italianVoice])
})

it('resolves to null when no query settles', async () => {
  getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}))

  expect(await runQuery()).toBeNull()
})
