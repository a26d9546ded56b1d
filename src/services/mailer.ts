export type MailMessage = { readonly subject: string; readonly body: string }

/** `opened` does not mean sent: Android reports the same result when the user cancels. */
export type MailOutcome = 'opened' | 'copied' | 'failed'

export type Mailer = {
  /** Opens a mail app with `message`, or copies its body when there is none. Never rejects. */
  compose(message: MailMessage): Promise<MailOutcome>
}
