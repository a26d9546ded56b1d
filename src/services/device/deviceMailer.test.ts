import { setStringAsync } from 'expo-clipboard'
import { openURL } from 'expo-linking'
import { composeAsync, isAvailableAsync } from 'expo-mail-composer'
import { Platform } from 'react-native'
import { createDeviceMailer } from './deviceMailer'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))
jest.mock('expo-linking', () => ({ openURL: jest.fn() }))
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }))

const recipient = 'feedback@example.com'
const message = { subject: 'Урок #3 & другие?', body: 'Почему <b>è</b> & e?\n#1 + 100% 🍋' }
const mailer = createDeviceMailer(recipient)

function getLinkField(name) {
  const [url] = openURL.mock.lastCall
  return new URL(url).searchParams.get(name)
}

beforeEach(() => {
  jest.restoreAllMocks()
  isAvailableAsync.mockReset().mockResolvedValue(true)
  composeAsync.mockReset().mockResolvedValue({ status: 'sent' })
  openURL.mockReset().mockResolvedValue(true)
  setStringAsync.mockReset().mockResolvedValue(true)
})

describe('with the composer', () => {
  it('passes the message unchanged as plain text', async () => {
    await mailer.compose(message)

    expect(composeAsync).toHaveBeenCalledWith({ ...message, recipients: [recipient], isHtml: false })
  })

  it('passes no recipient when none is configured', async () => {
    await createDeviceMailer(undefined).compose(message)

    expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients: [] }))
  })

  it.each(['sent', 'saved', 'cancelled'])('reports only "opened" for the status %s', async (status) => {
    composeAsync.mockResolvedValue({ status })

    expect(await mailer.compose(message)).toBe('opened')
    expect(openURL).not.toHaveBeenCalled()
  })

  it('opens a mailto link when the composer throws', async () => {
    composeAsync.mockRejectedValue(new Error('length=0; index=-1'))

    expect(await mailer.compose(message)).toBe('opened')
    expect(openURL).toHaveBeenCalledTimes(1)
  })

  it('opens a mailto link when the availability check throws', async () => {
    isAvailableAsync.mockRejectedValue(new Error('Could not check if mail can be opened'))

    expect(await mailer.compose(message)).toBe('opened')
    expect(openURL).toHaveBeenCalledTimes(1)
  })

  it('opens a mailto link in a browser, where openURL resolves to undefined', async () => {
    jest.replaceProperty(Platform, 'OS', 'web')
    openURL.mockResolvedValue(undefined)

    expect(await mailer.compose(message)).toBe('opened')
    expect(composeAsync).not.toHaveBeenCalled()
  })
})

describe('with only a mailto handler', () => {
  beforeEach(() => isAvailableAsync.mockResolvedValue(false))

  it('addresses the recipient and encodes a space as %20', async () => {
    await mailer.compose({ subject: 'a b', body: 'c d' })

    expect(openURL).toHaveBeenCalledWith('mailto:feedback@example.com?subject=a%20b&body=c%20d')
  })

  it('leaves the address empty when no recipient is configured', async () => {
    await createDeviceMailer('').compose({ subject: 'a', body: 'b' })

    expect(openURL).toHaveBeenCalledWith('mailto:?subject=a&body=b')
  })

  it.each(['a & b=c', 'a?b', 'a#b', '1 + 1', '100%25', 'урок 🍋 👩‍👧'])('preserves %s in both fields', async (text) => {
    await mailer.compose({ subject: text, body: text })

    expect([getLinkField('subject'), getLinkField('body')]).toEqual([text, text])
  })

  it('encodes each line break as one CRLF', async () => {
    await mailer.compose({ subject: '', body: 'a\n\nb\r\nc' })

    expect(getLinkField('body')).toBe('a\r\n\r\nb\r\nc')
  })

  it('replaces lone surrogates and keeps the characters around them', async () => {
    await mailer.compose({ subject: '', body: 'a\udf4bb🍋\ud83c' })

    expect(getLinkField('body')).toBe('a\ufffdb🍋\ufffd')
  })
})

describe('without a mail app', () => {
  beforeEach(() => {
    isAvailableAsync.mockResolvedValue(false)
    openURL.mockRejectedValue(new Error('Unable to open URL'))
  })

  it('copies the body unchanged', async () => {
    expect(await mailer.compose(message)).toBe('copied')
    expect(setStringAsync).toHaveBeenCalledWith(message.body)
  })

  it('fails when the clipboard returns false', async () => {
    setStringAsync.mockResolvedValue(false)

    expect(await mailer.compose(message)).toBe('failed')
  })

  it('fails when the clipboard throws', async () => {
    setStringAsync.mockRejectedValue(new Error('The clipboard is unavailable'))

    expect(await mailer.compose(message)).toBe('failed')
  })
})
