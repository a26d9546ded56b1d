import { act, screen } from 'expo-router/testing-library'
import { enterBackground } from './harness/device'
import { answerTask, getPoolWords, getStripLabels, getVerdict, launchSession, submitTokens } from './harness/exercise'
import { advanceTime, doubleTapElement, getButton, tapButton, waitUntilSettled } from './harness/gestures'

const MICROPHONE_LABEL = 'Ответить голосом'

async function launchListening(options = {}) {
  const services = await launchSession(options)
  await tapButton(MICROPHONE_LABEL)
  return services
}

async function finishListening(recognizer, outcome) {
  recognizer.finish(outcome)
  await waitUntilSettled()
}

function emitTranscript(recognizer, transcript) {
  return finishListening(recognizer, { type: 'transcript', alternatives: [transcript] })
}

describe('listening', () => {
  it('shows the words heard so far', async () => {
    const { recognizer } = await launchListening()
    expect(screen.getByText('Говорите по-итальянски')).toBeOnTheScreen()

    act(() => recognizer.emitInterim('Io non'))

    expect(screen.getByText('Io non')).toBeOnTheScreen()
  })

  it('stops on a second tap and fills the strip', async () => {
    const { recognizer } = await launchListening()
    act(() => recognizer.emitInterim('Io non'))

    await tapButton('Закончить запись')

    expect(getStripLabels()).toEqual(['io', 'non'])
  })

  it('continues after a double tap', async () => {
    const { recognizer } = await launchSession()

    await doubleTapElement(getButton(MICROPHONE_LABEL))

    expect(recognizer.isListening).toBe(true)
  })

  it('stops by itself 1.5 s after a whole answer', async () => {
    const { recognizer } = await launchListening()

    act(() => recognizer.emitInterim('Non ballo'))
    await advanceTime(1500)

    expect(getVerdict()).toBe('correct')
  })

  it('does not check tiles that are picked meanwhile', async () => {
    await launchListening()

    await submitTokens(['io', 'non', 'ballo'])

    expect(getVerdict()).toBeNull()
  })

  it('does not speak tiles that are picked meanwhile', async () => {
    const { speaker } = await launchListening()

    await submitTokens(['io', 'non', 'ballo'])

    expect(speaker.getSpokenTexts()).toEqual([])
  })

  it.each([
    ['the background', enterBackground],
    ['the rule sheet', () => tapButton('Показать правило')],
  ])('is cancelled by %s', async (_, interruptListening) => {
    const { recognizer } = await launchListening()

    await interruptListening()

    expect(recognizer.isListening).toBe(false)
    expect(screen.queryByText('Слушаю…', { includeHiddenElements: true })).toBeNull()
  })
})

describe('outcome', () => {
  it('replaces the strip with the transcript and checks it', async () => {
    const { recognizer } = await launchSession({ taskIds: ['01-010'] })
    await submitTokens(['aspetti'])
    await tapButton(MICROPHONE_LABEL)

    await emitTranscript(recognizer, 'Aspettate l’autobus?')

    expect(getStripLabels()).toEqual(['aspettate', "l'", 'autobus'])
    expect(getVerdict()).toBe('correct')
  })

  it('names the unmatched words', async () => {
    const { recognizer } = await launchListening()

    await emitTranscript(recognizer, 'Tu non ballo')

    expect(screen.getByRole('alert', { name: /^«tu» — не распознано$/i })).toBeOnTheScreen()
  })

  it('fills the strip without a check when a word is unmatched', async () => {
    const { recognizer } = await launchListening()

    await emitTranscript(recognizer, 'Tu non ballo')

    expect(getStripLabels()).toEqual(['non', 'ballo'])
    expect(getVerdict()).toBeNull()
  })

  it.each([
    ['silence', /^Ничего не слышно/],
    ['unavailable', 'Голосовой ввод недоступен'],
  ])('reports the outcome %s in an alert', async (type, message) => {
    const { recognizer } = await launchListening()

    await finishListening(recognizer, { type })

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen()
  })

  it('keeps the strip when nothing was heard', async () => {
    const { recognizer } = await launchSession()
    await submitTokens(['io'])
    await tapButton(MICROPHONE_LABEL)

    await finishListening(recognizer, { type: 'silence' })

    expect(getStripLabels()).toEqual(['io'])
  })

  it('keeps the tiles usable when voice input is unavailable', async () => {
    const { recognizer } = await launchListening()
    await finishListening(recognizer, { type: 'unavailable' })

    await answerTask()

    expect(getVerdict()).toBe('correct')
  })
})

describe('«Без плиток»', () => {
  const settings = { hideTiles: true, autoAdvance: false }

  it('covers the pool until «Показать слова»', async () => {
    await launchSession({ settings })
    expect(getPoolWords()).toEqual([])

    await tapButton('Показать слова')

    expect(getPoolWords()).toContain('ballo')
  })

  it('uncovers the pool once the learner speaks', async () => {
    const { recognizer } = await launchListening({ settings })

    await emitTranscript(recognizer, 'io')

    expect(getPoolWords()).toContain('ballo')
  })

  it('covers the pool again for the next task', async () => {
    const { recognizer } = await launchListening({ settings })
    await emitTranscript(recognizer, 'non ballo')

    await tapButton('Далее')

    expect(getPoolWords()).toEqual([])
  })
})
