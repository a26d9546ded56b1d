import { act, screen } from 'expo-router/testing-library'
import { enterBackground, enterForeground } from './harness/device'
import { answerTask, getPoolWords, getStripLabels, getVerdict, launchSession, submitTokens } from './harness/exercise'
import { advanceTime, doubleTap, getButton, getHeading, tapButton, waitUntilSettled } from './harness/gestures'

const MICROPHONE_LABEL = 'Ответить голосом'
const REFUSED_MICROPHONE_LABEL = 'Ответить голосом: нет доступа'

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

function presetPermission(permission) {
  return ({ recognizer }) => (recognizer.permission = permission)
}

describe('permission', () => {
  it('is requested on the first tap and not before', async () => {
    const { recognizer } = await launchSession()
    expect(recognizer.permissionRequestCount).toBe(0)

    await tapButton(MICROPHONE_LABEL)

    expect(recognizer.permissionRequestCount).toBe(1)
  })

  it('greys the microphone when denied, and links to the system settings', async () => {
    const { recognizer } = await launchSession({ configureServices: presetPermission('blocked') })

    await tapButton(REFUSED_MICROPHONE_LABEL)
    await tapButton('Открыть настройки')

    expect(recognizer.settingsOpenCount).toBe(1)
  })

  it('restores the microphone after it was granted in the system settings', async () => {
    const { recognizer } = await launchSession({ configureServices: presetPermission('blocked') })

    await enterBackground()
    recognizer.permission = 'granted'
    await enterForeground()

    expect(getButton(MICROPHONE_LABEL)).toBeOnTheScreen()
  })

  it('explains a restriction', async () => {
    await launchSession({ configureServices: presetPermission('restricted') })

    await tapButton(REFUSED_MICROPHONE_LABEL)

    expect(getHeading('Голосовой ввод запрещён')).toBeOnTheScreen()
  })
})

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

    await doubleTap(getButton(MICROPHONE_LABEL))

    expect(recognizer.isListening).toBe(true)
  })

  it('stops by itself 1.5 s after a whole answer', async () => {
    const { recognizer } = await launchListening()

    act(() => recognizer.emitInterim('Non ballo'))
    await advanceTime(1500)

    expect(getVerdict()).toBe('correct')
  })

  it('neither checks nor speaks tiles that are picked meanwhile', async () => {
    const { speaker } = await launchListening()

    await submitTokens(['io', 'non', 'ballo'])

    expect(getVerdict()).toBeNull()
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

  it('names the unmatched words and waits for the learner', async () => {
    const { recognizer } = await launchListening()

    await emitTranscript(recognizer, 'Tu non ballo')

    expect(screen.getByRole('alert', { name: /^«tu» — не распознано$/i })).toBeOnTheScreen()
    expect(getStripLabels()).toEqual(['non', 'ballo'])
    expect(getVerdict()).toBeNull()
  })

  it('says that nothing was heard and keeps the strip', async () => {
    const { recognizer } = await launchSession()
    await submitTokens(['io'])
    await tapButton(MICROPHONE_LABEL)

    await finishListening(recognizer, { type: 'silence' })

    expect(screen.getByRole('alert', { name: /^Ничего не слышно/ })).toBeOnTheScreen()
    expect(getStripLabels()).toEqual(['io'])
  })

  it('says that voice input is unavailable and keeps the tiles usable', async () => {
    const { recognizer } = await launchListening()

    await finishListening(recognizer, { type: 'unavailable' })

    expect(screen.getByRole('alert', { name: 'Голосовой ввод недоступен' })).toBeOnTheScreen()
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
