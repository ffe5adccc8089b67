import { createTransport } from 'nodemailer'
import { z } from 'zod'
import { UndeliverableMail, type Mailer } from './mailer'

const TIMEOUT_MS = 15_000

const refusedRecipient = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\./),
})

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    async send({ to, ...mail }): Promise<void> {
      try {
        await transport.sendMail({ ...mail, from, to: { name: '', address: to } })
      } catch (error) {
        // Only status 5.1.x blames the address. Other refusals may be a setting that gets mended.
        throw refusedRecipient.safeParse(error).success ? new UndeliverableMail() : error
      }
    },
  }
}
