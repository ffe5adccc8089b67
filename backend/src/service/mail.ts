import { after, HOUR_MS, MINUTE_MS } from '@tidyjar/dates'
import { translator, type Translate } from '@tidyjar/i18n'
import { UndeliverableMail, type Mail } from '../mail/mailer'
import { addJob } from '../repository/job-queue'
import type { Parent } from '../repository/parents'
import {
  deleteMail,
  insertMail,
  lockDueMail,
  postponeMail,
  type MailSubjects,
} from '../repository/queued-mail'
import type { Context } from './context'
import { transact } from './transaction'

const MAX_DELIVERY_RUN_MS = MINUTE_MS

/** Inside a transaction, the mail goes out only if that commits. */
export async function queueMail(
  context: Context,
  mail: Mail,
  about: MailSubjects,
  sendAt = context.now,
): Promise<void> {
  await insertMail(context, mail, about, sendAt)
  if (sendAt <= context.now) await addJob(context, 'deliver_mail')
}

/** Queues a mail that is written in the parent's own language. */
export function mailParent(
  context: Context,
  parent: Parent,
  write: (t: Translate) => Omit<Mail, 'to'>,
  about: MailSubjects,
  sendAt?: Date,
): Promise<void> {
  const mail = { ...write(translator(parent.language)), to: parent.email }
  return queueMail(context, mail, { ...about, parentId: parent.id }, sendAt)
}

/** Says whether there was a mail to try. A crash before the commit sends it again, and loses none. */
async function deliverNext(context: Context): Promise<boolean> {
  const due = await lockDueMail(context, context.now)
  if (!due) return false
  try {
    await context.runtime.mailer.send(due.mail)
  } catch (error) {
    // A mail server's message may quote the address, so only its code is logged.
    const code = error instanceof Error && 'code' in error ? error.code : undefined
    context.runtime.logger.warn({ mailId: due.id, code }, 'mail not sent')
    if (!(error instanceof UndeliverableMail)) {
      await postponeMail(
        context,
        due.id,
        after(context.now, Math.min((MINUTE_MS / 2) * 2 ** due.attempts, HOUR_MS)),
      )
      return true
    }
  }
  await deleteMail(context, due.id)
  return true
}

/** A run is time-limited, or a mail server that times out would keep every worker from the sweep. */
export async function deliverMail(context: Context): Promise<void> {
  const deadline = after(context.now, MAX_DELIVERY_RUN_MS)
  let hasMoreMail = true
  while (hasMoreMail && context.runtime.clock.now() < deadline) {
    hasMoreMail = await transact(context, deliverNext)
  }
}
