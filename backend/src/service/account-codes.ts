import { RESET_CODE_LENGTH } from '@tidyjar/api/inputs/auth'
import { after, DAY_MS, MINUTE_MS } from '@tidyjar/dates'
import { randomCode, randomDigits } from '../crypto/secrets'
import { ACCOUNT_CODE_MINUTES } from '../domain/rate-limits'
import {
  deleteAccountCodesExpiredBy,
  replaceAccountCode,
  type AccountCode,
} from '../repository/account-codes'
import { deleteInvitesExpiredBy } from '../repository/invites'
import type { Parent } from '../repository/parents'
import type { Context } from './context'
import { mailParent } from './mail'

// Anyone can try a reset code. It is long so that it can allow more tries than the rate limits
// leave to a stranger, who could otherwise use them up before its owner has read the mail.
const CODES = {
  reset: { draw: () => randomCode(RESET_CODE_LENGTH), tries: 100 },
  email: { draw: () => randomDigits(6), tries: 5 },
}

/** For this long, someone who is late hears that the invite expired, and not that it is wrong. */
const EXPIRED_INVITE_MS = 30 * DAY_MS

export function mailAccount(
  context: Context,
  parent: Parent,
  letter: 'resetCode' | 'emailCode' | 'passwordChanged' | 'emailChanged',
  code = '',
): Promise<void> {
  const { publicUrl: url, operatorContact: contact } = context.runtime
  const values = { code, url, contact, minutes: ACCOUNT_CODE_MINUTES }
  return mailParent(
    context,
    parent,
    (t) => ({
      subject: t(`account.mail.${letter}.subject`),
      text: t(`account.mail.${letter}.text`, values),
    }),
    {},
  )
}

/** A new code ends the parent's earlier one for the same purpose. */
export async function mailAccountCode(
  context: Context,
  recipient: Parent,
  purpose: AccountCode['purpose'],
): Promise<void> {
  const { draw, tries } = CODES[purpose]
  const code = draw()
  const expiresAt = after(context.now, ACCOUNT_CODE_MINUTES * MINUTE_MS)
  await replaceAccountCode(
    context,
    { parentId: recipient.id, purpose, code },
    { sentTo: recipient.email, triesLeft: tries, expiresAt },
  )
  await mailAccount(context, recipient, `${purpose}Code`, code)
}

export async function pruneAccountCodes(context: Context): Promise<void> {
  await deleteAccountCodesExpiredBy(context, context.now)
  await deleteInvitesExpiredBy(context, after(context.now, -EXPIRED_INVITE_MS))
}
