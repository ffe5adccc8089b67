import { notFound } from '../domain/refusal'
import { listChildren } from '../repository/children'
import { deleteChildRow, deleteFamilyRow, deleteParentRow } from '../repository/deletion'
import { listParents, lockParent, type Parent } from '../repository/parents'
import { deleteRepliesOf, eraseRepliesAbout } from '../repository/saved-replies'
import { deleteSessionsOf } from '../repository/sessions'
import { listCurrentTasks } from '../repository/tasks'
import type { AccountContext, ParentContext } from './access'
import { checkPassword } from './accounts'
import { releaseParent } from './co-parents'
import type { Context } from './context'
import { catchUpDay } from './day-start'
import { mailParent } from './mail'
import { replanTasks } from './planning'
import { changeFamily, recordActivity, touchChild, transact, type Change } from './transaction'

/** The mail waits in the database, so it names nobody and nothing that was deleted. */
async function tellOtherParent(
  change: Change,
  parents: Parent[],
  deleted: 'child' | 'family' | 'account',
): Promise<void> {
  const other = parents.find(({ id }) => id !== change.actor?.id)
  if (!other) return
  const values = { parent: other.displayName, url: change.runtime.publicUrl }
  await mailParent(
    change,
    other,
    (t) => ({
      subject: t(`deletion.mail.${deleted}.subject`),
      text: t(`deletion.mail.${deleted}.text`, values),
    }),
    deleted === 'family' ? {} : { familyId: change.familyId },
  )
}

export function deleteChild(context: ParentContext, childId: string): Promise<void> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    await catchUpDay(change)
    const parents = await listParents(change)
    const members = [...parents, ...(await listChildren(change, change.calendar.today))]
    const tasks = await listCurrentTasks(change, change.calendar.today)

    await deleteSessionsOf(change, { childId })
    await deleteRepliesOf(change, [childId])
    await eraseRepliesAbout(
      change,
      childId,
      members.map(({ id }) => id),
    )
    await deleteChildRow(change, childId)
    for (const task of tasks.filter(({ childIds }) => childIds.includes(childId))) {
      const childIds = task.childIds.filter((id) => id !== childId)
      if (childIds.length > 0) await replanTasks(change, [{ ...task, childIds }])
    }
    await recordActivity(change, { kind: 'childDeleted' })
    await tellOtherParent(change, parents, 'child')
  })
}

async function eraseFamily(change: Change, parents: Parent[]): Promise<void> {
  const children = await listChildren(change, change.calendar.today)
  for (const { id } of parents) await deleteSessionsOf(change, { parentId: id })
  for (const { id } of children) await deleteSessionsOf(change, { childId: id })
  await deleteRepliesOf(
    change,
    [...parents, ...children].map(({ id }) => id),
  )
  await deleteFamilyRow(change)
}

export async function deleteFamily(context: ParentContext, password: string): Promise<void> {
  await checkPassword(context, password)
  await changeFamily(context, async (change) => {
    const parents = await listParents(change)
    await eraseFamily(change, parents)
    await tellOtherParent(change, parents, 'family')
  })
}

async function eraseAccount(context: Context, parentId: string): Promise<void> {
  // A family made or joined just now, on another device, is not one the parent chose to give up.
  if ((await lockParent(context, parentId))?.familyId) notFound()
  await deleteSessionsOf(context, { parentId })
  await deleteRepliesOf(context, [parentId])
  await deleteParentRow(context, parentId)
}

/** Takes the family along only if no other parent is in it. */
export async function deleteAccount(context: AccountContext, password: string): Promise<void> {
  await checkPassword(context, password)
  const { actor, membership } = context
  if (!membership) return transact(context, (inner) => eraseAccount(inner, actor.id))

  await changeFamily({ ...context, familyId: membership.familyId }, async (change) => {
    const parents = await listParents(change)
    if (parents.length === 1) await eraseFamily(change, parents)
    else await releaseParent(change, actor.id)
    await tellOtherParent(change, parents, 'account')
    await eraseAccount(change, actor.id)
  })
}
