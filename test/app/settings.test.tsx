import { fireEvent, screen } from 'expo-router/testing-library'
import { LEARNERS } from '../../dev/learners'
import { getStoredValue, launchApp, NOW, removeVoice, restartApp } from './harness/app'
import { setColorScheme } from './harness/device'
import { launchSession, submitTokens } from './harness/exercise'
import { getHeading, tapButton, tapRadio, tapSwitch, tapTab, waitUntilSettled } from './harness/gestures'

const url = '/settings'

function getThemeName() {
  return screen.getByTestId(/^theme-/).props.testID.replace('theme-', '')
}

async function slideRateTo(sliderValue) {
  const slider = screen.getByLabelText('Скорость речи')
  fireEvent(slider, 'onChange', { nativeEvent: { value: sliderValue } })
  fireEvent(slider, 'onRNCSliderSlidingComplete', { nativeEvent: { value: sliderValue } })
  await waitUntilSettled()
}

describe('theme', () => {
  it('applies each choice', async () => {
    await launchApp({ url })
    const themeNames = []

    for (const label of ['Тёмная', 'Сепия', 'Зелёная', 'Светлая']) {
      await tapRadio(label)
      themeNames.push(getThemeName())
    }

    expect(themeNames).toEqual(['dark', 'sepia', 'green', 'light'])
  })

  it('follows the phone live with «Системная»', async () => {
    await launchApp({ url, settings: { theme: 'sepia' } })
    await tapRadio('Системная')
    expect(getThemeName()).toBe('light')

    setColorScheme('dark')

    expect(getThemeName()).toBe('dark')
  })

  it('is light when the phone reports no color scheme', async () => {
    setColorScheme(null)

    await launchApp({ url })

    expect(getThemeName()).toBe('light')
  })

  it('ignores the phone with a fixed choice', async () => {
    await launchApp({ url, settings: { theme: 'green' } })

    setColorScheme('dark')

    expect(getThemeName()).toBe('green')
  })
})

describe('speech rate', () => {
  it('speaks a sample at the chosen rate', async () => {
    const { speaker } = await launchApp({ url })

    await slideRateTo(0.7000000476)

    expect(speaker.utterances).toMatchObject([{ text: 'Ciao! Parliamo italiano.', rate: 0.7 }])
  })

  it('shows the chosen rate', async () => {
    await launchApp({ url })

    await slideRateTo(0.7000000476)

    expect(screen.getByText('0,7×')).toBeOnTheScreen()
  })

  it('applies to the exercise', async () => {
    const { speaker } = await launchSession({ settings: { speechRate: 1.5 } })

    await submitTokens(['io'])

    expect(speaker.utterances).toMatchObject([{ text: 'io', rate: 1.5 }])
  })
})

it('keeps the toggles over a restart', async () => {
  const services = await launchApp({ url })
  for (const name of ['Автопроверка', 'Автопереход', 'Произносить слова', 'Без плиток']) await tapSwitch(name)

  await restartApp(services, url)

  expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Без плиток')
})

it('changes the daily goal', async () => {
  await launchApp({ url })

  await tapRadio('50')
  await tapButton('Назад')

  expect(screen.getByLabelText('Цель дня: 0 из 50')).toBeOnTheScreen()
})

it('offers help when no Italian voice is installed', async () => {
  await launchApp({ url, configureServices: removeVoice })

  await tapButton('Установить голос')

  expect(getHeading('Нет итальянского голоса')).toBeOnTheScreen()
})

it('shows the licenses', async () => {
  await launchApp({ url })

  await tapButton('Версия и лицензии')

  expect(getHeading('Лицензии')).toBeOnTheScreen()
})

describe('resetting all progress', () => {
  async function resetActiveLearner() {
    const services = await launchApp({ url, ...LEARNERS.active(NOW), settings: { theme: 'sepia' } })
    await tapButton('Сбросить весь прогресс')
    await tapButton('Сбросить')
    return restartApp(services)
  }

  it('removes the daily counts and the achievements', async () => {
    await resetActiveLearner()

    await tapTab('Успехи')

    expect(getHeading('Всё впереди')).toBeOnTheScreen()
    expect(screen.getByText('0 из 12')).toBeOnTheScreen()
  })

  it('keeps the settings', async () => {
    await resetActiveLearner()

    expect(getThemeName()).toBe('sepia')
  })

  it('changes nothing when it is cancelled', async () => {
    const learner = LEARNERS.active(NOW)
    const services = await launchApp({ url, ...learner })

    await tapButton('Сбросить весь прогресс')
    await tapButton('Отмена')

    expect(getStoredValue(services, 'taskProgress')).toEqual(learner.taskProgress)
  })
})
