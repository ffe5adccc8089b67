import type { HandOverInput } from '@tidyjar/api/inputs/auth'
import { notFound, Refusal } from '../domain/refusal'
import type { Page } from '../repository/paging'
import {
  deleteSession,
  findDeviceSessionId,
  listDevices,
  type Device,
} from '../repository/sessions'
import { checkChildVisible, type ParentContext } from './access'
import { startSession, type SignIn } from './sessions'
import { changeFamily, recordActivity, touchChild } from './transaction'

export async function viewDevices(context: ParentContext, childId: string): Promise<Page<Device>> {
  await checkChildVisible(context, childId)
  return { items: await listDevices(context, childId), nextCursor: null }
}

export function signOutDevice(
  context: ParentContext,
  childId: string,
  deviceId: string,
): Promise<void> {
  return changeFamily(context, async (change) => {
    await touchChild(change, childId)
    await deleteSession(
      change,
      (await findDeviceSessionId(change, childId, deviceId)) ?? notFound(),
    )
    await recordActivity(change, { kind: 'deviceSignedOut', childId })
  })
}

/** Leaves the parent's session alone: the app ends it once it has stored the child's tokens. */
export function handOverDevice(
  context: ParentContext,
  childId: string,
  device: HandOverInput,
): Promise<SignIn> {
  return changeFamily(context, async (change) => {
    const { active } = await touchChild(change, childId)
    if (!active) throw new Refusal('conflict', 'children.errors.COLLECTING_STOPPED')
    return startSession(change, { ...device, childId, handedOverBy: change.actor.id })
  })
}
