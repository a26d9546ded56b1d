import { screen } from 'expo-router/testing-library'
import { launchApp, restartApp } from './harness/app'
import { describeOnAndroid, pressBackButton } from './harness/device'
import { ADVANCE_TIMEOUT_MS, getStripLabels, launchSession, submitTokens } from './harness/exercise'
import { advanceTime, doubleTapElement, getButton, tapButton, tapRadio, typeText } from './harness/gestures'

const url = '/feedback'
const FIELD_LABEL = 'Идея или замечание'
const feedbackDraft = { text: 'Добавьте будущее время', lessonId: null }

function getField() {
  return screen.getByLabelText(FIELD_LABEL)
}

describe('length', () => {
  it.each([
    [9, 'Напишите хотя бы 10 символов'],
    [2001, 'Сократите текст до 2000 символов'],
  ])('rejects %i characters with a message', async (length, message) => {
    const { mailer } = await launchApp({ url })
    await typeText(FIELD_LABEL, ` ${'я'.repeat(length)}\n`)

    await tapButton('Отправить')

    expect(screen.getByRole('alert')).toHaveTextContent(message)
    expect(mailer.messages).toEqual([])
  })

  it.each([10, 2000])('accepts %i characters', async (length) => {
    const { mailer } = await launchApp({ url })
    await typeText(FIELD_LABEL, 'я'.repeat(length))

    await tapButton('Отправить')

    expect(mailer.messages).toHaveLength(1)
  })

  it('counts the trimmed text while typing, without an error yet', async () => {
    await launchApp({ url })

    await typeText(FIELD_LABEL, '  Ciao ')

    expect(screen.getByText('4 / 2000')).toBeOnTheScreen()
    expect(screen.queryByRole('alert')).toBeNull()
  })
})

describe('sending', () => {
  it('passes the text as typed, with the lesson number in the subject', async () => {
    const text = 'A & B? #1\nВторая строка 🍕'
    const { mailer } = await launchApp({ url: '/settings' })
    await tapButton('Написать авторам')
    await typeText(FIELD_LABEL, text)
    await tapRadio('7')

    await tapButton('Отправить')

    expect(mailer.messages).toEqual([{ subject: 'Parolino: отзыв, урок 7', body: text }])
  })

  it('opens one composer on a double tap', async () => {
    const { mailer } = await launchApp({ url, feedbackDraft })
    jest.spyOn(mailer, 'compose').mockReturnValue(new Promise(() => {}))

    await doubleTapElement(getButton('Отправить'))

    expect(mailer.compose).toHaveBeenCalledTimes(1)
  })

  it('shows «Текст скопирован» for a moment when there is no mail app', async () => {
    const { mailer } = await launchApp({ url, feedbackDraft })
    mailer.outcome = 'copied'

    await tapButton('Отправить')

    expect(screen.getByText('Текст скопирован')).toBeOnTheScreen()
    await advanceTime(4500)
    expect(screen.queryByText('Текст скопирован')).toBeNull()
  })

  it('reports a failure without claiming a copy', async () => {
    const { mailer } = await launchApp({ url, feedbackDraft })
    mailer.outcome = 'failed'

    await tapButton('Отправить')

    expect(screen.getByRole('alert')).toHaveTextContent(/^Не удалось/)
    expect(screen.queryByText('Текст скопирован')).toBeNull()
  })
})

describe('draft', () => {
  it('survives a restart', async () => {
    const services = await launchApp({ url })
    await typeText(FIELD_LABEL, 'Ещё не всё')
    await tapRadio('3')

    await restartApp(services, url)

    expect(getField()).toHaveDisplayValue('Ещё не всё')
    expect(screen.getByRole('radio', { name: '3' })).toBeChecked()
  })

  it('stays after the composer opened', async () => {
    await launchApp({ url, feedbackDraft })

    await tapButton('Отправить')

    expect(getField()).toHaveDisplayValue(feedbackDraft.text)
  })

  it('is cleared by «Удалить черновик»', async () => {
    await launchApp({ url, feedbackDraft })
    await tapButton('Отправить')

    await tapButton('Удалить черновик')

    expect(getField()).toHaveDisplayValue('')
  })
})

describe('«Мой ответ тоже верный»', () => {
  async function reportAnswer(options = {}) {
    await launchSession(options)
    await submitTokens(['io', 'no', 'ballo'])
    await tapButton('Мой ответ тоже верный')
    await advanceTime(ADVANCE_TIMEOUT_MS)
  }

  function expectSameResult() {
    expect(getStripLabels()).toEqual(['io', 'no: ошибка', 'ballo'])
    expect(getButton('Далее')).toBeOnTheScreen()
  }

  it('adds the lesson, the task id, the prompt and the answer to the draft', async () => {
    await reportAnswer({ feedbackDraft })

    expect(getField()).toHaveDisplayValue(/^Добавьте будущее время\s+Задание 01-004: Я не танцую\.\s.*«io no ballo»$/)
    expect(screen.getByRole('radio', { name: '1' })).toBeChecked()
  })

  it('returns to the same result', async () => {
    await reportAnswer()

    await tapButton('Назад')

    expectSameResult()
  })

  describeOnAndroid('with the back button', () => {
    it('returns to the same result without asking to leave the lesson', async () => {
      await reportAnswer()

      await pressBackButton()

      expectSameResult()
    })
  })
})
