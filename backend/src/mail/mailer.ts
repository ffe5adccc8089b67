export interface Mail {
  to: string
  subject: string
  text: string
  headers?: Record<string, string>
}

/** The mail server will never take this recipient, so trying again is pointless. */
export class UndeliverableMail extends Error {}

export interface Mailer {
  send: (mail: Mail) => Promise<void>
}

export interface SmsSender {
  send: (message: { to: string; text: string }) => Promise<void>
}
