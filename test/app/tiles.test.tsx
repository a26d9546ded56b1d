import { screen } from 'expo-router/testing-library'
import { isAnswerCorrect } from '@/domain/answer'
import { ExerciseControls } from '@/features/exercise/ExerciseControls'
import { AnswerStrip } from '@/features/exercise/tiles/AnswerStrip'
import { WordTile } from '@/features/exercise/tiles/WordTile'
import { getStoredValue } from './harness/app'
import { setWindowSize } from './harness/device'
import * as exercise from './harness/exercise'
import { getPoolTile, getStripLabels, getVerdict, launchSession, submitTokens } from './harness/exercise'
import {
  advanceTime,
  doubleTapElement,
  getAncestors,
  getButton,
  longPressElement,
  queryButton,
  tapButton,
  tapElement,
} from './harness/gestures'

describe('picking', () => {
  it('shows the prompt with its form and its hint', async () => {
    await launchSession({ taskIds: ['01-016'] })

    for (const text of ['Кто звонит?', 'вопрос', 'по телефону']) expect(screen.getByText(text)).toBeOnTheScreen()
  })

  it('leaves a placeholder and keeps the other tiles in their order', async () => {
    await launchSession()
    const poolWords = exercise.getPoolWords()

    await submitTokens(['io'])

    expect(getPoolTile('io')).toBeDisabled()
    expect(exercise.getPoolWords()).toEqual(poolWords)
  })

  it('never opens a task with an answer in order at the start of the pool', async () => {
    await launchSession({ taskIds: exercise.FIRST_TASK_IDS.slice(0, 5) })

    for (let index = 0; index < 5; index++) {
      const [task, words] = [exercise.getShownTask(), exercise.getPoolWords()]
      expect(words.filter((_, wordIndex) => isAnswerCorrect(task, words.slice(0, wordIndex + 1)))).toEqual([])
      await exercise.playTasks([true])
    }
  })

  it.each([0, 1])('takes only `la` tile %i out of the pool and accepts it first', async (tileIndex) => {
    await launchSession({ taskIds: ['05-047'] })
    const tiles = exercise.getPoolTiles('la')

    await tapElement(tiles[tileIndex])

    expect(tiles[tileIndex]).toBeDisabled()
    expect(tiles[1 - tileIndex]).toBeEnabled()
    await submitTokens(exercise.getShownTask().answerTokens.slice(1))
    expect(getVerdict()).toBe('correct')
  })

  it('returns a tapped word of the strip to the pool', async () => {
    await launchSession()
    await submitTokens(['io', 'non'])

    await tapElement(screen.getAllByTestId('strip-tile')[0])

    expect(getStripLabels()).toEqual(['non'])
    expect(getPoolTile('io')).toBeEnabled()
  })

  it('gives the same verdict after pick, undo and pick again', async () => {
    await launchSession()
    await submitTokens(['io', 'non'])
    await tapButton('Убрать последнее слово')

    await submitTokens(['non', 'ballo'])

    expect(getVerdict()).toBe('correct')
  })

  it('picks once on a double tap', async () => {
    await launchSession()

    await doubleTapElement(getPoolTile('io'))

    expect(getStripLabels()).toEqual(['io'])
  })

  it('returns one word on a double tap in the strip', async () => {
    const getFirstTile = () => screen.getAllByTestId('strip-tile')[0]
    await launchSession()
    await submitTokens(['io', 'non'])

    await doubleTapElement(getFirstTile(), getFirstTile)

    expect(getStripLabels()).toEqual(['non'])
  })

  it('shows the gloss for 3.5 s on a long press', async () => {
    await launchSession()

    await longPressElement(getPoolTile('ballo'))

    expect(screen.getByText('я танцую')).toBeOnTheScreen()
    await advanceTime(3500)
    expect(screen.queryByText('я танцую')).toBeNull()
  })

  it('picks nothing on a long press', async () => {
    await launchSession()

    await longPressElement(getPoolTile('ballo'))

    expect(getStripLabels()).toEqual([])
  })

  it('renders only the strip, the controls and the tapped tile', async () => {
    await launchSession()
    const tile = getAncestors(getPoolTile('io')).find((ancestor) => ancestor.type === WordTile.type)
    const regions = [screen.UNSAFE_getByType(AnswerStrip), screen.UNSAFE_getByType(ExerciseControls), tile]
    // An element gets a new props object each time its parent renders.
    const propsBefore = new Map(screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]))

    await tapElement(getPoolTile('io'))

    const renderedElements = screen.UNSAFE_root.findAll((element) => element.props !== propsBefore.get(element))
    const regionIndexes = renderedElements.map((element) =>
      regions.findIndex((region) => region === element || getAncestors(element).includes(region)),
    )
    expect(new Set(regionIndexes)).toEqual(new Set([0, 1, 2]))
  })
})

describe('speech of picks', () => {
  it('stays silent on an elided tile and speaks it joined to the next word', async () => {
    const { speaker } = await launchSession({ taskIds: ['01-010'] })

    await submitTokens(['voi', "l'", 'autobus'])

    expect(speaker.getSpokenTexts()).toEqual(['voi', "l'autobus"])
  })

  it('speaks only the sentence when the setting is off', async () => {
    const { speaker } = await launchSession({ settings: { speakPicks: false } })

    await exercise.answerTask()

    expect(speaker.getSpokenTexts()).toEqual(['Io non ballo.'])
  })
})

describe('checking', () => {
  it('passes `non ballo` while `io` is still in the pool', async () => {
    await launchSession()

    await submitTokens(['non', 'ballo'])

    expect(getVerdict()).toBe('correct')
  })

  it.each([844, 568])('offers «Проверить» once the strip has a word, in a window %i high', async (height) => {
    setWindowSize(390, height)
    await launchSession()
    expect(queryButton('Проверить')).toBeNull()

    await submitTokens(['io'])

    expect(getButton('Проверить')).toBeEnabled()
  })

  it('disables «Проверить» for an empty strip when auto-check is off', async () => {
    await launchSession({ settings: { autoCheck: false } })

    expect(getButton('Проверить')).toBeDisabled()
  })

  it('scores once and keeps the result on a double tap of «Проверить»', async () => {
    const services = await launchSession({ settings: { autoCheck: false, autoAdvance: false } })
    await submitTokens(['non', 'ballo'])

    await doubleTapElement(getButton('Проверить'), () => getButton('Далее'))

    expect(getVerdict()).toBe('correct')
    expect(getStoredValue(services, 'taskProgress')[exercise.NEGATION_TASK.id].attempts).toBe(1)
  })
})
