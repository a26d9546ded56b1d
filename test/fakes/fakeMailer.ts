import type { Mailer, MailMessage, MailOutcome } from '@/services/mailer'

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = []
  /** `opened` stands for an available mail app, `copied` for an unavailable one. */
  outcome: MailOutcome = 'opened'

  async compose(message: MailMessage): Promise<MailOutcome> {
    this.messages.push(message)
    return this.outcome
  }
}
