import type { EmailChangeInput } from '@tidyjar/api/inputs/auth'
import { Refusal } from '../domain/refusal'
import { deleteAccountCodes, spendCodeTry } from '../repository/account-codes'
import { findParentByEmail, setParentEmail } from '../repository/parents'
import { deleteFamilyMailTo, readdressMail } from '../repository/queued-mail'
import { asParent, type AccountContext } from './access'
import { mailAccount, mailAccountCode } from './account-codes'
import { checkPassword, lockCaller, viewAccount, type AccountView } from './accounts'
import { mailConsentCode } from './consent'
import { changeFamily, transact } from './transaction'

function refuseAddress(cause: 'SAME_EMAIL' | 'EMAIL_IN_USE'): never {
  throw new Refusal('conflict', `account.errors.${cause}`, { field: 'email' })
}

async function switchAddress(context: AccountContext, email: string): Promise<void> {
  const before = await lockCaller(context)
  if (!(await setParentEmail(context, before.id, email))) refuseAddress('EMAIL_IN_USE')
  await deleteAccountCodes(context, before.id)
  await readdressMail(context, before.id, email)
  await mailAccount(context, before, 'emailChanged')
}

/**
 * Until the family has given consent the address changes at once, since the consent code will test
 * it. Later a typo would hand children's data to a stranger, so it waits for a code of its own.
 */
export async function changeEmail(
  context: AccountContext,
  { email, password }: EmailChangeInput,
): Promise<AccountView> {
  await checkPassword(context, password)
  const holder = await findParentByEmail(context, email)
  if (holder) refuseAddress(holder.id === context.actor.id ? 'SAME_EMAIL' : 'EMAIL_IN_USE')

  if (!context.membership) {
    await transact(context, (inner) => switchAddress(inner, email))
  } else if (context.membership.family.consentedAt) {
    await transact(context, async (inner) =>
      mailAccountCode(inner, { ...(await lockCaller(inner)), email }, 'email'),
    )
  } else {
    await changeFamily(asParent(context), async (change) => {
      await deleteFamilyMailTo(change, change.actor.id)
      await switchAddress(change, email)
      await mailConsentCode(change)
    })
  }
  return viewAccount(context)
}

export async function confirmEmail(context: AccountContext, code: string): Promise<AccountView> {
  const mailed = await transact(context, async (inner) => {
    const typed = { parentId: (await lockCaller(inner)).id, purpose: 'email', code } as const
    const tried = await spendCodeTry(inner, typed, inner.now)
    if (tried?.matches) await switchAddress(inner, tried.sentTo)
    return tried
  })
  if (mailed?.matches) return viewAccount(context)
  const cause = mailed ? 'INVALID_EMAIL_CODE' : 'EMAIL_CODE_ENDED'
  throw new Refusal('invalid', `account.errors.${cause}`, { field: 'code' })
}
