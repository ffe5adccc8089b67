import { NOTICE_SECTIONS, NOTICE_VERSION } from '@tidyjar/api/inputs/privacy'
import { after, DAY_MS } from '@tidyjar/dates'
import type { Translate } from '@tidyjar/i18n'
import { randomDigits } from '../crypto/secrets'
import { notFound, Refusal } from '../domain/refusal'
import {
  compareConsentCode,
  countConsentFailure,
  deleteConsentCode,
  replaceConsentCode,
} from '../repository/consent-codes'
import { updateFamily } from '../repository/families'
import { findParent } from '../repository/parents'
import type { ParentContext } from './access'
import { viewFamily, type FamilyView } from './family-view'
import { mailParent } from './mail'
import { changeFamily, recordActivity, type Change } from './transaction'

const CODE_DIGITS = 6
const TRIES_PER_CODE = 5

async function mailNotice(
  context: ParentContext,
  letter: 'consentCode' | 'consentConfirmed',
  sendAt: Date,
  code = '',
): Promise<void> {
  const parent = (await findParent(context, context.actor.id)) ?? notFound()
  const { operatorContact: contact, publicUrl: url } = context.runtime
  const write = (t: Translate): { subject: string; text: string } => {
    const notice = NOTICE_SECTIONS.map(
      (section) =>
        `${t(`privacy.notice.${section}.title`)}\n${t(`privacy.notice.${section}.text`, { contact })}`,
    ).join('\n\n')
    return {
      subject: t(`privacy.mail.${letter}.subject`),
      text: t(`privacy.mail.${letter}.text`, { parent: parent.displayName, code, url, notice }),
    }
  }
  await mailParent(context, parent, write, { familyId: context.familyId }, sendAt)
}

export async function mailConsentCode(context: ParentContext): Promise<void> {
  const code = randomDigits(CODE_DIGITS)
  await replaceConsentCode(context, code, after(context.now, DAY_MS))
  await mailNotice(context, 'consentCode', context.now, code)
}

export function resendConsentCode(context: ParentContext): Promise<void> {
  return changeFamily(context, async (change) => {
    if (!change.family.consentedAt) await mailConsentCode(change)
  })
}

async function tryCode(change: Change, code: string): Promise<Refusal | undefined> {
  if (change.family.consentedAt) return undefined
  const mailed = await compareConsentCode(change, code)
  if (!mailed || mailed.expiresAt <= change.now || mailed.failedAttempts >= TRIES_PER_CODE) {
    return new Refusal('invalid', 'privacy.errors.CONSENT_CODE_ENDED', { field: 'code' })
  }
  if (mailed.matches) return undefined
  await countConsentFailure(change)
  return new Refusal('invalid', 'privacy.errors.INVALID_CONSENT_CODE', { field: 'code' })
}

export async function giveConsent(context: ParentContext, code: string): Promise<FamilyView> {
  // A wrong try must be committed, but not saved as the answer to its key.
  const refusal = await changeFamily({ ...context, request: undefined }, (change) =>
    tryCode(change, code),
  )
  if (refusal) throw refusal

  return changeFamily(context, async (change) => {
    if (change.family.consentedAt) return viewFamily(change)
    const consent = {
      consentedAt: change.now,
      consentedBy: change.actor.id,
      noticeVersion: NOTICE_VERSION,
    }
    await updateFamily(change, consent)
    await deleteConsentCode(change)
    await recordActivity(change, { kind: 'consentGiven' })
    await mailNotice(change, 'consentConfirmed', after(change.now, DAY_MS))
    return viewFamily({ ...change, family: { ...change.family, ...consent } })
  })
}
