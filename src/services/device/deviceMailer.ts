import { setStringAsync } from 'expo-clipboard'
import { openURL } from 'expo-linking'
import { composeAsync, isAvailableAsync } from 'expo-mail-composer'
import { Platform } from 'react-native'
import type { Mailer, MailMessage } from '../mailer'

const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g

/** Without `recipient` the mail app opens with an empty address field. */
export function createDeviceMailer(recipient = ''): Mailer {
  return {
    async compose({ subject, body }) {
      const message = { subject: replaceLoneSurrogates(subject), body: replaceLoneSurrogates(body) }

      if (await openComposer(recipient, message).catch(() => false)) return 'opened'
      // iOS reports the composer as unavailable unless Apple Mail is set up, but another mail app can open the link.
      if (await openMailtoLink(recipient, message).catch(() => false)) return 'opened'
      if (await setStringAsync(message.body).catch(() => false)) return 'copied'
      return 'failed'
    },
  }
}

async function openComposer(recipient: string, message: MailMessage): Promise<boolean> {
  // The browser composer encodes a space as "+", which mail apps show literally.
  if (Platform.OS === 'web' || !(await isAvailableAsync())) return false

  // The status is ignored, because Android reports `sent` also after a cancellation.
  await composeAsync({ ...message, recipients: recipient ? [recipient] : [], isHtml: false })
  return true
}

/** Follows RFC 6068, which requires CRLF line breaks. */
async function openMailtoLink(recipient: string, message: MailMessage): Promise<boolean> {
  const address = encodeURIComponent(recipient).replace('%40', '@')
  const subject = encodeURIComponent(message.subject)
  const body = encodeURIComponent(message.body.replace(/\r?\n/g, '\r\n'))
  await openURL(`mailto:${address}?subject=${subject}&body=${body}`)
  return true
}

/** A length limit can truncate an emoji to a lone surrogate, which has no UTF-8 form: `encodeURIComponent` throws. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) => (match.length === 2 ? match : '\ufffd'))
}
