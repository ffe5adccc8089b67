import { JOIN_CODE_LENGTH } from '@tidyjar/api/inputs/auth'
import { unusedColor, type ChildInput } from '@tidyjar/api/inputs/child'
import { after, DAY_MS } from '@tidyjar/dates'
import { hashSecret, randomCode } from '../crypto/secrets'
import { notFound, Refusal } from '../domain/refusal'
import { insertChild, listChildren, type Child } from '../repository/children'
import { replaceJoinCode } from '../repository/join-codes'
import type { ParentContext } from './access'
import type { FamilyContext } from './context'
import { changeFamily, recordActivity, touchChild, type Change } from './transaction'

const JOIN_CODE_MS = 7 * DAY_MS

interface FreshCode {
  code: string
  expiresAt: Date
}

export async function viewChild(context: FamilyContext, childId: string): Promise<Child> {
  return (await listChildren(context, context.calendar.today, childId))[0] ?? notFound()
}

async function issueJoinCode(change: Change, childId: string): Promise<FreshCode> {
  await touchChild(change, childId)
  const fresh = { code: randomCode(JOIN_CODE_LENGTH), expiresAt: after(change.now, JOIN_CODE_MS) }
  const isUnique = await replaceJoinCode(change, childId, fresh.code, fresh.expiresAt)
  return isUnique ? fresh : issueJoinCode(change, childId)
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

export function renewJoinCode(context: ParentContext, childId: string): Promise<FreshCode> {
  return changeFamily(context, async (change) => {
    const fresh = await issueJoinCode(change, childId)
    await recordActivity(change, { kind: 'joinCodeMade', childId })
    return fresh
  })
}
