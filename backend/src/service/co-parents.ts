import { notFound, Refusal } from '../domain/refusal'
import { listChildren } from '../repository/children'
import { deleteHandOverSessions } from '../repository/devices'
import { updateFamily, type Family } from '../repository/families'
import { deleteJoinCode } from '../repository/join-codes'
import { listParents, setParentFamily, type Parent } from '../repository/parents'
import { deleteFamilyMailTo } from '../repository/queued-mail'
import { deleteRepliesOf } from '../repository/saved-replies'
import type { ParentContext } from './access'
import { mailParent } from './mail'
import { changeFamily, recordActivity, type Change } from './transaction'

export interface ParentView extends Pick<Parent, 'id' | 'familyId' | 'displayName' | 'email'> {
  role: 'owner' | 'coparent' | null
}

export function viewParent(parent: Parent, family: Family | undefined): ParentView {
  const { id, familyId, displayName, email } = parent
  const role = family?.ownerParentId === id ? 'owner' : 'coparent'
  return { id, familyId, displayName, email, role: family ? role : null }
}

export async function viewParents(context: ParentContext): Promise<ParentView[]> {
  return (await listParents(context)).map((parent) => viewParent(parent, context.family))
}

export function tellOfCoParent(
  change: Change,
  parent: Parent,
  news: 'joined' | 'left' | 'removed',
  other: Parent,
): Promise<void> {
  const names = { parent: parent.displayName, other: other.displayName }
  return mailParent(
    change,
    parent,
    (t) => ({
      subject: t(`coParent.mail.${news}.subject`),
      text: t(`coParent.mail.${news}.text`, names),
    }),
    { familyId: change.familyId },
  )
}

/** Takes a parent out of a family that has another, who is then its owner. It mails nobody. */
export async function releaseParent(
  change: Change,
  parentId: string,
): Promise<{ leaving: Parent; staying: Parent }> {
  const parents = await listParents(change)
  const leaving = parents.find(({ id }) => id === parentId) ?? notFound()
  const staying = parents.find(({ id }) => id !== parentId)
  if (!staying) throw new Refusal('conflict', 'coParent.errors.LAST_PARENT')

  await updateFamily(change, { ownerParentId: staying.id })
  await setParentFamily(change, parentId, null)
  await deleteHandOverSessions(change, parentId)
  // A join code that the parent has seen would let them back in as a child.
  for (const child of await listChildren(change, change.calendar.today))
    await deleteJoinCode(change, child.id)
  await deleteRepliesOf(change, [parentId])
  await deleteFamilyMailTo(change, parentId)
  await recordActivity(change, { kind: 'parentLeft' })
  return { leaving, staying }
}

/** Either parent may leave, or remove the other. */
export function removeParent(context: ParentContext, parentId: string): Promise<void> {
  return changeFamily(context, async (change) => {
    const { leaving, staying } = await releaseParent(change, parentId)
    if (leaving.id === change.actor.id) return tellOfCoParent(change, staying, 'left', leaving)
    return tellOfCoParent(change, leaving, 'removed', staying)
  })
}
