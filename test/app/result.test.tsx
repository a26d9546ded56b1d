import { screen, within } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'
import { removeMarkup } from '@/domain/markup'
import { enableScreenReader } from './harness/device'
import * as exercise from './harness/exercise'
import { answerTask, launchSession, submitTokens } from './harness/exercise'
import { getHeading, getText, tapButton, tapElement } from './harness/gestures'

describe('correct answer', () => {
  it("shows and speaks the learner's version", async () => {
    const { speaker } = await launchSession()

    await submitTokens(['non', 'ballo'])

    expect(screen.getByText('Non ballo.')).toBeOnTheScreen()
    expect(speaker.getSpokenTexts().at(-1)).toBe('Non ballo.')
  })

  it('offers another accepted version', async () => {
    await launchSession()

    await submitTokens(['non', 'ballo'])

    expect(screen.getByText('Можно и так: Io non ballo.')).toBeOnTheScreen()
  })

  it('changes the praise for the next answer', async () => {
    const getPraise = () => getText(within(screen.getByTestId('result-correct')).getByRole('heading'))
    await launchSession({ settings: { autoAdvance: false } })
    await answerTask()
    const firstPraise = getPraise()

    await tapButton('Далее')
    await answerTask()

    expect(getPraise()).not.toBe(firstPraise)
  })

  it('plays haptics for each pick and for the verdict', async () => {
    const { haptics } = await launchSession()

    await submitTokens(['non', 'ballo'])

    expect(haptics.effects).toEqual(['selection', 'selection', 'success'])
  })
})

describe('wrong answer', () => {
  it('marks one gap and no word for `io ballo`', async () => {
    await launchSession()
    await submitTokens(['io', 'ballo'])

    await tapButton('Проверить')

    expect(screen.getAllByRole('img', { name: 'Пропущено слово' })).toHaveLength(1)
    expect(exercise.getStripLabels()).toEqual(['io', 'ballo'])
  })

  it('marks only the wrong word', async () => {
    await launchSession()

    await submitTokens(['io', 'no', 'ballo'])

    expect(exercise.getStripLabels()).toEqual(['io', 'no: ошибка', 'ballo'])
  })

  it('says «Почти!» for one mistake', async () => {
    await launchSession()

    await submitTokens(['io', 'no', 'ballo'])

    expect(getHeading('Почти! Правильно так:')).toBeOnTheScreen()
  })

  it('omits «Почти!» for two mistakes', async () => {
    await launchSession()

    await submitTokens(['io', 'no', 'balli'])

    expect(getHeading('Правильно так:')).toBeOnTheScreen()
  })

  it('explains the task', async () => {
    await launchSession()

    await answerTask(false)

    expect(getText(screen.getByTestId('result-wrong'))).toContain(removeMarkup(exercise.NEGATION_TASK.explanationRu))
  })

  it('links to the rule of the task', async () => {
    await launchSession()
    await answerTask(false)

    await tapButton(/^Правило: /)

    expect(getHeading('Отрицание с non')).toBeOnTheScreen()
  })

  it('is announced to a screen reader', async () => {
    await enableScreenReader()
    await launchSession()

    await submitTokens(['io', 'no', 'ballo'])

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ошибка. Правильно так: Io non ballo.')
  })

  it('locks the tiles', async () => {
    await launchSession()
    await submitTokens(['io', 'no', 'ballo'])

    await tapElement(screen.getAllByTestId('strip-tile')[1])

    expect(exercise.getStripLabels()).toHaveLength(3)
  })
})
