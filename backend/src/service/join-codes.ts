import { JOIN_CODE_LENGTH } from '@tidyjar/api/inputs/auth'
import type { CodeDelivery } from '@tidyjar/api/inputs/child'
import { after, DAY_MS, dayAt, dayText } from '@tidyjar/dates'
import { translator } from '@tidyjar/i18n'
import { randomCode } from '../crypto/secrets'
import { Refusal } from '../domain/refusal'
import { findJoinCode, replaceJoinCode } from '../repository/join-codes'
import type { ParentContext } from './access'
import type { Context } from './context'
import { queueMail } from './mail'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

const JOIN_CODE_MS = 7 * DAY_MS

export interface FreshCode {
  code: string
  expiresAt: Date
}

export async function issueJoinCode(change: Change, childId: string): Promise<FreshCode> {
  const { active } = await touchChild(change, childId)
  if (!active) throw new Refusal('conflict', 'children.errors.COLLECTING_STOPPED')
  const fresh = { code: randomCode(JOIN_CODE_LENGTH), expiresAt: after(change.now, JOIN_CODE_MS) }
  const isUnique = await replaceJoinCode(change, childId, fresh.code, fresh.expiresAt)
  return isUnique ? fresh : issueJoinCode(change, childId)
}

export function renewJoinCode(context: ParentContext, childId: string): Promise<FreshCode> {
  return changeFamily(context, async (change) => {
    const fresh = await issueJoinCode(change, childId)
    await recordActivity(change, { kind: 'joinCodeMade', childId })
    return fresh
  })
}

async function sendSms({ runtime }: Context, to: string, text: string): Promise<void> {
  const failure = new Refusal('invalid', 'children.errors.SMS_NOT_SENT', { field: 'phone' })
  if (!runtime.smsSender) throw failure
  await runtime.smsSender.send({ to, text }).catch(() => {
    // The provider's error may quote the number, so it stays out of the log.
    runtime.logger.warn('SMS not sent')
    throw failure
  })
}

/**
 * Only a code's hash is kept, so the parent hands the code back. The message names nobody, since
 * a mistyped address would bring it to a stranger.
 */
export function sendJoinCode(
  context: ParentContext,
  childId: string,
  { code, email, phone }: CodeDelivery,
): Promise<void> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    const joinCode = await findJoinCode(change, code)
    if (joinCode?.childId !== childId || joinCode.deviceId || joinCode.expiresAt <= change.now)
      throw new Refusal('conflict', 'children.errors.JOIN_CODE_ENDED')

    const t = translator(change.language)
    const text = t('children.send.message', {
      code,
      url: change.runtime.publicUrl,
      day: dayText(dayAt(joinCode.expiresAt, change.family.timeZone), 'short', change.locale),
    })
    if (email) {
      const mail = { to: email, subject: t('children.send.subject'), text }
      await queueMail(change, mail, { familyId: change.familyId, childId })
    }
    if (phone) await sendSms(change, phone, text)
  })
}
