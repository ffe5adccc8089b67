import { INVITE_CODE_LENGTH } from '@tidyjar/api/inputs/family'
import { after, DAY_MS } from '@tidyjar/dates'
import { translator } from '@tidyjar/i18n'
import { randomCode } from '../crypto/secrets'
import { notFound, Refusal } from '../domain/refusal'
import {
  deleteInvites,
  findInvite,
  insertInvite,
  listInvites,
  type Invite,
} from '../repository/invites'
import { findParent, listParents, setParentFamily, type Parent } from '../repository/parents'
import type { AccountContext, ParentContext } from './access'
import { tellOfCoParent } from './co-parents'
import type { Context } from './context'
import { lockUnattachedParent } from './families'
import { viewFamily, type FamilyView } from './family-view'
import { queueMail } from './mail'
import { changeFamily, recordActivity, type Change } from './transaction'

const INVITE_MS = 7 * DAY_MS

/** A family has room for a second parent and no more. */
async function soleParent(change: Change): Promise<Parent> {
  const [first, second] = await listParents(change)
  if (second) throw new Refusal('conflict', 'coParent.errors.FAMILY_FULL')
  return first ?? notFound()
}

/** Inviting an address again ends its earlier code. */
export function inviteParent(
  context: ParentContext,
  email: string,
): Promise<Invite & { code: string }> {
  return changeFamily(context, async (change) => {
    const inviter = await soleParent(change)
    if (inviter.email === email)
      throw new Refusal('invalid', 'coParent.errors.OWN_ADDRESS', { field: 'email' })
    const earlier = (await listInvites(change)).find((invite) => invite.email === email)
    if (earlier) await deleteInvites(change, earlier.id)

    const code = randomCode(INVITE_CODE_LENGTH)
    const invite = await insertInvite(change, email, code, after(change.now, INVITE_MS))
    const t = translator(change.language)
    const values = { inviter: inviter.displayName, code, url: change.runtime.publicUrl }
    const mail = {
      to: email,
      subject: t('coParent.mail.invited.subject'),
      text: t('coParent.mail.invited.text', values),
    }
    await queueMail(change, mail, { familyId: change.familyId })
    await recordActivity(change, { kind: 'parentInvited' })
    return { ...invite, code }
  })
}

export async function openInvites(context: ParentContext): Promise<Invite[]> {
  return (await listInvites(context)).filter(({ expiresAt }) => expiresAt > context.now)
}

export function cancelInvite(context: ParentContext, id: string): Promise<void> {
  return changeFamily(context, async (change) => {
    if (!(await deleteInvites(change, id))) notFound()
  })
}

async function invitingFamily(context: Context, code: string, { email }: Parent): Promise<string> {
  const invite = await findInvite(context, code, email)
  if (invite && invite.expiresAt > context.now) return invite.familyId
  const cause = invite ? 'INVITE_EXPIRED' : 'INVALID_INVITE'
  throw new Refusal('invalid', `coParent.errors.${cause}`, { field: 'code', values: { email } })
}

export async function acceptInvite(context: AccountContext, code: string): Promise<FamilyView> {
  const caller = (await findParent(context, context.actor.id)) ?? notFound()
  // A repeated request finds the invite used up, and must still reach its saved reply.
  const familyId = caller.familyId ?? (await invitingFamily(context, code, caller))
  return changeFamily({ ...context, familyId }, async (change) => {
    const newcomer = await lockUnattachedParent(change)
    // Read again, now under the family's lock.
    if ((await invitingFamily(change, code, newcomer)) !== familyId) notFound()
    const inviter = await soleParent(change)
    await setParentFamily(change, newcomer.id, familyId)
    await deleteInvites(change)
    await recordActivity(change, { kind: 'parentJoined' })
    await tellOfCoParent(change, inviter, 'joined', newcomer)
    return viewFamily(change)
  })
}
