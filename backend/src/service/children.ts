import { unusedColor, type ChildInput, type ChildPatch } from '@tidyjar/api/inputs/child'
import { hashSecret } from '../crypto/secrets'
import { notFound, Refusal } from '../domain/refusal'
import { insertChild, listChildren, updateChild, type Child } from '../repository/children'
import { hasSharedDevice, resetPinAttempts } from '../repository/devices'
import { deleteJoinCode } from '../repository/join-codes'
import { deleteSessionsOf } from '../repository/sessions'
import type { ParentContext } from './access'
import { catchUpPayments } from './catch-up'
import type { FamilyContext } from './context'
import { issueJoinCode, type FreshCode } from './join-codes'
import { replanChild } from './planning'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

export async function viewChild(context: FamilyContext, childId: string): Promise<Child> {
  return (await listChildren(context, context.calendar.today, childId))[0] ?? notFound()
}

export async function addChild(
  context: ParentContext,
  input: ChildInput,
): Promise<Child & { joinCode: FreshCode }> {
  if (!context.family.consentedAt) throw new Refusal('forbidden', 'privacy.errors.CONSENT_REQUIRED')
  const pinHash = input.pin ? await hashSecret(input.pin) : null
  return changeFamily(context, async (change) => {
    const siblings = await listChildren(change, change.calendar.today)
    const limit = change.runtime.limits.childrenPerFamily
    if (siblings.length >= limit)
      throw new Refusal('conflict', 'children.errors.TOO_MANY_CHILDREN', { values: { limit } })

    const avatarColor = input.avatarColor ?? unusedColor(siblings)
    const childId = await insertChild(change, {
      displayName: input.displayName,
      avatarColor,
      pinHash,
      createdAt: change.now,
    })
    await recordActivity(change, { kind: 'childAdded', childId })
    return { ...(await viewChild(change, childId)), joinCode: await issueJoinCode(change, childId) }
  })
}

async function setCollecting(change: Change, childId: string, active: boolean): Promise<void> {
  await catchUpPayments(change)
  await updateChild(change, childId, { active })
  if (!active) {
    await deleteSessionsOf(change, { childId })
    await deleteJoinCode(change, childId)
  }
  await replanChild(change, childId)
  await recordActivity(change, {
    kind: active ? 'collectingResumed' : 'collectingStopped',
    childId,
  })
}

export async function editChild(
  context: ParentContext,
  childId: string,
  { active, pin, ...profile }: ChildPatch,
): Promise<Child> {
  const details = { ...profile, pinHash: pin && (await hashSecret(pin)) }
  return changeFamily(context, async (change) => {
    const before = await touchChild(change, childId)
    if (pin === null && before.pinHash && (await hasSharedDevice(change, childId))) {
      const values = { name: before.displayName }
      throw new Refusal('conflict', 'sharedDevice.errors.PIN_IN_USE', { values })
    }
    if (pin) await resetPinAttempts(change, childId)
    if (Object.values(details).some((value) => value !== undefined)) {
      await updateChild(change, childId, details)
      await recordActivity(change, { kind: 'childChanged', childId })
    }
    if (active !== undefined && active !== before.active)
      await setCollecting(change, childId, active)
    return viewChild(change, childId)
  })
}
