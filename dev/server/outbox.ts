import { EventEmitter, once } from 'node:events'
import type { Mail, Mailer, SmsSender } from '@tidyjar/backend/mail/mailer'

const WAIT_MS = 15_000

export interface Outbox {
  /** Oldest first. */
  items: Mail[]
  mailer: Mailer
  smsSender: SmsSender
  /** Waits for a message to this address whose text matches, and gives the newest match. */
  waitFor: (to: string, pattern: RegExp) => Promise<string>
}

/** Keeps e-mail and SMS in memory instead of sending them. */
export function createOutbox(): Outbox {
  const items: Mail[] = []
  const arrivals = new EventEmitter().setMaxListeners(0)
  async function keep(mail: Mail): Promise<void> {
    items.push(mail)
    arrivals.emit('mail')
  }
  return {
    items,
    mailer: { send: keep },
    smsSender: { send: (message) => keep({ ...message, subject: 'SMS' }) },
    async waitFor(to, pattern): Promise<string> {
      const signal = AbortSignal.timeout(WAIT_MS)
      for (;;) {
        const match = items
          .findLast((mail) => mail.to === to && pattern.test(mail.text))
          ?.text.match(pattern)
        if (match) return match[0]
        await once(arrivals, 'mail', { signal })
      }
    },
  }
}
